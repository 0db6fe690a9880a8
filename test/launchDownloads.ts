import { getVideoStatus } from '@/downloads/videoStatus';
import { createVideoCacheRepository } from '@/repositories/videoCacheRepository';
import { createAppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServices } from './createTestServices';

/** Starts the download store on fakes and fake timers. Pass the `services` of an earlier launch to relaunch. */
export async function launchDownloads(existingServices?: TestServices) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const services = existingServices ?? (await createTestServices());
  const { download, settings } = await createAppStores(services);
  const stop = download.getState().startDownloads();
  const getStatus = (videoId: string) => getVideoStatus(download.getState().statuses, videoId);

  return {
    services,
    source: services.videoSource,
    fileStore: services.videoFileStore,
    network: services.networkMonitor,
    repository: createVideoCacheRepository(services.database),
    store: download,
    actions: download.getState(),
    settings: settings.getState(),
    stop,
    getStatus,
    getState: (videoId: string) => getStatus(videoId).state,
    listRequestedIds: () => services.videoSource.requests.map((request) => request.videoId),
    listIdsInState: (state: string) =>
      [...download.getState().statuses].filter(([, status]) => status.state === state).map(([videoId]) => videoId),
  };
}

export type Downloads = Awaited<ReturnType<typeof launchDownloads>>;
