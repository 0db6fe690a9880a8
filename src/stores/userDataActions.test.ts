import { createDefaultSettings } from '@/domain/settings';
import { EMPTY_USER_DATA } from '@/domain/userData';

import {
  BACKUP_TEXT,
  BACKUP_USER_DATA,
  createMenuStep,
  createMenuWithItems,
  createSessionRecord,
  exportUserData,
  launchStores,
  parseValidBackup,
} from '../../test/userData';
import type { AppStores } from './createAppStores';

const BACKUP = parseValidBackup(BACKUP_TEXT);
const FRESH_USER_DATA = { ...BACKUP_USER_DATA, ...EMPTY_USER_DATA, settings: createDefaultSettings('en') };
const RUN_REQUEST = {
  source: { sourceType: 'menu', sourceId: 'menu-0', title: 'Lunch' },
  steps: [createMenuStep({ restSeconds: 0 }), createMenuStep()],
} as const;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.clearAllTimers());

async function launchWithBackup() {
  const launch = await launchStores();
  await launch.stores.importBackup(BACKUP);
  return launch;
}

describe('import', () => {
  test('stores every entity and setting of a release 1.0 backup', async () => {
    const { relaunch } = await launchWithBackup();
    expect(await exportUserData(await relaunch())).toEqual(BACKUP_USER_DATA);
  });

  test('updates every store without a relaunch', async () => {
    const { stores } = await launchWithBackup();
    expect(stores.settings.getState().settings).toEqual(BACKUP.settings);
    expect(stores.preference.getState().dismissedCautionIds).toEqual(new Set(BACKUP.dismissedCautionIds));
    expect(stores.menu.getState().menus).toEqual(BACKUP.menus);
    expect(stores.history.getState().recentSessions).toHaveLength(3);
  });

  test('keeps an exercise id that the catalogue does not have', async () => {
    const { stores } = await launchWithBackup();
    expect(stores.preference.getState().blockedIds).toContain('retired-exercise');
  });

  test('replaces the existing data instead of merging with it', async () => {
    const { stores } = await launchStores();
    stores.menu.getState().createMenu('lunch', [createMenuStep()]);
    stores.preference.getState().setFavourite('body-scan', true);
    stores.history.getState().saveSession(createSessionRecord(0));
    await stores.preference.getState().dismissCautions('body-scan');
    await stores.importBackup(BACKUP);
    expect(await exportUserData(stores)).toEqual(BACKUP_USER_DATA);
  });

  test('is not overwritten by a settings write that was under way', async () => {
    const { stores, relaunch } = await launchStores();
    await Promise.all([stores.settings.getState().updateSettings({ language: 'ko' }), stores.importBackup(BACKUP)]);
    expect(await exportUserData(await relaunch())).toEqual(BACKUP_USER_DATA);
  });
});

test('the exported file is named after the local date', async () => {
  const { services, stores } = await launchStores();
  services.clock.setEpochMs(new Date(2027, 0, 13, 23, 30).getTime());
  await stores.exportBackup();
  expect(services.backupFileTransfer.sharedFiles[0]?.fileName).toBe('yururi-backup-2027-01-13.json');
});

test('Reset leaves the data of a fresh install', async () => {
  const { stores, relaunch } = await launchWithBackup();
  await stores.resetUserData();
  expect(await exportUserData(await relaunch())).toEqual(FRESH_USER_DATA);
});

test('Reset deletes the copy that an export left on the device', async () => {
  const { services, stores } = await launchWithBackup();
  await stores.exportBackup();
  await stores.resetUserData();
  expect(services.backupFileTransfer.cachedFileNames).toEqual([]);
});

test('Reset clears the search filters', async () => {
  const { stores } = await launchStores();
  const initialFilters = stores.search.getState().filters;
  stores.search.getState().replaceFilters({ difficulties: [1] });
  await stores.resetUserData();
  expect(stores.search.getState().filters).toEqual(initialFilters);
});

test('Export, Reset and import restore 10,000 sessions and 200 menus of 50 items', async () => {
  const { services, stores, relaunch } = await launchStores();
  const sessions = Array.from({ length: 10_000 }, (_, index) => createSessionRecord(index));
  const menus = Array.from({ length: 200 }, (_, index) => createMenuWithItems(index, 50));
  await stores.importBackup({ ...BACKUP, sessions, menus });

  await stores.exportBackup();
  await stores.resetUserData();
  await stores.importBackup(parseValidBackup(services.backupFileTransfer.sharedFiles[0]!.text));

  expect(await exportUserData(await relaunch())).toEqual({ ...BACKUP_USER_DATA, sessions, menus });
});

describe.each([
  ['import', (stores: AppStores) => stores.importBackup({ ...BACKUP, ...FRESH_USER_DATA })],
  ['Reset', (stores: AppStores) => stores.resetUserData()],
])('%s', (_actionName, replaceData) => {
  test('stops a run, which then records nothing', async () => {
    const { stores } = await launchStores();
    stores.player.getState().startRun(RUN_REQUEST);
    await jest.advanceTimersByTimeAsync(20_000);
    await replaceData(stores);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(stores.history.getState().recentSessions).toEqual([]);
  });

  test('discards the checkpoint', async () => {
    const { stores, relaunch } = await launchStores();
    stores.player.getState().startRun(RUN_REQUEST);
    await jest.advanceTimersByTimeAsync(45_000);
    expect((await relaunch()).player.getState().checkpoint).not.toBeNull();
    await replaceData(stores);
    expect((await relaunch()).player.getState().checkpoint).toBeNull();
  });

  test.each(['DELETE ON exercise_prefs', 'DELETE ON menus', 'DELETE ON sessions', 'INSERT ON pending_entries'])(
    'changes nothing when %s fails',
    async (triggerEvent) => {
      const { services, stores, relaunch } = await launchWithBackup();
      services.database.run(`CREATE TRIGGER fault BEFORE ${triggerEvent} BEGIN SELECT RAISE(ABORT, 'Injected'); END`);
      await expect(replaceData(stores)).rejects.toThrow('Injected');
      expect(await exportUserData(stores)).toEqual(BACKUP_USER_DATA);
      expect(await exportUserData(await relaunch())).toEqual(BACKUP_USER_DATA);
    },
  );

  test('changes nothing on a full disk', async () => {
    const { services, stores } = await launchWithBackup();
    services.setWritesFailing(true);
    await expect(replaceData(stores)).rejects.toThrow();
    expect(await exportUserData(stores)).toEqual(BACKUP_USER_DATA);
  });
});

describe('when key-value storage fails after the import has committed', () => {
  async function importWithKeyValueFailure() {
    const launch = await launchStores();
    await launch.stores.settings.getState().updateSettings({ language: 'ko' });
    const setItem = jest.spyOn(launch.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Injected'));
    await launch.stores.importBackup(BACKUP);
    setItem.mockRestore();
    return launch;
  }

  test('the import is complete after a relaunch', async () => {
    const { relaunch } = await importWithKeyValueFailure();
    expect(await exportUserData(await relaunch())).toEqual(BACKUP_USER_DATA);
  });

  test('a later settings change is kept together with the imported settings', async () => {
    const { relaunch } = await importWithKeyValueFailure();
    await (await relaunch()).settings.getState().updateSettings({ language: 'fr' });
    expect((await relaunch()).settings.getState().settings).toEqual({ ...BACKUP.settings, language: 'fr' });
  });
});
