import type { Course } from './course';
import type { ThemeId } from './taxonomy';

export const DURATION_BANDS = [
  { minMinutes: 3, maxMinutes: 5 },
  { minMinutes: 6, maxMinutes: 10 },
  { minMinutes: 11, maxMinutes: 15 },
] as const;
export type DurationBand = (typeof DURATION_BANDS)[number];

export interface CourseFilter {
  /** Null matches every theme. */
  theme: ThemeId | null;
  /** Combined with OR. An empty list matches every duration. */
  durationBands: readonly DurationBand[];
}

export const EMPTY_COURSE_FILTER: CourseFilter = { theme: null, durationBands: [] };

const SECONDS_PER_MINUTE = 60;

/** A band includes its upper limit: 300 s is in the first band and 301 s in the second. */
export function findDurationBand(totalSeconds: number): DurationBand | undefined {
  return DURATION_BANDS.find((band) => totalSeconds <= band.maxMinutes * SECONDS_PER_MINUTE);
}

export function filterCourses(courses: readonly Course[], { theme, durationBands }: CourseFilter): Course[] {
  return courses.filter(
    (course) =>
      (theme === null || course.theme === theme) &&
      (durationBands.length === 0 || durationBands.some((band) => band === findDurationBand(course.totalSeconds))),
  );
}

/** Takes one course of each theme in turn, so that the top of the unfiltered list shows every theme. */
export function alternateThemes(courses: readonly Course[]): Course[] {
  const getIndexInTheme = (course: Course): number =>
    courses.filter((other) => other.theme === course.theme).indexOf(course);
  return courses
    .map((course) => ({ course, indexInTheme: getIndexInTheme(course) }))
    .sort((first, second) => first.indexInTheme - second.indexInTheme)
    .map(({ course }) => course);
}
