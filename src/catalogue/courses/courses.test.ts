import { EXERCISES, findExercise, getExercise } from '@/catalogue/exercises';
import type { Course } from '@/domain/course';
import { THEME_IDS, TIMES_OF_DAY } from '@/domain/taxonomy';

import { COURSES, findCourse, getCourse } from '.';

const ALL_STEPS = COURSES.flatMap((course) => course.steps);

function findCourseIds(predicate: (course: Course) => boolean) {
  return COURSES.filter(predicate).map((course) => course.id);
}

function findCoursePairIds(predicate: (first: Course, second: Course) => boolean) {
  return COURSES.flatMap((first, index) =>
    COURSES.slice(index + 1)
      .filter((second) => predicate(first, second))
      .map((second) => `${first.id} and ${second.id}`),
  );
}

function getExerciseIds(course: Course) {
  return course.steps.map((step) => step.exerciseId);
}

function calculateJaccardSimilarity(first: Course, second: Course) {
  const firstIds = new Set(getExerciseIds(first));
  const secondIds = new Set(getExerciseIds(second));
  return [...firstIds].filter((id) => secondIds.has(id)).length / new Set([...firstIds, ...secondIds]).size;
}

describe('counts', () => {
  test('there are 64 courses', () => {
    expect(COURSES).toHaveLength(64);
  });

  test.each(THEME_IDS)('%s has 8 courses', (theme) => {
    expect(findCourseIds((course) => course.theme === theme)).toHaveLength(8);
  });

  test.each(TIMES_OF_DAY)('the %s has at least 3 easy courses to recommend', (timeOfDay) => {
    const easyIds = findCourseIds((course) => course.difficulty === 1 && course.timesOfDay.includes(timeOfDay));
    expect(easyIds.length).toBeGreaterThanOrEqual(3);
  });
});

describe('lookup', () => {
  test('every id resolves to its own course', () => {
    expect(findCourseIds((course) => findCourse(course.id) !== course)).toEqual([]);
  });

  test('findCourse returns undefined for an unknown id', () => {
    expect(findCourse('unknown')).toBeUndefined();
  });

  test('getCourse throws an error that names an unknown id', () => {
    expect(() => getCourse('removed-course')).toThrow('removed-course');
  });
});

describe('fields', () => {
  test('every step refers to an existing exercise', () => {
    expect(findCourseIds((course) => !getExerciseIds(course).every(findExercise))).toEqual([]);
  });

  test('a course lasts 180-900 s', () => {
    expect(findCourseIds(({ totalSeconds }) => totalSeconds < 180 || totalSeconds > 900)).toEqual([]);
  });

  test('a course lasts a whole number of minutes', () => {
    expect(findCourseIds(({ totalSeconds }) => totalSeconds % 60 !== 0)).toEqual([]);
  });

  test('the difficulty is that of the hardest step', () => {
    const getMaxDifficulty = (course: Course) =>
      Math.max(...getExerciseIds(course).map((id) => getExercise(id).difficulty));
    expect(findCourseIds((course) => course.difficulty !== getMaxDifficulty(course))).toEqual([]);
  });

  test('every course has a time of day', () => {
    expect(findCourseIds((course) => course.timesOfDay.length === 0)).toEqual([]);
  });

  test('the cover is a video exercise of the course', () => {
    const hasValidCover = (course: Course) =>
      getExerciseIds(course).includes(course.coverExerciseId) && getExercise(course.coverExerciseId).videoId !== null;
    expect(findCourseIds((course) => !hasValidCover(course))).toEqual([]);
  });
});

describe('variety', () => {
  test('no two courses share a cover', () => {
    expect(findCoursePairIds((first, second) => first.coverExerciseId === second.coverExerciseId)).toEqual([]);
  });

  test('no two courses have the same set of exercises', () => {
    expect(findCoursePairIds((first, second) => calculateJaccardSimilarity(first, second) === 1)).toEqual([]);
  });

  test('a course over 5 minutes has a Jaccard similarity of at most 0.7 with any other', () => {
    expect(
      findCoursePairIds(
        (first, second) =>
          Math.max(first.totalSeconds, second.totalSeconds) > 300 && calculateJaccardSimilarity(first, second) > 0.7,
      ),
    ).toEqual([]);
  });

  test('at least 90% of all steps have a video', () => {
    const videoSteps = ALL_STEPS.filter((step) => getExercise(step.exerciseId).videoId !== null);
    expect(videoSteps.length / ALL_STEPS.length).toBeGreaterThanOrEqual(0.9);
  });

  test('every video exercise appears in a course', () => {
    const usedIds = new Set(ALL_STEPS.map((step) => step.exerciseId));
    expect(EXERCISES.filter(({ id, videoId }) => videoId !== null && !usedIds.has(id)).map(({ id }) => id)).toEqual([]);
  });
});
