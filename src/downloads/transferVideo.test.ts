import { FAKE_VIDEO_ASSETS } from '../../dev/fakeVideoSource';
import { launchDownloads, type Downloads } from '../../test/launchDownloads';

const STALL_TIMEOUT_MS = 20_000;
const ASSET = FAKE_VIDEO_ASSETS[0]!;
const VIDEO_ID = ASSET.id;
const [, SECOND_ID, THIRD_ID] = FAKE_VIDEO_ASSETS.map((asset) => asset.id) as [string, string, string];

let downloads: Downloads;

beforeEach(async () => {
  downloads = await launchDownloads();
});
afterEach(() => downloads.stop());

async function requestVideoAndAdvanceTime(durationMs = 0) {
  downloads.actions.requestVideos([VIDEO_ID]);
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function exhaustAttempts() {
  downloads.source.setResponse({ fault: 'notFound' });
  await requestVideoAndAdvanceTime(60_000);
  downloads.source.setResponse({});
}

test('a verified video is stored under its relative file name', async () => {
  await requestVideoAndAdvanceTime();
  expect(downloads.fileStore.listFileNames()).toEqual([ASSET.remotePath]);
  expect(downloads.repository.listEntries()).toMatchObject([{ state: 'ready', localUri: ASSET.remotePath }]);
});

test.each([
  { fault: 'corrupt', failure: { kind: 'hashMismatch' } },
  { fault: 'empty', failure: { kind: 'sizeMismatch', receivedBytes: 0 } },
  { fault: 'truncated', failure: { kind: 'sizeMismatch', receivedBytes: ASSET.bytes - 1 } },
  { fault: 'html', failure: { kind: 'sizeMismatch' } },
  { fault: 'oversized', failure: { kind: 'sizeMismatch' } },
  { fault: 'notFound', failure: { kind: 'httpStatus', status: 404 } },
] as const)('a response that is $fault fails and leaves no file', async ({ fault, failure }) => {
  downloads.source.setResponse({ fault });
  await requestVideoAndAdvanceTime();
  expect(downloads.getStatus(VIDEO_ID)).toMatchObject({ state: 'failed', failure });
  expect(downloads.fileStore.listFileNames()).toEqual([]);
});

test('a response is aborted at the first chunk beyond the size in the manifest', async () => {
  downloads.source.setResponse({ fault: 'oversized', chunkDelayMs: 1000 });
  await requestVideoAndAdvanceTime(4000);
  expect(downloads.source.requests[0]!.signal.aborted).toBe(true);
});

test('a failed download is retried after 2, 8 and 30 s and then no more', async () => {
  const startMs = Date.now();
  const requestTimesMs: number[] = [];
  const { fetch } = downloads.source;
  downloads.source.fetch = (...parameters) => {
    requestTimesMs.push(Date.now() - startMs);
    return fetch(...parameters);
  };
  downloads.source.setResponse({ fault: 'corrupt' });
  await requestVideoAndAdvanceTime(600_000);
  expect(requestTimesMs).toEqual([0, 2000, 10_000, 40_000]);
});

test('a retry after a lost connection resumes from the received bytes', async () => {
  downloads.source.setResponse({ fault: 'connectionLost' });
  await requestVideoAndAdvanceTime();
  downloads.source.setResponse({});
  await jest.advanceTimersByTimeAsync(2000);
  expect(downloads.source.requests[1]!.startByte).toBeGreaterThan(0);
  expect(downloads.getState(VIDEO_ID)).toBe('ready');
});

test.each<[string, () => void]>([
  ['Retry', () => downloads.actions.retryVideos([VIDEO_ID])],
  ['opening the course again', () => downloads.actions.requestVideos([VIDEO_ID])],
  ['a reconnect', () => (['offline', 'wifi'] as const).forEach(downloads.network.setConnectionType)],
])('%s restarts a video that used all its attempts', async (_name, restart) => {
  await exhaustAttempts();
  restart();
  await jest.advanceTimersByTimeAsync(0);
  expect(downloads.getState(VIDEO_ID)).toBe('ready');
});

test('a prefetch does not restart a video that used all its attempts', async () => {
  await exhaustAttempts();
  downloads.actions.prefetchVideos([VIDEO_ID]);
  expect(downloads.getState(VIDEO_ID)).toBe('failed');
});

test('a source that never answers fails after the stall timeout', async () => {
  downloads.source.setResponse({ fault: 'neverAnswers' });
  await requestVideoAndAdvanceTime(STALL_TIMEOUT_MS - 1);
  expect(downloads.getState(VIDEO_ID)).toBe('downloading');
  await jest.advanceTimersByTimeAsync(1);
  expect(downloads.getStatus(VIDEO_ID)).toEqual({ state: 'failed', failure: { kind: 'stall' } });
});

test('the queue continues past two stalled videos', async () => {
  downloads.source.setResponse({ fault: 'neverAnswers' });
  downloads.source.setResponse({}, THIRD_ID);
  downloads.actions.requestVideos([VIDEO_ID, SECOND_ID, THIRD_ID]);
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(downloads.getState(THIRD_ID)).toBe('ready');
});

test('a slow transfer that keeps progressing does not stall', async () => {
  downloads.source.setResponse({ chunkDelayMs: STALL_TIMEOUT_MS - 1 });
  await requestVideoAndAdvanceTime(4 * STALL_TIMEOUT_MS);
  expect(downloads.source.requests).toHaveLength(1);
  expect(downloads.getState(VIDEO_ID)).toBe('ready');
});

test('a transfer that was paused during verification completes without another request', async () => {
  const { computeSha256 } = downloads.services;
  downloads.services.computeSha256 = (bytes) =>
    new Promise((resolve) => setTimeout(resolve, 1000, computeSha256(bytes)));
  await requestVideoAndAdvanceTime(500);
  [false, true].forEach(downloads.services.appLifecycle.setActive);
  await jest.runAllTimersAsync();
  expect(downloads.source.requests).toHaveLength(1);
  expect(downloads.getState(VIDEO_ID)).toBe('ready');
});

test('a database that rejects writes fails the download', async () => {
  jest.spyOn(downloads.services.database, 'insert').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  await requestVideoAndAdvanceTime();
  expect(downloads.getStatus(VIDEO_ID)).toMatchObject({ state: 'failed', failure: { kind: 'storage' } });
});

test('a video that fails to play has the playback failure status', async () => {
  await requestVideoAndAdvanceTime();
  downloads.actions.reportPlaybackFailure(VIDEO_ID);
  expect(downloads.getStatus(VIDEO_ID)).toEqual({ state: 'failed', failure: { kind: 'playback' } });
});

test('a file that fails to play is deleted', async () => {
  await requestVideoAndAdvanceTime();
  downloads.actions.reportPlaybackFailure(VIDEO_ID);
  expect(downloads.fileStore.listFileNames()).toEqual([]);
});

test('a file that never plays is fetched again three times', async () => {
  await requestVideoAndAdvanceTime();
  for (let index = 0; index < 10; index += 1) {
    downloads.actions.reportPlaybackFailure(VIDEO_ID);
    await jest.runAllTimersAsync();
  }
  expect(downloads.source.requests).toHaveLength(1 + 3);
});
