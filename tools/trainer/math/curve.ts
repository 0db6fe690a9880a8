import { clamp, lerp, smoothstep } from './scalar';

export type CurvePoint = readonly [position: number, value: number];

const TABLE_SIZE = 2048;

function getSlope(points: readonly CurvePoint[], index: number): number {
  const before = points[Math.max(index - 1, 0)]!;
  const after = points[Math.min(index + 1, points.length - 1)]!;
  return (after[1] - before[1]) / (after[0] - before[0]);
}

function interpolateHermite(points: readonly CurvePoint[], position: number): number {
  let index = 0;
  while (index < points.length - 2 && position > points[index + 1]![0]) index++;
  const [start, startValue] = points[index]!;
  const [end, endValue] = points[index + 1]!;
  const fraction = (position - start) / (end - start);
  const tangent = (1 - fraction) * getSlope(points, index) - fraction * getSlope(points, index + 1);
  return lerp(startValue, endValue, smoothstep(0, 1, fraction)) + (end - start) * fraction * (1 - fraction) * tangent;
}

/** Cubic interpolation through `points` (sorted by position), constant beyond both ends. */
export function createCurve(points: readonly CurvePoint[]): (position: number) => number {
  const start = points[0]![0];
  const span = points[points.length - 1]![0] - start;
  const table = Float64Array.from({ length: TABLE_SIZE + 2 }, (_unused, index) =>
    interpolateHermite(points, start + span * Math.min(index / TABLE_SIZE, 1)),
  );
  return (position) => {
    const scaled = clamp((position - start) / span) * TABLE_SIZE;
    const index = Math.floor(scaled);
    return lerp(table[index]!, table[index + 1]!, scaled - index);
  };
}
