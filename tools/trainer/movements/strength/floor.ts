import {
  SIDE_LYING,
  SUPINE_KNEES_BENT,
  captureFoot,
  createRepetition,
  defineMovement,
  lineUp,
  type Movement,
} from '../authoring';

const STACKED_FOOT = captureFoot(SIDE_LYING.pose, 'R');

export const STRENGTH_FLOOR: Record<string, Movement> = {
  'glute-bridge': defineMovement(SUPINE_KNEES_BENT, {
    camera: { azimuth: 80, elevation: 12 },
    highlights: ['glutes', 'hamstrings'],
    ...createRepetition(
      { pelvisY: lineUp(['knee', 'hip', 'shoulder'], { guess: 0.3 }), thoracicFlexion: 10, highlight: 1 },
      { out: 2, pause: 2, back: 3 },
    ),
  }),
  clamshell: defineMovement(SIDE_LYING, {
    camera: { azimuth: 62, elevation: 20 },
    highlights: ['outerHips'],
    base: { footR: STACKED_FOOT, highlightL: 0 },
    ...createRepetition(
      { footR: { ...STACKED_FOOT, kneeOut: 22, roll: STACKED_FOOT.roll + 20 }, highlightR: 1 },
      { out: 2, pause: 0.6, back: 2 },
    ),
  }),
};
