import { pinFoot } from '../../rig/footPins';
import { touchFloor } from '../../rig/goals';
import type { Pose } from '../../rig/pose';
import { type Posture, extendPosture } from '../define';
import { HANDS } from './hands';
import { placeHandOnFloor, placeHandOnSeatEdge } from './propHands';

const SEAT_Z = -0.38;

/** In the middle of the seat, clear of the backrest, with the feet under the knees. */
export const SEATED: Posture = {
  props: { chair: { z: SEAT_Z } },
  pose: { pelvisY: 0.515, pelvisZ: -0.35, foot: pinFoot({ x: 0.11, z: 0.05 }), hand: HANDS.onThigh },
};

export const SEATED_FORWARD = extendPosture(SEATED, { pelvisZ: -0.27, foot: pinFoot({ x: 0.11, z: 0.12 }) });

/** With the back against the backrest. */
export const SEATED_BACK = extendPosture(SEATED, {
  pelvisZ: -0.475,
  pelvisPitch: -5,
  neckFlexion: 4,
  foot: pinFoot({ x: 0.11, z: -0.05 }),
});

export const HAND_ON_SEAT_EDGE = placeHandOnSeatEdge(SEAT_Z + 0.05);

/** Abducted enough for the hands to clear the seat. */
export const ARMS_BESIDE_SEAT: Pose = { shoulderAbduction: 13, elbowFlexion: 10 };

/** On the mat at the origin, with the knees bent and the feet flat ahead. */
export const FLOOR_SEATED: Posture = {
  props: { mat: true },
  pose: {
    pelvisY: touchFloor('buttocks', { guess: 0.09 }),
    pelvisPitch: -14,
    spineFlexion: 16,
    foot: pinFoot({ x: 0.12, z: 0.64 }),
    hand: { ...placeHandOnFloor(-0.03, 0.25), fingers: [0.5, -0.08, 0.8] },
  },
};
