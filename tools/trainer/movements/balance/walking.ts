import {
  GAITS,
  bendKnee,
  createSequence,
  createWalk,
  defineMovement,
  mirrorPose,
  pinFoot,
  placeFingertipsOnFrontWall,
  placeFingertipsOnSideWall,
  placeFoot,
  placeHandOnSideWall,
  standBesideWall,
  standFacingWall,
  takeStep,
  type HandPin,
  type Movement,
  type Step,
} from '../authoring';
import { createReturnWalk } from './returnWalk';

const WALL_DISTANCE = 0.48;
/** Fingertips reach further than a flat palm. */
const FINGERTIP_WALL_DISTANCE = 0.56;
const SHOE_LENGTH = 0.24;
const NARROW_HALF_WIDTH = 0.07;
const BESIDE_WALL = standBesideWall('R', WALL_DISTANCE);
const FACING_WALL = standFacingWall(WALL_DISTANCE);

const PALM_ON_WALL: HandPin = { ...placeHandOnSideWall(WALL_DISTANCE, { z: 0.24 }), follows: 'z' };
const FINGERTIPS_ON_WALL: HandPin = { ...placeFingertipsOnSideWall(FINGERTIP_WALL_DISTANCE, { z: 0.2 }), follows: 'z' };
const FINGERTIPS_ON_FRONT_WALL: HandPin = { ...placeFingertipsOnFrontWall(WALL_DISTANCE, { x: 0.27 }), follows: 'x' };

const HEEL_TO_TOE_DISTANCES = [1, 2, 3, 4, 5].map((count) => count * SHOE_LENGTH);
const SHORT_STEP_DISTANCES = [1, 2, 3, 4, 5, 5].map((count) => count * 0.19);

/** `steps` cross from one side of X = 0 to the other, so their mirror image returns. */
function appendMirroredSteps(steps: Step[]): Step[] {
  return [...steps, ...steps.map(([seconds, changes]): Step => [seconds, mirrorPose(changes)])];
}

function stepRight(x: number): Step[] {
  return [
    ...takeStep('R', placeFoot('R', { x, halfWidth: NARROW_HALF_WIDTH }), { seconds: 1.1 }),
    ...takeStep('L', placeFoot('L', { x, halfWidth: NARROW_HALF_WIDTH }), { seconds: 0.9 }),
  ];
}

/** The right foot crosses in front of the left, which then steps out to the stance at `x`. */
function crossToLeft(x: number): Step[] {
  return [
    ...takeStep('R', placeFoot('R', { x, z: 0.13 }), {
      seconds: 1.3,
      heading: 20,
      via: placeFoot('R', { x: x - 0.16, z: 0.2 }, { y: 0.13 }),
    }),
    ...takeStep('L', placeFoot('L', { x, z: -0.08 }), {
      seconds: 1.1,
      heading: 0,
      via: placeFoot('L', { x: x - 0.19, z: -0.15 }, { y: 0.14, pitch: 12 }),
    }),
  ];
}

export const BALANCE_WALKING: Record<string, Movement> = {
  'sideways-walk': defineMovement(FACING_WALL, {
    camera: { azimuth: 168, elevation: 8 },
    highlights: ['outerHips'],
    base: {
      hand: FINGERTIPS_ON_FRONT_WALL,
      footL: placeFoot('L', { x: 0.45, halfWidth: NARROW_HALF_WIDTH }),
      footR: placeFoot('R', { x: 0.45, halfWidth: NARROW_HALF_WIDTH }),
      pelvisY: bendKnee(14),
    },
    isSequence: true,
    posterTime: 4.2,
    ...createSequence(appendMirroredSteps([[1, { footLoad: 1 }], ...[0.15, -0.15, -0.45].flatMap(stepRight)]), 0.2),
  }),
  'grapevine-step': defineMovement(FACING_WALL, {
    camera: { azimuth: 170, elevation: 10 },
    highlights: ['outerHips', 'innerThighs'],
    base: {
      hand: FINGERTIPS_ON_FRONT_WALL,
      footL: placeFoot('L', { x: -0.51, z: -0.08 }),
      footR: placeFoot('R', { x: -0.51, z: -0.08 }),
      pelvisY: bendKnee(12),
    },
    isSequence: true,
    posterTime: 3.75,
    ...createSequence(
      appendMirroredSteps([
        ...[-0.17, 0.17, 0.51].flatMap(crossToLeft),
        ...takeStep('R', placeFoot('R', { x: 0.51, z: -0.08 }), { seconds: 0.8 }),
      ]),
      0.4,
    ),
  }),
  'heel-to-toe-walk': defineMovement(standBesideWall('R', FINGERTIP_WALL_DISTANCE), {
    camera: { azimuth: 82, elevation: 10 },
    highlights: ['calves', 'outerHips'],
    posterTime: 5.75,
    ...createReturnWalk({
      hand: FINGERTIPS_ON_WALL,
      distances: HEEL_TO_TOE_DISTANCES,
      halfWidth: 0,
      secondsPerStep: 1.8,
      gait: GAITS.heelFirst,
    }),
  }),
  'toe-walk': defineMovement(BESIDE_WALL, {
    camera: { azimuth: 82, elevation: 5 },
    posterFraming: 'lowerLegs',
    highlights: ['calves'],
    posterTime: 3.4,
    ...createReturnWalk({
      hand: PALM_ON_WALL,
      distances: SHORT_STEP_DISTANCES,
      secondsPerStep: 0.9,
      gait: GAITS.onToes,
    }),
  }),
  'heel-walk': defineMovement(BESIDE_WALL, {
    camera: { azimuth: 82, elevation: 5 },
    posterFraming: 'lowerLegs',
    highlights: ['shins'],
    posterTime: 3.4,
    ...createReturnWalk({
      hand: PALM_ON_WALL,
      distances: SHORT_STEP_DISTANCES,
      secondsPerStep: 0.9,
      gait: GAITS.onHeels,
    }),
  }),
  'backward-walk': defineMovement(BESIDE_WALL, {
    camera: { azimuth: 76, elevation: 7 },
    highlights: ['calves', 'glutes'],
    base: { handR: PALM_ON_WALL },
    posterTime: 4.5,
    ...createSequence(
      [
        ...createWalk({
          firstSide: 'L',
          start: {},
          stances: [-0.28, -0.56, -0.84, -0.84].map((z) => ({ z })),
          secondsPerStep: 1.5,
          gait: GAITS.toesFirst,
        }),
        ...createWalk({
          firstSide: 'L',
          start: { z: -0.84 },
          stances: [-0.42, 0, 0].map((z) => ({ z })),
          secondsPerStep: 1,
          gait: GAITS.heelFirst,
        }),
      ],
      0.3,
    ),
  }),
  'backward-heel-to-toe-walk': defineMovement(standBesideWall('R', FINGERTIP_WALL_DISTANCE), {
    camera: { azimuth: 68, elevation: 10 },
    posterFraming: 'lowerLegs',
    highlights: ['calves', 'outerHips'],
    base: { handR: FINGERTIPS_ON_WALL, foot: pinFoot({ x: NARROW_HALF_WIDTH }) },
    isSequence: true,
    posterTime: 5.7,
    ...createSequence(
      [
        ...createWalk({
          firstSide: 'L',
          start: { halfWidth: NARROW_HALF_WIDTH },
          stances: HEEL_TO_TOE_DISTANCES.map((distance) => ({ z: -distance, halfWidth: 0 })),
          secondsPerStep: 1.9,
          gait: GAITS.toesFirst,
        }),
        ...takeStep('R', placeFoot('R', { z: -1.2, halfWidth: 0.13 }), {
          seconds: 0.9,
          via: pinFoot({ x: 0.13, y: 0.12, z: -1.04 }),
        }),
        ...createWalk({
          firstSide: 'L',
          start: { x: -0.065, z: -1.2, halfWidth: 0.065 },
          stances: [-0.8, -0.4, 0, 0].map((z) => ({ z, halfWidth: NARROW_HALF_WIDTH })),
          secondsPerStep: 0.9,
          gait: GAITS.heelFirst,
        }),
      ],
      0.3,
    ),
  }),
};
