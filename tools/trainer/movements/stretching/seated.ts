import {
  ARMS_BESIDE_SEAT,
  HAND_ON_SEAT_EDGE,
  SEATED,
  SEATED_FORWARD,
  defineHold,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const RIGHT_ARM_AHEAD: Pose = {
  shoulderFlexionR: 76,
  shoulderAbductionR: -16,
  elbowFlexionR: 6,
  forearmPronationR: 80,
  scapulaProtractionR: -6,
  knuckleFlexionR: 2,
  fingerFlexionR: 4,
};
const LEFT_HAND_APPROACHING: Pose = {
  shoulderFlexionL: 42,
  shoulderAbductionL: 8,
  shoulderExternalRotationL: -8,
  elbowFlexionL: 55,
};
const LEFT_SHOULDER_FORWARD: Pose = { scapulaProtractionL: 14, spineRotation: -6, neckRotation: 6, neckFlexion: 6 };

/** At chest height and world `z`. The right hand is half a finger lower, so the fingers interlace. */
function claspHands(z: number): Pose {
  const pin: HandPin = {
    at: [0.022, 0.89, z],
    fingers: [-0.5, 0, 0.87],
    palm: [-0.87, 0, -0.5],
    elbow: [0.8, -0.7, 0],
    lift: 0,
  };
  return { handL: pin, handR: { ...pin, at: [0.022, 0.882, z] }, knuckleFlexion: 38, fingerFlexion: 62 };
}

export const STRETCHING_SEATED: Record<string, Movement> = {
  'side-neck-stretch': defineHold(SEATED, {
    camera: { azimuth: -10, elevation: 5, framing: 'upperBody' },
    base: { handR: HAND_ON_SEAT_EDGE, scapulaElevationR: -4 },
    entry: { neckSideBend: 32, scapulaElevationR: -6 },
  }),
  'diagonal-neck-stretch': defineHold(SEATED, {
    camera: { azimuth: 4, elevation: 2, framing: 'upperBody' },
    base: { handR: HAND_ON_SEAT_EDGE, scapulaElevationR: -4 },
    entry: [
      [1.3, { neckRotation: 45 }],
      [1.4, { neckFlexion: 32, neckSideBend: 6, scapulaElevationR: -6, eyeClosure: 0.3 }],
    ],
  }),
  'cross-body-shoulder-stretch': defineHold(SEATED, {
    camera: { azimuth: -14, elevation: 8, framing: 'upperBody' },
    highlights: ['shoulders'],
    base: { highlightL: 0 },
    entry: [
      [
        1.4,
        {
          shoulderFlexionR: 62,
          shoulderAbductionR: -48,
          elbowFlexionR: 4,
          shoulderExternalRotationR: -20,
          scapulaProtractionR: 8,
          shoulderFlexionL: 18,
          shoulderExternalRotationL: -35,
          elbowFlexionL: 70,
          forearmPronationL: -50,
        },
      ],
      [
        1.1,
        {
          handL: {
            space: 'shoulder',
            isOpposite: true,
            at: [-0.042, -0.23, -0.012],
            fingers: [-0.3, 0.45, 0.85],
            palm: [1, 0, 0.3],
            elbow: [0, -0.5, -1],
            curl: 25,
          },
        },
      ],
      [1.3, { shoulderFlexionR: 50, shoulderAbductionR: -62, scapulaProtractionR: 16, highlightR: 1 }],
    ],
  }),
  'seated-chest-stretch': defineHold(SEATED_FORWARD, {
    camera: { azimuth: 30, elevation: 6 },
    highlights: ['chest', 'shoulders'],
    base: ARMS_BESIDE_SEAT,
    entry: {
      shoulderAbduction: 45,
      shoulderFlexion: -22,
      shoulderExternalRotation: 45,
      forearmPronation: -55,
      elbowFlexion: 6,
      scapulaProtraction: -15,
      thoracicFlexion: -11,
      pelvisPitch: 3,
      knuckleFlexion: 2,
      fingerFlexion: 4,
      fingerSpread: 6,
      highlight: 1,
    },
  }),
  'upper-back-stretch': defineHold(SEATED, {
    camera: { azimuth: 66, elevation: 10, framing: 'upperBody' },
    highlights: ['upperBack'],
    base: claspHands(-0.05),
    entry: {
      ...claspHands(0.225),
      pelvisPitch: -6,
      thoracicFlexion: 24,
      scapulaProtraction: 16,
      neckFlexion: 10,
      highlight: 1,
    },
  }),
  'seated-side-stretch': defineHold(SEATED, {
    camera: { azimuth: -10, elevation: 5 },
    highlights: ['obliques'],
    base: { ...ARMS_BESIDE_SEAT, handL: HAND_ON_SEAT_EDGE, highlightL: 0 },
    entry: [
      [
        1.8,
        {
          shoulderFlexionR: 25,
          shoulderAbductionR: 160,
          shoulderExternalRotationR: 85,
          forearmPronationR: -80,
          elbowFlexionR: 14,
        },
      ],
      [1.4, { spineSideBend: 29, neckSideBend: 4, elbowFlexionR: 24, highlightR: 1 }],
    ],
  }),
  'inner-forearm-stretch': defineHold(SEATED, {
    camera: { azimuth: -58, elevation: 8, framing: 'upperBody' },
    entry: [
      [1.2, { ...RIGHT_ARM_AHEAD, ...LEFT_HAND_APPROACHING, wristFlexionR: -58 }],
      [
        1,
        {
          ...LEFT_SHOULDER_FORWARD,
          handL: {
            space: 'wrist',
            isOpposite: true,
            at: [0.012, -0.095, 0.045],
            fingers: [0.62, -0.25, -0.72],
            palm: [-0.8, 0, -0.55],
            elbow: [0, 1, 0.7],
            curl: 42,
          },
        },
      ],
      [0.8, { wristFlexionR: -72 }],
    ],
  }),
  'outer-forearm-stretch': defineHold(SEATED, {
    camera: { azimuth: -72, elevation: 8, framing: 'upperBody' },
    entry: [
      [1.2, { ...RIGHT_ARM_AHEAD, ...LEFT_HAND_APPROACHING, wristFlexionR: 25 }],
      [
        1.1,
        {
          ...LEFT_SHOULDER_FORWARD,
          wristFlexionR: 52,
          handL: {
            space: 'wrist',
            isOpposite: true,
            at: [-0.022, -0.06, 0.04],
            fingers: [-0.55, 0, -0.8],
            palm: [0.8, 0, -0.55],
            elbow: [0, -1, 0.7],
            curl: 40,
          },
        },
      ],
      [0.7, { wristFlexionR: 68 }],
    ],
  }),
};
