import { FAKE_VIDEO_ASSETS } from '../../dev/fakeVideoSource';
import { launchDownloads, type Downloads } from '../../test/launchDownloads';

const ASSET = FAKE_VIDEO_ASSETS[0]!;

let downloads: Downloads;

beforeEach(async () => {
  downloads = await launchDownloads();
});
afterEach(() => downloads.stop());

async function cacheVideo() {
  downloads.actions.requestVideos([ASSET.id]);
  await jest.runAllTimersAsync();
}

async function relaunchDownloads() {
  downloads.stop();
  downloads = await launchDownloads(downloads.services);
  await jest.runAllTimersAsync();
}

test('a cached video is ready after an offline relaunch', async () => {
  await cacheVideo();
  downloads.network.setConnectionType('offline');
  await relaunchDownloads();
  expect(downloads.getState(ASSET.id)).toBe('ready');
});

test('a cached video follows a changed base directory', async () => {
  await cacheVideo();
  downloads.fileStore.getUri = (fileName) => `file:///new-container/${fileName}`;
  await relaunchDownloads();
  expect(downloads.getStatus(ASSET.id)).toMatchObject({ uri: `file:///new-container/${ASSET.remotePath}` });
});

test.each<[string, () => void]>([
  ['file is missing', () => downloads.fileStore.deleteFile(ASSET.remotePath)],
  ['file has another size', () => downloads.fileStore.writeFile(ASSET.remotePath, new Uint8Array(1))],
  ['row is missing', () => downloads.repository.deleteEntries([ASSET.id])],
  ['asset left the manifest', () => (downloads.source.assets = [])],
  [
    'sha256 changed',
    () => (downloads.source.assets = [{ ...ASSET, sha256: 'f'.repeat(64), remotePath: `${ASSET.id}.ffffffff.mp4` }]),
  ],
])('a video whose %s is removed at launch', async (_name, corruptCache) => {
  await cacheVideo();
  corruptCache();
  await relaunchDownloads();
  expect(downloads.getState(ASSET.id)).toBe('none');
  expect(downloads.fileStore.listFileNames()).toEqual([]);
  expect(downloads.repository.listEntries()).toEqual([]);
});

test('a file that cannot be deleted does not prevent the launch', async () => {
  await cacheVideo();
  downloads.fileStore.writeFile('unreferenced.mp4', new Uint8Array(1));
  downloads.fileStore.deleteFile = () => {
    throw new Error('I/O error');
  };
  await relaunchDownloads();
  expect(downloads.getState(ASSET.id)).toBe('ready');
});

test('a download interrupted by a kill resumes at launch', async () => {
  downloads.source.setResponse({ chunkDelayMs: 1000 });
  downloads.actions.requestVideos([ASSET.id]);
  await jest.advanceTimersByTimeAsync(1000);
  await relaunchDownloads();
  expect(downloads.source.requests[1]!.startByte).toBeGreaterThan(0);
  expect(downloads.getState(ASSET.id)).toBe('ready');
});

test('after Download all, a file that the system purged is fetched again at launch', async () => {
  await downloads.actions.downloadAll();
  await jest.runAllTimersAsync();
  downloads.fileStore.deleteFile(ASSET.remotePath);
  await relaunchDownloads();
  expect(downloads.listRequestedIds().slice(FAKE_VIDEO_ASSETS.length)).toEqual([ASSET.id]);
  expect(downloads.listIdsInState('ready')).toHaveLength(FAKE_VIDEO_ASSETS.length);
});

test.each(['cancelDownloadAll', 'clearCache'] as const)('%s ends Download all for later launches', async (action) => {
  downloads.source.setResponse({ chunkDelayMs: 1000 });
  await downloads.actions.downloadAll();
  await downloads.actions[action]();
  await relaunchDownloads();
  expect(downloads.listIdsInState('ready')).toEqual([]);
});

test('prefetching stays suspended over a relaunch after Clear cache', async () => {
  await downloads.actions.clearCache();
  await relaunchDownloads();
  downloads.actions.prefetchVideos([ASSET.id]);
  expect(downloads.listRequestedIds()).toEqual([]);
});

test('Clear cache frees space on a disk that is too full for a database write', async () => {
  await cacheVideo();
  downloads.services.setWritesFailing(true);
  const { deleteFile } = downloads.fileStore;
  downloads.fileStore.deleteFile = (fileName) => {
    deleteFile(fileName);
    if (fileName === ASSET.remotePath) downloads.services.setWritesFailing(false);
  };
  await downloads.actions.clearCache();
  expect(downloads.fileStore.listFileNames()).toEqual([]);
});

test('a cache table that cannot be read does not prevent the launch', async () => {
  await cacheVideo();
  downloads.services.database.run('DROP TABLE video_cache_entries');
  await relaunchDownloads();
  expect(downloads.getState(ASSET.id)).toBe('none');
});
