import type { AppDriver } from '../support/fixtures';
import type { Scene } from '../support/scenes';
import { clickButtons } from '../support/settings';

async function openFilledList(app: AppDriver) {
  await app.open({
    prepare: async ({ stores }) => {
      for (const exerciseId of ['retired-exercise', 'jumping-jack', 'wall-push-up', 'squat']) {
        stores.preference.getState().setBlocked(exerciseId, true);
      }
      await stores.settings.getState().updateSettings({ avoidedMovementFlags: ['kneeling', 'jumping'] });
    },
  });
  await clickButtons(app, 'common.settings', 'common.blockedList');
}

export const scenes: Scene[] = [
  {
    name: 'empty',
    arrange: async (app) => {
      await app.open();
      await clickButtons(app, 'common.settings', 'common.blockedList');
    },
  },
  { name: 'list', isPrimary: true, arrange: openFilledList },
  {
    name: 'movements',
    arrange: async (app) => {
      await openFilledList(app);
      const heading = app.page.getByRole('heading', { name: app.t('blocked.avoidTitle') });
      await heading.evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'undo',
    arrange: async (app) => {
      await openFilledList(app);
      const { name } = app.catalogue.getExerciseText('squat');
      await app.page.getByRole('button', { name: app.t('blocked.unblockExercise', { name }), exact: true }).click();
    },
  },
];
