import { MathUtils, Quaternion, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { BALL_OFFSET, SIDE_SIGNS, transformPoint, type Side } from './bones';
import { type SegmentTime, type SegmentWindow, getArcHeight, interpolateMonotone, mapWindow } from './interpolation';
import type { LimbTarget } from './inverseKinematics';
import { createRotation, mirrorRotation } from './rotations';

export const ANKLE_HEIGHT = 0.075;
/** In the ankle's space. */
export const HEEL_OFFSET: Triple = [0, -0.045, -0.025];
const MIDFOOT_OFFSET: Triple = [0, -0.05, 0.045];
const MIN_STEP_LENGTH = 0.005;
const METRES_PER_YAW_DEGREE = 0.002;
const GROUND_TOLERANCE = 0.005;
/** Height of a step's arc, in metres. */
const STEP_LIFT = { base: 0.025, perMetre: 0.08, maximum: 0.07 };
/** Degrees of `heelLift` at which all the weight is on the ball or the heel. */
const FULL_PIVOT_LIFT = 10;

const PIN_DEFAULTS = {
  /** World position of the ankle before `heelLift` and `pivot` apply. */
  x: 0.1,
  y: ANKLE_HEIGHT,
  z: 0,
  /** Degrees that the toes turn outwards. */
  yaw: 4,
  /** Degrees. Positive lifts the heel about the ball; negative lifts the forefoot about the heel. */
  heelLift: 0,
  /** Degrees that the toes turn outwards about the ball. */
  pivot: 0,
  /** Degrees about the ankle: positive pitch points the toes down and positive roll turns the sole inwards. */
  pitch: 0,
  roll: 0,
  /** Degrees that the knee swings outwards from the plane of the foot. */
  kneeOut: 0,
  /** Degrees that the whole leg, foot included, rolls outwards about the line from hip to ankle. */
  turnOut: 0,
};

/** Written for the left foot and mirrored in X for the right, so positive `x` is outwards on both sides. */
export type FootPin = typeof PIN_DEFAULTS & {
  /** Height of the arc on the way to this pin; 0 slides the foot. By default it grows with the step's length. */
  lift?: number;
};

export function pinFoot(placement: Partial<FootPin> = {}): FootPin {
  return { ...PIN_DEFAULTS, ...placement };
}

function getStepLength(start: FootPin, end: FootPin): number {
  return Math.hypot(end.x - start.x, end.z - start.z, (end.yaw - start.yaw) * METRES_PER_YAW_DEGREE);
}

function isGrounded(pin: FootPin): boolean {
  return pin.y <= ANKLE_HEIGHT + GROUND_TOLERANCE;
}

function getPivotOffset({ heelLift }: FootPin): Triple {
  return heelLift >= 0 ? BALL_OFFSET : HEEL_OFFSET;
}

export function interpolateFootPins(pins: SegmentWindow<FootPin>, time: SegmentTime): FootPin {
  const [previous, start, end, next] = pins;
  // A foot comes to rest wherever it lands, even between two steps in the same direction.
  const path: SegmentWindow<FootPin> = [isGrounded(start) ? start : previous, start, end, isGrounded(end) ? end : next];
  const pin = pinFoot();
  for (const name of Object.keys(PIN_DEFAULTS) as (keyof typeof PIN_DEFAULTS)[]) {
    const window = name === 'x' || name === 'z' || name === 'yaw' ? path : pins;
    pin[name] = interpolateMonotone(
      mapWindow(window, (item) => item[name]),
      time,
    );
  }
  const stepLength = getStepLength(start, end);
  if (stepLength > MIN_STEP_LENGTH) {
    const stepLift = Math.min(STEP_LIFT.maximum, STEP_LIFT.base + stepLength * STEP_LIFT.perMetre);
    const defaultLift = isGrounded(start) && isGrounded(end) ? stepLift : 0;
    pin.y += (end.lift ?? defaultLift) * getArcHeight(time.fraction);
  }
  return pin;
}

export function getFootTarget(pin: FootPin, side: Side, hipPosition: Vector3): LimbTarget {
  const sign = SIDE_SIGNS[side];
  const flatFoot = {
    position: new Vector3(pin.x * sign, pin.y, pin.z),
    rotation: mirrorRotation(createRotation([pin.pitch, pin.yaw, -pin.roll]), side),
  };
  const rotation = mirrorRotation(createRotation([pin.pitch + pin.heelLift, pin.yaw + pin.pivot, -pin.roll]), side);
  const pivotOffset = getPivotOffset(pin);
  const position = transformPoint(flatFoot, pivotOffset).sub(new Vector3(...pivotOffset).applyQuaternion(rotation));

  // The knee's hinge is parallel to the ankle's, so the knee tracks over the toes.
  const direction = position.clone().sub(hipPosition).normalize();
  const pole = direction.clone().cross(new Vector3(1, 0, 0).applyQuaternion(rotation));
  pole.applyAxisAngle(direction, -MathUtils.degToRad(pin.kneeOut + pin.turnOut) * sign);
  rotation.premultiply(new Quaternion().setFromAxisAngle(direction, -MathUtils.degToRad(pin.turnOut) * sign));
  return { position, rotation, pole };
}

/** World position at which a pinned foot bears weight, or undefined for a foot in the air. */
export function getPressureCentre(pin: FootPin, side: Side): Vector3 | undefined {
  if (!isGrounded(pin)) return undefined;
  const foot = getFootTarget(pin, side, new Vector3());
  const pivot = transformPoint(foot, getPivotOffset(pin));
  return transformPoint(foot, MIDFOOT_OFFSET).lerp(
    pivot,
    MathUtils.smoothstep(Math.abs(pin.heelLift), 0, FULL_PIVOT_LIFT),
  );
}
