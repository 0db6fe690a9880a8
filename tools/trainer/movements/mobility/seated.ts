import {
  ARMS_BESIDE_SEAT,
  ARMS_CROSSED,
  HANDS,
  HAND_ON_SEAT_EDGE,
  HAND_SHAPES,
  SEATED,
  SEATED_BACK,
  SEATED_FORWARD,
  createCircles,
  createRepetition,
  createTwoWayCircles,
  defineMovement,
  defineStill,
  holdPose,
  pinFoot,
  type HandPin,
  type Movement,
  type Pose,
} from '../authoring';

const HAND_CRADLING_HEAD: HandPin = {
  ...HANDS.behindHead,
  at: [0.074, 0.055, -0.074],
  elbow: [1, -0.2, 0.45],
  lift: 0,
};

function circleWrists(cosine: number, sine: number): Pose {
  return { wristFlexion: -48 * cosine, wristDeviation: 5 + 28 * sine, forearmPronation: 65 - 12 * sine };
}

function circleRightAnkle(cosine: number, sine: number): Pose {
  return {
    ankleDorsiflexionR: -14 + 30 * cosine,
    ankleExternalRotationR: 26 * sine,
    ankleInversionR: 3 - 14 * sine,
  };
}

export const MOBILITY_SEATED: Record<string, Movement> = {
  'neck-turn': defineMovement(SEATED, {
    camera: { azimuth: 0, elevation: 4, framing: 'headAndShoulders' },
    duration: 12,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [[0, {}], ...holdPose(1.6, 4.4, { neckRotation: -60 })],
  }),
  'chin-tuck': defineMovement(SEATED, {
    camera: { azimuth: 86, elevation: 2, framing: 'headAndShoulders' },
    base: { headGlide: 0.02 },
    ...createRepetition({ headGlide: -0.026, neckFlexion: 3 }, { out: 1.2, pause: 3, back: 1.2, rest: 0.8 }),
  }),
  'shoulder-roll': defineMovement(SEATED, {
    camera: { azimuth: 36, elevation: 5, framing: 'headAndShoulders' },
    highlights: ['shoulders'],
    base: ARMS_BESIDE_SEAT,
    duration: 4,
    posterTime: 2,
    keyframes: createCircles({ period: 4 }, (cosine, sine) => ({
      scapulaElevation: 9 - 16 * cosine,
      scapulaProtraction: 21 * sine,
      thoracicFlexion: 3 * sine,
      neckFlexion: -3 * sine,
      elbowFlexion: 14 - 4 * cosine,
      highlight: 0.7 - 0.3 * cosine,
    })),
  }),
  'wrist-circle': defineMovement(SEATED, {
    camera: { azimuth: 14, elevation: 8, framing: 'hands' },
    base: { shoulderFlexion: 6, shoulderExternalRotation: 26, elbowFlexion: 98, ...HAND_SHAPES.fist, neckFlexion: 8 },
    isSequence: true,
    posterTime: 0,
    ...createTwoWayCircles({ period: 2, count: 4 }, circleWrists),
  }),
  'finger-tendon-glide': defineStill(SEATED, {
    camera: { azimuth: 12, elevation: 4, framing: 'hands' },
    base: {
      shoulderFlexion: 42,
      shoulderAbduction: 18,
      shoulderExternalRotation: 20,
      elbowFlexion: 128,
      forearmPronation: 25,
      ...HAND_SHAPES.hook,
    },
  }),
  'thumb-touch': defineStill(SEATED, {
    camera: { azimuth: 24, elevation: 10, framing: 'upperBody' },
    base: {
      pelvisPitch: 24,
      spineFlexion: 22,
      neckFlexion: -28,
      hand: {
        space: 'hip',
        at: [0.04, -0.46, 0.13],
        fingers: [0.2, -1, 0.45],
        palm: [-0.3, 0.3, 1],
        elbow: [0.2, 0.5, -1],
      },
      ...HAND_SHAPES.pinch,
      fingerSpread: 10,
    },
  }),
  'seated-trunk-turn': defineMovement(SEATED, {
    camera: { azimuth: 0, elevation: 14, framing: 'upperBody' },
    highlights: ['obliques'],
    base: ARMS_CROSSED,
    duration: 12,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [[0, {}], ...holdPose(1.6, 4.4, { spineRotation: -42, neckRotation: -5, highlight: 1 })],
  }),
  'seated-cat-cow': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: 78, elevation: 6 },
    highlights: ['lowerBack', 'upperBack'],
    base: { hand: HANDS.onKnee },
    duration: 6,
    posterTime: 3,
    keyframes: [
      [0, { pelvisPitch: 19, lumbarFlexion: -17, thoracicFlexion: -13, neckFlexion: -6, scapulaProtraction: -6 }],
      [3, { pelvisPitch: -17, lumbarFlexion: 26, thoracicFlexion: 24, neckFlexion: 12, scapulaProtraction: 12 }],
    ],
  }),
  'ankle-circle': defineMovement(SEATED, {
    camera: { azimuth: 32, elevation: 12, framing: 'lowerLegs' },
    highlights: ['calves', 'shins'],
    base: {
      hand: HAND_ON_SEAT_EDGE,
      footL: pinFoot({ x: 0.12, z: -0.02 }),
      hipFlexionR: 91,
      hipAbductionR: 4,
      kneeFlexionR: 52,
      highlightL: 0,
    },
    isSequence: true,
    posterTime: 0.9,
    ...createTwoWayCircles({ period: 3, count: 3 }, circleRightAnkle),
  }),
  'seated-heel-toe-rock': defineMovement(SEATED, {
    camera: { azimuth: 66, elevation: 8, framing: 'lowerLegs' },
    highlights: ['calves', 'shins'],
    duration: 4.4,
    posterTime: 1.1,
    keyframes: [
      [0, {}],
      ...holdPose(0.9, 1.3, { foot: pinFoot({ x: 0.11, z: 0.05, heelLift: 40 }), highlight: 1 }),
      [2.2, {}],
      ...holdPose(3.1, 3.5, { foot: pinFoot({ x: 0.11, z: 0.05, heelLift: -26 }), highlight: 1 }),
    ],
  }),
  'chair-upper-back-extension': defineMovement(SEATED_BACK, {
    camera: { azimuth: 50, elevation: 6, framing: 'upperBody' },
    highlights: ['upperBack', 'chest'],
    base: { hand: { ...HAND_CRADLING_HEAD, elbow: [0.9, -0.5, 0.9] } },
    ...createRepetition(
      {
        hand: HAND_CRADLING_HEAD,
        pelvisPitch: -2,
        thoracicFlexion: -25,
        neckFlexion: 0,
        scapulaProtraction: -8,
        highlight: 1,
      },
      { out: 1.8, pause: 3, back: 1.8 },
    ),
  }),
};
