import type { Vector3 } from 'three';
import { SIDES, type Side } from './bones';
import { type Channel, type ChannelValues, LENGTH_CHANNELS } from './channels';
import { type FootPin, getFootTarget } from './footPins';
import type { Goal } from './goals';
import { type HandPath, interpolateHandTarget } from './handPins';
import {
  LIMB_NAMES,
  getCurrentTarget,
  getLimbSpan,
  reachWithArm,
  reachWithLeg,
  type Body,
  type Limb,
} from './inverseKinematics';
import { type ScapularRhythm, computeScapularRhythm, poseArm, poseBody } from './kinematics';
import { getClearance } from './landmarks';
import { minimizeResiduals } from './leastSquares';
import { type PinPositions, getMeasuredSides, measureGoal } from './measures';

const METRES_PER_UNIT = 0.08;
const DEGREES_PER_UNIT = 12;
const MAX_LEG_SPAN = getLimbSpan('foot', 2);
/** A leg whose hip is higher than this above its ankle carries the pelvis. */
const MIN_STANDING_LEG_HEIGHT = 0.5;
const WRIST_CHANNELS = ['forearmPronation', 'wristFlexion', 'wristDeviation'] as const;
const FLOOR_COMPRESSION = 0.004;
const EXTREMITIES = { foot: ['heel', 'ball', 'toes'], hand: ['wrist', 'knuckles'] } as const;

export interface Pins {
  foot: Partial<Record<Side, FootPin>>;
  hand: Partial<Record<Side, HandPath>>;
}

export type ChannelGoal = Goal & { channel: Channel };

export interface SolvedBody extends Body {
  pinPositions: PinPositions;
}

export interface Solution extends SolvedBody {
  /** Metres, or radians for a `lineUp` goal. */
  goalErrors: { channel: Channel; error: number }[];
}

function isOnOppositeLimb(path: HandPath | undefined): boolean {
  return path?.pins.some((pin) => pin.isOpposite && ['shoulder', 'elbow', 'wrist'].includes(pin.space ?? '')) ?? false;
}

/** Returns the wrist's target position. */
function followHandPath(body: Body, side: Side, path: HandPath): Vector3 {
  const target = interpolateHandTarget(path, side, body.skeleton);
  const wristValues = WRIST_CHANNELS.map((name) => [`${name}${side}`, body.values[`${name}${side}`]]);
  reachWithArm(body, side, target);
  // Between pins in different spaces, the shortest world rotation can twist the forearm the wrong way round.
  if (path.pins[1].space !== path.pins[2].space) {
    Object.assign(body.values, Object.fromEntries(wristValues));
    poseArm(body.skeleton, body.values, side);
  }
  return target.position;
}

/** Overwrites the channels of pinned limbs in `values`. Legs come first, since a hand can rest on one. */
function poseWithPins(values: ChannelValues, pins: Pins, rhythm: ScapularRhythm): SolvedBody {
  const body: SolvedBody = { values, skeleton: poseBody(values, rhythm), pinPositions: { foot: {}, hand: {} } };
  for (const side of SIDES) {
    const pin = pins.foot[side];
    if (!pin) continue;
    const target = getFootTarget(pin, side, body.skeleton[`hip${side}`].position);
    values[`toeExtension${side}`] = Math.max(0, pin.heelLift);
    reachWithLeg(body, side, target);
    body.pinPositions.foot[side] = target.position;
  }
  for (const side of isOnOppositeLimb(pins.hand.L) ? (['R', 'L'] as const) : SIDES) {
    const path = pins.hand[side];
    if (!path) continue;
    body.pinPositions.hand[side] = followHandPath(body, side, path);
  }
  return body;
}

/** How far the pelvis must sink for every standing leg to reach its pin. */
function getPelvisDrop({ skeleton, pinPositions }: SolvedBody): number {
  const drops = SIDES.map((side) => {
    const leg = pinPositions.foot[side]?.clone().sub(skeleton[`hip${side}`].position);
    if (!leg || -leg.y < MIN_STANDING_LEG_HEIGHT) return 0;
    return -leg.y - Math.sqrt(Math.max(MAX_LEG_SPAN ** 2 - leg.x ** 2 - leg.z ** 2, MIN_STANDING_LEG_HEIGHT ** 2));
  });
  return Math.max(0, ...drops);
}

/** Changes `values` in place until the goals are met and the pinned limbs reach their pins. */
export function solveBody(values: ChannelValues, pins: Pins, goals: readonly ChannelGoal[]): Solution {
  const rhythm = computeScapularRhythm(values);
  const startValues = goals.map(({ channel }) => values[channel]);
  const poseWithOffsets = (offsets: number[]): SolvedBody => {
    goals.forEach(({ channel }, index) => {
      const unit = LENGTH_CHANNELS.includes(channel) ? METRES_PER_UNIT : DEGREES_PER_UNIT;
      values[channel] = (startValues[index] ?? 0) + (offsets[index] ?? 0) * unit;
    });
    return poseWithPins(values, pins, rhythm);
  };
  const getError = (goal: Goal, body: SolvedBody): number =>
    measureGoal(goal, getMeasuredSides(goal, pins), body) - goal.target;

  const offsets = minimizeResiduals(goals.length, (candidate) => {
    const candidateBody = poseWithOffsets(candidate);
    return goals.map((goal) => getError(goal, candidateBody));
  });
  const body = poseWithOffsets(offsets);
  const goalErrors = goals.map((goal) => ({ channel: goal.channel, error: getError(goal, body) }));
  const drop = getPelvisDrop(body);
  if (drop === 0) return { ...body, goalErrors };
  values.pelvisY -= drop;
  return { ...poseWithPins(values, pins, rhythm), goalErrors };
}

/** Lifts any hand or foot that an interpolated path takes nearer to the floor than `getMinClearance` allows. */
export function liftExtremities(body: SolvedBody, getMinClearance: (limb: Limb, side: Side) => number): void {
  for (const limb of LIMB_NAMES) {
    for (const side of SIDES) {
      const clearances = EXTREMITIES[limb].map((landmark) => getClearance(body.skeleton, landmark, side));
      const depth = getMinClearance(limb, side) - Math.min(...clearances) - FLOOR_COMPRESSION;
      if (depth <= 0) continue;
      const target = getCurrentTarget(body.skeleton, limb, side);
      target.position.y += depth;
      (limb === 'foot' ? reachWithLeg : reachWithArm)(body, side, target);
      const pinPosition = body.pinPositions[limb][side];
      if (pinPosition) pinPosition.y += depth;
    }
  }
}
