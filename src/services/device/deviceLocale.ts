import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../deviceLocale';

export function readDeviceLocale(): DeviceLocale {
  const [calendar] = getCalendars();
  return {
    languageCodes: getLocales().map((locale) => locale.languageCode),
    // expo-localization counts Sunday as 1. Monday is the ISO 8601 default.
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - 1,
  };
}
