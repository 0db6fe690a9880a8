import { parseLocalDate } from './localDate';
import { getSkippedShare, type PlayableCourse } from './playableCourse';
import { sortByKeys } from './ranking';
import type { ThemeId, TimeOfDay } from './taxonomy';
import { getPeriodStartDate, getTimeOfDay } from './timeOfDay';

const RECOMMENDATION_COUNT = 3;
const GENTLE_RECOMMENDATION_COUNT = 2;
const MAX_GENTLE_SECONDS = 480;
const CHALLENGING_DIFFICULTY = 3;
const MS_PER_DAY = 86_400_000;

const LEADING_THEMES: Record<TimeOfDay, ThemeId> = {
  morning: 'morning-wake-up',
  afternoon: 'desk-refresh',
  evening: 'loosening-up',
  night: 'relaxing-stretches',
};

function isGentle({ course, totalSeconds }: PlayableCourse): boolean {
  return course.difficulty === 1 && totalSeconds <= MAX_GENTLE_SECONDS;
}

function rotateList<Item>(items: readonly Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Orders themes, and the courses within each theme, differently from the day before. */
function orderForDay(candidates: readonly PlayableCourse[], dayNumber: number): PlayableCourse[] {
  const themes = [...new Set(candidates.map(({ course }) => course.theme))];
  return rotateList(themes, dayNumber).flatMap((theme) => {
    const themeCourses = candidates.filter(({ course }) => course.theme === theme);
    const gentleCourses = themeCourses.filter(isGentle);
    const otherCourses = themeCourses.filter((candidate) => !isGentle(candidate));
    const groups = [rotateList(gentleCourses, dayNumber), rotateList(otherCourses, dayNumber)];
    return rotateList(groups, dayNumber).flat();
  });
}

/**
 * Picks up to three courses for the time of day of `date`, never a challenging one. Courses that keep all their steps
 * come first. Among those, the first two are short and easy, the first has the period's leading theme, and no theme
 * repeats.
 */
export function recommendCourses(playableCourses: readonly PlayableCourse[], date: Date): PlayableCourse[] {
  const timeOfDay = getTimeOfDay(date);
  const dayNumber = Math.floor(parseLocalDate(getPeriodStartDate(date)).getTime() / MS_PER_DAY);
  const candidates = orderForDay(
    playableCourses.filter(
      ({ course }) => course.timesOfDay.includes(timeOfDay) && course.difficulty < CHALLENGING_DIFFICULTY,
    ),
    dayNumber,
  );

  const picks: PlayableCourse[] = [];
  while (picks.length < RECOMMENDATION_COUNT) {
    const [best] = sortByKeys(
      candidates.filter((candidate) => !picks.includes(candidate)),
      (candidate) => [
        getSkippedShare(candidate),
        Number(picks.length < GENTLE_RECOMMENDATION_COUNT && !isGentle(candidate)),
        Number(picks.some(({ course }) => course.theme === candidate.course.theme)),
        Number(candidate.course.theme !== LEADING_THEMES[timeOfDay]),
      ],
    );
    if (!best) break;
    picks.push(best);
  }
  return picks;
}
