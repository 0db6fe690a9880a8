import type { VideoAsset } from '@/domain/videoAsset';
import { summarizeDownloads } from './downloadSummary';
import type { VideoStatus } from './videoStatus';

const SMALL: VideoAsset = { id: 'small', remotePath: 'small.mp4', bytes: 100, sha256: '', durationMs: 1000 };
const LARGE: VideoAsset = { ...SMALL, id: 'large', bytes: 300 };
const READY: VideoStatus = { state: 'ready', asset: SMALL, uri: 'file:///small.mp4' };
const FAILED: VideoStatus = { state: 'failed', failure: { kind: 'stall' } };
const DOWNLOADING: VideoStatus = { state: 'downloading', receivedBytes: 150 };

function summarize(small: VideoStatus, large: VideoStatus) {
  return summarizeDownloads([SMALL, LARGE], new Map(Object.entries({ small, large })));
}

test.each<[string, VideoStatus, VideoStatus]>([
  ['ready', READY, READY],
  ['none', READY, { state: 'none' }],
  ['failed', READY, FAILED],
  ['downloading', FAILED, DOWNLOADING],
  ['lowStorage', FAILED, { state: 'lowStorage' }],
])('a group is %s', (expectedState, small, large) => {
  expect(summarize(small, large).state).toBe(expectedState);
});

test('the percentage weighs videos by size and includes a running transfer', () => {
  expect(summarize(READY, DOWNLOADING)).toMatchObject({ percent: 62, readyCount: 1, readyBytes: 100, totalBytes: 400 });
});

test('a group without videos is not ready', () => {
  expect(summarizeDownloads([], new Map())).toMatchObject({ state: 'none', percent: 0 });
});
