import { OPPOSITE_SIDES, SIDES, type Side } from './bones';
import {
  AXIAL_CHANNELS,
  CHANNELS,
  type Channel,
  LATERAL_CHANNELS,
  PINNED_CHANNELS,
  SIDED_CHANNELS,
  type SidedChannel,
} from './channels';
import type { FootPin } from './footPins';
import { type Goal, mirrorGoal } from './goals';
import type { HandPin } from './handPins';
import { LIMB_NAMES } from './inverseKinematics';

type Suffix = Side | '';

/** A name without `L` or `R` sets both sides, and a name with one overrides it. `null` releases a pin. */
export type Pose = Partial<
  Record<Channel | SidedChannel, number | Goal> &
    Record<`hand${Suffix}`, HandPin | null> &
    Record<`foot${Suffix}`, FootPin | null>
>;

export type Keyframe = readonly [timeSeconds: number, pose: Pose];

function copySide(target: Pose, side: Side, { pose, suffix }: { pose: Pose; suffix: Suffix }): void {
  // Setting a joint of a pinned limb releases the pin; the pin would otherwise overwrite that joint.
  for (const limb of LIMB_NAMES) {
    if (PINNED_CHANNELS[limb].some((name) => pose[`${name}${suffix}`] !== undefined)) target[`${limb}${side}`] = null;
  }
  const footPin = pose[`foot${suffix}`];
  if (footPin !== undefined) target[`foot${side}`] = footPin;
  const handPin = pose[`hand${suffix}`];
  if (handPin !== undefined) target[`hand${side}`] = handPin;
  if (handPin?.curl !== undefined) {
    target[`knuckleFlexion${side}`] = handPin.curl;
    target[`fingerFlexion${side}`] = handPin.curl;
  }
  for (const name of SIDED_CHANNELS) {
    const value = pose[`${name}${suffix}`];
    if (value !== undefined)
      target[`${name}${side}`] = typeof value === 'number' ? value : { ...value, side: value.side ?? side };
  }
}

/** Later poses override earlier ones. Every sided name in the result has its `L` or `R`. */
export function mergePoses(...poses: Pose[]): Pose {
  const merged: Pose = {};
  for (const pose of poses) {
    for (const name of AXIAL_CHANNELS) {
      if (pose[name] !== undefined) merged[name] = pose[name];
    }
    for (const side of SIDES) {
      copySide(merged, side, { pose, suffix: '' });
      copySide(merged, side, { pose, suffix: side });
    }
  }
  return merged;
}

function mirrorChannel(channel: Channel): Channel {
  return channel.replace(/[LR]$/, (side) => OPPOSITE_SIDES[side as Side]) as Channel;
}

export function mirrorPose(pose: Pose): Pose {
  const source = mergePoses(pose);
  const mirrored: Pose = { handL: source.handR, handR: source.handL, footL: source.footR, footR: source.footL };
  for (const channel of CHANNELS) {
    const value = source[channel];
    if (value === undefined) continue;
    const isLateral = LATERAL_CHANNELS.includes(channel);
    const sign = isLateral ? -1 : 1;
    mirrored[mirrorChannel(channel)] = typeof value === 'number' ? value * sign : mirrorGoal(value, isLateral);
  }
  return mirrored;
}
