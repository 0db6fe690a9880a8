import type { Side } from '../../rig/bones';
import { pinFoot } from '../../rig/footPins';
import { balance, bendKnee } from '../../rig/goals';
import { type Posture, extendPosture } from '../define';
import { placeHandOnDesk, placeHandOnFrontWall, placeHandOnSideWall } from './propHands';

/** The pelvis follows the feet: it keeps the straighter knee soft and the weight over the support. */
export const STANDING: Posture = {
  props: {},
  pose: { foot: pinFoot(), pelvisX: balance('x'), pelvisY: bendKnee(5, { guess: 0.86 }), pelvisZ: balance('z') },
};

export function standFacingWall(distance = 0.45): Posture {
  return extendPosture(STANDING, { hand: placeHandOnFrontWall(distance) }, { wall: { side: 'front', distance } });
}

export function standBesideWall(side: Side, distance = 0.54): Posture {
  return extendPosture(
    STANDING,
    { [`hand${side}`]: placeHandOnSideWall(distance) },
    { wall: { side: side === 'L' ? 'left' : 'right', distance } },
  );
}

/** The trunk tips a little, so that the hands reach the desk. */
export function standAtDesk(distance = 0.26): Posture {
  return extendPosture(
    STANDING,
    { hand: placeHandOnDesk(distance + 0.045), pelvisPitch: 8, neckFlexion: -5 },
    { desk: { z: distance } },
  );
}
