import { screen } from '@testing-library/react-native';

import { openSettings, pressButton } from '../../../test/openSettings';
import { BACKUP_TEXT, createMenuStep, exportUserData } from '../../../test/userData';

async function pickFile(pickedText: string | null) {
  const app = await openSettings({ prepare: (stores) => stores.menu.getState().createMenu('Mine') });
  app.services.backupFileTransfer.pickedText = pickedText;
  await pressButton('Import a backup');
  return { ...app, getMenuNames: () => app.stores.menu.getState().menus.map((menu) => menu.name) };
}

test('Export, Reset and import restore the data', async () => {
  const { services, stores } = await openSettings({
    prepare: async ({ preference, menu, settings }) => {
      preference.getState().setFavourite('tree-pose', true);
      menu.getState().createMenu('Lunch', [createMenuStep()]);
      await settings.getState().setMovementAvoided('jumping', true);
    },
  });
  const expectedData = await exportUserData(stores);

  await pressButton('Export a backup');
  await pressButton('Reset my data');
  await pressButton('Delete everything');
  services.backupFileTransfer.pickedText = services.backupFileTransfer.sharedFiles[1]!.text;
  await pressButton('Import a backup');
  await pressButton('Replace my data');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await exportUserData(stores)).toEqual(expectedData);
});

test('a failed export is reported', async () => {
  const { services, t } = await openSettings();
  jest.spyOn(services.backupFileTransfer, 'shareFile').mockRejectedValue(new Error('Injected'));
  await pressButton('Export a backup');
  expect(screen.getByText(t('settings.backup.exportFailed'))).toBeOnTheScreen();
});

test('the summary shows what the file holds', async () => {
  await pickFile(BACKUP_TEXT);
  expect(screen.getByText(/^Exported on \d+ January 2027$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
    /Favourites3.*Menus3.*Workouts in history4.*Blocked exercises2/,
  );
});

test('closing the summary changes nothing', async () => {
  const { getMenuNames } = await pickFile(BACKUP_TEXT);
  await pressButton('Close');
  expect(getMenuNames()).toEqual(['Mine']);
});

test('the app switches to the language of the restored backup', async () => {
  await pickFile(BACKUP_TEXT);
  await pressButton('Replace my data');
  expect(screen.getByText('バックアップを復元しました')).toBeOnTheScreen();
});

test('a failed import is reported and keeps the data', async () => {
  const { services, t, getMenuNames } = await pickFile(BACKUP_TEXT);
  services.setWritesFailing(true);
  await pressButton('Replace my data');
  expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
  expect(getMenuNames()).toEqual(['Mine']);
});

test('a failed import can be retried', async () => {
  const { services } = await pickFile(BACKUP_TEXT);
  services.setWritesFailing(true);
  await pressButton('Replace my data');
  expect(screen.getByRole('button', { name: 'Replace my data' })).toBeEnabled();
});

test('cancelling the picker opens no sheet', async () => {
  await pickFile(null);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test.each([
  ['truncated', BACKUP_TEXT.slice(0, 500), /cut short or damaged/],
  ['foreign', '{"name":"other"}', /not a Yururi backup/],
  ['newer', BACKUP_TEXT.replace('"version": 1', '"version": 2'), /newer version of Yururi/],
  ['oversized', BACKUP_TEXT.padEnd(20_000_001), /larger than 20 MB/],
  ['invalid', BACKUP_TEXT.replace('"ja"', '"de"'), /not valid: settings\.language/],
  ['rule-breaking', BACKUP_TEXT.replace('"seconds": 45', '"seconds": 5'), /“Lunch” must last 10 to 600/],
])('the %s file gets a message that names the cause', async (_description, text, expectedMessage) => {
  await pickFile(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText('Replace my data')).toBeNull();
});

test('another file can be chosen after a refusal', async () => {
  const { services } = await pickFile('{}');
  services.backupFileTransfer.pickedText = BACKUP_TEXT;
  await pressButton('Choose another file');
  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
});
