import { HIGH_PLANK, bendElbow, bendKnee, defineMovement, holdPose, type Movement } from '../authoring';

export const CARDIO_FLOOR: Record<string, Movement> = {
  'mountain-climber': defineMovement(HIGH_PLANK, {
    camera: { azimuth: -76, elevation: 10 },
    highlights: ['abdomen', 'hipFlexors'],
    base: { pelvisY: 0.5, pelvisZ: bendKnee(5, { guess: 0 }), pelvisPitch: bendElbow(8, { guess: 86 }) },
    duration: 3.2,
    posterTime: 0.85,
    appendMirroredHalf: true,
    keyframes: [
      ...holdPose(0, 0.1, {}),
      [0.85, { hipFlexionR: 120, kneeFlexionR: 130, ankleDorsiflexionR: -25, highlight: 1 }],
    ],
  }),
};
