import { HANDS, SUPINE_KNEES_BENT, defineHold, type Movement } from '../authoring';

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
};
