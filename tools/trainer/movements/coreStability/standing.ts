import {
  createSequence,
  defineMovement,
  lineUp,
  pinFoot,
  placeAt,
  placeHandOnFrontWall,
  standFacingWall,
  type Movement,
} from '../authoring';

const WALL_DISTANCE = 0.36;
const PLANK_FOOT_Z = -0.36;

export const CORE_STABILITY_STANDING: Record<string, Movement> = {
  'wall-plank': defineMovement(standFacingWall(WALL_DISTANCE), {
    camera: { azimuth: 108, elevation: 6 },
    highlights: ['abdomen', 'shoulders'],
    base: {
      hand: {
        ...placeHandOnFrontWall(WALL_DISTANCE, { x: 0.16, y: 1.58 }),
        fingers: [0, 1, 0.08],
        elbow: [0.05, -1, 1],
      },
      pelvisZ: placeAt('shoulder', { z: 0.05 }),
      pelvisPitch: 2,
    },
    isSequence: true,
    posterTime: 6,
    ...createSequence([
      [0.3, {}],
      [0.9, { footL: pinFoot({ z: PLANK_FOOT_Z, heelLift: 18 }), pelvisPitch: 7 }],
      [
        0.9,
        {
          foot: pinFoot({ z: PLANK_FOOT_Z }),
          pelvisPitch: lineUp(['ankle', 'hip', 'shoulder'], { guess: 18 }),
          highlight: 1,
        },
      ],
      [10, {}],
      [0.9, { footR: pinFoot(), footL: pinFoot({ z: PLANK_FOOT_Z, heelLift: 18 }), pelvisPitch: 7, highlight: 0.5 }],
      [0.9, { footL: pinFoot(), pelvisPitch: 2 }],
    ]),
  }),
};
