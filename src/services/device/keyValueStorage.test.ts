import { deviceKeyValueStorage } from './keyValueStorage';

test('a stored value is read back', async () => {
  await deviceKeyValueStorage.setItem('settings', '{}');
  expect(await deviceKeyValueStorage.getItem('settings')).toBe('{}');
});

test('a removed key reads as null', async () => {
  await deviceKeyValueStorage.setItem('settings', '{}');
  await deviceKeyValueStorage.removeItem('settings');
  expect(await deviceKeyValueStorage.getItem('settings')).toBeNull();
});
