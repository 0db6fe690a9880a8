/** BT.709 luma weights, and the limited ranges of luma (16 to 235) and chroma (16 to 240). */
const RED_WEIGHT = 0.2126;
const BLUE_WEIGHT = 0.0722;
const GREEN_WEIGHT = 1 - RED_WEIGHT - BLUE_WEIGHT;
const LUMA_OFFSET = 16;
const CHROMA_OFFSET = 128;
const LUMA_SCALE = 219 / 255;
const BLUE_CHROMA_SCALE = 112 / 255 / (1 - BLUE_WEIGHT);
const RED_CHROMA_SCALE = 112 / 255 / (1 - RED_WEIGHT);

/**
 * Returns a function that converts square, opaque RGBA frames to planar YUV 4:2:0 in a reused buffer. It converts only
 * the 2x2 blocks that differ from the previous frame, which is several times cheaper than leaving it to ffmpeg.
 */
export function createYuvConverter(size: number): (pixels: Int32Array) => Uint8Array {
  const pixelCount = size * size;
  const planes = new Uint8Array(pixelCount * 1.5);
  const previous = new Int32Array(pixelCount);

  const convertBlock = (pixels: Int32Array, topLeft: number, block: number) => {
    let redExcess = 0;
    let blueExcess = 0;
    for (let corner = 0; corner < 4; corner++) {
      const index = topLeft + (corner & 1) + (corner >> 1) * size;
      const pixel = pixels[index]!;
      const red = pixel & 0xff;
      const blue = (pixel >> 16) & 0xff;
      const luma = RED_WEIGHT * red + GREEN_WEIGHT * ((pixel >> 8) & 0xff) + BLUE_WEIGHT * blue;
      previous[index] = pixel;
      planes[index] = LUMA_OFFSET + luma * LUMA_SCALE + 0.5;
      redExcess += red - luma;
      blueExcess += blue - luma;
    }
    planes[pixelCount + block] = CHROMA_OFFSET + (blueExcess / 4) * BLUE_CHROMA_SCALE + 0.5;
    planes[pixelCount + (pixelCount >> 2) + block] = CHROMA_OFFSET + (redExcess / 4) * RED_CHROMA_SCALE + 0.5;
  };

  return (pixels) => {
    for (let y = 0, block = 0; y < size; y += 2) {
      for (let upper = y * size, end = upper + size; upper < end; upper += 2, block++) {
        const lower = upper + size;
        const isUnchanged =
          pixels[upper] === previous[upper] &&
          pixels[upper + 1] === previous[upper + 1] &&
          pixels[lower] === previous[lower] &&
          pixels[lower + 1] === previous[lower + 1];
        if (!isUnchanged) convertBlock(pixels, upper, block);
      }
    }
    return planes;
  };
}
