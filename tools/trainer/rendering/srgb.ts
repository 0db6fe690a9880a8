/** Linear values above this are compressed instead of clipped. */
const COMPRESSION_THRESHOLD = 0.82;
const TABLE_STEPS_PER_UNIT = 4096;
/** Below 255, so that the rasterizer's rounding cannot overflow a byte. */
const PEAK_VALUE = 254.4;

function compressHighlight(linear: number): number {
  const headroom = 1 - COMPRESSION_THRESHOLD;
  if (linear <= COMPRESSION_THRESHOLD) return linear;
  return COMPRESSION_THRESHOLD + headroom * Math.tanh((linear - COMPRESSION_THRESHOLD) / headroom);
}

/** The transfer function of IEC 61966-2-1. */
function applyTransferFunction(linear: number): number {
  return linear < 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
}

const SRGB_TABLE = Float32Array.from(
  { length: 2 * TABLE_STEPS_PER_UNIT },
  (_unused, index) => PEAK_VALUE * applyTransferFunction(compressHighlight(index / TABLE_STEPS_PER_UNIT)),
);

/** Converts a linear intensity to an sRGB value from 0 to 255. */
export function encodeSrgb(linear: number): number {
  return SRGB_TABLE[Math.min((linear * TABLE_STEPS_PER_UNIT) | 0, SRGB_TABLE.length - 1)]!;
}
