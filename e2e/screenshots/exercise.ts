import { setDownloadFaults } from '../downloadFaults';
import type { AppDriver } from '../support/fixtures';
import type { Scene } from '../support/scenes';
import { openExercise } from '../support/searchActions';

async function openSquat(app: AppDriver) {
  await app.open();
  await openExercise(app, 'squat');
  await app.page.getByRole('button', { name: app.t('exercise.pauseVideo') }).waitFor();
}

async function blockSquat(app: AppDriver) {
  await openSquat(app);
  await app.page.getByRole('button', { name: app.t('common.block'), exact: true }).click();
}

async function scrollToHeading(app: AppDriver, name: string) {
  await openSquat(app);
  await app.page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  { name: 'video', isPrimary: true, arrange: openSquat },
  { name: 'alternatives', arrange: (app) => scrollToHeading(app, app.t('exercise.alternatives')) },
  { name: 'tags', arrange: (app) => scrollToHeading(app, app.t('exercise.about')) },
  {
    name: 'text-only',
    isPrimary: true,
    arrange: async (app) => {
      await app.open();
      await openExercise(app, 'body-scan');
    },
  },
  {
    name: 'offline',
    arrange: async (app) => {
      await setDownloadFaults(app.page, ['offline']);
      await app.open();
      await openExercise(app, 'squat');
    },
  },
  { name: 'blocked', arrange: blockSquat },
  {
    name: 'avoided',
    arrange: async (app) => {
      await openSquat(app);
      await app.page.evaluate(() => window.appStores.settings.getState().setMovementAvoided('deep-knee-bend', true));
    },
  },
  {
    name: 'confirm-start',
    arrange: async (app) => {
      await blockSquat(app);
      await app.page.getByRole('button', { name: app.t('player.start'), exact: true }).click();
    },
  },
];
