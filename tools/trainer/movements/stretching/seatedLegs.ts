import {
  HANDS,
  HAND_ON_SEAT_EDGE,
  SEATED,
  SEATED_FORWARD,
  defineHold,
  pinFoot,
  type Movement,
  type Pose,
} from '../authoring';

const RIGHT_ANKLE_ON_THIGH: Pose = {
  hipFlexionR: 112,
  hipAbductionR: 25,
  hipExternalRotationR: 72,
  kneeFlexionR: 114,
  ankleDorsiflexionR: 4,
};

export const STRETCHING_SEATED_LEGS: Record<string, Movement> = {
  'seated-hamstring-stretch': defineHold(SEATED_FORWARD, {
    camera: { azimuth: -68, elevation: 8 },
    highlights: ['hamstrings'],
    base: {
      pelvisZ: -0.24,
      footL: pinFoot({ x: 0.11, z: 0.15 }),
      footR: pinFoot({ x: 0.12, z: 0.472, heelLift: -52 }),
      handL: { ...HANDS.onThigh, at: [0.042, -0.27, 0.06], fingers: [0, -1, -0.1], palm: [-0.55, 0, -1] },
      handR: {
        ...HANDS.onThigh,
        isOpposite: true,
        at: [0.04, -0.23, 0.068],
        fingers: [-0.2, -1, 0],
        palm: [-0.5, 0, -1],
        elbow: [1, 0.5, 0],
      },
      highlightL: 0,
    },
    entry: { pelvisPitch: 25, thoracicFlexion: -3, neckFlexion: -5, highlightR: 1 },
  }),
  'seated-figure-four': defineHold(SEATED, {
    camera: { azimuth: 22, elevation: 10 },
    highlights: ['glutes', 'outerHips'],
    base: { hand: HAND_ON_SEAT_EDGE, highlightL: 0 },
    entry: [
      [1, { hipFlexionR: 120, hipAbductionR: 14, hipExternalRotationR: 42, kneeFlexionR: 80 }],
      [
        0.8,
        {
          hipFlexionR: 122,
          hipAbductionR: 20,
          hipExternalRotationR: 70,
          kneeFlexionR: 98,
          shoulderFlexion: 5,
          shoulderAbduction: 22,
          shoulderExternalRotationR: 26,
          elbowFlexion: 96,
          forearmPronation: 50,
        },
      ],
      [
        0.9,
        {
          ...RIGHT_ANKLE_ON_THIGH,
          handR: {
            space: 'knee',
            at: [-0.052, -0.09, 0],
            fingers: [0, -0.4, 1],
            palm: [1, 0, 0],
            elbow: [0.5, 1, -0.6],
            curl: 28,
          },
          handL: {
            space: 'knee',
            isOpposite: true,
            at: [0.04, -0.31, 0],
            fingers: [0, 0.3, 1],
            palm: [-1, 0, 0],
            elbow: [-0.5, -1, -0.6],
            curl: 32,
          },
        },
      ],
      [
        1.3,
        {
          pelvisPitch: 20,
          hipFlexionR: 130,
          hipAbductionR: 26,
          hipExternalRotationR: 76,
          neckFlexion: -6,
          highlightR: 1,
        },
      ],
    ],
  }),
};
