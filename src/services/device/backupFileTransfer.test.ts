import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFileTransfer } from './backupFileTransfer';

const mockTextByUri = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function createDirectory(...segments: string[]) {
    const fileUris = [...mockTextByUri.keys()].filter((uri) => uri.startsWith(`${segments.join('/')}/`));
    return { exists: fileUris.length > 0, delete: () => fileUris.forEach((uri) => mockTextByUri.delete(uri)) };
  },
  File: function createFile(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      size: Buffer.byteLength(mockTextByUri.get(uri) ?? ''),
      create: () => mockTextByUri.set(uri, ''),
      delete: () => mockTextByUri.delete(uri),
      write: (text: string) => mockTextByUri.set(uri, text),
      text: async () => mockTextByUri.get(uri),
    };
  },
}));

beforeEach(() => mockTextByUri.clear());

test('a backup is written before it is shared', async () => {
  const sharedTexts: unknown[] = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void sharedTexts.push(mockTextByUri.get(uri)));
  await deviceBackupFileTransfer.shareFile('backup.json', '{}');
  expect(sharedTexts).toEqual(['{}']);
});

test('a backup is shared from the cache as JSON', async () => {
  await deviceBackupFileTransfer.shareFile('backup.json', '{}');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/backups/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('only the latest export stays in the cache', async () => {
  await deviceBackupFileTransfer.shareFile('first.json', '{}');
  await deviceBackupFileTransfer.shareFile('second.json', '{}');
  expect([...mockTextByUri.keys()]).toEqual(['file:///cache/backups/second.json']);
});

test('a picked file has its real size and text, although its provider reports no size', async () => {
  const uri = 'file:///cache/DocumentPicker/backup.json';
  mockTextByUri.set(uri, '"朝"');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name: 'a', lastModified: 0 }] });
  const file = await deviceBackupFileTransfer.pickFile();
  expect([file?.sizeBytes, await file?.readText()]).toEqual([5, '"朝"']);
});

test('cancelling the picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFileTransfer.pickFile()).toBeNull();
});
