export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. For dates only: the user can change it. */
  getEpochMs: () => number;
  /** Milliseconds from an arbitrary origin that never decrease. For durations. */
  getMonotonicMs: () => number;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
