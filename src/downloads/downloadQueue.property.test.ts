import fc from 'fast-check';
import { createFakeVideoSource, FAKE_VIDEO_ASSETS, VIDEO_FAULTS } from '../../dev/fakeVideoSource';
import { createTestServices } from '../../test/createTestServices';
import { launchDownloads, type Downloads } from '../../test/launchDownloads';
import { MAX_CONCURRENT_TRANSFERS } from './downloadQueue';

const PARAMETERS = { seed: 20270113, numRuns: 200 };
const ASSETS = FAKE_VIDEO_ASSETS.slice(0, 5);
const VIDEO_IDS = ASSETS.map((asset) => asset.id);
const AMPLE_FREE_BYTES = 1e10;

interface QueueEvent {
  apply: (downloads: Downloads) => unknown;
  toString: () => string;
}

function createEvent<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  apply: (downloads: Downloads, value: Value) => unknown,
): fc.Arbitrary<QueueEvent> {
  return values.map((value) => ({
    apply: (downloads) => apply(downloads, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
}

const videoId = fc.constantFrom(...VIDEO_IDS);
const videoIds = fc.shuffledSubarray(VIDEO_IDS);
const response = fc.record({
  fault: fc.constantFrom(undefined, ...VIDEO_FAULTS),
  chunkDelayMs: fc.constantFrom(0, 100, 3000, 25_000),
});

const events = fc.array(
  fc.oneof(
    createEvent('request', videoIds, ({ actions }, ids) => actions.requestVideos(ids)),
    createEvent('prefetch', videoIds, ({ actions }, ids) => actions.prefetchVideos(ids)),
    createEvent('retry', videoIds, ({ actions }, ids) => actions.retryVideos(ids)),
    createEvent('allowMobileData', videoIds, ({ actions }, ids) => actions.allowMobileData(ids)),
    createEvent('playbackFailure', videoId, ({ actions }, id) => actions.reportPlaybackFailure(id)),
    createEvent('action', fc.constantFrom('downloadAll', 'cancelDownloadAll', 'clearCache'), ({ actions }, name) =>
      actions[name](),
    ),
    createEvent('respond', fc.tuple(response, fc.option(videoId, { nil: undefined, freq: 2 })), ({ source }, value) =>
      source.setResponse(...value),
    ),
    createEvent('connect', fc.constantFrom('wifi', 'offline', 'mobile'), ({ network }, type) =>
      network.setConnectionType(type),
    ),
    createEvent('setActive', fc.boolean(), ({ services }, isActive) => services.appLifecycle.setActive(isActive)),
    createEvent('setFreeBytes', fc.constantFrom(AMPLE_FREE_BYTES, 0), ({ fileStore }, bytes) =>
      fileStore.setFreeBytes(bytes),
    ),
    createEvent('wait', fc.constantFrom(0, 150, 2000, 7000, 45_000), (_downloads, durationMs) =>
      jest.advanceTimersByTimeAsync(durationMs),
    ),
  ),
  { maxLength: 40, size: 'max' },
);

/** Applies random events to a new queue. `afterEvent` and `afterEvents` hold the assertions. */
function checkProperty(checks: Partial<Record<'afterEvent' | 'afterEvents', (downloads: Downloads) => unknown>>) {
  const property = fc.asyncProperty(events, async (queueEvents) => {
    const services = await createTestServices();
    services.videoSource = createFakeVideoSource(services.videoFileStore, ASSETS);
    const downloads = await launchDownloads(services);
    try {
      for (const event of queueEvents) {
        await event.apply(downloads);
        await checks.afterEvent?.(downloads);
      }
      await checks.afterEvents?.(downloads);
    } finally {
      downloads.stop();
    }
  });
  return fc.assert(property, PARAMETERS);
}

test('no unverified file is ever ready', () =>
  checkProperty({
    async afterEvent({ services, fileStore, getState }) {
      for (const asset of ASSETS.filter(({ id }) => getState(id) === 'ready')) {
        expect(await services.computeSha256(await fileStore.readBytes(asset.remotePath))).toBe(asset.sha256);
      }
    },
  }));

test('no more than two requests are ever open', () =>
  checkProperty({
    afterEvent({ source }) {
      const openRequests = source.requests.filter((request) => !request.signal.aborted);
      expect(openRequests.length).toBeLessThanOrEqual(MAX_CONCURRENT_TRANSFERS);
    },
  }));

test('nothing is written after Clear cache', () =>
  checkProperty({
    async afterEvents({ actions, fileStore, repository, store }) {
      await actions.clearCache();
      await jest.runAllTimersAsync();
      expect([...fileStore.listFileNames(), ...repository.listEntries(), ...store.getState().statuses]).toEqual([]);
    },
  }));

test('the queue always settles', () =>
  checkProperty({
    async afterEvents({ services, listIdsInState }) {
      services.appLifecycle.setActive(true);
      await jest.runAllTimersAsync();
      expect([...listIdsInState('downloading'), ...listIdsInState('queued')]).toEqual([]);
    },
  }));

test('every video becomes ready once the faults are gone', () =>
  checkProperty({
    async afterEvents({ services, source, network, fileStore, actions, listIdsInState }) {
      source.setResponse({});
      network.setConnectionType('wifi');
      fileStore.setFreeBytes(AMPLE_FREE_BYTES);
      services.appLifecycle.setActive(true);
      actions.requestVideos(VIDEO_IDS);
      await jest.runAllTimersAsync();
      expect(listIdsInState('ready')).toHaveLength(VIDEO_IDS.length);
    },
  }));
