import { MathUtils } from 'three';
import { SIDE_SIGNS, type Side } from '../rig/bones';
import { OPPOSITE_SIDES } from '../rig/channels';
import { type FootPin, pinFoot } from '../rig/footPins';
import type { Step } from './keyframes';

const WEIGHT_SHIFT_SHARE = 0.35;
const SWING_FOOT_LOAD = 0.2;
const LANDING_FOOT_LOAD = 0.6;

/** Where the figure stands, in world coordinates that are not mirrored: +X and positive `heading` are to its left. */
interface Stance {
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

/** Shifts the weight to the other foot, then steps to `pin`, turning the pelvis to `heading` if it is given. */
export function takeStep(
  side: Side,
  pin: FootPin,
  { seconds, heading }: { seconds: number; heading?: number },
): Step[] {
  return [
    [seconds * WEIGHT_SHIFT_SHARE, { [`footLoad${side}`]: SWING_FOOT_LOAD, [`footLoad${OPPOSITE_SIDES[side]}`]: 1 }],
    [
      seconds * (1 - WEIGHT_SHIFT_SHARE),
      { [`foot${side}`]: pin, [`footLoad${side}`]: LANDING_FOOT_LOAD, pelvisYaw: heading },
    ],
  ];
}

interface WalkOptions {
  firstSide: Side;
  /** One stance per step; the feet alternate. Repeat the last one to bring the feet together. */
  stances: readonly Stance[];
  secondsPerStep: number;
  foot?: Partial<FootPin>;
}

export function createWalk({ firstSide, stances, secondsPerStep, foot }: WalkOptions): Step[] {
  return stances.flatMap((stance, index) => {
    const side = index % 2 === 0 ? firstSide : OPPOSITE_SIDES[firstSide];
    return takeStep(side, placeFoot(side, stance, foot), { seconds: secondsPerStep, heading: stance.heading });
  });
}

interface TurnOptions extends Pick<Stance, 'x' | 'z'> {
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
  return Array.from({ length: stepCount }, (_, index) => {
    const isOpening = index % 2 === 0;
    const side = isOpening ? leadingSide : OPPOSITE_SIDES[leadingSide];
    const pin = placeFoot(side, { ...position, heading: getHeading(index + (isOpening ? 2 : 1)) });
    return takeStep(side, pin, { seconds: secondsPerStep, heading: getHeading(index + 1) });
  }).flat();
}
