/** The name of the `performance.measure` entries that the benchmark reports as stand-in time. */
export const STAND_IN_MEASURE = 'stand-in';

/** Starts timing work that a phone does not do. Returns the function that ends it. */
export function startStandInTiming(): () => void {
  const start = performance.now();
  return () => performance.measure(STAND_IN_MEASURE, { start });
}
