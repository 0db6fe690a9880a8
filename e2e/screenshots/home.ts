import { EXERCISES } from '@/catalogue/exercises';
import { WITH_SAMPLE_SESSIONS } from '../support/sampleSessions';
import type { Scene } from '../support/scenes';

const WITH_EVERYTHING_BLOCKED = {
  argument: EXERCISES.map(({ id }) => id),
  prepare: ({ stores, argument }) => argument.forEach((id) => stores.preference.getState().setBlocked(id, true)),
};

async function chooseFeeling({ page, t }, feeling) {
  await page.getByRole('button', { name: t(`home.feeling.label.${feeling}`), exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'morning', arrange: (app) => app.open() },
  { name: 'night', arrange: (app) => app.open({ time: '2027-01-13T22:00:00Z' }) },
  { name: 'everything-blocked', arrange: (app) => app.open(WITH_EVERYTHING_BLOCKED) },
  {
    name: 'recently-done',
    isPrimary: true,
    arrange: async (app) => {
      await app.open(WITH_SAMPLE_SESSIONS);
      await app.page.getByText(app.catalogue.getCourseText('morning-five').title).last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'continue',
    arrange: async (app) => {
      await app.open();
      await app.page.getByText(app.t('common.play'), { exact: true }).click();
      await app.page.clock.runFor(70_000);
      await app.reload();
    },
  },
  {
    name: 'feeling-stiff',
    arrange: async (app) => {
      await app.open();
      await chooseFeeling(app, 'stiff');
    },
  },
  {
    name: 'feeling-achy',
    isPrimary: true,
    arrange: async (app) => {
      await app.open();
      await chooseFeeling(app, 'achy');
      await app.page.getByRole('radio', { name: app.catalogue.tags.bodyArea['lower-back'] }).click();
    },
  },
  {
    name: 'feeling-no-match',
    arrange: async (app) => {
      await app.open(WITH_EVERYTHING_BLOCKED);
      await chooseFeeling(app, 'tired');
    },
  },
];
