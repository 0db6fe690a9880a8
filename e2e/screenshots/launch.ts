import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'storage-failure',
    isPrimary: true,
    arrange: async (app) => {
      await app.open({ prepare: () => Promise.reject(new Error('database disk image is malformed')) });
      await app.page.getByRole('button', { name: app.t('common.failure.showDetails') }).click();
    },
  },
  {
    name: 'crash',
    arrange: async (app) => {
      await app.open();
      await app.page.getByRole('heading', { name: app.t('home.recentlyDone') }).waitFor();
      // Home throws when it renders this value.
      await app.page.evaluate(() => window.appStores.history.setState({ recentSessions: undefined }));
      await app.page.getByText(app.t('common.failure.crashTitle')).waitFor();
    },
  },
];
