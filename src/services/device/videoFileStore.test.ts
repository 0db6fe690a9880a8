import { fileSizes } from '../../../test/mocks/expoFileSystemDownloads';
import { createDeviceVideoFileStore } from './videoFileStore';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../test/mocks/expoFileSystemDownloads').expoFileSystemMock,
);

const fileStore = createDeviceVideoFileStore();

beforeEach(() => fileSizes.clear());

test('videos are in the cache directory, which backups exclude', () => {
  expect(fileStore.getUri('squat.mp4')).toBe('file:///cache/videos/squat.mp4');
});

test('a purged directory lists no files', () => {
  expect(fileStore.listFileNames()).toEqual([]);
});

test('a missing file has no size', () => {
  expect(fileStore.getFileSize('squat.mp4')).toBeNull();
});

test('deleting a missing file does not throw', () => {
  expect(() => fileStore.deleteFile('squat.mp4')).not.toThrow();
});

test('renaming replaces an existing file', () => {
  fileSizes.set(fileStore.getUri('squat.mp4'), 1).set(fileStore.getUri('squat.mp4.part'), 2);
  fileStore.renameFile('squat.mp4.part', 'squat.mp4');
  expect(fileStore.listFileNames()).toEqual(['squat.mp4']);
  expect(fileStore.getFileSize('squat.mp4')).toBe(2);
});
