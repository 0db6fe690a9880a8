import { addDays, parseLocalDate, toLocalDate } from './localDate';

const DAYS_PER_WEEK = 7;

/** Lists the seven local dates of the week that contains `localDate`. `firstWeekday` is 0 for Sunday. */
export function listWeekDates(localDate: string, firstWeekday: number): string[] {
  const dayIndex = (parseLocalDate(localDate).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(localDate, index - dayIndex));
}

/** Returns the first local date of the month that lies `monthOffset` months from the month of `localDate`. */
export function getMonthStart(localDate: string, monthOffset = 0): string {
  const date = parseLocalDate(localDate);
  date.setMonth(date.getMonth() + monthOffset, 1);
  return toLocalDate(date);
}

export function getMonthEnd(localDate: string): string {
  return addDays(getMonthStart(localDate, 1), -1);
}

/** Lists the full weeks that cover the month of `localDate`, with the adjoining months' dates at both ends. */
export function listMonthWeeks(localDate: string, firstWeekday: number): string[][] {
  const monthEnd = getMonthEnd(localDate);
  const weeks = [listWeekDates(getMonthStart(localDate), firstWeekday)];
  while (!weeks.at(-1)?.includes(monthEnd)) {
    weeks.push(listWeekDates(addDays(getMonthStart(localDate), weeks.length * DAYS_PER_WEEK), firstWeekday));
  }
  return weeks;
}
