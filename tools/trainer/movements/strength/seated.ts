import {
  ARMS_CROSSED,
  HAND_ON_SEAT_EDGE,
  HAND_SHAPES,
  SEATED,
  SEATED_BACK,
  SEATED_FORWARD,
  balance,
  bendKnee,
  createRepetition,
  defineMovement,
  defineStill,
  holdPose,
  pinFoot,
  placeHandOnSeatEdge,
  type HandPin,
  type Pose,
  type Movement,
} from '../authoring';

const SEATED_LEAN: Pose = { pelvisPitch: 35, neckFlexion: -14 };
const HOVER_OVER_SEAT: Pose = {
  pelvisY: 0.59,
  pelvisZ: balance('z', -0.03),
  pelvisPitch: 42,
  neckFlexion: -18,
  highlight: 1,
};
const UPRIGHT: Pose = { pelvisY: bendKnee(5, { guess: 0.86 }), pelvisZ: balance('z') };
const PUSH_OFF_SEAT: Pose = { pelvisY: 0.555, pelvisZ: -0.225, pelvisPitch: 42, neckFlexion: -18, highlight: 1 };
const HALF_RISEN: Pose = {
  pelvisY: 0.69,
  pelvisZ: balance('z', -0.02),
  pelvisPitch: 34,
  neckFlexion: -14,
  shoulderAbduction: 14,
  elbowFlexion: 18,
  highlight: 1,
};
const FEET_BEHIND_KNEES = pinFoot({ x: 0.11, z: 0.01 });
const TOWEL_GRIP: HandPin = {
  space: 'chest',
  at: [0, 0, 0],
  fingers: [0.1, 1, 0.3],
  palm: [0, -0.3, 1],
  elbow: [0.7, -1, 0],
  lift: 0,
};

export const STRENGTH_SEATED: Record<string, Movement> = {
  'sit-to-stand': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: 62, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    base: { ...ARMS_CROSSED, foot: FEET_BEHIND_KNEES },
    duration: 8,
    posterTime: 2.3,
    keyframes: [
      ...holdPose(0, 0.4, {}),
      [1.4, SEATED_LEAN],
      [2, HOVER_OVER_SEAT],
      ...holdPose(3.6, 4.2, UPRIGHT),
      [6.2, HOVER_OVER_SEAT],
      [7.1, SEATED_LEAN],
    ],
  }),
  'towel-pull-down': defineMovement(SEATED, {
    camera: { azimuth: 24, elevation: 6, framing: 'upperBody' },
    highlights: ['upperBack', 'shoulders'],
    props: {
      towel: {
        shape: 'strap',
        points: [
          { bone: 'wristL', offset: [-0.025, -0.08, 0] },
          { bone: 'wristR', offset: [0.025, -0.08, 0] },
        ],
      },
    },
    base: { hand: { ...TOWEL_GRIP, at: [0.33, 0.62, 0.15] }, ...HAND_SHAPES.grip },
    ...createRepetition(
      { hand: { ...TOWEL_GRIP, at: [0.33, 0.075, 0.2] }, scapulaProtraction: -8, highlight: 1 },
      { out: 2, back: 2 },
    ),
    posterTime: 0.9,
  }),
  'assisted-sit-to-stand': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: -62, elevation: 8 },
    highlights: ['quadriceps', 'glutes'],
    base: { hand: placeHandOnSeatEdge(-0.22), foot: FEET_BEHIND_KNEES },
    duration: 8.4,
    posterTime: 2,
    keyframes: [
      ...holdPose(0, 0.4, {}),
      [1.4, SEATED_LEAN],
      [2, PUSH_OFF_SEAT],
      [2.7, HALF_RISEN],
      ...holdPose(3.7, 4.4, { ...UPRIGHT, hand: null }),
      [5.8, { ...HALF_RISEN, shoulderFlexion: -8 }],
      [6.7, PUSH_OFF_SEAT],
      [7.4, SEATED_LEAN],
    ],
  }),
  'shoulder-blade-squeeze': defineMovement(SEATED, {
    camera: { azimuth: 18, elevation: 12, framing: 'upperBody' },
    highlights: ['upperBack', 'shoulders'],
    base: { shoulderAbduction: 7, elbowFlexion: 90, forearmPronation: -85, knuckleFlexion: 6, fingerFlexion: 8 },
    ...createRepetition(
      { shoulderExternalRotation: 48, shoulderFlexion: -5, scapulaProtraction: -17, thoracicFlexion: -5, highlight: 1 },
      { out: 1.4, pause: 3, back: 1.4 },
    ),
  }),
  'seated-knee-extension': defineMovement(SEATED_BACK, {
    camera: { azimuth: -68, elevation: 8 },
    highlights: ['quadriceps'],
    base: { highlightL: 0 },
    ...createRepetition(
      { hipFlexionR: 81, hipAbductionR: 3, kneeFlexionR: 4, ankleDorsiflexionR: 14, highlightR: 1 },
      { out: 2, pause: 2, back: 3 },
    ),
  }),
  'glute-squeeze': defineStill(SEATED_FORWARD, {
    camera: { azimuth: 108, elevation: 6, framing: 'lowerBody' },
    highlights: ['glutes'],
    base: { highlight: 1 },
  }),
  'towel-knee-squeeze': defineStill(SEATED_FORWARD, {
    camera: { azimuth: 38, elevation: 14 },
    highlights: ['innerThighs'],
    props: { towel: { shape: 'rolled', centre: [0, 0.49, 0.1], axis: 'y', radius: 0.056, length: 0.24 } },
    base: { hand: HAND_ON_SEAT_EDGE, foot: pinFoot({ x: 0.1, z: 0.12, yaw: 2 }), highlight: 1 },
  }),
  'towel-toe-curl': defineStill(SEATED_FORWARD, {
    camera: { azimuth: -36, elevation: 13, framing: 'lowerLegs' },
    props: { towel: { shape: 'folded', x: -0.14, z: 0.3, size: [0.26, 0.01, 0.36] } },
    base: { hipFlexionR: 84, hipAbductionR: 5, kneeFlexionR: 73, ankleDorsiflexionR: -3, toeExtensionR: -35 },
  }),
  'neck-press': defineStill(SEATED, {
    camera: { azimuth: 52, elevation: 4, framing: 'headAndShoulders' },
    base: {
      handR: {
        space: 'head',
        at: [0.02, 0.112, 0.104],
        fingers: [-0.75, 0.62, -0.15],
        palm: [0, -0.3, -1],
        elbow: [0.7, -1, 0.5],
        curl: 14,
      },
    },
  }),
};
