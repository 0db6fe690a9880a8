import { SEATED, SEAT_Z, defineHold, placeHandOnSeatEdge, type Movement } from '../authoring';

export const STRETCHING_SEATED: Record<string, Movement> = {
  'side-neck-stretch': defineHold(SEATED, {
    camera: { azimuth: -10, elevation: 5, framing: 'upperBody' },
    base: { handR: placeHandOnSeatEdge(SEAT_Z), scapulaElevationR: -4 },
    entry: { neckSideBend: 30, scapulaElevationR: -6 },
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
};
