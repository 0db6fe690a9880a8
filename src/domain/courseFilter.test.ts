import type { Course } from './course';
import { alternateThemes, DURATION_BANDS, EMPTY_COURSE_FILTER, filterCourses, findDurationBand } from './courseFilter';
import type { ThemeId } from './taxonomy';

const [SHORT, MEDIUM, LONG] = DURATION_BANDS;

function createCourse(id: string, theme: ThemeId, totalSeconds: number): Course {
  return { id, theme, totalSeconds, difficulty: 1, timesOfDay: [], coverExerciseId: 'squat', steps: [] };
}

const COURSES = [
  createCourse('back-short', 'back-care', 180),
  createCourse('back-long', 'back-care', 900),
  createCourse('knee-short', 'knee-care', 300),
  createCourse('knee-medium', 'knee-care', 420),
];

const listIds = (courses: Course[]) => courses.map((course) => course.id);

test.each([
  [180, SHORT],
  [300, SHORT],
  [301, MEDIUM],
  [600, MEDIUM],
  [601, LONG],
  [900, LONG],
])('%i s is in the band %j', (totalSeconds, expectedBand) => {
  expect(findDurationBand(totalSeconds)).toBe(expectedBand);
});

test('the empty filter keeps every course', () => {
  expect(filterCourses(COURSES, EMPTY_COURSE_FILTER)).toEqual(COURSES);
});

test('duration bands combine with OR', () => {
  const courses = filterCourses(COURSES, { theme: null, durationBands: [MEDIUM, LONG] });
  expect(listIds(courses)).toEqual(['back-long', 'knee-medium']);
});

test('theme and duration combine with AND', () => {
  expect(listIds(filterCourses(COURSES, { theme: 'knee-care', durationBands: [SHORT] }))).toEqual(['knee-short']);
});

test('themes alternate and keep their own order', () => {
  expect(listIds(alternateThemes(COURSES))).toEqual(['back-short', 'knee-short', 'back-long', 'knee-medium']);
});
