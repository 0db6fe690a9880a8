import { screen } from '@testing-library/react-native';
import { getCatalogueReader } from '@/catalogue/text';
import type { Language } from '@/domain/language';
import type { RunSource } from '@/domain/session';
import { createTestServices } from './createTestServices';
import { advanceTime, renderApp } from './renderApp';

interface OpenOptions {
  language?: Language;
  isOffline?: boolean;
  dismissedIds?: string[];
}

/** Shoulder rolls for 30 s, seated cat-cow, trunk turns, heel-toe rocks and a text-only breathing step. */
export const COURSE: RunSource = { sourceType: 'course', sourceId: 'desk-quick-reset', title: 'Course' };
export const DOWNLOAD_NOTE = 'Video not downloaded — connect to download.';

export function createExerciseSource(sourceId: string): RunSource {
  return { sourceType: 'exercise', sourceId, title: 'Exercise' };
}

export function advanceSeconds(seconds: number) {
  return advanceTime(seconds * 1000);
}

export function getTimer() {
  return screen.getByRole('timer');
}

/** Taps Play on the "Recently done" row that an earlier, unfinished run of `source` left on Home. */
export async function openPlayer(
  source: RunSource,
  { language = 'en', isOffline, dismissedIds = [] }: OpenOptions = {},
) {
  const services = await createTestServices({ deviceLocale: { languageCodes: [language], firstWeekday: 1 } });
  if (isOffline) services.networkMonitor.setConnectionType('offline');
  const app = await renderApp({
    services,
    time: new Date(2027, 0, 13, 8),
    prepare: async (stores) => {
      const earlierRun = { id: 'earlier', startedAt: 0, localDate: '2026-12-01', completedSeconds: 10 };
      stores.history.getState().saveSession({ ...source, ...earlierRun, finished: false });
      for (const exerciseId of dismissedIds) await stores.preference.getState().dismissCautions(exerciseId);
    },
  });
  const reader = getCatalogueReader(language);
  const title =
    source.sourceType === 'course'
      ? reader.getCourseText(source.sourceId).title
      : reader.getExerciseText(source.sourceId).name;
  const pressButton = async (name: string) => {
    await app.user.press(screen.getAllByRole('button', { name }).at(-1)!);
    await advanceTime(0);
  };
  await pressButton(app.t('history.playAgain', { title }));
  return {
    ...app,
    pressButton,
    listSessions: () => app.stores.history.getState().listSessions('2027-01-13', '2027-01-13'),
  };
}
