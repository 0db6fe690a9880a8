import { EXERCISES } from '@/catalogue/exercises';

import { listCatalogueCourses } from '../../test/playableCourses';
import { FEELINGS, getFeelingFilters, listBodyAreasFor, rankCoursesForFeeling, TIME_LIMITS_SECONDS } from './feeling';
import { TIMES_OF_DAY } from './taxonomy';

const ALL_COURSES = listCatalogueCourses();
const ALL_QUERIES = FEELINGS.flatMap((feeling) =>
  [null, ...listBodyAreasFor(feeling)].flatMap((bodyAreaId) =>
    [null, ...TIME_LIMITS_SECONDS].flatMap((maxSeconds) =>
      TIMES_OF_DAY.map((timeOfDay) => ({ feeling, bodyAreaId, maxSeconds, timeOfDay })),
    ),
  ),
);

function createQuery(feeling, overrides = {}) {
  return { feeling, bodyAreaId: null, maxSeconds: null, timeOfDay: 'afternoon', ...overrides };
}

function listExercises(queries, courses = ALL_COURSES) {
  return queries.flatMap((query) => rankCoursesForFeeling(courses, query)).flatMap(({ exercises }) => exercises);
}

test('every combination of feeling, area, time limit and time of day has a course', () => {
  expect(ALL_QUERIES.filter((query) => rankCoursesForFeeling(ALL_COURSES, query).length === 0)).toEqual([]);
});

test.each(FEELINGS)('%s alone gives three courses', (feeling) => {
  expect(rankCoursesForFeeling(ALL_COURSES, createQuery(feeling))).toHaveLength(3);
});

test.each(FEELINGS)('most steps of the best course suit %s', (feeling) => {
  const [bestMatch] = rankCoursesForFeeling(ALL_COURSES, createQuery(feeling));
  expect(bestMatch.suitedStepCount).toBeGreaterThan(bestMatch.steps.length / 2);
});

test('no course exceeds the time limit', () => {
  const queries = ALL_QUERIES.filter(({ maxSeconds }) => maxSeconds === 300);
  const durations = queries
    .flatMap((query) => rankCoursesForFeeling(ALL_COURSES, query))
    .map((match) => match.totalSeconds);
  expect(Math.max(...durations)).toBe(300);
});

test('every course for a body area works that area', () => {
  const matches = rankCoursesForFeeling(ALL_COURSES, createQuery('stiff', { bodyAreaId: 'arms-hands' }));
  const worksArea = ({ exercises }) => exercises.some(({ bodyAreaIds }) => bodyAreaIds.includes('arms-hands'));
  expect(matches.map(worksArea)).toEqual([true, true, true]);
});

test('achy offers only easy, low-impact steps', () => {
  const exercises = listExercises(ALL_QUERIES.filter(({ feeling }) => feeling === 'achy'));
  expect(exercises.filter(({ difficulty, lowImpact }) => difficulty > 1 || !lowImpact)).toEqual([]);
});

test('achy offers nothing when only harder courses are left', () => {
  const harderCourses = ALL_COURSES.filter(({ course }) => course.difficulty > 1);
  expect(rankCoursesForFeeling(harderCourses, createQuery('achy'))).toEqual([]);
});

test.each([
  ['knees', 'knee'],
  ['lower-back', 'lower-back'],
  ['shoulders', 'shoulder'],
  ['head-neck', 'neck'],
  ['arms-hands', 'wrist'],
])('achy with sore %s gives the easy courses with the fewest "%s" load flags', (bodyAreaId, loadFlag) => {
  const countLoadedSteps = ({ exercises }) => exercises.filter(({ loadFlags }) => loadFlags.includes(loadFlag)).length;
  const easyCourses = ALL_COURSES.filter(({ course }) => course.difficulty === 1);
  const expectedCounts = easyCourses.map(countLoadedSteps).sort((left, right) => left - right);
  const matches = rankCoursesForFeeling(ALL_COURSES, createQuery('achy', { bodyAreaId }));
  expect(matches.map(countLoadedSteps)).toEqual(expectedCounts.slice(0, 3));
});

test('no offered step has an avoided movement', () => {
  const avoidedMovementFlags = ['kneeling', 'floor', 'jumping'];
  const exercises = listExercises(ALL_QUERIES, listCatalogueCourses({ avoidedMovementFlags }));
  expect(
    exercises.filter(({ movementFlags }) => movementFlags.some((flag) => avoidedMovementFlags.includes(flag))),
  ).toEqual([]);
});

test('there is no course when every exercise is blocked', () => {
  const courses = listCatalogueCourses({ blockedIds: EXERCISES.map(({ id }) => id) });
  expect(rankCoursesForFeeling(courses, createQuery('tired'))).toEqual([]);
});

test('the Search filters for achy do not select exercises that work the sore area', () => {
  expect(getFeelingFilters(createQuery('achy', { bodyAreaId: 'knees' })).bodyAreaIds).toBeUndefined();
});
