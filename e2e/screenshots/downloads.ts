import type { DownloadFault } from '../../dev/downloads/downloadFaults';
import { setDownloadFaults } from '../downloadFaults';
import type { AppDriver } from '../support/fixtures';
import type { Scene } from '../support/scenes';

async function openSettings({ open, page, t }: AppDriver) {
  await open();
  await page.getByRole('button', { name: t('common.settings') }).click();
}

async function startDownloadAll(app: AppDriver, faults: DownloadFault[]) {
  await setDownloadFaults(app.page, faults);
  await openSettings(app);
  await app.page.getByRole('button', { name: app.t('downloads.downloadAll') }).click();
}

export const scenes: Scene[] = [
  { name: 'in-progress', isPrimary: true, arrange: (app) => startDownloadAll(app, ['slow']) },
  { name: 'waiting-for-wifi', arrange: (app) => startDownloadAll(app, ['mobileData']) },
  { name: 'low-storage', arrange: (app) => startDownloadAll(app, ['lowStorage']) },
  {
    name: 'complete',
    arrange: async (app) => {
      await startDownloadAll(app, []);
      await app.page.getByText(app.t('downloads.allDownloaded')).waitFor({ timeout: 90_000 });
    },
  },
  {
    name: 'clear-cache',
    arrange: async (app) => {
      await openSettings(app);
      await app.page.getByRole('button', { name: app.t('downloads.clearCache') }).click();
    },
  },
];
