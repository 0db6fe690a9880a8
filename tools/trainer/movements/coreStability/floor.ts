import {
  FOREARM_PLANK,
  HANDS,
  HIGH_PLANK,
  PLANK_FOOT,
  PRONE_ON_FOREARMS,
  QUADRUPED,
  SIDE_ON_FOREARM,
  SUPINE,
  SUPINE_BENT_FOOT,
  SUPINE_KNEES_BENT,
  TUCKED_FOOT,
  createRepetition,
  defineHold,
  defineMovement,
  defineStill,
  holdPose,
  keepBodyStraight,
  lineUp,
  placeAt,
  placeForearmOnFloor,
  placeHandOnFloor,
  touchFloor,
  type HandPin,
  type Movement,
} from '../authoring';

/** The timing of the written steps. It exceeds the longest repetition, so its movements are sequences. */
const TIMED_HOLD = { out: 1.2, pause: 8, back: 1.2, rest: 3 };

const HAND_ON_HIP_BONE: HandPin = {
  space: 'pelvis',
  at: [0.112, 0.085, 0.078],
  fingers: [-0.62, -0.68, 0.26],
  palm: [-0.5, 0, -0.86],
  elbow: [1, 0, -0.35],
  curl: 14,
};
const HAND_UNDER_LOWER_BACK: HandPin = {
  ...placeHandOnFloor(-0.15, 0.1),
  fingers: [-0.95, -0.08, 0.3],
  elbow: [1, 0.02, 0],
};

export const CORE_STABILITY_FLOOR: Record<string, Movement> = {
  'forearm-plank': defineHold(FOREARM_PLANK, {
    camera: { azimuth: 78, elevation: 10 },
    highlights: ['abdomen'],
    base: {
      pelvisY: 0.11,
      pelvisZ: touchFloor('knee', { guess: 0.06 }),
      spineFlexion: -24,
      pelvisPitch: touchFloor('elbow', { guess: 76 }),
    },
    entry: [
      [1.3, { pelvisY: 0.2, spineFlexion: 0, pelvisPitch: touchFloor('elbow', { guess: 78 }) }],
      [1, { ...keepBodyStraight({ y: 0.26, z: 0.05 }), highlight: 1 }],
    ],
  }),
  'bird-dog': defineMovement(QUADRUPED, {
    camera: { azimuth: 72, elevation: 12 },
    highlights: ['lowerBack', 'glutes'],
    isSequence: true,
    duration: 16.4,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      ...holdPose(1.9, 6.9, {
        shoulderFlexionR: 165,
        shoulderAbductionR: 14,
        elbowFlexionR: 4,
        hipFlexionL: -6,
        ankleDorsiflexionL: -20,
        highlightL: 1,
      }),
    ],
  }),
  'knee-side-plank': defineMovement(SIDE_ON_FOREARM, {
    isSequence: true,
    camera: { azimuth: -68, elevation: 17 },
    highlights: ['obliques', 'outerHips'],
    base: { highlightL: 0 },
    ...createRepetition(
      {
        pelvisY: lineUp(['knee', 'hip', 'shoulder'], { guess: 0.26 }),
        spineSideBend: 0,
        neckSideBend: 0,
        highlightR: 1,
      },
      TIMED_HOLD,
    ),
  }),

  'abdominal-brace': defineStill(SUPINE_KNEES_BENT, {
    camera: { azimuth: -78, elevation: 32 },
    highlights: ['abdomen'],
    base: { hand: HAND_ON_HIP_BONE, highlight: 1 },
  }),
  'bent-knee-fall-out': defineMovement(SUPINE_KNEES_BENT, {
    camera: { azimuth: -158, elevation: 26 },
    highlights: ['abdomen', 'obliques'],
    base: { hand: HAND_ON_HIP_BONE },
    duration: 12,
    posterTime: 3.3,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.2, {}),
      ...holdPose(3.2, 3.5, { footR: { ...SUPINE_BENT_FOOT, y: 0.072, x: 0.112, turnOut: 44 }, highlight: 1 }),
    ],
  }),
  'lying-march': defineMovement(SUPINE_KNEES_BENT, {
    camera: { azimuth: -72, elevation: 14 },
    highlights: ['abdomen'],
    duration: 9,
    posterTime: 2.4,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      ...holdPose(2.3, 2.6, { hipFlexionR: 90, kneeFlexionR: 94, ankleDorsiflexionR: -15, highlight: 1 }),
    ],
  }),
  'all-fours-leg-slide': defineMovement(QUADRUPED, {
    camera: { azimuth: -78, elevation: 12 },
    highlights: ['abdomen', 'glutes'],
    allowsSliding: true,
    base: { foot: { ...TUCKED_FOOT, lift: 0 } },
    duration: 11.4,
    posterTime: 3.3,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.2, {}),
      ...holdPose(3.2, 3.5, { footR: { ...TUCKED_FOOT, z: -0.866, heelLift: 68, lift: 0 }, highlight: 1 }),
    ],
  }),
  'curl-up': defineMovement(SUPINE, {
    camera: { azimuth: -84, elevation: 8 },
    highlights: ['abdomen'],
    base: { footR: SUPINE_BENT_FOOT, hand: HAND_UNDER_LOWER_BACK, pelvisZ: 0, pelvisPitch: -90.6 },
    ...createRepetition(
      { thoracicFlexion: 17, neckFlexion: 9, highlight: 1 },
      { out: 1.3, pause: 7, back: 1.3, rest: 1.4 },
    ),
  }),
  'knee-plank': defineMovement(PRONE_ON_FOREARMS, {
    isSequence: true,
    camera: { azimuth: 76, elevation: 11 },
    highlights: ['abdomen'],
    base: {
      hand: placeForearmOnFloor(0.69),
      pelvisZ: placeAt('knee', { z: -0.408 }),
      pelvisPitch: touchFloor('elbow', { guess: 76 }),
      spineFlexion: -24,
    },
    ...createRepetition(
      { pelvisY: lineUp(['knee', 'hip', 'shoulder'], { degrees: 4, guess: 0.18 }), spineFlexion: 0, highlight: 1 },
      { ...TIMED_HOLD, pause: 10 },
    ),
  }),
  'dead-bug': defineMovement(SUPINE, {
    camera: { azimuth: -66, elevation: 17 },
    highlights: ['abdomen'],
    base: {
      shoulderFlexion: 90,
      shoulderAbduction: 4,
      elbowFlexion: 5,
      hipFlexion: 90,
      kneeFlexion: 90,
      ankleDorsiflexion: -10,
    },
    duration: 11.4,
    posterTime: 3.3,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.2, {}),
      ...holdPose(3.2, 3.5, {
        shoulderFlexionR: 162,
        shoulderAbductionR: 12,
        hipFlexionL: 30,
        kneeFlexionL: 5,
        highlight: 1,
      }),
    ],
  }),
  'side-plank': defineMovement(SIDE_ON_FOREARM, {
    isSequence: true,
    camera: { azimuth: -60, elevation: 14 },
    highlights: ['obliques', 'outerHips'],
    base: {
      pelvisZ: placeAt('ankle', { z: 0.785 }),
      hipFlexionR: -4,
      hipFlexionL: 14,
      hipAbductionR: touchFloor('ankle', { height: 0.014, guess: -22 }),
      hipAbductionL: touchFloor('ankle', { height: 0.014, guess: 12 }),
      hipExternalRotation: 0,
      kneeFlexion: 2,
      ankleDorsiflexion: 0,
      highlightL: 0,
    },
    ...createRepetition(
      {
        pelvisY: lineUp(['ankle', 'hip', 'shoulder'], { guess: 0.3 }),
        spineSideBend: 0,
        neckSideBend: 0,
        highlightR: 1,
      },
      { ...TIMED_HOLD, pause: 10 },
    ),
  }),
  'bear-hold': defineMovement(QUADRUPED, {
    isSequence: true,
    camera: { azimuth: 84, elevation: 6 },
    highlights: ['abdomen', 'quadriceps'],
    base: { foot: TUCKED_FOOT },
    ...createRepetition({ pelvisY: touchFloor('knee', { height: 0.065 }), highlight: 1 }, TIMED_HOLD),
  }),
  'plank-shoulder-tap': defineMovement(HIGH_PLANK, {
    camera: { azimuth: 30, elevation: 7 },
    highlights: ['abdomen', 'shoulders'],
    base: { foot: { ...PLANK_FOOT, x: 0.22 }, hand: placeHandOnFloor(0.5, 0.14) },
    duration: 4,
    posterTime: 1.1,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.2, {}),
      ...holdPose(1, 1.2, {
        handR: { ...HANDS.onOppositeShoulder, at: [-0.1, 0.06, 0.11] },
        pelvisX: 0.015,
        highlight: 1,
      }),
    ],
  }),
};
