import { pinFoot } from '../../rig/footPins';
import { type Posture, extendPosture } from '../define';
import { HANDS } from './hands';

export const SEAT_Z = -0.38;
export const SEATED_PELVIS_Y = 0.515;

/** In the middle of the seat, clear of the backrest, with the feet under the knees. */
export const SEATED: Posture = {
  props: { chair: { z: SEAT_Z } },
  pose: { pelvisY: SEATED_PELVIS_Y, pelvisZ: -0.35, foot: pinFoot({ x: 0.11, z: 0.05 }), hand: HANDS.onThigh },
};

export const SEATED_FORWARD = extendPosture(SEATED, { pelvisZ: -0.27, foot: pinFoot({ x: 0.11, z: 0.12 }) });

/** With the back against the backrest. */
export const SEATED_BACK = extendPosture(SEATED, {
  pelvisZ: -0.475,
  pelvisPitch: -5,
  neckFlexion: 4,
  foot: pinFoot({ x: 0.11, z: -0.05 }),
});
