import { type Exercise, isFloorPosture } from '@/domain/exercise';
import {
  BODY_AREA_IDS,
  CATEGORY_IDS,
  DIFFICULTIES,
  GOAL_IDS,
  MOVEMENT_FLAGS,
  SITUATION_IDS,
  type GoalId,
  type SituationId,
} from '@/domain/taxonomy';

import { EXERCISES, findExercise, getExercise } from '.';

const MAX_FILTER_MATCH_RATIO = 0.6;

function findExerciseIds(predicate: (exercise: Exercise) => boolean) {
  return EXERCISES.filter(predicate).map((exercise) => exercise.id);
}

function hasDuplicates(values: readonly string[]) {
  return new Set(values).size !== values.length;
}

function hasAlternativeCycle(exerciseId: string, visitedIds: readonly string[] = []): boolean {
  return (
    visitedIds.includes(exerciseId) ||
    getExercise(exerciseId).alternativeIds.some((id) => hasAlternativeCycle(id, [...visitedIds, exerciseId]))
  );
}

function isStaticStretch(exercise: Exercise) {
  return exercise.category === 'stretching' && exercise.reps === null;
}

describe('counts', () => {
  test('there are 159 exercises', () => {
    expect(EXERCISES).toHaveLength(159);
  });

  test('140 exercises have a video', () => {
    expect(findExerciseIds((exercise) => exercise.videoId !== null)).toHaveLength(140);
  });

  test('there are 12 goals, 15 situations, 10 body areas, 8 categories and 3 difficulties', () => {
    const groups = [GOAL_IDS, SITUATION_IDS, BODY_AREA_IDS, CATEGORY_IDS, DIFFICULTIES];
    expect(groups.map((group) => group.length)).toEqual([12, 15, 10, 8, 3]);
  });
});

describe('lookup', () => {
  test('every id resolves to its own exercise', () => {
    expect(findExerciseIds((exercise) => findExercise(exercise.id) !== exercise)).toEqual([]);
  });

  test('findExercise returns undefined for an unknown id', () => {
    expect(findExercise('unknown')).toBeUndefined();
  });

  test('getExercise throws an error that names an unknown id', () => {
    expect(() => getExercise('removed-exercise')).toThrow('removed-exercise');
  });
});

describe('display order', () => {
  const firstExercises = EXERCISES.slice(0, CATEGORY_IDS.length);

  test('the list opens with one exercise of each category', () => {
    expect(new Set(firstExercises.map((exercise) => exercise.category))).toEqual(new Set(CATEGORY_IDS));
  });

  test('the list opens with easy video exercises', () => {
    expect(firstExercises.filter((exercise) => exercise.difficulty > 1 || exercise.videoId === null)).toEqual([]);
  });
});

describe('fields', () => {
  test('a video id equals the exercise id', () => {
    expect(findExerciseIds(({ id, videoId }) => videoId !== null && videoId !== id)).toEqual([]);
  });

  test('the default duration is 30-90 s in multiples of 5', () => {
    expect(
      findExerciseIds(({ defaultSeconds }) => defaultSeconds < 30 || defaultSeconds > 90 || defaultSeconds % 5 !== 0),
    ).toEqual([]);
  });

  test('a unilateral exercise has a side switch of 4-10 s', () => {
    expect(
      findExerciseIds(
        ({ isUnilateral, sideSwitchSeconds }) => isUnilateral && (sideSwitchSeconds < 4 || sideSwitchSeconds > 10),
      ),
    ).toEqual([]);
  });

  test('a bilateral exercise has no side switch', () => {
    expect(findExerciseIds(({ isUnilateral, sideSwitchSeconds }) => !isUnilateral && sideSwitchSeconds !== 0)).toEqual(
      [],
    );
  });

  test('a side-lying exercise allows 10 s to roll over', () => {
    expect(
      findExerciseIds(({ posture, sideSwitchSeconds }) => posture === 'side-lying' && sideSwitchSeconds < 10),
    ).toEqual([]);
  });

  test('a unilateral exercise lasts at least 15 s a side', () => {
    expect(
      findExerciseIds((exercise) => exercise.isUnilateral && exercise.defaultSeconds - exercise.sideSwitchSeconds < 30),
    ).toEqual([]);
  });

  test('the suggested reps leave at least 2 s each', () => {
    const hasExcessiveReps = ({ reps, defaultSeconds, sideSwitchSeconds, isUnilateral }: Exercise) =>
      reps !== null && (defaultSeconds - sideSwitchSeconds) / (isUnilateral ? 2 : 1) / reps < 2;
    expect(findExerciseIds(hasExcessiveReps)).toEqual([]);
  });

  test('planks, poses and unilateral stretches have no reps', () => {
    const isHold = ({ id, category, isUnilateral }: Exercise) =>
      /-(plank|pose)$/.test(id) || (category === 'stretching' && isUnilateral);
    expect(findExerciseIds((exercise) => isHold(exercise) && exercise.reps !== null)).toEqual([]);
  });

  test('no list repeats a value', () => {
    expect(findExerciseIds((exercise) => Object.values(exercise).filter(Array.isArray).some(hasDuplicates))).toEqual(
      [],
    );
  });
});

describe('alternatives', () => {
  test('every alternative exists', () => {
    expect(findExerciseIds((exercise) => !exercise.alternativeIds.every(findExercise))).toEqual([]);
  });

  test('no alternative is harder', () => {
    expect(
      findExerciseIds(({ alternativeIds, difficulty }) =>
        alternativeIds.some((id) => getExercise(id).difficulty > difficulty),
      ),
    ).toEqual([]);
  });

  test('alternatives form no cycle', () => {
    expect(findExerciseIds((exercise) => hasAlternativeCycle(exercise.id))).toEqual([]);
  });

  test('only easy exercises without load flags lack an alternative', () => {
    expect(
      findExerciseIds(
        ({ alternativeIds, difficulty, loadFlags }) =>
          alternativeIds.length === 0 && (difficulty > 1 || loadFlags.length > 0),
      ),
    ).toEqual([]);
  });
});

describe('movement flags', () => {
  test.each(MOVEMENT_FLAGS)('%s marks at least one exercise', (flag) => {
    expect(findExerciseIds((exercise) => exercise.movementFlags.includes(flag))).not.toEqual([]);
  });

  test('floor marks exactly the exercises in a floor posture or on a mat', () => {
    const usesFloor = (exercise: Exercise) => isFloorPosture(exercise.posture) || exercise.equipmentIds.includes('mat');
    expect(findExerciseIds((exercise) => usesFloor(exercise) !== exercise.movementFlags.includes('floor'))).toEqual([]);
  });

  test('kneeling marks every kneeling and all-fours exercise', () => {
    expect(
      findExerciseIds(
        ({ posture, movementFlags }) =>
          ['kneeling', 'quadruped'].includes(posture) && !movementFlags.includes('kneeling'),
      ),
    ).toEqual([]);
  });

  test('jumping marks exactly the exercises that are not low impact', () => {
    expect(findExerciseIds(({ lowImpact, movementFlags }) => lowImpact === movementFlags.includes('jumping'))).toEqual(
      [],
    );
  });

  test('wrist-weight implies the wrist load flag', () => {
    expect(
      findExerciseIds(
        ({ loadFlags, movementFlags }) => movementFlags.includes('wrist-weight') && !loadFlags.includes('wrist'),
      ),
    ).toEqual([]);
  });
});

describe('tags', () => {
  test('every exercise has a goal, a situation and a body area', () => {
    expect(
      findExerciseIds(({ goalIds, situationIds, bodyAreaIds }) =>
        [goalIds, situationIds, bodyAreaIds].some((ids) => ids.length === 0),
      ),
    ).toEqual([]);
  });

  describe.each([...GOAL_IDS, ...SITUATION_IDS])('%s', (tagId) => {
    const matchingIds = findExerciseIds(({ goalIds, situationIds }) => [...goalIds, ...situationIds].includes(tagId));

    test('matches at least 8 exercises', () => {
      expect(matchingIds.length).toBeGreaterThanOrEqual(8);
    });

    test('narrows the list', () => {
      expect(matchingIds.length).toBeLessThanOrEqual(EXERCISES.length * MAX_FILTER_MATCH_RATIO);
    });
  });

  test.each(BODY_AREA_IDS)('%s has at least 5 easy exercises', (bodyAreaId) => {
    const easyIds = findExerciseIds(
      ({ bodyAreaIds, difficulty }) => difficulty === 1 && bodyAreaIds.includes(bodyAreaId),
    );
    expect(easyIds.length).toBeGreaterThanOrEqual(5);
  });

  const isGentle = (exercise: Exercise) => exercise.difficulty < 3 && exercise.lowImpact;
  const isSeatedOrOnFloor = (exercise: Exercise) =>
    exercise.posture !== 'standing' && !exercise.loadFlags.includes('balance');
  const criteria: [GoalId | SituationId, string, (exercise: Exercise) => boolean][] = [
    [
      'care-for-back',
      'gentle lower-back work',
      (exercise) => isGentle(exercise) && exercise.bodyAreaIds.includes('lower-back'),
    ],
    ['care-for-knees', 'gentle knee work', (exercise) => isGentle(exercise) && exercise.bodyAreaIds.includes('knees')],
    [
      'care-for-knees',
      'free of kneeling and deep knee bends',
      ({ movementFlags }) => !movementFlags.includes('kneeling') && !movementFlags.includes('deep-knee-bend'),
    ],
    ['morning', 'gentle', isGentle],
    [
      'desk-break',
      'gentle and off the floor',
      (exercise) => isGentle(exercise) && !exercise.movementFlags.includes('floor'),
    ],
    ['before-bed', 'seated or on the floor', isSeatedOrOnFloor],
    ['after-bath', 'seated or on the floor', isSeatedOrOnFloor],
    [
      'low-energy',
      'easy and seated or on the floor',
      (exercise) => exercise.difficulty === 1 && isSeatedOrOnFloor(exercise),
    ],
    [
      'travel',
      'seated with only a chair',
      ({ posture, equipmentIds }) => posture === 'seated' && equipmentIds.every((id) => id === 'chair'),
    ],
    ['quiet-at-night', 'low impact and not cardio', ({ lowImpact, category }) => lowImpact && category !== 'cardio'],
    ['small-space', 'off the floor', ({ movementFlags }) => !movementFlags.includes('floor')],
    ['before-activity', 'free of static stretches', (exercise) => !isStaticStretch(exercise)],
    [
      'restarting',
      'easy with at most one load flag',
      ({ difficulty, loadFlags }) => difficulty === 1 && loadFlags.length <= 1,
    ],
  ];

  test.each(criteria)('%s exercises are %s', (tagId, _description, meetsCriterion) => {
    expect(
      findExerciseIds(
        (exercise) => [...exercise.goalIds, ...exercise.situationIds].includes(tagId) && !meetsCriterion(exercise),
      ),
    ).toEqual([]);
  });
});
