import type { Translator } from '@/i18n/translator';

/** The rest after the last played step is not part of a run. */
export function describeRest(restSeconds: number, isLastPlayed: boolean, { t, format }: Translator): string {
  if (isLastPlayed) return t('courses.lastStep');
  return restSeconds > 0 ? t('courses.thenRest', { duration: format.duration(restSeconds) }) : t('courses.noRest');
}
