import {
  HANDS,
  KNEELING_FOOT,
  PRONE,
  QUADRUPED,
  SUPINE,
  SUPINE_BENT_FOOT,
  SUPINE_KNEES_BENT,
  SUPINE_LONG_FOOT,
  TUCKED_FOOT,
  bendElbow,
  bendKnee,
  defineHold,
  lineUp,
  placeForearmOnFloor,
  placeHandOnFloor,
  touchFloor,
  type HandPin,
  type Movement,
} from '../authoring';

const HAND_OUTSIDE_CLOSED_THIGH: HandPin = {
  at: [0.165, 0.17, 0.06],
  fingers: [-0.1, 0.45, 0.9],
  palm: [-1, 0, 0],
  elbow: [1, -0.5, 0],
  curl: 8,
  lift: 0.03,
};
const HAND_OUTSIDE_OPEN_THIGH: HandPin = {
  ...HAND_OUTSIDE_CLOSED_THIGH,
  at: [0.268, 0.15, 0.028],
  fingers: [0.58, 0.25, 0.78],
  palm: [-0.8, -0.1, 0.5],
  elbow: [1, -0.2, 0],
};
const HAND_ABOVE_HIP: HandPin = {
  at: [0.23, 0.25, -0.09],
  fingers: [-0.4, 0.4, 0.8],
  palm: [-0.6, -0.8, 0],
  elbow: [1, -0.4, 0],
  curl: 8,
  isWaypoint: true,
};
const HAND_OVER_OPPOSITE_KNEE: HandPin = {
  space: 'hip',
  isOpposite: true,
  at: [-0.025, -0.33, 0.058],
  fingers: [-0.7, -0.55, -0.4],
  palm: [0.45, 0, -0.9],
  elbow: [1, 0.5, 0],
  curl: 24,
};

const SPHINX_HAND = placeForearmOnFloor(0.73, 0.17);

export const YOGA_TAI_CHI_FLOOR: Record<string, Movement> = {
  'child-pose': defineHold(QUADRUPED, {
    camera: { azimuth: 76, elevation: 15 },
    highlights: ['lowerBack'],
    base: { foot: { ...KNEELING_FOOT, x: 0.065, yaw: 16 }, hand: placeHandOnFloor(0.6, 0.18) },
    entry: [
      [
        2.5,
        {
          pelvisZ: -0.33,
          pelvisY: touchFloor('knee', { guess: 0.27 }),
          spineFlexion: 26,
          pelvisPitch: bendElbow(10, { guess: 66 }),
          neckFlexion: 4,
        },
      ],
      [
        1.5,
        {
          pelvisZ: -0.378,
          pelvisY: touchFloor('knee', { guess: 0.2 }),
          spineFlexion: 42,
          pelvisPitch: touchFloor('head', { height: 0.005, guess: 76 }),
          neckFlexion: 6,
          hand: { ...placeHandOnFloor(0.635, 0.18), elbow: [0.7, -0.7, 0], lift: 0.03 },
          eyeClosure: 1,
          highlight: 1,
        },
      ],
    ],
  }),
  'downward-dog': defineHold(QUADRUPED, {
    camera: { azimuth: 80, elevation: 9 },
    highlights: ['hamstrings', 'calves'],
    base: { foot: TUCKED_FOOT, hand: placeHandOnFloor(0.66) },
    entry: [
      [
        3,
        {
          foot: { ...TUCKED_FOOT, heelLift: 24 },
          pelvisY: bendKnee(20, { guess: 0.82 }),
          pelvisZ: lineUp(['hip', 'shoulder', 'wrist'], { degrees: -6, guess: -0.1 }),
          pelvisPitch: bendElbow(6, { guess: 130 }),
          neckFlexion: 0,
          highlight: 1,
        },
      ],
    ],
  }),

  'sphinx-pose': defineHold(PRONE, {
    camera: { azimuth: 68, elevation: 12 },
    highlights: ['lowerBack'],
    allowsSliding: true,
    base: { hand: { ...SPHINX_HAND, fingers: [-0.5, -0.08, 0.85], elbow: [1, -0.17, 0], lift: 0 } },
    entry: [
      [
        1.4,
        {
          pelvisPitch: 82,
          spineFlexion: -14,
          hand: { ...SPHINX_HAND, fingers: [-0.3, -0.08, 1], elbow: [1, -0.75, 0], lift: 0 },
        },
      ],
      [
        1.4,
        {
          pelvisPitch: 76,
          spineFlexion: touchFloor('elbow', { guess: -30 }),
          neckFlexion: 0,
          hand: { ...SPHINX_HAND, lift: 0 },
          highlight: 1,
        },
      ],
    ],
  }),
  'reclined-butterfly': defineHold(SUPINE_KNEES_BENT, {
    camera: { azimuth: -138, elevation: 36 },
    highlights: ['innerThighs'],
    base: { foot: { ...SUPINE_BENT_FOOT, x: 0.062, yaw: 0 }, hand: HAND_OUTSIDE_CLOSED_THIGH },
    entry: [
      [
        2.2,
        {
          foot: { ...SUPINE_BENT_FOOT, x: 0.072, y: 0.06, yaw: 0, turnOut: 52, roll: 24, lift: 0 },
          hand: HAND_OUTSIDE_OPEN_THIGH,
          highlight: 1,
        },
      ],
      [0.7, { hand: HAND_ABOVE_HIP }],
      [0.8, { hand: { ...HANDS.onBelly, at: [0.08, 0.04, 0.098], lift: 0 }, eyeClosure: 1 }],
    ],
  }),
  'lying-twist': defineHold(SUPINE, {
    camera: { azimuth: -160, elevation: 44 },
    highlights: ['obliques', 'outerHips'],
    base: {
      shoulderFlexionR: -7,
      shoulderAbductionR: 78,
      shoulderExternalRotationR: 80,
      elbowFlexionR: 6,
      highlightL: 0,
    },
    entry: [
      [
        1.6,
        {
          hipFlexionR: 98,
          kneeFlexionR: 96,
          ankleDorsiflexionR: -15,
          shoulderFlexionL: 28,
          shoulderExternalRotationL: -40,
          elbowFlexionL: 60,
        },
      ],
      [
        2,
        {
          pelvisTurn: 36,
          spineRotation: -36,
          hipAbductionR: -14,
          footL: { ...SUPINE_LONG_FOOT, turnOut: 30 },
          handL: HAND_OVER_OPPOSITE_KNEE,
          scapulaProtractionL: 0,
          highlightR: 1,
        },
      ],
    ],
  }),
};
