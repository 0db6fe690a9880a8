import { FAKE_VIDEO_ASSETS } from '../../dev/fakeVideoSource';
import { launchDownloads, type Downloads } from '../../test/launchDownloads';

const ALL_IDS = FAKE_VIDEO_ASSETS.map((asset) => asset.id);
const [FIRST_ID, SECOND_ID, THIRD_ID] = ALL_IDS as [string, string, string];
const LAST_IDS = ALL_IDS.slice(-3);
const CLIP_BYTES = FAKE_VIDEO_ASSETS[0]!.bytes;
const STORAGE_RESERVE_BYTES = 50_000_000;
/** A clip then takes 4 s. */
const SLOW_RESPONSE = { chunkDelayMs: 1000 };

let downloads: Downloads;

beforeEach(async () => {
  downloads = await launchDownloads();
});
afterEach(() => downloads.stop());

describe('order', () => {
  test('videos download in play order', async () => {
    downloads.actions.requestVideos([THIRD_ID, FIRST_ID, SECOND_ID]);
    await jest.runAllTimersAsync();
    expect(downloads.listRequestedIds()).toEqual([THIRD_ID, FIRST_ID, SECOND_ID]);
  });

  test('at most two videos transfer at a time', () => {
    downloads.actions.requestVideos([FIRST_ID, SECOND_ID, THIRD_ID]);
    expect([FIRST_ID, SECOND_ID, THIRD_ID].map(downloads.getState)).toEqual(['downloading', 'downloading', 'queued']);
  });

  test('repeats, text-only steps and unknown ids cause no request', async () => {
    downloads.actions.requestVideos([FIRST_ID, null, 'unknown', FIRST_ID]);
    await jest.runAllTimersAsync();
    expect(downloads.listRequestedIds()).toEqual([FIRST_ID]);
  });

  test('a ready video is not fetched again', async () => {
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.runAllTimersAsync();
    downloads.actions.requestVideos([FIRST_ID]);
    expect(downloads.listRequestedIds()).toEqual([FIRST_ID]);
  });

  test('an opened course takes both transfers from a running Download all', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    await downloads.actions.downloadAll();
    downloads.actions.requestVideos(LAST_IDS);
    expect(downloads.listIdsInState('downloading')).toEqual(LAST_IDS.slice(0, 2));
  });

  test('Download all does not reorder an opened course', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    downloads.actions.requestVideos([THIRD_ID, SECOND_ID, FIRST_ID]);
    await downloads.actions.downloadAll();
    expect(downloads.listIdsInState('downloading')).toEqual([THIRD_ID, SECOND_ID]);
  });

  test('a prefetch waits behind an opened course and ahead of Download all', async () => {
    downloads.network.setConnectionType('offline');
    await downloads.actions.downloadAll();
    downloads.actions.requestVideos([THIRD_ID]);
    downloads.actions.prefetchVideos(LAST_IDS);
    downloads.network.setConnectionType('wifi');
    await jest.runAllTimersAsync();
    expect(downloads.listRequestedIds().slice(0, 5)).toEqual([THIRD_ID, ...LAST_IDS, FIRST_ID]);
  });
});

describe('progress', () => {
  test('the status reports the received bytes', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(downloads.getStatus(FIRST_ID)).toEqual({ state: 'downloading', receivedBytes: Math.ceil(CLIP_BYTES / 4) });
  });

  test('progress causes no database write', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    downloads.actions.requestVideos([FIRST_ID]);
    const insert = jest.spyOn(downloads.services.database, 'insert');
    await jest.advanceTimersByTimeAsync(3000);
    expect(insert).not.toHaveBeenCalled();
  });
});

describe('connection', () => {
  test.each([
    { connectionType: 'offline', wifiOnly: false, expected: 'offline' },
    { connectionType: 'mobile', wifiOnly: true, expected: 'waitingForWifi' },
    { connectionType: 'mobile', wifiOnly: false, expected: 'ready' },
    { connectionType: 'wifi', wifiOnly: true, expected: 'ready' },
  ] as const)('on $connectionType with wifiOnly $wifiOnly a video is $expected', async (row) => {
    await downloads.settings.updateSettings({ wifiOnly: row.wifiOnly });
    downloads.network.setConnectionType(row.connectionType);
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.runAllTimersAsync();
    expect(downloads.getState(FIRST_ID)).toBe(row.expected);
  });

  test('leaving Wi-Fi pauses a transfer', () => {
    downloads.actions.requestVideos([FIRST_ID]);
    downloads.network.setConnectionType('mobile');
    expect(downloads.source.requests[0]!.signal.aborted).toBe(true);
  });

  test('turning wifiOnly off starts a waiting download', async () => {
    downloads.network.setConnectionType('mobile');
    downloads.actions.requestVideos([FIRST_ID]);
    await downloads.settings.updateSettings({ wifiOnly: false });
    await jest.runAllTimersAsync();
    expect(downloads.getState(FIRST_ID)).toBe('ready');
  });

  test('a one-time mobile download covers only the chosen videos', async () => {
    downloads.network.setConnectionType('mobile');
    downloads.actions.requestVideos([FIRST_ID, SECOND_ID]);
    downloads.actions.allowMobileData([SECOND_ID]);
    await jest.runAllTimersAsync();
    expect([FIRST_ID, SECOND_ID].map(downloads.getState)).toEqual(['waitingForWifi', 'ready']);
  });

  test('a prefetch never uses mobile data', async () => {
    await downloads.settings.updateSettings({ wifiOnly: false });
    downloads.network.setConnectionType('mobile');
    downloads.actions.prefetchVideos([FIRST_ID]);
    expect(downloads.listRequestedIds()).toEqual([]);
  });

  test('a partial file resumes when the connection returns', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.advanceTimersByTimeAsync(1000);
    downloads.network.setConnectionType('offline');
    downloads.network.setConnectionType('wifi');
    await jest.runAllTimersAsync();
    expect(downloads.source.requests.map((request) => request.startByte)).toEqual([0, Math.ceil(CLIP_BYTES / 4)]);
    expect(downloads.getState(FIRST_ID)).toBe('ready');
  });

  test('time in the background uses no attempt', async () => {
    downloads.source.setResponse({ fault: 'neverAnswers' });
    downloads.actions.requestVideos([FIRST_ID]);
    downloads.services.appLifecycle.setActive(false);
    await jest.advanceTimersByTimeAsync(600_000);
    downloads.services.appLifecycle.setActive(true);
    await jest.runAllTimersAsync();
    const interruptedRequestCount = 1;
    expect(downloads.source.requests).toHaveLength(interruptedRequestCount + 4);
  });
});

describe('storage', () => {
  test.each([
    { freeBytes: STORAGE_RESERVE_BYTES + CLIP_BYTES - 1, expected: 'lowStorage' },
    { freeBytes: STORAGE_RESERVE_BYTES + CLIP_BYTES, expected: 'ready' },
  ])('with $freeBytes bytes free a video is $expected', async ({ freeBytes, expected }) => {
    downloads.fileStore.setFreeBytes(freeBytes);
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.runAllTimersAsync();
    expect(downloads.getState(FIRST_ID)).toBe(expected);
  });

  test('the queue continues when the user returns with more free space', async () => {
    downloads.fileStore.setFreeBytes(0);
    downloads.actions.requestVideos([FIRST_ID]);
    downloads.services.appLifecycle.setActive(false);
    downloads.fileStore.setFreeBytes(2 * STORAGE_RESERVE_BYTES);
    downloads.services.appLifecycle.setActive(true);
    await jest.runAllTimersAsync();
    expect(downloads.getState(FIRST_ID)).toBe('ready');
  });
});

describe('cancellation', () => {
  test('cancelling Download all keeps the videos of an opened course queued', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    await downloads.actions.downloadAll();
    downloads.actions.requestVideos(LAST_IDS);
    await downloads.actions.cancelDownloadAll();
    await jest.runAllTimersAsync();
    expect(downloads.listIdsInState('ready')).toEqual(LAST_IDS);
  });

  test('cancelling Download all withdraws its one-time permission for mobile data', async () => {
    downloads.source.setResponse(SLOW_RESPONSE);
    downloads.network.setConnectionType('mobile');
    downloads.actions.prefetchVideos([FIRST_ID]);
    await downloads.actions.downloadAll();
    downloads.actions.allowMobileData(ALL_IDS);
    await downloads.actions.cancelDownloadAll();
    expect(downloads.getState(FIRST_ID)).toBe('waitingForWifi');
  });

  test('Clear cache deletes every file and row, also of a running transfer', async () => {
    downloads.source.setResponse(SLOW_RESPONSE, SECOND_ID);
    downloads.actions.requestVideos([FIRST_ID, SECOND_ID]);
    await jest.advanceTimersByTimeAsync(1000);
    await downloads.actions.clearCache();
    await jest.runAllTimersAsync();
    expect(downloads.fileStore.listFileNames()).toEqual([]);
    expect(downloads.repository.listEntries()).toEqual([]);
  });

  test('a hash that finishes after Clear cache writes nothing', async () => {
    const { computeSha256 } = downloads.services;
    downloads.services.computeSha256 = (bytes) =>
      new Promise((resolve) => setTimeout(resolve, 1000, computeSha256(bytes)));
    downloads.actions.requestVideos([FIRST_ID]);
    await jest.advanceTimersByTimeAsync(500);
    await downloads.actions.clearCache();
    await jest.runAllTimersAsync();
    expect(downloads.repository.listEntries()).toEqual([]);
  });

  test('nothing is prefetched after Clear cache', async () => {
    await downloads.actions.clearCache();
    downloads.actions.prefetchVideos([FIRST_ID]);
    expect(downloads.listRequestedIds()).toEqual([]);
  });

  test('prefetching resumes when the user next opens something', async () => {
    await downloads.actions.clearCache();
    downloads.actions.requestVideos([SECOND_ID]);
    downloads.actions.prefetchVideos([FIRST_ID]);
    expect(downloads.listRequestedIds()).toEqual([SECOND_ID, FIRST_ID]);
  });
});
