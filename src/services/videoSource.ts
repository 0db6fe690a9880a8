import type { VideoAsset } from '@/domain/videoAsset';

export interface VideoSource {
  /** The manifest of the files that this source serves. */
  assets: readonly VideoAsset[];
  /**
   * Downloads `remotePath` into the file `getPartialFileName(remotePath)` of the `VideoFileStore`, and resumes an
   * interrupted transfer where the platform can. `receivedBytes` includes the resumed bytes. Rejects with
   * `HttpStatusError` for a status outside 200-299.
   *
   * Aborting `signal` pauses the transfer. The promise may then settle late, so callers must not wait for it.
   */
  fetch: (remotePath: string, onProgress: (receivedBytes: number) => void, signal: AbortSignal) => Promise<void>;
  /** Deletes the partial file and the resume data, so that the next `fetch` starts at byte 0. */
  discardPartial: (remotePath: string) => void;
}

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(remotePath: string, status: number) {
    super(`GET "${remotePath}" returned HTTP status ${status}`);
    this.status = status;
  }
}

export function getPartialFileName(remotePath: string): string {
  return `${remotePath}.part`;
}
