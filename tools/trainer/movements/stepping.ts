import { MathUtils } from 'three';
import { OPPOSITE_SIDES, SIDE_SIGNS, type Side } from '../rig/bones';
import { type FootPin, pinFoot } from '../rig/footPins';
import { type Keyframe, type Pose, mirrorPose } from '../rig/pose';
import type { Step } from './keyframes';

const WEIGHT_SHIFT_SHARE = 0.45;
/** The pelvis keeps turning while the weight shifts, so a turn does not stop at every step. */
const TURN_SHARE_BEFORE_LIFT = 0.35;
const SWING_FOOT_LOAD = 0.2;
const LANDING_FOOT_LOAD = 0.6;
const SWING_ANKLE_HEIGHT = 0.12;
/** Wide enough to clear a standing foot that is on the midline. */
const SWING_HALF_WIDTH = 0.115;

/** Where the figure stands, in world coordinates that are not mirrored: +X and positive `heading` are to its left. */
export interface Stance {
  x?: number;
  z?: number;
  heading?: number;
  /** Distance from the stance's centre to each ankle. */
  halfWidth?: number;
}

/** The pin of one foot of a figure that stands at `stance`. */
export function placeFoot(side: Side, stance: Stance, overrides: Partial<FootPin> = {}): FootPin {
  const { x = 0, z = 0, heading = 0, halfWidth = pinFoot().x } = stance;
  const sign = SIDE_SIGNS[side];
  const angle = MathUtils.degToRad(heading);
  return pinFoot({
    x: x * sign + halfWidth * Math.cos(angle),
    z: z - sign * halfWidth * Math.sin(angle),
    yaw: heading * sign + pinFoot().yaw,
    ...overrides,
  });
}

interface StepOptions {
  seconds: number;
  /** The pelvis's heading at the end of the step. */
  heading?: number;
  /** A pin in the air that leads the foot around the other one. */
  via?: FootPin;
}

function loadOppositeFoot(side: Side): Pose {
  return { [`footLoad${side}`]: SWING_FOOT_LOAD, [`footLoad${OPPOSITE_SIDES[side]}`]: 1 };
}

/** Shifts the weight to the other foot, then steps to `pin`. */
export function takeStep(side: Side, pin: FootPin, { seconds, heading, via }: StepOptions): Step[] {
  const shift: Step = [seconds * WEIGHT_SHIFT_SHARE, loadOppositeFoot(side)];
  const swingSeconds = seconds * (1 - WEIGHT_SHIFT_SHARE);
  const landing: Pose = { [`foot${side}`]: pin, [`footLoad${side}`]: LANDING_FOOT_LOAD, pelvisYaw: heading };
  if (!via) return [shift, [swingSeconds, landing]];
  return [shift, [swingSeconds / 2, { [`foot${side}`]: via }], [swingSeconds / 2, landing]];
}

/** The `heelLift` of a foot as it leaves the floor, swings, lands and bears the weight. */
export const GAITS = {
  heelFirst: { leaving: 20, swinging: 6, landing: -16, standing: 0 },
  toesFirst: { leaving: 0, swinging: 12, landing: 30, standing: 0 },
  onToes: { leaving: 36, swinging: 28, landing: 30, standing: 32 },
  onHeels: { leaving: -14, swinging: -16, landing: -28, standing: -22 },
};

export interface WalkOptions {
  firstSide: Side;
  /** Where both feet are before the first step. */
  start: Stance;
  /** One stance per step; the feet alternate. Repeat the last one to bring the feet together. */
  stances: readonly Stance[];
  secondsPerStep: number;
  gait: (typeof GAITS)[keyof typeof GAITS];
}

/** A walk along Z. It ends with the weight on both feet. */
export function createWalk({ firstSide, start, stances, secondsPerStep, gait }: WalkOptions): Step[] {
  const getSide = (index: number): Side => (index % 2 === 0 ? firstSide : OPPOSITE_SIDES[firstSide]);
  const pinStep = (index: number, heelLift: number): Pose => ({
    [`foot${getSide(index)}`]: placeFoot(getSide(index), stances[index] ?? start, { heelLift }),
  });
  const shiftSeconds = secondsPerStep * WEIGHT_SHIFT_SHARE;
  const halfSwingSeconds = (secondsPerStep - shiftSeconds) / 2;
  const steps = stances.flatMap((stance, index): Step[] => {
    const side = getSide(index);
    const midpointZ = (((stances[index - 2] ?? start).z ?? 0) + (stance.z ?? 0)) / 2;
    const swingStance = { ...stance, z: midpointZ, halfWidth: SWING_HALF_WIDTH };
    const swingPin = placeFoot(side, swingStance, { y: SWING_ANKLE_HEIGHT, heelLift: gait.swinging });
    return [
      [
        shiftSeconds,
        { ...loadOppositeFoot(side), ...pinStep(index - 2, gait.leaving), ...pinStep(index - 1, gait.standing) },
      ],
      [halfSwingSeconds, { [`foot${side}`]: swingPin }],
      [halfSwingSeconds, { ...pinStep(index, gait.landing), [`footLoad${side}`]: LANDING_FOOT_LOAD }],
    ];
  });
  return [...steps, [shiftSeconds, { ...pinStep(stances.length - 1, gait.standing), footLoad: 1 }]];
}

interface TurnOptions extends Omit<Stance, 'heading'> {
  fromHeading: number;
  toHeading: number;
  /** Even: the leading foot opens and the other one closes. */
  stepCount: number;
  secondsPerStep: number;
}

export function createTurn({ fromHeading, toHeading, stepCount, secondsPerStep, ...position }: TurnOptions): Step[] {
  const leadingSide = toHeading > fromHeading ? 'L' : 'R';
  const getHeading = (completedSteps: number): number =>
    MathUtils.lerp(fromHeading, toHeading, completedSteps / stepCount);
  return Array.from({ length: stepCount }, (_unused, index) => {
    const isOpening = index % 2 === 0;
    const side = isOpening ? leadingSide : OPPOSITE_SIDES[leadingSide];
    const pin = placeFoot(side, { ...position, heading: getHeading(index + (isOpening ? 2 : 1)) });
    const steps = takeStep(side, pin, { seconds: secondsPerStep });
    return steps.map(([seconds, changes], phase): Step => {
      const progress = phase === 0 ? TURN_SHARE_BEFORE_LIFT : 1;
      return [seconds, { ...changes, pelvisYaw: getHeading(index + progress) }];
    });
  }).flat();
}

/** Repeats the keyframes of one step, mirroring every second repetition. */
export function alternateSides(
  keyframes: readonly Keyframe[],
  { secondsPerStep, stepCount }: { secondsPerStep: number; stepCount: number },
): { duration: number; keyframes: Keyframe[] } {
  return {
    duration: secondsPerStep * stepCount,
    keyframes: Array.from({ length: stepCount }, (_unused, index) =>
      keyframes.map(
        ([time, pose]) => [time + index * secondsPerStep, index % 2 === 0 ? pose : mirrorPose(pose)] as const,
      ),
    ).flat(),
  };
}
