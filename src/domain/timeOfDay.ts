import { addDays, toLocalDate } from './localDate';
import type { TimeOfDay } from './taxonomy';

const START_HOURS: Record<TimeOfDay, number> = { morning: 5, afternoon: 11, evening: 17, night: 21 };

export function getTimeOfDay(date: Date): TimeOfDay {
  const hour = date.getHours();
  if (hour >= START_HOURS.night || hour < START_HOURS.morning) return 'night';
  if (hour >= START_HOURS.evening) return 'evening';
  return hour >= START_HOURS.afternoon ? 'afternoon' : 'morning';
}

/** Returns the local date on which the time of day of `date` began: a night continues past midnight. */
export function getPeriodStartDate(date: Date): string {
  const localDate = toLocalDate(date);
  return date.getHours() < START_HOURS.morning ? addDays(localDate, -1) : localDate;
}
