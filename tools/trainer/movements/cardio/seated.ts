import { HAND_SHAPES, SEATED_FORWARD, defineMovement, pinFoot, type HandPin, type Movement } from '../authoring';

const FIST_AT_CHEST: HandPin = {
  space: 'chest',
  at: [0.095, 0.01, 0.24],
  fingers: [-0.15, 0.75, 0.65],
  palm: [-1, 0, -0.1],
  elbow: [0.3, -1, -0.2],
  lift: 0,
};
const FIST_EXTENDED: HandPin = {
  at: [0.09, 0.89, 0.325],
  fingers: [-0.05, 0.05, 1],
  palm: [-0.2, -1, 0],
  elbow: [0.6, -1, 0],
  lift: 0,
};

export const CARDIO_SEATED: Record<string, Movement> = {
  'seated-march': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: -38, elevation: 8 },
    highlights: ['hipFlexors', 'quadriceps'],
    base: { shoulderFlexion: 6, shoulderAbduction: 12, elbowFlexion: 92, ...HAND_SHAPES.grip },
    duration: 2,
    posterTime: 1.5,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [
        0.5,
        {
          footR: pinFoot({ x: 0.11, y: 0.205, z: 0.13, pitch: 8 }),
          shoulderFlexionL: 38,
          elbowFlexionL: 98,
          shoulderFlexionR: -26,
          elbowFlexionR: 104,
          spineRotation: -4,
          neckRotation: 4,
          highlightR: 1,
        },
      ],
    ],
  }),
  'seated-punch': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: -48, elevation: 6, framing: 'upperBody' },
    highlights: ['shoulders'],
    base: { hand: FIST_AT_CHEST, ...HAND_SHAPES.fist },
    duration: 2,
    posterTime: 0.5,
    appendMirroredHalf: true,
    keyframes: [
      [0, {}],
      [0.5, { handR: FIST_EXTENDED, spineRotation: 10, neckRotation: -10, scapulaProtractionR: 6, highlightR: 1 }],
    ],
  }),
};
