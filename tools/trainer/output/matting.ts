import { clamp } from '../math/scalar';

/** Alpha below this is too faint to see, and would only widen the trimmed picture. */
const VISIBLE_ALPHA = 6;
/** WebP stores alpha losslessly, so fewer levels make soft shadows much smaller. */
const ALPHA_STEP = 3;

export interface PixelRectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Recovers RGBA with straight alpha from the same picture rendered over black and over white. */
export function extractAlpha(overBlack: Uint8Array, overWhite: Uint8Array): Uint8ClampedArray {
  const rgba = new Uint8ClampedArray(overBlack.length);
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const alpha = clamp(255 - (overWhite[offset + 1]! - overBlack[offset + 1]!), 0, 255);
    if (alpha === 0) continue;
    for (let channel = offset; channel < offset + 3; channel++) rgba[channel] = (overBlack[channel]! * 255) / alpha;
    rgba[offset + 3] = Math.round(alpha / ALPHA_STEP) * ALPHA_STEP;
  }
  return rgba;
}

/** The smallest rectangle around the visible pixels of a square picture. */
export function findContentBounds(rgba: Uint8ClampedArray, size: number): PixelRectangle {
  let [left, top, right, bottom] = [size, size, 0, 0];
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if (rgba[(y * size + x) * 4 + 3]! < VISIBLE_ALPHA) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}
