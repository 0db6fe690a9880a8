import type { MessageKey } from '@/i18n/messages';
import type { AppDriver } from '../support/fixtures';
import type { Scene } from '../support/scenes';
import { BACKUP_TEXT, clickButtons, pickBackupFile } from '../support/settings';

async function openSettings(app: AppDriver, ...buttonKeys: MessageKey[]) {
  await app.open();
  await clickButtons(app, 'common.settings', ...buttonKeys);
}

function createImportScene(name: string, fileText: string): Scene {
  return {
    name,
    arrange: async (app) => {
      await openSettings(app);
      await pickBackupFile(app, fileText);
    },
  };
}

function createScrolledScene(name: string, buttonKeys: MessageKey[], headingKey: MessageKey): Scene {
  return {
    name,
    arrange: async (app) => {
      await openSettings(app, ...buttonKeys);
      const heading = app.page.getByRole('heading', { name: app.t(headingKey), exact: true });
      await heading.evaluate((element) => element.scrollIntoView());
    },
  };
}

export const scenes: Scene[] = [
  { name: 'top', isPrimary: true, arrange: (app) => openSettings(app) },
  createScrolledScene('bottom', [], 'settings.sections.data'),
  { name: 'language', isPrimary: true, arrange: (app) => openSettings(app, 'settings.language') },
  { name: 'reset', arrange: (app) => openSettings(app, 'settings.reset.title') },
  createImportScene('import-summary', BACKUP_TEXT),
  createImportScene('import-refused', BACKUP_TEXT.slice(0, 100)),
  {
    name: 'import-failed',
    arrange: async (app) => {
      await openSettings(app);
      await pickBackupFile(app, BACKUP_TEXT);
      await app.page.evaluate(() => window.previewControls.setWritesFailing(true));
      await clickButtons(app, 'settings.backup.confirm');
      await app.page.getByText(app.t('common.saveFailed')).waitFor();
    },
  },
  { name: 'about', isPrimary: true, arrange: (app) => openSettings(app, 'settings.about.title') },
  createScrolledScene('about-privacy', ['settings.about.title'], 'settings.about.privacy.title'),
  {
    name: 'licences',
    isPrimary: true,
    arrange: (app) => openSettings(app, 'settings.about.title', 'settings.licences.title'),
  },
  {
    name: 'licence-text',
    arrange: async (app) => {
      await openSettings(app, 'settings.about.title', 'settings.licences.title');
      await app.page.getByRole('button', { name: /^Space Grotesk/ }).click();
    },
  },
];
