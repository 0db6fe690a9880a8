import {
  HIGH_PLANK,
  SIDE_LYING,
  STANDING,
  SUPINE_KNEES_BENT,
  TALL_KNEELING,
  TUCKED_FOOT,
  bendElbow,
  bendKnee,
  captureFoot,
  createRepetition,
  defineMovement,
  holdPose,
  lineUp,
  pinFoot,
  placeHandOnFloor,
  type HandPin,
  type Pose,
  type Movement,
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
    camera: { azimuth: 52, elevation: 17 },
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
    base: { hand: { ...placeHandOnFloor(0.47, 0.24), elbow: [0.7, 0.3, -0.7] } },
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
};
