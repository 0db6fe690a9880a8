import { SEATED, defineMovement, holdPose, type Movement } from '../authoring';

export const MOBILITY_SEATED: Record<string, Movement> = {
  'neck-turn': defineMovement(SEATED, {
    camera: { azimuth: 8, elevation: 4, framing: 'upperBody' },
    duration: 12,
    posterTime: 3,
    appendMirroredHalf: true,
    keyframes: [[0, {}], ...holdPose(1.8, 4.2, { neckRotation: -60 })],
  }),
};
