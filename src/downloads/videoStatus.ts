import type { VideoAsset } from '@/domain/videoAsset';

export type DownloadFailure =
  | { kind: 'network'; message: string }
  | { kind: 'httpStatus'; status: number }
  | { kind: 'stall' }
  | { kind: 'sizeMismatch'; receivedBytes: number }
  | { kind: 'hashMismatch' }
  /** A file operation or a database write threw. */
  | { kind: 'storage'; message: string }
  /** The verified file did not play. */
  | { kind: 'playback' };

/** A condition that keeps a download from starting and uses none of its attempts. */
export type WaitState = 'offline' | 'waitingForWifi' | 'lowStorage';

export interface ReadyVideo {
  state: 'ready';
  asset: VideoAsset;
  uri: string;
}

export type VideoStatus =
  | { state: 'none' | 'queued' | WaitState }
  | { state: 'downloading'; receivedBytes: number }
  | { state: 'failed'; failure: DownloadFailure }
  | ReadyVideo;

/** A video that is neither cached nor queued has no entry. */
export type VideoStatuses = ReadonlyMap<string, VideoStatus>;

const NO_STATUS: VideoStatus = { state: 'none' };

export function getVideoStatus(statuses: VideoStatuses, videoId: string | null): VideoStatus {
  return (videoId !== null && statuses.get(videoId)) || NO_STATUS;
}
