import { type Keyframe, type Pose, mergePoses } from '../rig/pose';

const KEYFRAMES_PER_CIRCLE = 12;
const DEFAULT_RETURN_SECONDS = 0.5;

/** The seconds that a change takes, and the change. */
export type Step = readonly [seconds: number, changes: Pose];

export function holdPose(start: number, end: number, pose: Pose): Keyframe[] {
  return [
    [start, pose],
    [end, pose],
  ];
}

/** Starts at the base pose; each step keeps the changes before it. The loop returns to the base in `returnSeconds`. */
export function createSequence(
  steps: readonly Step[],
  returnSeconds = DEFAULT_RETURN_SECONDS,
): { duration: number; keyframes: Keyframe[] } {
  const keyframes: Keyframe[] = [[0, {}]];
  let time = 0;
  let pose: Pose = {};
  for (const [seconds, changes] of steps) {
    time += seconds;
    pose = mergePoses(pose, changes);
    keyframes.push([time, pose]);
  }
  return { duration: time + returnSeconds, keyframes };
}

interface RepetitionTiming {
  /** Seconds to reach the pose, to stay in it, to return, and to rest in the base pose. */
  out: number;
  pause?: number;
  back: number;
  rest?: number;
}

/** One repetition from the base pose to `pose` and back. */
export function createRepetition(
  pose: Pose,
  { out, pause = 0.3, back, rest = 0.4 }: RepetitionTiming,
): { duration: number; posterTime: number; keyframes: Keyframe[] } {
  return {
    duration: rest + out + pause + back,
    posterTime: rest + out + pause / 2,
    keyframes: [...holdPose(0, rest, {}), ...holdPose(rest + out, rest + out + pause, pose)],
  };
}

interface CircleTiming {
  /** Seconds per circle. */
  period: number;
  count?: number;
}

type CirclePose = (cosine: number, sine: number) => Pose;

/** Keyframes up to, but not including, the end of the last circle. The angle starts at 0. */
export function createCircles({ period, count = 1 }: CircleTiming, getPose: CirclePose): Keyframe[] {
  return Array.from({ length: count * KEYFRAMES_PER_CIRCLE }, (_unused, index): Keyframe => {
    const turns = index / KEYFRAMES_PER_CIRCLE;
    const angle = 2 * Math.PI * turns;
    return [turns * period, getPose(Math.cos(angle), Math.sin(angle))];
  });
}

/** `count` circles in one direction, then as many in the other. */
export function createTwoWayCircles(
  timing: Required<CircleTiming>,
  getPose: CirclePose,
): { duration: number; keyframes: Keyframe[] } {
  const halfDuration = timing.period * timing.count;
  const reversed = createCircles(timing, (cosine, sine) => getPose(cosine, -sine));
  return {
    duration: 2 * halfDuration,
    keyframes: [
      ...createCircles(timing, getPose),
      ...reversed.map(([time, pose]): Keyframe => [halfDuration + time, pose]),
    ],
  };
}
