import {
  HAND_SHAPES,
  STANDING,
  balance,
  bendKnee,
  createRepetition,
  createSequence,
  createTurn,
  defineMovement,
  holdPose,
  pinFoot,
  placeFingertipsOnFrontWall,
  placeHandOnDesk,
  placeHandOnSideWall,
  standAtDesk,
  standBesideWall,
  standFacingWall,
  takeStep,
  type FootPin,
  type Keyframe,
  type Movement,
  type Pose,
  type Step,
} from '../authoring';

const BALANCE_SECONDS = 10;
const WALL_DISTANCE = 0.5;
const FEET_TOGETHER = pinFoot({ x: 0.05, yaw: 2 });
const HAND_ON_DESK = placeHandOnDesk(0.305);
const TANDEM_SWING = pinFoot({ x: 0.05, y: 0.125, z: 0.2 });
const HOVERING_FOOT = pinFoot({ y: 0.15, z: 0.01, pitch: 20 });
const STEP_LENGTH = 0.45;

const PAUSE_AT_DESK: Step[] = [
  [0.6, { footLoad: 1, shoulderFlexionL: -8, elbowFlexionL: 85, forearmPronationL: 70 }],
  [0.8, { handL: placeHandOnDesk(0.4), pelvisPitch: 15 }],
  [1.4, {}],
  [0.7, { handL: null, pelvisPitch: 0 }],
  [0.6, { shoulderFlexionL: 0, elbowFlexionL: 10, forearmPronationL: 0, ...HAND_SHAPES.relaxed }],
];

const LEFT_HEEL_AHEAD: Pose = { footL: pinFoot({ z: STEP_LENGTH, heelLift: -18 }), footLoadL: 0.6 };

function tapLeftToes(start: number, placement: Partial<FootPin>): Keyframe[] {
  const tap: Pose = {
    footL: pinFoot({ ...placement, lift: 0.015 }),
    footLoadL: 0.1,
    pelvisY: bendKnee(34, { side: 'R' }),
    highlightR: 1,
  };
  return [[start, {}], ...holdPose(start + 0.9, start + 1.1, tap)];
}

export const BALANCE_STANDING: Record<string, Movement> = {
  'side-weight-shift': defineMovement(standAtDesk(), {
    camera: { azimuth: 10, elevation: 9 },
    highlights: ['outerHips'],
    base: { foot: pinFoot({ x: 0.21, yaw: 8 }), pelvisPitch: 10, hand: placeHandOnDesk(0.3, 0.2) },
    duration: 8,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [
      [0, { pelvisX: balance('x', 0.14), highlightL: 1 }],
      [2, { pelvisX: balance('x', -0.14), highlightR: 1 }],
    ],
  }),
  'feet-together-stand': defineMovement(standAtDesk(), {
    camera: { azimuth: -10, elevation: 7 },
    highlights: ['calves'],
    base: { foot: pinFoot({ x: 0.15 }), hand: HAND_ON_DESK, pelvisPitch: 11 },
    isSequence: true,
    posterTime: 7,
    ...createSequence(
      [
        ...takeStep('R', FEET_TOGETHER, { seconds: 0.8 }),
        ...takeStep('L', FEET_TOGETHER, { seconds: 0.8 }),
        [
          0.7,
          {
            hand: { ...HAND_ON_DESK, at: [0.2, 0.94, 0.33], lift: 0, curl: 6 },
            footLoad: 1,
            pelvisPitch: 1,
            neckFlexion: 0,
            highlight: 1,
          },
        ],
        [BALANCE_SECONDS, {}],
        [0.7, { hand: { ...HAND_ON_DESK, lift: 0 }, pelvisPitch: 11, neckFlexion: -5, highlight: 0.5 }],
        ...takeStep('L', pinFoot({ x: 0.15 }), { seconds: 0.8 }),
        ...takeStep('R', pinFoot({ x: 0.15 }), { seconds: 0.8 }),
      ],
      0.4,
    ),
  }),
  'heel-to-toe-stand': defineMovement(standBesideWall('L', 0.56), {
    camera: { azimuth: -66, elevation: 10 },
    highlights: ['calves', 'outerHips'],
    base: { handL: placeHandOnSideWall(0.56, { z: 0.24 }) },
    isSequence: true,
    posterTime: 6,
    ...createSequence([
      ...takeStep('R', pinFoot({ x: -0.1, z: 0.24 }), { seconds: 1.5, via: TANDEM_SWING }),
      [0.4, { footLoad: 1, highlight: 1 }],
      [BALANCE_SECONDS - 0.4, {}],
      ...takeStep('R', pinFoot(), { seconds: 1.5, via: TANDEM_SWING }),
    ]),
  }),
  'one-leg-stand': defineMovement(standFacingWall(WALL_DISTANCE), {
    camera: { azimuth: 107, elevation: 6 },
    highlights: ['outerHips', 'calves'],
    base: { hand: placeFingertipsOnFrontWall(WALL_DISTANCE), pelvisY: bendKnee(10) },
    isSequence: true,
    posterTime: 6,
    ...createSequence([
      [0.7, { footLoadL: 0.1 }],
      [0.8, { footL: pinFoot({ y: 0.29, z: -0.24, pitch: 52 }), highlightR: 1 }],
      [BALANCE_SECONDS, {}],
      [0.8, { footL: pinFoot(), highlightR: 0.5 }],
      [0.5, { footLoadL: 1 }],
    ]),
  }),
  'clock-tap': defineMovement(standBesideWall('R', 0.6), {
    camera: { azimuth: 60, elevation: 20 },
    highlights: ['quadriceps', 'outerHips'],
    base: { footL: HOVERING_FOOT, pelvisY: bendKnee(20, { side: 'R' }), pelvisPitch: 6, shoulderAbductionL: 22 },
    duration: 6,
    posterTime: 3,
    keyframes: [
      ...tapLeftToes(0, { x: 0.06, z: 0.33, heelLift: 22 }),
      ...tapLeftToes(2, { x: 0.38, yaw: 24, heelLift: 38 }),
      ...tapLeftToes(4, { z: -0.44, heelLift: 50 }),
    ],
  }),
  'turn-on-the-spot': defineMovement(STANDING, {
    camera: { azimuth: 112, elevation: 12 },
    props: { desk: { z: 0.36 } },
    isSequence: true,
    posterTime: 2.75,
    ...createSequence(
      [
        ...createTurn({ fromHeading: 0, toHeading: 360, stepCount: 8, secondsPerStep: 1 }),
        ...PAUSE_AT_DESK,
        ...createTurn({ fromHeading: 360, toHeading: 0, stepCount: 8, secondsPerStep: 1 }),
      ],
      0.6,
    ),
  }),
  'head-turn-stand': defineMovement(standFacingWall(WALL_DISTANCE), {
    camera: { azimuth: 107, elevation: 6 },
    base: { hand: placeFingertipsOnFrontWall(WALL_DISTANCE), foot: FEET_TOGETHER },
    duration: 8,
    posterTime: 4.2,
    appendMirroredHalf: true,
    keyframes: holdPose(0, 0.4, { neckRotation: -48 }),
  }),
  'forward-step-and-return': defineMovement(standBesideWall('R', WALL_DISTANCE), {
    camera: { azimuth: 64, elevation: 7 },
    highlights: ['quadriceps'],
    base: { handR: placeHandOnSideWall(WALL_DISTANCE, { y: 1.24, z: 0.3 }) },
    duration: 10,
    posterTime: 2.6,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [0.4, { footLoadL: 0.2 }],
      [1.2, LEFT_HEEL_AHEAD],
      ...holdPose(1.8, 3.5, {
        footL: pinFoot({ z: STEP_LENGTH }),
        footR: pinFoot({ heelLift: 22 }),
        footLoadR: 0.45,
        pelvisY: bendKnee(32, { side: 'L' }),
        highlightL: 1,
      }),
      [3.95, LEFT_HEEL_AHEAD],
      [4.7, { footLoadL: 0.4 }],
    ],
  }),
  'single-leg-hinge': defineMovement(standBesideWall('R', 0.58), {
    camera: { azimuth: 76, elevation: 7 },
    highlights: ['hamstrings', 'glutes'],
    base: {
      handR: placeHandOnSideWall(0.58, { y: 1.2, z: 0.28 }),
      footL: pinFoot({ z: -0.14, heelLift: 30 }),
      footLoadL: 0,
      pelvisY: bendKnee(14, { side: 'R' }),
    },
    ...createRepetition(
      {
        pelvisPitch: 60,
        hipFlexionL: 0,
        kneeFlexionL: 6,
        ankleDorsiflexionL: -8,
        shoulderFlexionL: 56,
        neckFlexion: -6,
        highlightR: 1,
      },
      { out: 3, pause: 0.5, back: 2.5, rest: 0.5 },
    ),
  }),
};
