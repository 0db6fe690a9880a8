import { FRAMES_PER_SECOND, type Movement } from '../rig/movement';
import { type Keyframe, type Pose, mergePoses, mirrorPose } from '../rig/pose';
import type { Props } from '../rig/props';
import { type Step, createSequence, holdPose } from './keyframes';

const HOLD_SECONDS = 4;
const STILL_SECONDS = 4;
const REST_SECONDS = 0.4;
const DEFAULT_ENTRY_SECONDS = 2;

export interface Posture {
  pose: Pose;
  props: Props;
}

type SharedOptions = Pick<Movement, 'camera' | 'posterFraming' | 'isDynamic' | 'allowsSliding' | 'isSequence'> &
  Partial<Pick<Movement, 'highlights' | 'props' | 'base'>>;

interface MovementOptions extends SharedOptions, Pick<Movement, 'duration' | 'posterTime' | 'keyframes' | 'hold'> {
  /** `keyframes` cover the first half of `duration`; the second half is their mirror image over the same `base`. */
  appendMirroredHalf?: boolean;
}

function roundToFrame(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND) / FRAMES_PER_SECOND;
}

export function extendPosture(posture: Posture, pose: Pose, props: Props = {}): Posture {
  return { pose: mergePoses(posture.pose, pose), props: { ...posture.props, ...props } };
}

export function defineMovement(posture: Posture, { appendMirroredHalf, ...options }: MovementOptions): Movement {
  const { pose, props } = extendPosture(posture, options.base ?? {}, options.props);
  const duration = roundToFrame(options.duration);
  const mirroredKeyframes = appendMirroredHalf
    ? options.keyframes.map(([time, keyframePose]): Keyframe => [time + duration / 2, mirrorPose(keyframePose)])
    : [];
  return {
    highlights: [],
    ...options,
    duration,
    base: pose,
    props,
    keyframes: [...options.keyframes, ...mirroredKeyframes],
  };
}

interface HoldOptions extends SharedOptions {
  /** The held pose, or the cumulative steps that lead to it. The release retraces them. */
  entry: Pose | Step[];
}

/** Enters a pose, holds it for one breath and releases it. */
export function defineHold(posture: Posture, { entry, ...options }: HoldOptions): Movement {
  const steps: Step[] = Array.isArray(entry) ? entry : [[DEFAULT_ENTRY_SECONDS, entry]];
  const approach = createSequence([[REST_SECONDS, {}], ...steps]).keyframes.slice(1);
  const [entryTime, entryPose] = approach.pop() ?? [0, {}];
  const start = roundToFrame(entryTime);
  const end = start + HOLD_SECONDS;
  const release = approach.map(([time, pose]): Keyframe => [end + start - time, pose]).reverse();
  return defineMovement(posture, {
    ...options,
    duration: end + start,
    posterTime: start + HOLD_SECONDS / 2,
    hold: { start, end },
    keyframes: [...approach, ...holdPose(start, end, entryPose), ...release],
  });
}

/** A single pose, for an exercise that has a thumbnail and no video. */
export function defineStill(posture: Posture, options: SharedOptions): Movement {
  return {
    ...defineMovement(posture, { ...options, duration: STILL_SECONDS, posterTime: 0, keyframes: [[0, {}]] }),
    isStill: true,
  };
}
