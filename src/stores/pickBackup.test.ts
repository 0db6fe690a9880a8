import type { PickedFile } from '@/services/backupFileTransfer';

import { BACKUP_TEXT } from '../../test/userData';
import { pickBackup } from './pickBackup';

function pickFile(file: PickedFile | null) {
  return pickBackup({ shareFile: jest.fn(), pickFile: async () => file });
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
