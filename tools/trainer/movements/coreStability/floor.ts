import {
  FOREARM_PLANK,
  QUADRUPED,
  SIDE_ON_FOREARM,
  defineHold,
  defineMovement,
  holdPose,
  keepBodyStraight,
  lineUp,
  placeAt,
  touchFloor,
  type Movement,
} from '../authoring';

export const CORE_STABILITY_FLOOR: Record<string, Movement> = {
  'forearm-plank': defineHold(FOREARM_PLANK, {
    camera: { azimuth: 78, elevation: 10 },
    highlights: ['abdomen'],
    base: { pelvisY: touchFloor('knee', { guess: 0.2 }), pelvisZ: placeAt('shoulder', { z: 0.49 }, { guess: 0.04 }) },
    entry: { ...keepBodyStraight({ y: 0.26, z: 0.05 }), highlight: 1 },
  }),
  'bird-dog': defineMovement(QUADRUPED, {
    camera: { azimuth: 72, elevation: 12 },
    highlights: ['lowerBack', 'glutes'],
    duration: 12,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.3, {}),
      ...holdPose(2.1, 4.3, {
        shoulderFlexionR: 165,
        shoulderAbductionR: 14,
        elbowFlexionR: 4,
        hipFlexionL: -6,
        ankleDorsiflexionL: -20,
        highlightL: 1,
      }),
    ],
  }),
  'knee-side-plank': defineHold(SIDE_ON_FOREARM, {
    camera: { azimuth: -80, elevation: 12 },
    highlights: ['obliques', 'outerHips'],
    base: { highlightL: 0 },
    entry: {
      pelvisY: lineUp(['knee', 'hip', 'shoulder'], { guess: 0.26 }),
      spineSideBend: 0,
      neckSideBend: 0,
      highlightR: 1,
    },
  }),
};
