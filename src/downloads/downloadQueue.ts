import type { VideoAsset } from '@/domain/videoAsset';

import {
  abortTransfer,
  canRunJob,
  compareJobPriority,
  createJob,
  getJobStatus,
  resetFailures,
  RETRY_DELAYS_MS,
  type DownloadConditions,
  type DownloadJob,
  type DownloadOrigin,
} from './downloadJob';
import { transferVideo, type TransferServices } from './transferVideo';
import type { VideoCache } from './videoCache';
import type { DownloadFailure, VideoStatus, VideoStatuses } from './videoStatus';

export const MAX_CONCURRENT_TRANSFERS = 2;
const STORAGE_RESERVE_BYTES = 50_000_000;

/** After these failures the received bytes are still valid, so the retry resumes from them. */
const RESUMABLE_FAILURE_KINDS: readonly DownloadFailure['kind'][] = ['network', 'stall'];

/** Decides which videos transfer, and when. Every method that changes a job ends by calling `scheduleJobs`. */
export class DownloadQueue {
  /** In priority order. A job stays until its video is ready or it is cancelled. */
  private jobs: DownloadJob[] = [];
  private conditions: DownloadConditions = { connectionType: 'offline', isAppActive: false, wifiOnly: true };
  private isStorageLow = false;
  /** Outlives the jobs, so that a valid file which the device cannot decode is not fetched without limit. */
  private readonly playbackFailureCounts = new Map<string, number>();

  constructor(
    private readonly services: TransferServices,
    private readonly cache: VideoCache,
    private readonly onChange: (statuses: VideoStatuses) => void,
  ) {}

  updateConditions(changes: Partial<DownloadConditions>): void {
    const { connectionType } = changes;
    if (connectionType && connectionType !== this.conditions.connectionType) this.jobs.forEach(resetFailures);
    this.conditions = { ...this.conditions, ...changes };
    this.scheduleJobs();
  }

  /** Within an origin, the latest `assets` go first, in their given order. */
  enqueue(assets: readonly VideoAsset[], origin: DownloadOrigin): void {
    const addedJobs = assets
      .map((asset) => this.findJob(asset) ?? createJob(asset))
      .filter((job) => origin === 'opened' || !job.origins.has(origin));
    for (const job of addedJobs) {
      job.origins.add(origin);
      if (origin === 'opened') resetFailures(job);
    }
    // A background request must not reorder the videos of an opened course.
    const movedJobs = addedJobs.filter((job) => origin === 'opened' || !job.origins.has('opened'));
    this.jobs = [...new Set([...movedJobs, ...this.jobs])].sort(compareJobPriority);
    this.scheduleJobs();
  }

  retry(assets: readonly VideoAsset[]): void {
    this.findJobs(assets).forEach(resetFailures);
    this.scheduleJobs();
  }

  allowMobileData(assets: readonly VideoAsset[]): void {
    for (const job of this.findJobs(assets)) job.isMobileDataAllowed = true;
    this.retry(assets);
  }

  /** Cancels the jobs that have no other origin. The remaining jobs of `origin` lose their mobile data permission. */
  cancelOrigin(origin: DownloadOrigin): void {
    for (const job of this.jobs) {
      if (job.origins.delete(origin)) job.isMobileDataAllowed = false;
    }
    const cancelledJobs = this.jobs.filter((job) => job.origins.size === 0);
    this.deleteVideos(cancelledJobs.map((job) => job.asset));
  }

  /** Cancels the jobs of `assets`, then deletes what the cache has of them. */
  deleteVideos(assets: readonly VideoAsset[]): void {
    this.removeJobs(this.findJobs(assets));
    try {
      this.cache.deleteVideos(assets);
    } finally {
      this.scheduleJobs();
    }
  }

  /** Pauses every transfer and clears every timer. */
  stop(): void {
    this.jobs.forEach(resetFailures);
    this.updateConditions({ isAppActive: false });
  }

  reportPlaybackFailure(asset: VideoAsset): void {
    if (!this.cache.readyVideos.has(asset.id)) return;
    const job = createJob(asset);
    job.origins.add('opened');
    job.failureCount = this.playbackFailureCounts.get(asset.id) ?? 0;
    this.playbackFailureCounts.set(asset.id, job.failureCount + 1);
    this.jobs.unshift(job);
    this.recordFailure(job, { kind: 'playback' });
    this.scheduleJobs();
  }

  private findJob(asset: VideoAsset): DownloadJob | undefined {
    return this.jobs.find((job) => job.asset.id === asset.id);
  }

  private findJobs(assets: readonly VideoAsset[]): DownloadJob[] {
    return assets.flatMap((asset) => this.findJob(asset) ?? []);
  }

  private removeJobs(removedJobs: readonly DownloadJob[]): void {
    removedJobs.forEach(abortTransfer);
    removedJobs.forEach(resetFailures);
    this.jobs = this.jobs.filter((job) => !removedJobs.includes(job));
  }

  /** Runs the first jobs that can run, and pauses every other transfer. A pause uses no attempt. */
  private scheduleJobs(): void {
    this.removeJobs(this.jobs.filter((job) => this.cache.readyVideos.has(job.asset.id)));
    const selectedJobs = this.jobs.filter((job) => canRunJob(job, this.conditions)).slice(0, MAX_CONCURRENT_TRANSFERS);
    this.jobs.filter((job) => !selectedJobs.includes(job)).forEach(abortTransfer);

    const startingJobs = selectedJobs.filter((job) => !job.transfer);
    this.isStorageLow = startingJobs.some(
      (job) => this.services.videoFileStore.getFreeBytes() < job.asset.bytes + STORAGE_RESERVE_BYTES,
    );
    if (!this.isStorageLow) {
      for (const job of startingJobs) this.startAttempt(job);
    }
    this.publishStatuses();
  }

  private startAttempt(job: DownloadJob): void {
    const transfer = { controller: new AbortController(), receivedBytes: 0 };
    const { signal } = transfer.controller;
    job.transfer = transfer;
    const handleProgress = (receivedBytes: number): void => {
      transfer.receivedBytes = receivedBytes;
      this.publishStatuses();
    };
    void this.downloadVideo(job.asset, signal, handleProgress).then((failure) => {
      if (signal.aborted) return;
      job.transfer = null;
      if (failure) this.recordFailure(job, failure);
      this.scheduleJobs();
    });
  }

  /** Resolves to null when the video is ready or `signal` was aborted. Writes nothing after an abort. */
  private async downloadVideo(
    asset: VideoAsset,
    signal: AbortSignal,
    onProgress: (receivedBytes: number) => void,
  ): Promise<DownloadFailure | null> {
    try {
      this.cache.markUnfinished(asset, 'downloading');
      const result = await transferVideo(this.services, { asset, signal, onProgress });
      if (signal.aborted || result.kind === 'aborted') return null;
      if (result.kind !== 'complete') return result;
      this.cache.commitPartialFile(asset);
      return null;
    } catch (error) {
      return { kind: 'storage', message: String(error) };
    }
  }

  private recordFailure(job: DownloadJob, failure: DownloadFailure): void {
    const retryDelayMs = RETRY_DELAYS_MS[job.failureCount];
    job.failureCount += 1;
    job.lastFailure = failure;
    try {
      if (!RESUMABLE_FAILURE_KINDS.includes(failure.kind)) this.cache.deleteVideos([job.asset]);
      this.cache.markUnfinished(job.asset, 'failed');
    } catch (error) {
      job.lastFailure = { kind: 'storage', message: String(error) };
    }
    if (retryDelayMs === undefined) return;
    job.retryTimer = setTimeout(() => {
      job.retryTimer = null;
      this.scheduleJobs();
    }, retryDelayMs);
  }

  private publishStatuses(): void {
    const statuses = new Map<string, VideoStatus>(this.cache.readyVideos);
    for (const job of this.jobs) {
      statuses.set(job.asset.id, getJobStatus(job, this.conditions, this.isStorageLow));
    }
    this.onChange(statuses);
  }
}
