export interface VideoSource {
  /** Downloads `remotePath` into its partial file in the `VideoFileStore`, continuing one that exists if it can. */
  fetch: (remotePath: string, onProgress: (receivedBytes: number) => void, signal: AbortSignal) => Promise<void>;
}
