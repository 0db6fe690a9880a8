import type { VideoAsset } from '@/domain/videoAsset';
import { summarizeDownloads } from './downloadSummary';
import type { VideoStatus } from './videoStatus';

const SMALL_ASSET: VideoAsset = { id: 'small', remotePath: 'small.mp4', bytes: 100, sha256: '', durationMs: 1000 };
const LARGE_ASSET: VideoAsset = { ...SMALL_ASSET, id: 'large', bytes: 300 };
const READY: VideoStatus = { state: 'ready', asset: SMALL_ASSET, uri: 'file:///small.mp4' };
const FAILED: VideoStatus = { state: 'failed', failure: { kind: 'stall' } };
const DOWNLOADING: VideoStatus = { state: 'downloading', receivedBytes: 150 };

function summarizeStatuses(smallStatus: VideoStatus, largeStatus: VideoStatus) {
  return summarizeDownloads(
    [SMALL_ASSET, LARGE_ASSET],
    new Map(Object.entries({ small: smallStatus, large: largeStatus })),
  );
}

test.each<[string, VideoStatus, VideoStatus]>([
  ['ready', READY, READY],
  ['none', READY, { state: 'none' }],
  ['failed', READY, FAILED],
  ['downloading', FAILED, DOWNLOADING],
  ['lowStorage', FAILED, { state: 'lowStorage' }],
])('a group is %s', (expectedState, smallStatus, largeStatus) => {
  expect(summarizeStatuses(smallStatus, largeStatus).state).toBe(expectedState);
});

test('the percentage weighs videos by size and includes a running transfer', () => {
  expect(summarizeStatuses(READY, DOWNLOADING)).toMatchObject({
    percent: 62,
    readyCount: 1,
    readyBytes: 100,
    totalBytes: 400,
  });
});

test('a group without videos is not ready', () => {
  expect(summarizeDownloads([], new Map())).toMatchObject({ state: 'none', percent: 0 });
});
