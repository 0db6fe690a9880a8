import {
  HAND_SHAPES,
  HIGH_PLANK,
  PRONE,
  QUADRUPED,
  SIDE_LYING,
  STANDING,
  SUPINE_KNEES_BENT,
  SUPINE_LONG_FOOT,
  SUPINE_RIGHT_LEG_LONG,
  TALL_KNEELING,
  TUCKED_FOOT,
  bendElbow,
  bendKnee,
  captureFoot,
  createRepetition,
  defineMovement,
  defineStill,
  holdPose,
  lineUp,
  mirrorPose,
  pinFoot,
  placeHandOnFloor,
  touchFloor,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const STACKED_FOOT = captureFoot(SIDE_LYING.pose, 'R');

const HAND_ON_SEAT: HandPin = { ...placeHandOnFloor(0), at: [0.16, 0.43, 0.69] };
const RISING_FROM_KNEE: Pose = {
  footL: { ...TUCKED_FOOT, heelLift: 58 },
  pelvisY: 0.68,
  pelvisZ: 0.14,
  pelvisPitch: bendElbow(24, { guess: 62 }),
  highlightR: 1,
};
const FEET_TOGETHER_AT_SEAT: Pose = {
  footL: pinFoot({ x: 0.12, z: 0.36 }),
  pelvisY: bendKnee(48, { guess: 0.79 }),
  pelvisZ: 0.2,
  pelvisPitch: bendElbow(14, { guess: 72 }),
};
const STANDING_AT_SEAT: Pose = {
  ...STANDING.pose,
  foot: pinFoot({ x: 0.12, z: 0.36 }),
  hand: null,
  knuckleFlexion: 14,
  pelvisPitch: 0,
  neckFlexion: 0,
};

const RIGHT_SIDE_LYING = { ...SIDE_LYING, pose: mirrorPose(SIDE_LYING.pose) };

function placePushUpHand(z: number): HandPin {
  return { ...placeHandOnFloor(z, 0.24), elbow: [0.7, 0.3, -0.7] };
}

export const STRENGTH_FLOOR: Record<string, Movement> = {
  'glute-bridge': defineMovement(SUPINE_KNEES_BENT, {
    camera: { azimuth: 80, elevation: 12 },
    highlights: ['glutes', 'hamstrings'],
    ...createRepetition(
      { pelvisY: lineUp(['knee', 'hip', 'shoulder'], { guess: 0.3 }), thoracicFlexion: 10, highlight: 1 },
      { out: 2, pause: 2, back: 3 },
    ),
  }),
  clamshell: defineMovement(SIDE_LYING, {
    camera: { azimuth: 106, elevation: 20 },
    highlights: ['outerHips'],
    base: { footR: STACKED_FOOT, highlightL: 0 },
    ...createRepetition(
      { footR: { ...STACKED_FOOT, turnOut: 38, kneeOut: 10 }, highlightR: 1 },
      { out: 2, pause: 0.6, back: 2 },
    ),
  }),
  'push-up': defineMovement(HIGH_PLANK, {
    camera: { azimuth: 68, elevation: 12 },
    highlights: ['chest', 'shoulders'],
    base: { hand: placePushUpHand(0.47) },
    ...createRepetition({ pelvisPitch: bendElbow(90, { guess: 80 }), highlight: 1 }, { out: 2, back: 1.7 }),
  }),
  'half-kneel-to-stand': defineMovement(TALL_KNEELING, {
    camera: { azimuth: -108, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    props: { chair: { z: 0.82, yaw: 180 }, wall: { side: 'front', distance: 1.09 } },
    base: {
      footL: TUCKED_FOOT,
      footR: pinFoot({ x: 0.12, z: 0.36 }),
      hand: HAND_ON_SEAT,
      pelvisZ: 0.06,
      pelvisPitch: 42,
      neckFlexion: -14,
    },
    duration: 10,
    posterTime: 1.8,
    keyframes: [
      ...holdPose(0, 0.5, {}),
      [2, RISING_FROM_KNEE],
      [3.2, FEET_TOGETHER_AT_SEAT],
      ...holdPose(4.5, 5.1, STANDING_AT_SEAT),
      [6.4, FEET_TOGETHER_AT_SEAT],
      [7.8, RISING_FROM_KNEE],
    ],
  }),

  'quad-set': defineStill(SUPINE_RIGHT_LEG_LONG, {
    camera: { azimuth: -56, elevation: 22 },
    highlights: ['quadriceps'],
    base: { footR: { ...SUPINE_LONG_FOOT, z: 0.874, heelLift: -94 }, highlightL: 0, highlightR: 1 },
  }),
  'short-arc-quad': defineMovement(SUPINE_RIGHT_LEG_LONG, {
    camera: { azimuth: -72, elevation: 12 },
    highlights: ['quadriceps'],
    props: { towel: { shape: 'rolled', centre: [-0.11, 0.08, 0.4], axis: 'x', radius: 0.08, length: 0.28 } },
    base: {
      hipFlexionR: 15.5,
      kneeFlexionR: touchFloor('heel', { guess: 36 }),
      ankleDorsiflexionR: -12,
      highlightL: 0,
    },
    ...createRepetition(
      { kneeFlexionR: 0, ankleDorsiflexionR: 8, highlightR: 1 },
      { out: 1.6, pause: 5, back: 2, rest: 0.8 },
    ),
  }),
  'straight-leg-raise': defineMovement(SUPINE_RIGHT_LEG_LONG, {
    camera: { azimuth: -76, elevation: 12 },
    highlights: ['quadriceps'],
    base: { hipFlexionR: touchFloor('heel'), kneeFlexionR: 2, ankleDorsiflexionR: -6, highlightL: 0 },
    ...createRepetition({ hipFlexionR: 31, ankleDorsiflexionR: 6, highlightR: 1 }, { out: 2, pause: 3, back: 3 }),
  }),
  'side-lying-leg-lift': defineMovement(SIDE_LYING, {
    camera: { azimuth: 80, elevation: 15 },
    highlights: ['outerHips'],
    base: {
      hipFlexionR: 0,
      hipAbductionR: -3,
      hipExternalRotationR: 0,
      kneeFlexionR: 2,
      ankleDorsiflexionR: 0,
      highlightL: 0,
    },
    ...createRepetition({ hipAbductionR: 35, highlightR: 1 }, { out: 2, pause: 2, back: 3 }),
  }),
  'inner-thigh-lift': defineMovement(RIGHT_SIDE_LYING, {
    camera: { azimuth: -74, elevation: 13 },
    highlights: ['innerThighs'],
    base: {
      footL: pinFoot({ x: -0.23, z: 0.34, yaw: -40, kneeOut: -16 }),
      hipFlexionR: 0,
      hipAbductionR: touchFloor('ankle', { height: 0.012 }),
      hipExternalRotationR: 0,
      kneeFlexionR: 2,
      ankleDorsiflexionR: 0,
      highlightL: 0,
    },
    ...createRepetition(
      { hipAbductionR: touchFloor('ankle', { height: 0.18 }), highlightR: 1 },
      { out: 2, pause: 2, back: 2 },
    ),
  }),
  'knee-push-up': defineMovement(QUADRUPED, {
    camera: { azimuth: 68, elevation: 12 },
    highlights: ['chest', 'shoulders'],
    base: {
      hand: placePushUpHand(0.77),
      pelvisZ: lineUp(['knee', 'hip', 'shoulder'], { guess: 0.33 }),
      pelvisY: touchFloor('knee', { guess: 0.28 }),
      pelvisPitch: bendElbow(8, { guess: 56 }),
    },
    ...createRepetition({ pelvisPitch: bendElbow(104, { guess: 74 }), highlight: 1 }, { out: 2, back: 1.7 }),
  }),
  'prone-w-lift': defineMovement(PRONE, {
    camera: { azimuth: 0, elevation: 23 },
    highlights: ['upperBack'],
    props: { towel: { shape: 'folded', x: 0, z: 0.745, size: [0.26, 0.035, 0.14] } },
    base: {
      neckFlexion: -12,
      shoulderFlexion: touchFloor('elbow', { guess: 18 }),
      shoulderAbduction: 50,
      shoulderExternalRotation: touchFloor('wrist', { height: 0.004, guess: 95 }),
      elbowFlexion: 110,
      ...HAND_SHAPES.flat,
    },
    ...createRepetition(
      {
        shoulderFlexion: touchFloor('elbow', { height: 0.12, guess: 0 }),
        shoulderExternalRotation: touchFloor('wrist', { height: 0.15, guess: 95 }),
        scapulaProtraction: -18,
        highlight: 1,
      },
      { out: 1.4, pause: 3, back: 1.4, rest: 0.8 },
    ),
  }),
  'single-leg-bridge': defineMovement(SUPINE_KNEES_BENT, {
    camera: { azimuth: -80, elevation: 12 },
    highlights: ['glutes', 'hamstrings'],
    base: { hipFlexionL: 51, kneeFlexionL: 3, ankleDorsiflexionL: -10, highlightL: 0 },
    ...createRepetition(
      {
        pelvisY: lineUp(['knee', 'hip', 'shoulder'], { side: 'R', guess: 0.3 }),
        thoracicFlexion: 10,
        hipFlexionL: -3,
        highlightR: 1,
      },
      { out: 2, pause: 0.6, back: 3 },
    ),
  }),
};
