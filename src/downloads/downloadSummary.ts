import type { VideoAsset } from '@/domain/videoAsset';

import { getVideoStatus, type VideoStatus, type VideoStatuses } from './videoStatus';

export interface DownloadSummary {
  state: VideoStatus['state'];
  videoCount: number;
  readyCount: number;
  totalBytes: number;
  readyBytes: number;
  /** A whole number from 0 to 100 that includes transfers in progress. */
  percent: number;
}

/** A group has the first of these states that any of its videos has. */
const STATES_BY_PRECEDENCE = [
  'downloading',
  'lowStorage',
  'offline',
  'waitingForWifi',
  'failed',
  'queued',
  'none',
  'ready',
] as const;

function sumBytes(byteCounts: readonly number[]): number {
  return byteCounts.reduce((sum, bytes) => sum + bytes, 0);
}

/** Describes `assets` as one download. The state of an empty list is `none`. */
export function summarizeDownloads(assets: readonly VideoAsset[], statuses: VideoStatuses): DownloadSummary {
  const groupStatuses = assets.map((asset) => getVideoStatus(statuses, asset.id));
  const readyVideos = groupStatuses.filter((status) => status.state === 'ready');
  const totalBytes = sumBytes(assets.map((asset) => asset.bytes));
  const readyBytes = sumBytes(readyVideos.map((video) => video.asset.bytes));
  const partialBytes = sumBytes(
    groupStatuses.map((status) => (status.state === 'downloading' ? status.receivedBytes : 0)),
  );
  return {
    state: STATES_BY_PRECEDENCE.find((state) => groupStatuses.some((status) => status.state === state)) ?? 'none',
    videoCount: assets.length,
    readyCount: readyVideos.length,
    totalBytes,
    readyBytes,
    percent: totalBytes === 0 ? 0 : Math.floor((100 * (readyBytes + partialBytes)) / totalBytes),
  };
}
