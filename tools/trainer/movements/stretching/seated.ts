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
          shoulderFlexionR: 78,
          shoulderAbductionR: -22,
          elbowFlexionR: 4,
          shoulderExternalRotationR: -20,
          scapulaProtractionR: 8,
          shoulderFlexionL: 30,
          shoulderExternalRotationL: -35,
          elbowFlexionL: 65,
          forearmPronationL: -50,
        },
      ],
      [
        1.1,
        {
          handL: {
            space: 'shoulder',
            isOpposite: true,
            at: [-0.024, -0.22, -0.031],
            fingers: [-0.7, 0.5, 0.5],
            palm: [0.6, 0, 0.8],
            elbow: [0, -0.5, -1],
            curl: 25,
          },
        },
      ],
      [1.3, { shoulderFlexionR: 50, shoulderAbductionR: -62, scapulaProtractionR: 16, highlightR: 1 }],
    ],
  }),
};
