import type { VideoAsset } from '@/domain/videoAsset';
import type { ConnectionType } from '@/services/networkMonitor';

import type { DownloadFailure, VideoStatus, WaitState } from './videoStatus';

/** Why a video is queued, from the highest priority to the lowest. `recovery`: unfinished at the last exit. */
const ORIGINS = ['opened', 'prefetch', 'recovery', 'downloadAll'] as const;
export type DownloadOrigin = (typeof ORIGINS)[number];

export interface DownloadConditions {
  connectionType: ConnectionType;
  isAppActive: boolean;
  wifiOnly: boolean;
}

export interface DownloadJob {
  readonly asset: VideoAsset;
  readonly origins: Set<DownloadOrigin>;
  /** The user chose a one-time download over mobile data. */
  isMobileDataAllowed: boolean;
  /** Set while an attempt runs. */
  transfer: { controller: AbortController; receivedBytes: number } | null;
  failureCount: number;
  lastFailure: DownloadFailure | null;
  /** Set while the job waits for its retry delay. */
  retryTimer: ReturnType<typeof setTimeout> | null;
}

export const RETRY_DELAYS_MS: readonly number[] = [2_000, 8_000, 30_000];

export function createJob(asset: VideoAsset): DownloadJob {
  return {
    asset,
    origins: new Set(),
    isMobileDataAllowed: false,
    transfer: null,
    failureCount: 0,
    lastFailure: null,
    retryTimer: null,
  };
}

export function compareJobPriority(first: DownloadJob, second: DownloadJob): number {
  const getRank = (job: DownloadJob): number => ORIGINS.findIndex((origin) => job.origins.has(origin));
  return getRank(first) - getRank(second);
}

export function abortTransfer(job: DownloadJob): void {
  job.transfer?.controller.abort();
  job.transfer = null;
}

export function resetFailures(job: DownloadJob): void {
  if (job.retryTimer !== null) clearTimeout(job.retryTimer);
  job.retryTimer = null;
  job.failureCount = 0;
  job.lastFailure = null;
}

function getNetworkWaitState(job: DownloadJob, { connectionType, wifiOnly }: DownloadConditions): WaitState | null {
  if (connectionType === 'offline') return 'offline';
  if (connectionType === 'wifi' || job.isMobileDataAllowed) return null;
  const isPrefetchOnly = job.origins.size === 1 && job.origins.has('prefetch');
  return wifiOnly || isPrefetchOnly ? 'waitingForWifi' : null;
}

export function canRunJob(job: DownloadJob, conditions: DownloadConditions): boolean {
  const hasAttemptLeft = job.failureCount <= RETRY_DELAYS_MS.length;
  return (
    conditions.isAppActive && hasAttemptLeft && job.retryTimer === null && getNetworkWaitState(job, conditions) === null
  );
}

export function getJobStatus(job: DownloadJob, conditions: DownloadConditions, isStorageLow: boolean): VideoStatus {
  if (job.transfer) return { state: 'downloading', receivedBytes: job.transfer.receivedBytes };
  const waitState = getNetworkWaitState(job, conditions) ?? (isStorageLow ? 'lowStorage' : null);
  if (waitState) return { state: waitState };
  return job.lastFailure ? { state: 'failed', failure: job.lastFailure } : { state: 'queued' };
}
