export interface VideoAsset {
  /** The id of the exercise that the clip shows. */
  id: string;
  /** File name under the video base URL: `<id>.<first 8 characters of sha256>.mp4`. */
  remotePath: string;
  bytes: number;
  sha256: string;
  durationMs: number;
  /** Holds only. The pose is the same at `holdStartMs` and `holdEndMs`, and the player repeats that range. */
  holdStartMs?: number;
  holdEndMs?: number;
}
