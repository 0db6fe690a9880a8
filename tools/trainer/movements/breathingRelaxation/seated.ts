import {
  ARMS_BESIDE_SEAT,
  HANDS,
  SEATED,
  SEATED_BACK,
  defineMovement,
  defineStill,
  type Movement,
  type Pose,
} from '../authoring';

const WIDE_V: Pose = {
  shoulderFlexion: 22,
  shoulderAbduction: 136,
  thoracicFlexion: -7,
  neckFlexion: -8,
  highlight: 1,
};

export const BREATHING_RELAXATION_SEATED: Record<string, Movement> = {
  'long-exhale-breathing': defineStill(SEATED_BACK, {
    camera: { azimuth: -34, elevation: 5, framing: 'upperBody' },
    base: { handR: HANDS.onChest, handL: HANDS.onBelly, eyeClosure: 1 },
  }),
  'side-rib-breathing': defineStill(SEATED, {
    camera: { azimuth: 8, elevation: 5, framing: 'upperBody' },
    base: { hand: HANDS.onLowerRibs, thoracicFlexion: -4 },
  }),
  'distance-gaze': defineStill(SEATED, {
    camera: { azimuth: 4, elevation: 3, framing: 'upperBody' },
    base: {
      spineRotation: 12,
      neckRotation: 26,
      neckFlexion: -7,
      handR: {
        space: 'head',
        at: [0.05, 0.11, 0.125],
        fingers: [-1, 0.12, 0.15],
        palm: [0, -1, -0.15],
        elbow: [1, -0.6, 0],
        curl: 8,
      },
    },
  }),
  'eye-palming': defineStill(SEATED, {
    camera: { azimuth: 70, elevation: 10, framing: 'upperBody' },
    props: { desk: { z: -0.14 } },
    base: {
      pelvisPitch: 10,
      neckFlexion: 2,
      eyeClosure: 1,
      hand: {
        space: 'head',
        at: [0.042, 0.06, 0.108],
        fingers: [-0.22, 1, 0.08],
        palm: [-0.35, 0, -1],
        elbow: [0.35, -1, 0.5],
        curl: 16,
      },
    },
  }),
  'jaw-release': defineStill(SEATED, {
    camera: { azimuth: -16, elevation: 2, framing: 'headAndShoulders' },
    base: {
      eyeClosure: 1,
      hand: {
        space: 'head',
        at: [0.074, -0.058, 0.09],
        fingers: [0, 1, -0.45],
        palm: [-1, 0, -0.3],
        elbow: [0.4, -1, 0.3],
        curl: 12,
      },
    },
  }),
  'arm-sweep-breathing': defineMovement(SEATED, {
    camera: { azimuth: 12, elevation: 6 },
    highlights: ['chest'],
    base: { ...ARMS_BESIDE_SEAT, knuckleFlexion: 6, fingerFlexion: 10 },
    duration: 9,
    posterTime: 3.9,
    keyframes: [
      [0, {}],
      [1.3, { shoulderFlexion: 8, shoulderAbduction: 45, shoulderExternalRotation: 60, forearmPronation: -75 }],
      [4, { ...WIDE_V, shoulderExternalRotation: 85, forearmPronation: -80 }],
      [5.2, { ...WIDE_V, shoulderAbduction: 120, shoulderExternalRotation: 40, forearmPronation: 40, neckFlexion: -4 }],
    ],
  }),
  'box-breathing': defineStill(SEATED, {
    camera: { azimuth: 24, elevation: 6, framing: 'upperBody' },
    highlights: ['chest', 'abdomen'],
    base: { hand: HANDS.onKnee, eyeClosure: 1, pelvisPitch: 2 },
  }),
};
