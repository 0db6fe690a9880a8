import { getExercise } from '@/catalogue/exercises';
import type { Course, CourseStep } from '@/domain/course';
import { type Exercise, isFloorPosture } from '@/domain/exercise';

import { COURSES } from '.';

/** Deep or held forward bends of the back. */
const FORWARD_BEND_IDS = [
  'butterfly-stretch',
  'child-pose',
  'curl-up',
  'desk-back-stretch',
  'downward-dog',
  'inchworm',
  'knee-to-chest',
  'lying-figure-four',
  'seated-figure-four',
  'seated-hamstring-stretch',
  'upper-back-stretch',
];
const STANDING_TWIST_IDS = ['arm-swing-twist', 'cloud-hands', 'cross-knee-lift', 'shadow-boxing'];
/** From the widest base of support to the narrowest. */
const STANCE_PROGRESSION_IDS = ['feet-together-stand', 'heel-to-toe-stand', 'one-leg-stand', 'heel-to-toe-walk'];
/** Courses outside the relaxing theme whose subject has few videos. */
const TEXT_GUIDED_COURSE_IDS = ['desk-eyes-neck', 'desk-hands-wrists', 'back-after-birth'];

interface StepContext extends CourseStep {
  course: Course;
  index: number;
  exercise: Exercise;
  nextExercise: Exercise | undefined;
}

function getExercises(course: Course) {
  return course.steps.map((step) => getExercise(step.exerciseId));
}

function findCourseIds(predicate: (course: Course) => boolean) {
  return COURSES.filter(predicate).map((course) => course.id);
}

function findStepIds(predicate: (step: StepContext) => boolean) {
  return COURSES.flatMap((course) => {
    const exercises = getExercises(course);
    return course.steps
      .map((step, index) => ({
        ...step,
        course,
        index,
        exercise: exercises[index]!,
        nextExercise: exercises[index + 1],
      }))
      .filter(predicate)
      .map((step) => `${course.id}: ${step.exerciseId}`);
  });
}

function isOnFloor(exercise: Exercise) {
  return isFloorPosture(exercise.posture);
}

function isStaticStretch({ category, reps }: Exercise) {
  return category === 'stretching' && reps === null;
}

function precedesFloorTransition({ exercise, nextExercise }: Pick<StepContext, 'exercise' | 'nextExercise'>) {
  return nextExercise !== undefined && isOnFloor(exercise) !== isOnFloor(nextExercise);
}

function countFloorTransitions(course: Course) {
  return getExercises(course).filter((exercise, index, exercises) =>
    precedesFloorTransition({ exercise, nextExercise: exercises[index + 1] }),
  ).length;
}

function calculateWarmUpSeconds(course: Course) {
  const endIndex = getExercises(course).findIndex((exercise) => exercise.difficulty > 1 || isStaticStretch(exercise));
  return course.steps.slice(0, endIndex < 0 ? undefined : endIndex).reduce((sum, step) => sum + step.seconds, 0);
}

function getMinWarmUpSeconds(course: Course) {
  if (getExercises(course).some((exercise) => !exercise.lowImpact)) return 180;
  if (course.totalSeconds > 600) return 120;
  return course.totalSeconds > 300 ? 60 : 30;
}

describe('start and end', () => {
  test('a course opens with a warm-up that suits its length and impact', () => {
    expect(findCourseIds((course) => calculateWarmUpSeconds(course) < getMinWarmUpSeconds(course))).toEqual([]);
  });

  test('the first step has a video unless it is breathing', () => {
    expect(
      findStepIds(
        ({ index, exercise }) => index === 0 && exercise.videoId === null && !exercise.id.endsWith('-breathing'),
      ),
    ).toEqual([]);
  });

  test('the last step is easy or a stretch', () => {
    const isEasyOrStretch = ({ difficulty, category }: Exercise) =>
      difficulty === 1 || (difficulty === 2 && ['stretching', 'yoga-tai-chi'].includes(category));
    expect(findStepIds(({ exercise, nextExercise }) => !nextExercise && !isEasyOrStretch(exercise))).toEqual([]);
  });
});

describe('timing', () => {
  test('a step lasts 30-120 s', () => {
    expect(findStepIds(({ seconds }) => seconds < 30 || seconds > 120)).toEqual([]);
  });

  test('a unilateral step lasts at least 15 s a side', () => {
    expect(
      findStepIds(({ exercise, seconds }) => exercise.isUnilateral && seconds - exercise.sideSwitchSeconds < 30),
    ).toEqual([]);
  });

  test('a static stretch lasts at most 35 s a side', () => {
    expect(
      findStepIds(
        ({ exercise, seconds }) =>
          isStaticStretch(exercise) && (seconds - exercise.sideSwitchSeconds) / (exercise.isUnilateral ? 2 : 1) > 35,
      ),
    ).toEqual([]);
  });

  test('a rest between steps is at least 5 s', () => {
    expect(findStepIds(({ nextExercise, restSeconds }) => nextExercise !== undefined && restSeconds < 5)).toEqual([]);
  });

  test('a rest before a new posture or new equipment is at least 10 s', () => {
    const precedesNewSetup = ({ exercise, nextExercise = exercise }: StepContext) =>
      nextExercise.posture !== exercise.posture ||
      nextExercise.equipmentIds.some((id) => !exercise.equipmentIds.includes(id));
    expect(findStepIds((step) => precedesNewSetup(step) && step.restSeconds < 10)).toEqual([]);
  });

  test('a rest before getting down or up is at least 15 s', () => {
    expect(findStepIds((step) => precedesFloorTransition(step) && step.restSeconds < 15)).toEqual([]);
  });

  test('a rest after a challenging step is at least 15 s', () => {
    expect(findStepIds(({ exercise, restSeconds }) => exercise.difficulty === 3 && restSeconds < 15)).toEqual([]);
  });
});

describe('order', () => {
  test('a course of up to 5 minutes stays upright or stays on the floor', () => {
    expect(findCourseIds((course) => course.totalSeconds <= 300 && countFloorTransitions(course) > 0)).toEqual([]);
  });

  test('a course goes down at most once and rises at most once', () => {
    expect(findCourseIds((course) => countFloorTransitions(course) > 2)).toEqual([]);
  });

  test('no balance load or jump directly follows rising from the floor', () => {
    expect(
      findStepIds(
        (step) =>
          precedesFloorTransition(step) && isOnFloor(step.exercise) && step.nextExercise!.loadFlags.includes('balance'),
      ),
    ).toEqual([]);
  });

  test('stances progress from wide to narrow', () => {
    const hasStanceRegression = (course: Course) =>
      course.steps
        .map((step) => STANCE_PROGRESSION_IDS.indexOf(step.exerciseId))
        .filter((level) => level >= 0)
        .some((level, index, levels) => level < (levels[index - 1] ?? 0));
    expect(findCourseIds(hasStanceRegression)).toEqual([]);
  });

  test('at most two consecutive steps put weight on the wrists', () => {
    const startsThreeWristSteps = ({ course, index }: StepContext) =>
      getExercises(course)
        .slice(index, index + 3)
        .filter((exercise) => exercise.movementFlags.includes('wrist-weight')).length === 3;
    expect(findStepIds(startsThreeWristSteps)).toEqual([]);
  });

  test('no exercise appears more than twice in a course', () => {
    expect(
      findStepIds(({ course, exerciseId }) => course.steps.filter((step) => step.exerciseId === exerciseId).length > 2),
    ).toEqual([]);
  });

  test('at most a third of the steps are text-only, or half in relaxing and text-guided courses', () => {
    const exceedsTextOnlyLimit = (course: Course) => {
      const maxRatio =
        course.theme === 'relaxing-stretches' || TEXT_GUIDED_COURSE_IDS.includes(course.id) ? 1 / 2 : 1 / 3;
      return (
        getExercises(course).filter((exercise) => exercise.videoId === null).length / course.steps.length > maxRatio
      );
    };
    expect(findCourseIds(exceedsTextOnlyLimit)).toEqual([]);
  });
});

describe('audience', () => {
  test('morning courses have no deep or held forward bend', () => {
    expect(
      findStepIds(
        ({ course, exerciseId }) => course.timesOfDay.includes('morning') && FORWARD_BEND_IDS.includes(exerciseId),
      ),
    ).toEqual([]);
  });

  test('night courses have no cardio, balance or challenging step', () => {
    expect(
      findStepIds(
        ({ course, exercise }) =>
          course.timesOfDay.includes('night') &&
          (['cardio', 'balance'].includes(exercise.category) || exercise.difficulty === 3),
      ),
    ).toEqual([]);
  });

  test('night courses do not end standing', () => {
    expect(
      findStepIds(
        ({ course, exercise, nextExercise }) =>
          course.timesOfDay.includes('night') && !nextExercise && exercise.posture === 'standing',
      ),
    ).toEqual([]);
  });

  test('standing balance steps use a wall or a desk', () => {
    const hasFixedSupport = ({ equipmentIds }: Exercise) =>
      equipmentIds.includes('wall') || equipmentIds.includes('desk');
    expect(
      findStepIds(
        ({ exercise }) =>
          exercise.category === 'balance' && exercise.posture === 'standing' && !hasFixedSupport(exercise),
      ),
    ).toEqual([]);
  });

  test('knee care has no kneeling, jump, deep knee bend or standing twist', () => {
    const hasKneeStrain = ({ id, movementFlags }: Exercise) =>
      STANDING_TWIST_IDS.includes(id) ||
      movementFlags.some((flag) => ['kneeling', 'jumping', 'deep-knee-bend'].includes(flag));
    expect(findStepIds(({ course, exercise }) => course.theme === 'knee-care' && hasKneeStrain(exercise))).toEqual([]);
  });

  test('back care has no jump or challenging step', () => {
    expect(
      findStepIds(
        ({ course, exercise }) => course.theme === 'back-care' && (!exercise.lowImpact || exercise.difficulty === 3),
      ),
    ).toEqual([]);
  });
});
