import { EXERCISES, findExercise, getExercise } from '@/catalogue/exercises';

import { listAlternatives, type BlockRules } from '../blocking';
import type { Exercise } from '../exercise';
import { EMPTY_FILTERS, type SearchFilters } from './filters';
import { selectResults } from './results';

const NO_RULES: BlockRules = { blockedExerciseIds: new Set(), avoidedMovementFlags: [] };

const CHAIR: Exercise = {
  ...getExercise('squat'),
  id: 'chair',
  goalIds: ['relax', 'improve-posture'],
  situationIds: ['desk-break'],
  bodyAreaIds: ['shoulders'],
  category: 'stretching',
  difficulty: 1,
  posture: 'seated',
  lowImpact: true,
  movementFlags: [],
};
const JUMP: Exercise = {
  ...CHAIR,
  id: 'jump',
  goalIds: ['build-stamina'],
  situationIds: ['morning'],
  bodyAreaIds: ['thighs'],
  category: 'cardio',
  difficulty: 3,
  posture: 'standing',
  lowImpact: false,
  movementFlags: ['jumping'],
};

function searchExercises(filters: Partial<SearchFilters>, rules = NO_RULES, isShowingBlocked = false) {
  return selectResults([CHAIR, JUMP], { filters: { ...EMPTY_FILTERS, ...filters }, rules, isShowingBlocked });
}

test('without filters every exercise is a result', () => {
  expect(searchExercises({}).exercises).toEqual([CHAIR, JUMP]);
});

test.each<Partial<SearchFilters>>([
  { goalIds: ['improve-posture'] },
  { situationIds: ['desk-break'] },
  { bodyAreaIds: ['shoulders'] },
  { categoryIds: ['stretching'] },
  { difficulties: [1] },
  { postures: ['seated'] },
  { isLowImpactOnly: true },
])('%j keeps only the exercise that has the value', (filters) => {
  expect(searchExercises(filters).exercises).toEqual([CHAIR]);
});

test('values inside a group combine with OR', () => {
  expect(searchExercises({ bodyAreaIds: ['shoulders', 'thighs'] }).exercises).toEqual([CHAIR, JUMP]);
});

test('groups combine with AND', () => {
  expect(searchExercises({ bodyAreaIds: ['shoulders', 'thighs'], difficulties: [3] }).exercises).toEqual([JUMP]);
});

test('a blocked exercise is hidden and counted', () => {
  const rules = { ...NO_RULES, blockedExerciseIds: new Set(['chair']) };
  expect(searchExercises({}, rules)).toEqual({ exercises: [JUMP], hiddenCount: 1 });
});

test('an exercise with an avoided movement is hidden and counted', () => {
  expect(searchExercises({}, { ...NO_RULES, avoidedMovementFlags: ['jumping'] })).toEqual({
    exercises: [CHAIR],
    hiddenCount: 1,
  });
});

test('a blocked exercise that the filters exclude is not counted as hidden', () => {
  const rules = { ...NO_RULES, blockedExerciseIds: new Set(['chair']) };
  expect(searchExercises({ difficulties: [3] }, rules).hiddenCount).toBe(0);
});

test('showing blocked exercises hides none', () => {
  const rules: BlockRules = { blockedExerciseIds: new Set(['chair']), avoidedMovementFlags: ['jumping'] };
  expect(searchExercises({}, rules, true)).toEqual({ exercises: [CHAIR, JUMP], hiddenCount: 0 });
});

test('with kneeling, floor and jumping avoided, no catalogue result and no alternative has those flags', () => {
  const rules: BlockRules = { ...NO_RULES, avoidedMovementFlags: ['kneeling', 'floor', 'jumping'] };
  const { exercises } = selectResults(EXERCISES, { filters: EMPTY_FILTERS, rules, isShowingBlocked: false });
  const alternatives = EXERCISES.flatMap((exercise) => listAlternatives(exercise, rules, findExercise));

  const offeredFlags = new Set([...exercises, ...alternatives].flatMap(({ movementFlags }) => movementFlags));
  expect(offeredFlags).toEqual(new Set(['wrist-weight', 'arms-overhead', 'deep-knee-bend', 'spine-bend-twist']));
});
