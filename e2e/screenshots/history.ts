import { WITH_SAMPLE_SESSIONS } from '../support/sampleSessions';
import type { Scene } from '../support/scenes';

async function openHistory(app, options?) {
  await app.open(options);
  await app.page.getByRole('button', { name: app.t('history.title'), exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'empty', arrange: (app) => openHistory(app) },
  { name: 'month', isPrimary: true, arrange: (app) => openHistory(app, WITH_SAMPLE_SESSIONS) },
  {
    name: 'deleted-entry',
    arrange: async (app) => {
      await openHistory(app, WITH_SAMPLE_SESSIONS);
      const title = app.catalogue.getExerciseText('cat-cow').name;
      await app.page.getByRole('button', { name: app.t('history.deleteEntry', { title }) }).click();
    },
  },
];
