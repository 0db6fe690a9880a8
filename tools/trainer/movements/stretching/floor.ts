import {
  FLOOR_SEATED,
  HALF_KNEELING,
  HANDS,
  HAND_SHAPES,
  SUPINE,
  SUPINE_KNEES_BENT,
  SUPINE_LONG_FOOT,
  createRepetition,
  defineHold,
  defineMovement,
  holdPose,
  pinFoot,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const RIGHT_ANKLE_ON_LEFT_THIGH: Pose = {
  hipFlexionR: 84,
  hipAbductionR: 30,
  hipExternalRotationR: 72,
  kneeFlexionR: 117,
};
const HAND_BEHIND_MID_THIGH: HandPin = { ...HANDS.behindThigh, at: [0.056, -0.26, -0.046] };

const HAND_BETWEEN_THIGHS: HandPin = {
  ...HAND_BEHIND_MID_THIGH,
  at: [0.092, -0.26, 0.005],
  fingers: [-0.3, -0.4, -0.85],
  palm: [-1, 0, 0.3],
  elbow: [0.32, 1, 0],
  isOpposite: true,
  lift: 0,
};

function holdTowelEnds(y: number, z: number): Pose {
  const hand: HandPin = { at: [0.2, y, z], fingers: [-0.1, 1, 0.55], palm: [-1, 0, 0], elbow: [0.4, -1, 0.8] };
  return { handR: hand, handL: { ...hand, at: [0.04, y, z] } };
}

const SOLES_TOGETHER = pinFoot({ x: 0.068, y: 0.054, z: 0.39, yaw: 0, turnOut: 38, roll: 24, lift: 0 });
const KNEES_OPEN: Pose = { foot: { ...SOLES_TOGETHER, x: 0.075, y: 0.052, turnOut: 60 } };
const HAND_ON_ANKLE: HandPin = {
  space: 'knee',
  at: [-0.036, -0.33, 0.016],
  fingers: [0.25, -0.6, 0.75],
  palm: [0.9, 0, -0.35],
  elbow: [-0.3, 1, 0],
  curl: 34,
  lift: 0.16,
};
const HAND_ABOVE_KNEE: HandPin = {
  at: [0.41, 0.23, 0.27],
  fingers: [0.3, -0.3, 0.9],
  palm: [0, -1, 0],
  elbow: [0.6, 0, -1],
  curl: 20,
  isWaypoint: true,
};
const HAND_AROUND_KNEE: HandPin = {
  space: 'hip',
  at: [0.012, -0.4, 0.056],
  fingers: [0.55, -0.7, -0.45],
  palm: [-0.2, 0.4, -0.9],
  elbow: [0, 1, 0.5],
  curl: 28,
};

export const STRETCHING_FLOOR: Record<string, Movement> = {
  'knee-to-chest': defineHold(SUPINE_KNEES_BENT, {
    camera: { azimuth: -78, elevation: 14 },
    highlights: ['glutes', 'lowerBack'],
    base: { highlightL: 0 },
    entry: [
      [
        1.5,
        {
          hipFlexionR: 106,
          kneeFlexionR: 110,
          ankleDorsiflexionR: -20,
          shoulderFlexion: 20,
          shoulderAbduction: 25,
          elbowFlexion: 45,
        },
      ],
      [1, { handR: HANDS.behindThigh, handL: { ...HANDS.behindThigh, isOpposite: true } }],
      [1.3, { hipFlexionR: 120, highlightR: 1 }],
    ],
  }),

  'full-body-stretch': defineMovement(SUPINE, {
    camera: { azimuth: -54, elevation: 26 },
    highlights: ['abdomen', 'shoulders'],
    base: { shoulderFlexion: -5, shoulderAbduction: 14, elbowFlexion: 5 },
    ...createRepetition(
      {
        shoulderFlexion: 172,
        shoulderAbduction: 20,
        scapulaElevation: 6,
        ...HAND_SHAPES.spread,
        foot: { ...SUPINE_LONG_FOOT, heelLift: -92, z: 0.872, lift: 0 },
        highlight: 1,
      },
      { out: 3, pause: 5, back: 2.4 },
    ),
  }),
  'lying-figure-four': defineHold(SUPINE_KNEES_BENT, {
    camera: { azimuth: 138, elevation: 24 },
    highlights: ['glutes', 'outerHips'],
    base: { highlightL: 0 },
    entry: [
      [1, { hipFlexionR: 104, hipAbductionR: 14, hipExternalRotationR: 36, kneeFlexionR: 92 }],
      [0.8, { ...RIGHT_ANKLE_ON_LEFT_THIGH, handR: { ...HANDS.onBelly, at: [0.05, 0.08, 0.11], elbow: [1, 0, -0.7] } }],
      [
        1.3,
        {
          hipFlexionL: 94,
          kneeFlexionL: 100,
          ankleDorsiflexionL: -15,
          hipFlexionR: 127,
          handR: HAND_BETWEEN_THIGHS,
          handL: { ...HAND_BEHIND_MID_THIGH, at: [0.11, -0.18, 0.005] },
          scapulaProtractionL: 6,
          scapulaProtractionR: -1,
        },
      ],
      [
        1.2,
        {
          hipFlexionL: 102,
          hipFlexionR: 135,
          handL: HAND_BEHIND_MID_THIGH,
          handR: { ...HAND_BEHIND_MID_THIGH, elbow: [0.38, 1, 0], isOpposite: true, lift: 0 },
          highlightR: 1,
        },
      ],
    ],
  }),
  'towel-hamstring-stretch': defineHold(SUPINE_KNEES_BENT, {
    camera: { azimuth: -74, elevation: 12 },
    highlights: ['hamstrings'],
    props: {
      towel: {
        shape: 'strap',
        points: [
          { bone: 'wristL', offset: [-0.026, -0.078, 0] },
          { bone: 'ankleR', offset: [0.056, -0.05, 0.085] },
          { bone: 'ankleR', offset: [0, -0.086, 0.075] },
          { bone: 'ankleR', offset: [-0.056, -0.05, 0.085] },
          { bone: 'wristR', offset: [0.026, -0.078, 0] },
        ],
      },
    },
    base: { hipFlexionR: 100, kneeFlexionR: 88, ...holdTowelEnds(0.37, -0.1), ...HAND_SHAPES.grip, highlightL: 0 },
    entry: [[2.6, { hipFlexionR: 76, kneeFlexionR: 10, ...holdTowelEnds(0.41, -0.13), highlightR: 1 }]],
  }),
  'kneeling-hip-flexor-stretch': defineHold(HALF_KNEELING, {
    camera: { azimuth: -76, elevation: 8 },
    highlights: ['hipFlexors'],
    base: {
      footL: pinFoot({ x: 0.11, z: 0.47 }),
      pelvisPitch: 5,
      lumbarFlexion: -4,
      handL: { ...HANDS.onThigh, at: [0.035, -0.25, 0.066] },
      handR: {
        ...HANDS.onThigh,
        at: [0.025, -0.27, 0.068],
        fingers: [-0.6, -0.8, -0.1],
        elbow: [1, 0.2, 0.2],
        isOpposite: true,
      },
      highlightL: 0,
    },
    entry: [
      [1.2, { pelvisPitch: -9, lumbarFlexion: 14 }],
      [1.8, { pelvisZ: 0.11, highlightR: 1 }],
    ],
  }),
  'butterfly-stretch': defineMovement(FLOOR_SEATED, {
    camera: { azimuth: 30, elevation: 15 },
    highlights: ['innerThighs'],
    base: { foot: SOLES_TOGETHER, hand: HAND_ON_ANKLE, pelvisPitch: -4, spineFlexion: 16, neckFlexion: -6 },
    duration: 11,
    posterTime: 5,
    hold: { start: 3, end: 7 },
    keyframes: [
      [0, {}],
      [1.6, KNEES_OPEN],
      ...holdPose(3, 7, { ...KNEES_OPEN, pelvisPitch: 11, highlight: 1 }),
      [8.2, KNEES_OPEN],
      [8.7, { ...KNEES_OPEN, hand: HAND_ABOVE_KNEE }],
      [9.2, { ...KNEES_OPEN, hand: HAND_AROUND_KNEE }],
      [10.1, { hand: HAND_AROUND_KNEE }],
    ],
  }),
};
