import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';
import type { VideoAsset } from '@/domain/videoAsset';
import { DownloadQueue } from '@/downloads/downloadQueue';
import { VideoCache } from '@/downloads/videoCache';
import type { VideoStatuses } from '@/downloads/videoStatus';
import { loadDownloadFlag, saveDownloadFlag } from '@/repositories/downloadFlagRepository';
import { createVideoCacheRepository } from '@/repositories/videoCacheRepository';
import type { AppServices } from '@/services/appServices';

/** May contain repeats, the null of a text-only exercise and ids that the manifest lacks; all are ignored. */
export type VideoIds = readonly (string | null)[];

export interface DownloadState {
  statuses: VideoStatuses;
  /** The ids of every downloadable video. */
  allVideoIds: readonly string[];
  isDownloadAllEnabled: boolean;
  listAssets: (videoIds: VideoIds) => VideoAsset[];
  /** Reconciles the cache and starts the queue. Returns the function that stops it. */
  startDownloads: () => () => void;
  /** For a course, an exercise or a run that the user opened: `videoIds` go first, and failed ones restart. */
  requestVideos: (videoIds: VideoIds) => void;
  /** Downloads on Wi-Fi only. Ignored from `clearCache` until the next `requestVideos`. */
  prefetchVideos: (videoIds: VideoIds) => void;
  retryVideos: (videoIds: VideoIds) => void;
  /** Lifts `wifiOnly` once, for the queued videos among `videoIds`. */
  allowMobileData: (videoIds: VideoIds) => void;
  reportPlaybackFailure: (videoId: string) => void;
  downloadAll: () => Promise<void>;
  cancelDownloadAll: () => Promise<void>;
  clearCache: () => Promise<void>;
}

export type DownloadStore = StoreApi<DownloadState>;

type SettingsSource = Pick<StoreApi<{ settings: Settings }>, 'getState' | 'subscribe'>;

function subscribeToConditions(queue: DownloadQueue, services: AppServices, settings: SettingsSource): () => void {
  queue.updateConditions({
    isAppActive: services.appLifecycle.isActive(),
    wifiOnly: settings.getState().settings.wifiOnly,
  });
  const subscriptions = [
    settings.subscribe((state) => queue.updateConditions({ wifiOnly: state.settings.wifiOnly })),
    services.appLifecycle.subscribe((isAppActive) => queue.updateConditions({ isAppActive })),
    services.networkMonitor.subscribe((connectionType) => queue.updateConditions({ connectionType })),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    queue.stop();
  };
}

export async function createDownloadStore(services: AppServices, settings: SettingsSource): Promise<DownloadStore> {
  const { keyValueStorage } = services;
  const { assets } = services.videoSource;
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const listAssets = (videoIds: VideoIds): VideoAsset[] =>
    [...new Set(videoIds)].flatMap((videoId) => (videoId !== null && assetsById.get(videoId)) || []);
  const isDownloadAllEnabled = await loadDownloadFlag(keyValueStorage, 'isDownloadAllEnabled');
  let isPrefetchSuspended = await loadDownloadFlag(keyValueStorage, 'isPrefetchSuspended');

  return createStore<DownloadState>()((set, get) => {
    const cache = new VideoCache(services, createVideoCacheRepository(services.database));
    const queue = new DownloadQueue(services, cache, (statuses) => set({ statuses }));

    async function saveDownloadAllFlag(isEnabled: boolean): Promise<void> {
      await saveDownloadFlag(keyValueStorage, 'isDownloadAllEnabled', isEnabled);
      set({ isDownloadAllEnabled: isEnabled });
    }

    return {
      statuses: new Map(),
      allVideoIds: [...assetsById.keys()],
      isDownloadAllEnabled,
      listAssets,
      startDownloads() {
        const unfinishedIds = cache.reconcile();
        if (get().isDownloadAllEnabled) queue.enqueue(assets, 'downloadAll');
        else queue.enqueue(listAssets(unfinishedIds), 'recovery');
        return subscribeToConditions(queue, services, settings);
      },
      requestVideos(videoIds) {
        queue.enqueue(listAssets(videoIds), 'opened');
        if (!isPrefetchSuspended) return;
        isPrefetchSuspended = false;
        saveDownloadFlag(keyValueStorage, 'isPrefetchSuspended', false).catch(() => {
          isPrefetchSuspended = true;
        });
      },
      prefetchVideos(videoIds) {
        if (!isPrefetchSuspended) queue.enqueue(listAssets(videoIds), 'prefetch');
      },
      retryVideos: (videoIds) => queue.retry(listAssets(videoIds)),
      allowMobileData: (videoIds) => queue.allowMobileData(listAssets(videoIds)),
      reportPlaybackFailure(videoId) {
        const asset = assetsById.get(videoId);
        if (asset) queue.reportPlaybackFailure(asset);
      },
      async downloadAll() {
        await saveDownloadAllFlag(true);
        queue.enqueue(assets, 'downloadAll');
      },
      async cancelDownloadAll() {
        await saveDownloadAllFlag(false);
        queue.cancelOrigin('downloadAll');
      },
      async clearCache() {
        isPrefetchSuspended = true;
        queue.deleteVideos(assets);
        await saveDownloadAllFlag(false);
        await saveDownloadFlag(keyValueStorage, 'isPrefetchSuspended', true);
      },
    };
  });
}
