export interface Thumbnail {
  /** Bundled asset: a WebP picture with alpha, trimmed to its content. */
  source: number;
  /** Width divided by height. */
  aspectRatio: number;
  /** The picture's bottom edge cuts the figure, so it must touch the bottom of its container. */
  isCutAtBottom: boolean;
  /** The top edge of the exercise's clip cuts the figure. The picture fades out there instead. */
  isClipCutAtTop: boolean;
}
