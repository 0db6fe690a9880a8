import {
  ARMS_CROSSED,
  HANDS,
  SEATED,
  SEATED_FORWARD,
  createRepetition,
  defineMovement,
  defineStill,
  pinFoot,
  type Movement,
} from '../authoring';

export const CORE_STABILITY_SEATED: Record<string, Movement> = {
  'pelvic-floor-hold': defineStill(SEATED, {
    camera: { azimuth: -20, elevation: 8 },
    highlights: ['abdomen'],
    base: {
      hand: { ...HANDS.onBelly, at: [0.085, 0.025, 0.098] },
      foot: pinFoot({ x: 0.16, z: 0.04, yaw: 10 }),
      eyeClosure: 1,
      neckFlexion: 6,
      highlight: 1,
    },
  }),
  'pelvic-floor-quick-squeeze': defineStill(SEATED_FORWARD, {
    camera: { azimuth: 26, elevation: 8 },
    highlights: ['abdomen'],
    base: { hand: HANDS.onHip, highlight: 1 },
  }),
  'seated-lean-back': defineMovement(SEATED_FORWARD, {
    camera: { azimuth: 74, elevation: 6 },
    highlights: ['abdomen'],
    base: ARMS_CROSSED,
    ...createRepetition({ pelvisPitch: -21, neckFlexion: 7, highlight: 1 }, { out: 2, pause: 3, back: 1.8 }),
  }),
};
