import { pinFoot } from '../../rig/footPins';
import { bendElbow, bendKnee, lineUp, touchFloor } from '../../rig/goals';
import type { Pose } from '../../rig/pose';
import { type Posture, extendPosture } from '../define';
import { placeForearmOnFloor, placeHandOnFloor } from './propHands';

/** Both place the knee at Z = 0 when it is on the mat: one with the instep down, one with the toes tucked. */
export const KNEELING_FOOT = pinFoot({ x: 0.09, y: 0.052, z: -0.4, yaw: 0, pitch: 150 });
export const TUCKED_FOOT = pinFoot({ x: 0.09, z: -0.535, yaw: 0, heelLift: 78 });

export const TALL_KNEELING: Posture = {
  props: { mat: true },
  pose: { foot: KNEELING_FOOT, pelvisY: touchFloor('knee', { guess: 0.455 }) },
};

/** The right knee is down and the left foot is flat ahead. */
export const HALF_KNEELING = extendPosture(TALL_KNEELING, { footL: pinFoot({ x: 0.11, z: 0.43 }) });

export const QUADRUPED = extendPosture(TALL_KNEELING, {
  hand: placeHandOnFloor(0.5),
  pelvisPitch: bendElbow(8, { guess: 80 }),
  neckFlexion: -6,
});

/** Keeps ankles, hips and shoulders in one line on pinned feet, so `pelvisPitch` alone raises and lowers the body. */
export function keepBodyStraight(guess: { y: number; z: number }): Pose {
  return {
    pelvisY: bendKnee(4, { guess: guess.y }),
    pelvisZ: lineUp(['ankle', 'hip', 'shoulder'], { guess: guess.z }),
  };
}

export const PLANK_FOOT = pinFoot({ x: 0.09, z: -0.86, yaw: 0, heelLift: 72 });

/** The hands are where `QUADRUPED` has them, so the figure can step from one to the other. */
export const HIGH_PLANK = extendPosture(QUADRUPED, {
  foot: PLANK_FOOT,
  ...keepBodyStraight({ y: 0.39, z: 0.02 }),
  pelvisPitch: bendElbow(8, { guess: 72 }),
});

export const FOREARM_PLANK = extendPosture(HIGH_PLANK, {
  hand: placeForearmOnFloor(0.8),
  ...keepBodyStraight({ y: 0.26, z: 0.05 }),
  pelvisPitch: touchFloor('elbow', { guess: 82 }),
});
