import { readFile } from 'node:fs/promises';
import { getCourse } from '@/catalogue/courses';
import { getCatalogueReader } from '@/catalogue/text';
import { getTranslator } from '@/i18n/translator';
import { type AppDriver, expect, test } from './support/fixtures';
import { BACKUP_TEXT, clickButtons, pickBackupFile } from './support/settings';

const ENGLISH_BACKUP = { ...JSON.parse(BACKUP_TEXT.replace('"ja"', '"en"')), exportedAt: undefined };

async function exportBackupFile(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await clickButtons(app, 'settings.backup.export');
  return readFile(await (await download).path(), 'utf8');
}

async function restoreBackup(app: AppDriver, fileText: string) {
  await pickBackupFile(app, fileText);
  await clickButtons(app, 'settings.backup.confirm');
  await expect(app.page.getByText('Backup restored')).toBeVisible();
}

async function resetData(app: AppDriver) {
  await clickButtons(app, 'settings.reset.title', 'settings.reset.confirm');
  await expect(app.page.getByText('Your data has been reset')).toBeVisible();
}

test('acceptance 11: after switching to Japanese, tags, steps and courses display in Japanese', async ({
  app,
  page,
}) => {
  const { t } = getTranslator('ja');
  const { tags, getCourseText, getExerciseText } = getCatalogueReader('ja');
  const exerciseText = getExerciseText(getCourse('morning-in-bed').steps[0]!.exerciseId);
  await app.open();

  await clickButtons(app, 'common.settings', 'settings.language');
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('common.tabs.courses') }).click();
  await expect(page.getByText(tags.theme['back-care'], { exact: true }).last()).toBeVisible();

  await page.getByRole('button', { name: getCourseText('morning-in-bed').title }).click();
  await page.getByRole('button', { name: exerciseText.name }).click();
  await expect(page.getByText(exerciseText.steps[0]!).last()).toBeVisible();
});

test('the chosen language survives a reload', async ({ app, page }) => {
  await app.open();
  await clickButtons(app, 'common.settings', 'settings.language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await app.reload();
  await expect(page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
});

test('acceptance 12: Reset my data removes favourites, menus and cached videos', async ({ app, page }) => {
  await app.open({
    prepare: ({ stores }) => {
      stores.preference.getState().setFavourite('squat', true);
      stores.menu.getState().createMenu('Lunch', [{ exerciseId: 'squat', seconds: 30, restSeconds: 10 }]);
    },
  });
  await page.evaluate(() => window.appStores.download.getState().requestVideos(['squat']));
  await clickButtons(app, 'common.settings');
  const cacheSizeRow = page.getByText('Cache size').locator('../..');
  await expect(cacheSizeRow).not.toHaveText(/size0\sMB/);

  await resetData(app);
  await expect(cacheSizeRow).toHaveText(/size0\sMB/);

  await app.reload();
  await app.openTab('myFolder');
  await expect(page.getByText('Tap the heart on any exercise to save it here')).toBeVisible();
  await expect(page.getByText('Create your first menu')).toBeVisible();
});

test('Export, Reset and import restore everything, also with 10,000 sessions', async ({ app }) => {
  const sessions = Array.from({ length: 10_000 }, (_, index) => ({ ...ENGLISH_BACKUP.sessions[0], id: `id-${index}` }));
  await app.open();
  await clickButtons(app, 'common.settings');
  await restoreBackup(app, JSON.stringify({ ...ENGLISH_BACKUP, sessions, exportedAt: Date.UTC(2027, 0, 9) }));

  const exportedText = await exportBackupFile(app);
  await resetData(app);
  await restoreBackup(app, exportedText);
  await app.reload();

  await clickButtons(app, 'common.settings');
  const restoredData = { ...JSON.parse(await exportBackupFile(app)), exportedAt: undefined };
  expect(restoredData).toEqual({ ...ENGLISH_BACKUP, sessions });
});

for (const [description, content, expectedMessage] of [
  ['truncated', BACKUP_TEXT.slice(0, 500), 'cut short or damaged'],
  ['foreign', 'name,seconds\nSquat,30', 'not a Yururi backup'],
  ['newer', BACKUP_TEXT.replace('"version": 1', '"version": 2'), 'newer version of Yururi'],
  ['oversized', Buffer.alloc(20_000_001, ' '), 'larger than 20 MB'],
] as const) {
  test(`the ${description} file is refused with its cause`, async ({ app, page }) => {
    await app.open();
    await clickButtons(app, 'common.settings');
    await pickBackupFile(app, content);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('About leads to the text of a licence', async ({ app, page }) => {
  await app.open();
  await clickButtons(app, 'common.settings', 'settings.about.title', 'settings.licences.title');
  await page.getByRole('button', { name: /^Space Grotesk/ }).click();
  await expect(page.getByRole('dialog')).toContainText('SIL OPEN FONT LICENSE');
});
