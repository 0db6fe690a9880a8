import { createDefaultSettings } from '@/domain/settings';

import { createMemoryKeyValueStorage } from '../../test/fakeServices';
import { launchStores } from '../../test/userData';

const DEFAULTS = createDefaultSettings('en');

async function loadStoredSettings(storedText: string) {
  const keyValueStorage = createMemoryKeyValueStorage();
  await keyValueStorage.setItem('settings', storedText);
  const { stores } = await launchStores({ keyValueStorage });
  return stores.settings.getState().settings;
}

test('the default language is the first supported device language', async () => {
  const { stores } = await launchStores({ deviceLocale: { languageCodes: ['de', null, 'ko', 'en'], firstWeekday: 1 } });
  expect(stores.settings.getState().settings.language).toBe('ko');
});

test('the language follows the device until the user chooses one', async () => {
  const { services, stores, relaunch } = await launchStores();
  await stores.settings.getState().updateSettings({ wifiOnly: false });
  services.deviceLocale = { languageCodes: ['fr'], firstWeekday: 1 };
  expect((await relaunch()).settings.getState().settings.language).toBe('fr');
});

test('overlapping updates all survive a relaunch', async () => {
  const { stores, relaunch } = await launchStores();
  const { updateSettings, setMovementAvoided } = stores.settings.getState();
  await Promise.all([
    updateSettings({ language: 'ja' }),
    setMovementAvoided('kneeling', true),
    updateSettings({ wifiOnly: false }),
    setMovementAvoided('jumping', true),
  ]);
  const expected = { ...DEFAULTS, language: 'ja', wifiOnly: false, avoidedMovementFlags: ['kneeling', 'jumping'] };
  expect(stores.settings.getState().settings).toEqual(expected);
  expect((await relaunch()).settings.getState().settings).toEqual(expected);
});

test('a failed update rejects and is not stored by the next one', async () => {
  const { services, stores, relaunch } = await launchStores();
  const { updateSettings } = stores.settings.getState();
  services.setWritesFailing(true);
  await expect(updateSettings({ language: 'ja' })).rejects.toThrow();
  services.setWritesFailing(false);
  await updateSettings({ isMuted: true });
  expect(stores.settings.getState().settings).toEqual({ ...DEFAULTS, isMuted: true });
  expect((await relaunch()).settings.getState().settings).toEqual({ ...DEFAULTS, isMuted: true });
});

test('a damaged setting takes its default and the others keep their values', async () => {
  const settings = await loadStoredSettings('{"language":"xx","wifiOnly":"no","isMuted":true}');
  expect(settings).toEqual({ ...DEFAULTS, isMuted: true });
});

test('an unknown avoided movement does not remove the known ones', async () => {
  const settings = await loadStoredSettings('{"avoidedMovementFlags":["flying",7,"floor"]}');
  expect(settings.avoidedMovementFlags).toEqual(['floor']);
});

test.each(['', '{"language":', 'null', '[]', '"ja"'])('the stored text %j gives the defaults', async (storedText) => {
  expect(await loadStoredSettings(storedText)).toEqual(DEFAULTS);
});

test('a failed read fails the launch instead of resetting the settings', async () => {
  const keyValueStorage = {
    ...createMemoryKeyValueStorage(),
    getItem: () => Promise.reject(new Error('Read failure')),
  };
  await expect(launchStores({ keyValueStorage })).rejects.toThrow('Read failure');
});
