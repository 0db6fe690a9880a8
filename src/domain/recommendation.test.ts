import { EXERCISES } from '@/catalogue/exercises';

import { listCatalogueCourses } from '../../test/playableCourses';
import { recommendCourses } from './recommendation';
import { getTimeOfDay } from './timeOfDay';

const PERIOD_HOURS = [8, 13, 18, 22];
const DATES = PERIOD_HOURS.flatMap((hour) => Array.from({ length: 28 }, (_, day) => new Date(2027, 1, day + 1, hour)));

function recommendIds(date, rules?) {
  return recommendCourses(listCatalogueCourses(rules), date).map(({ course }) => course.id);
}

test.each([
  [4, 'night'],
  [5, 'morning'],
  [10, 'morning'],
  [11, 'afternoon'],
  [16, 'afternoon'],
  [17, 'evening'],
  [20, 'evening'],
  [21, 'night'],
])('%i:30 is in the %s', (hour, expected) => {
  expect(getTimeOfDay(new Date(2027, 0, 13, hour, 30))).toBe(expected);
});

test('every recommendation matches the time of day', () => {
  const mismatches = DATES.flatMap((date) =>
    recommendCourses(listCatalogueCourses(), date).filter(
      ({ course }) => !course.timesOfDay.includes(getTimeOfDay(date)),
    ),
  );
  expect(mismatches).toEqual([]);
});

test('the three recommendations have three themes', () => {
  const themeCounts = DATES.map(
    (date) => new Set(recommendCourses(listCatalogueCourses(), date).map(({ course }) => course.theme)).size,
  );
  expect(new Set(themeCounts)).toEqual(new Set([3]));
});

test('no challenging course is recommended', () => {
  const courses = DATES.flatMap((date) => recommendCourses(listCatalogueCourses(), date));
  expect(courses.filter(({ course }) => course.difficulty === 3)).toEqual([]);
});

test('the first two recommendations are easy and take at most eight minutes', () => {
  const courses = DATES.flatMap((date) => recommendCourses(listCatalogueCourses(), date).slice(0, 2));
  expect(courses.filter(({ course }) => course.difficulty > 1 || course.totalSeconds > 480)).toEqual([]);
});

test('the first morning recommendation is a wake-up course', () => {
  expect(recommendCourses(listCatalogueCourses(), new Date(2027, 0, 13, 7))[0].course.theme).toBe('morning-wake-up');
});

test('the recommendations stay the same through a night that passes midnight', () => {
  expect(recommendIds(new Date(2027, 0, 14, 2))).toEqual(recommendIds(new Date(2027, 0, 13, 21)));
});

test.each(PERIOD_HOURS)('the first recommendation at %i:00 differs from the day before', (hour) => {
  expect(recommendIds(new Date(2027, 0, 14, hour))[0]).not.toBe(recommendIds(new Date(2027, 0, 13, hour))[0]);
});

test('a course with a blocked step is replaced by one without', () => {
  const date = new Date(2027, 0, 13, 8);
  const [first] = recommendCourses(listCatalogueCourses(), date);
  expect(recommendIds(date, { blockedIds: [first.steps[0].exerciseId] })).not.toContain(first.course.id);
});

test('no recommended step has an avoided movement', () => {
  const avoidedMovementFlags = ['kneeling', 'floor', 'jumping'];
  const courses = listCatalogueCourses({ avoidedMovementFlags });
  const movementFlags = DATES.flatMap((date) => recommendCourses(courses, date))
    .flatMap(({ exercises }) => exercises)
    .flatMap((exercise) => exercise.movementFlags);
  expect(movementFlags.filter((flag) => avoidedMovementFlags.includes(flag))).toEqual([]);
});

test('nothing is recommended when every exercise is blocked', () => {
  expect(recommendIds(DATES[0], { blockedIds: EXERCISES.map(({ id }) => id) })).toEqual([]);
});

test('a blocked cover is replaced by a remaining exercise', () => {
  const [{ course }] = listCatalogueCourses();
  const [playableCourse] = listCatalogueCourses({ blockedIds: [course.coverExerciseId] });
  expect(playableCourse.coverExerciseId).toBe(playableCourse.steps[0].exerciseId);
});
