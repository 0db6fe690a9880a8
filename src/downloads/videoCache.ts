import type { VideoAsset } from '@/domain/videoAsset';
import type { VideoCacheEntry, VideoCacheRepository } from '@/repositories/videoCacheRepository';
import type { AppServices } from '@/services/appServices';
import { getPartialFileName } from '@/services/videoSource';

import type { ReadyVideo } from './videoStatus';

type CacheServices = Pick<AppServices, 'videoSource' | 'videoFileStore' | 'clock'>;

/** Keeps the video files, their database rows and the in-memory list of ready videos in agreement. */
export class VideoCache {
  private readonly videosById = new Map<string, ReadyVideo>();

  constructor(
    private readonly services: CacheServices,
    private readonly repository: VideoCacheRepository,
  ) {}

  get readyVideos(): ReadonlyMap<string, ReadyVideo> {
    return this.videosById;
  }

  /**
   * Loads the rows that have a matching file, and deletes stale rows and unreferenced files.
   * Returns the ids of the downloads that the previous process did not finish.
   */
  reconcile(): string[] {
    const { videoSource, videoFileStore } = this.services;
    const assetsById = new Map(videoSource.assets.map((asset) => [asset.id, asset]));
    const unfinishedIds: string[] = [];
    const staleIds: string[] = [];
    const referencedFileNames = new Set<string>();

    this.videosById.clear();
    try {
      for (const entry of this.repository.listEntries()) {
        const asset = assetsById.get(entry.videoId);
        if (asset && entry.state !== 'ready') {
          unfinishedIds.push(asset.id);
          referencedFileNames.add(getPartialFileName(asset.remotePath));
        } else if (asset && this.hasCurrentFile(entry, asset)) {
          this.addReadyVideo(asset);
          referencedFileNames.add(asset.remotePath);
        } else {
          staleIds.push(entry.videoId);
        }
      }
      const unreferencedFileNames = videoFileStore.listFileNames().filter((name) => !referencedFileNames.has(name));
      unreferencedFileNames.forEach(videoFileStore.deleteFile);
      this.repository.deleteEntries(staleIds);
    } catch {
      // A full disk or an unreadable cache must not prevent the launch. Only checked rows are used.
    }
    return unfinishedIds;
  }

  markUnfinished(asset: VideoAsset, state: 'downloading' | 'failed'): void {
    this.saveEntry({ videoId: asset.id, state, localUri: null });
  }

  /** The caller must have verified the partial file of `asset`. */
  commitPartialFile(asset: VideoAsset): void {
    this.services.videoFileStore.renameFile(getPartialFileName(asset.remotePath), asset.remotePath);
    this.saveEntry({ videoId: asset.id, state: 'ready', localUri: asset.remotePath });
    this.addReadyVideo(asset);
  }

  /** Deletes the files and partial files of `assets`, then their rows: on a full disk, deleting a row fails. */
  deleteVideos(assets: readonly VideoAsset[]): void {
    for (const asset of assets) {
      this.videosById.delete(asset.id);
      this.services.videoFileStore.deleteFile(asset.remotePath);
      this.services.videoSource.discardPartial(asset.remotePath);
    }
    this.repository.deleteEntries(assets.map((asset) => asset.id));
  }

  /** `remotePath` contains a prefix of the SHA-256, so a changed video has another file name. */
  private hasCurrentFile(entry: VideoCacheEntry, asset: VideoAsset): boolean {
    return (
      entry.localUri === asset.remotePath && this.services.videoFileStore.getFileSize(asset.remotePath) === asset.bytes
    );
  }

  private addReadyVideo(asset: VideoAsset): void {
    const uri = this.services.videoFileStore.getUri(asset.remotePath);
    this.videosById.set(asset.id, { state: 'ready', asset, uri });
  }

  private saveEntry(entry: Omit<VideoCacheEntry, 'updatedAt'>): void {
    this.repository.saveEntry({ ...entry, updatedAt: this.services.clock.getEpochMs() });
  }
}
