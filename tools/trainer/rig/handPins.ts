import { Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import {
  OPPOSITE_SIDES,
  SIDE_SIGNS,
  getBoneName,
  type AxialBoneName,
  type LimbBoneName,
  type Side,
  type Skeleton,
} from './bones';
import { type SegmentTime, type SegmentWindow, getArcHeight, interpolateMonotone, mapWindow } from './interpolation';
import type { LimbTarget } from './inverseKinematics';
import { createBasisRotation } from './rotations';

/** From the wrist to the centre of the palm's surface. */
const PALM_DISTANCE = 0.05;
const PALM_DEPTH = 0.016;
const DEFAULT_LIFT = 0.05;
const FULL_LIFT_DISTANCE = 0.12;
const WORLD = { position: new Vector3(), rotation: new Quaternion() };

/** Written for the left hand and mirrored in X for the right, so positive X is outwards on both sides. */
export interface HandPin {
  /** The bone whose space holds the vectors below; world space when absent. */
  space?: AxialBoneName | LimbBoneName;
  /** Takes a limb bone in `space` from the other side of the body. */
  isOpposite?: boolean;
  /** The centre of the palm's surface. */
  at: Triple;
  /** Directions in which the fingers point, the palm faces and the elbow points. */
  fingers: Triple;
  palm: Triple;
  elbow: Triple;
  /** Degrees of knuckle and finger flexion, unless the pose sets those channels. */
  curl?: number;
  /** Adds the pelvis's world coordinate to `at`, so that the hand travels along a wall with the body. */
  follows?: 'x' | 'z';
  /** A point on a path through the air: the hand neither stops at it nor lifts on the way to it. */
  isWaypoint?: boolean;
  /** Height of the arc, away from the palm, on the way to this pin; 0 slides the hand. */
  lift?: number;
}

function getHandTarget(pin: HandPin, side: Side, skeleton: Skeleton): LimbTarget {
  const sign = SIDE_SIGNS[side];
  const space = pin.space ? skeleton[getBoneName(pin.space, pin.isOpposite ? OPPOSITE_SIDES[side] : side)] : WORLD;
  const toWorld = ([x, y, z]: Triple): Vector3 => new Vector3(x * sign, y, z).applyQuaternion(space.rotation);
  const fingers = toWorld(pin.fingers).normalize();
  const palm = toWorld(pin.palm).projectOnPlane(fingers).normalize();
  const position = toWorld(pin.at).add(space.position);
  position.addScaledVector(fingers, -PALM_DISTANCE).addScaledVector(palm, -PALM_DEPTH);
  if (pin.follows) position[pin.follows] += skeleton.pelvis.position[pin.follows];
  return {
    position,
    rotation: createBasisRotation(palm.multiplyScalar(-sign), fingers.negate()),
    pole: toWorld(pin.elbow).normalize(),
  };
}

export interface HandPath {
  pins: SegmentWindow<HandPin>;
  time: SegmentTime;
}

export function interpolateHandTarget({ pins, time }: HandPath, side: Side, skeleton: Skeleton): LimbTarget {
  const [previous, start, end, next] = pins;
  if (start === end) return getHandTarget(start, side, skeleton);
  const path: SegmentWindow<HandPin> = [start.isWaypoint ? previous : start, start, end, end.isWaypoint ? next : end];
  const targets = mapWindow(path, (pin) => getHandTarget(pin, side, skeleton));
  const [, startTarget, endTarget] = targets;
  const progress = interpolateMonotone([path[0] === start ? 0 : -1, 0, 1, path[3] === end ? 1 : 2], time);
  const rotation = startTarget.rotation.clone().slerp(endTarget.rotation, progress);

  const position = new Vector3();
  for (const axis of ['x', 'y', 'z'] as const) {
    position[axis] = interpolateMonotone(
      mapWindow(targets, (target) => target.position[axis]),
      time,
    );
  }
  const travelShare = Math.min(1, startTarget.position.distanceTo(endTarget.position) / FULL_LIFT_DISTANCE);
  const lift = (end.lift ?? (start.isWaypoint || end.isWaypoint ? 0 : DEFAULT_LIFT)) * travelShare;
  const getBackOfHand = (target: LimbTarget): Vector3 =>
    new Vector3(SIDE_SIGNS[side], 0, 0).applyQuaternion(target.rotation);
  const backOfHand = getBackOfHand(startTarget).lerp(getBackOfHand(endTarget), progress);
  position.addScaledVector(backOfHand, lift * getArcHeight(time.fraction));
  return { position, rotation, pole: startTarget.pole.clone().lerp(endTarget.pole, progress) };
}
