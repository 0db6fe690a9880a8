import { getExercise } from '@/catalogue/exercises';
import { findEasierExercise } from './blocking';
import type { Exercise } from './exercise';

const BASE_EXERCISE = getExercise('march-in-place');

/** From the largest change to the smallest, for a standing exercise without equipment. */
const ALTERNATIVES: Exercise[] = [
  { ...BASE_EXERCISE, id: 'other-posture-and-equipment', posture: 'seated', equipmentIds: ['chair'] },
  { ...BASE_EXERCISE, id: 'other-posture', posture: 'supine', equipmentIds: [] },
  { ...BASE_EXERCISE, id: 'other-equipment', posture: 'standing', equipmentIds: ['wall'] },
  { ...BASE_EXERCISE, id: 'no-change', posture: 'standing', equipmentIds: [] },
];
const ALTERNATIVE_IDS = ALTERNATIVES.map(({ id }) => id);
const EXERCISE: Exercise = { ...BASE_EXERCISE, posture: 'standing', equipmentIds: [], alternativeIds: ALTERNATIVE_IDS };

const findAlternative = (exerciseId: string) => ALTERNATIVES.find(({ id }) => id === exerciseId);

test.each<[string[], string | undefined]>([
  [[], 'no-change'],
  [['no-change'], 'other-equipment'],
  [['no-change', 'other-equipment'], 'other-posture'],
  [['no-change', 'other-equipment', 'other-posture'], 'other-posture-and-equipment'],
  [ALTERNATIVE_IDS, undefined],
])('with %j blocked the easier exercise is %s', (blockedIds, expectedId) => {
  const rules = { blockedExerciseIds: new Set(blockedIds), avoidedMovementFlags: [] };
  expect(findEasierExercise(EXERCISE, rules, findAlternative)?.id).toBe(expectedId);
});
