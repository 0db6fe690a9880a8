import type { Language } from '@/domain/language';

import type { Translate } from './translate';

export interface Formatter {
  /** "7:05" */
  clock: (seconds: number) => string;
  /** "45 s", "5 min" or "1 min 30 s" */
  duration: (seconds: number) => string;
  /** Rounded to whole minutes, and at least 1 for any positive time: "5 min" */
  minutes: (seconds: number) => string;
  /** "0 MB", "0.2 MB" or "24.5 MB" */
  bytes: (byteCount: number) => string;
  /** "Thursday 14 January" */
  day: (date: Date) => string;
  /** "14 January 2027" */
  date: (date: Date) => string;
  /** "January 2027" */
  month: (date: Date) => string;
  /** "T" */
  weekdayInitial: (date: Date) => string;
  /** "08:30" */
  time: (date: Date) => string;
  /** Joins short facts with a middle dot and omits the absent ones: "5 min · Easy" */
  facts: (parts: readonly (string | false | null | undefined)[]) => string;
}

const LOCALE_TAGS: Record<Language, string> = {
  ja: 'ja-JP',
  en: 'en-GB',
  zh: 'zh-CN',
  ko: 'ko-KR',
  es: 'es',
  fr: 'fr',
};
/** The no-break space keeps the dot from starting a line. */
const FACT_SEPARATOR = '\u00a0· ';
const SECONDS_PER_MINUTE = 60;
const BYTES_PER_MEGABYTE = 1_000_000;
const SMALLEST_SHOWN_MEGABYTES = 0.1;
const MS_PER_MINUTE = 60_000;

/**
 * Creating an `Intl.DateTimeFormat` is slow, so it is created once, on first use. It would keep the time zone of its
 * creation, so it formats in UTC, and each date is shifted by the device's current offset.
 */
function createDateFormat(localeTag: string, options: Intl.DateTimeFormatOptions): (date: Date) => string {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (date) => {
    dateFormat ??= new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    return dateFormat.format(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  };
}

export function createFormatter(language: Language, t: Translate): Formatter {
  const localeTag = LOCALE_TAGS[language];

  return {
    clock: (seconds) =>
      `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(Math.floor(seconds % SECONDS_PER_MINUTE)).padStart(2, '0')}`,
    duration: (totalSeconds) => {
      const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
      const seconds = totalSeconds % SECONDS_PER_MINUTE;
      if (minutes === 0) return t('common.seconds', { seconds });
      return t(seconds === 0 ? 'common.minutes' : 'common.minutesAndSeconds', { minutes, seconds });
    },
    minutes: (seconds) =>
      t('common.minutes', { minutes: seconds > 0 ? Math.max(1, Math.round(seconds / SECONDS_PER_MINUTE)) : 0 }),
    bytes: (byteCount) => {
      const megabytes = byteCount > 0 ? Math.max(SMALLEST_SHOWN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE) : 0;
      return t('common.megabytes', { size: megabytes.toLocaleString(localeTag, { maximumFractionDigits: 1 }) });
    },
    day: createDateFormat(localeTag, { weekday: 'long', day: 'numeric', month: 'long' }),
    date: createDateFormat(localeTag, { day: 'numeric', month: 'long', year: 'numeric' }),
    month: createDateFormat(localeTag, { month: 'long', year: 'numeric' }),
    weekdayInitial: createDateFormat(localeTag, { weekday: 'narrow' }),
    time: createDateFormat(localeTag, { hour: 'numeric', minute: '2-digit' }),
    facts: (parts) => parts.filter(Boolean).join(FACT_SEPARATOR),
  };
}
