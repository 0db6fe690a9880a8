import { MathUtils } from 'three';

/** Above 1, so that an arc starts and ends with zero vertical speed. */
const ARC_EXPONENT = 1.3;

/** The keyframes before, at the start of, at the end of and after a segment. */
export type SegmentWindow<Item> = readonly [previous: Item, start: Item, end: Item, next: Item];

export interface SegmentTime {
  times: SegmentWindow<number>;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
}

export function mapWindow<Item, Result>(
  window: SegmentWindow<Item>,
  convert: (item: Item) => Result,
): SegmentWindow<Result> {
  return [convert(window[0]), convert(window[1]), convert(window[2]), convert(window[3])];
}

function getTangent(slopeBefore: number, slopeAfter: number): number {
  return slopeBefore * slopeAfter > 0 ? (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter) : 0;
}

/** Monotone cubic: zero velocity at holds and extrema, no overshoot, and no stop at a pass-through keyframe. */
export function interpolateMonotone([previous, start, end, next]: SegmentWindow<number>, time: SegmentTime): number {
  const { times, fraction } = time;
  const duration = times[2] - times[1];
  const slope = (end - start) / duration;
  const startTangent = getTangent((start - previous) / (times[1] - times[0]), slope);
  const endTangent = getTangent(slope, (next - end) / (times[3] - times[2]));
  const remainder = 1 - fraction;
  return (
    MathUtils.lerp(start, end, MathUtils.smoothstep(fraction, 0, 1)) +
    duration * fraction * remainder * (remainder * startTangent - fraction * endTangent)
  );
}

/** Rises from 0 to 1 and returns to 0 as `fraction` goes from 0 to 1. */
export function getArcHeight(fraction: number): number {
  return Math.max(0, Math.sin(Math.PI * fraction)) ** ARC_EXPONENT;
}
