import type { PickedFile } from '@/services/backupFileTransfer';

import { BACKUP_TEXT } from '../../test/userData';
import { pickBackup } from './pickBackup';

function pickFile(file: Partial<PickedFile> | null) {
  const defaultFile = { sizeBytes: 1, readText: async () => BACKUP_TEXT, deleteCopy: jest.fn() };
  return pickBackup({ pickFile: async () => file && { ...defaultFile, ...file } });
}

test('cancelling the picker gives no result', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('a file of exactly 20 MB is read', async () => {
  expect(await pickFile({ sizeBytes: 20_000_000, readText: async () => BACKUP_TEXT })).toMatchObject({ isOk: true });
});

test('a file above 20 MB is refused without being read', async () => {
  const readText = jest.fn();
  expect(await pickFile({ sizeBytes: 20_000_001, readText })).toEqual({ isOk: false, error: { kind: 'tooLarge' } });
  expect(readText).not.toHaveBeenCalled();
});

test('a failed read is reported as unreadable', async () => {
  const result = await pickFile({ sizeBytes: 1, readText: () => Promise.reject(new Error('Read failure')) });
  expect(result).toEqual({ isOk: false, error: { kind: 'unreadable' } });
});

test.each<[string, Partial<PickedFile>]>([
  ['a valid', {}],
  ['an oversized', { sizeBytes: 20_000_001 }],
  ['an unreadable', { readText: () => Promise.reject(new Error('Read failure')) }],
])('the copy of %s file is deleted', async (_description, file) => {
  const deleteCopy = jest.fn();
  await pickFile({ ...file, deleteCopy });
  expect(deleteCopy).toHaveBeenCalledTimes(1);
});
