import {
  PRONE,
  PRONE_HAND,
  QUADRUPED,
  bendElbow,
  createRepetition,
  defineMovement,
  holdPose,
  type Movement,
} from '../authoring';

export const MOBILITY_FLOOR: Record<string, Movement> = {
  'cat-cow': defineMovement(QUADRUPED, {
    camera: { azimuth: 76, elevation: 12 },
    highlights: ['upperBack', 'lowerBack'],
    duration: 7,
    posterTime: 3.7,
    keyframes: [
      ...holdPose(0, 0.5, { spineFlexion: -26, neckFlexion: -24 }),
      ...holdPose(3.5, 4, { spineFlexion: 62, neckFlexion: 30, scapulaProtraction: 6, highlight: 1 }),
    ],
  }),
  'prone-press-up': defineMovement(PRONE, {
    camera: { azimuth: 74, elevation: 12 },
    highlights: ['lowerBack'],
    base: { hand: { ...PRONE_HAND, at: [0.25, 0, 0.6] } },
    ...createRepetition(
      { pelvisPitch: 74, spineFlexion: bendElbow(58, { guess: -45 }), neckFlexion: 0, highlight: 1 },
      { out: 3, pause: 2, back: 2.6 },
    ),
  }),
};
