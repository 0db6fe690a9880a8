import type { Movement } from '../rig/movement';
import { BALANCE_SEATED } from './balance/seated';
import { BALANCE_STANDING } from './balance/standing';
import { BALANCE_WALKING } from './balance/walking';
import { BREATHING_RELAXATION_FLOOR } from './breathingRelaxation/floor';
import { BREATHING_RELAXATION_SEATED } from './breathingRelaxation/seated';
import { BREATHING_RELAXATION_STANDING } from './breathingRelaxation/standing';
import { CARDIO_FLOOR } from './cardio/floor';
import { CARDIO_JACKS_AND_JUMPS } from './cardio/jacksAndJumps';
import { CARDIO_SEATED } from './cardio/seated';
import { CARDIO_STANDING } from './cardio/standing';
import { CORE_STABILITY_FLOOR } from './coreStability/floor';
import { CORE_STABILITY_SEATED } from './coreStability/seated';
import { CORE_STABILITY_STANDING } from './coreStability/standing';
import { MOBILITY_FLOOR } from './mobility/floor';
import { MOBILITY_INCHWORM } from './mobility/inchworm';
import { MOBILITY_SEATED } from './mobility/seated';
import { MOBILITY_STANDING } from './mobility/standing';
import { STRENGTH_FLOOR } from './strength/floor';
import { STRENGTH_SEATED } from './strength/seated';
import { STRENGTH_SQUATS_AND_LUNGES } from './strength/squatsAndLunges';
import { STRENGTH_STANDING } from './strength/standing';
import { STRETCHING_FLOOR } from './stretching/floor';
import { STRETCHING_SEATED } from './stretching/seated';
import { STRETCHING_SEATED_LEGS } from './stretching/seatedLegs';
import { STRETCHING_STANDING } from './stretching/standing';
import { YOGA_TAI_CHI_FLOOR } from './yogaTaiChi/floor';
import { YOGA_TAI_CHI_STANDING } from './yogaTaiChi/standing';

/** Keyed by exercise id. */
export const MOVEMENTS: Record<string, Movement> = {
  ...BALANCE_SEATED,
  ...BALANCE_STANDING,
  ...BALANCE_WALKING,
  ...BREATHING_RELAXATION_FLOOR,
  ...BREATHING_RELAXATION_SEATED,
  ...BREATHING_RELAXATION_STANDING,
  ...CARDIO_FLOOR,
  ...CARDIO_JACKS_AND_JUMPS,
  ...CARDIO_SEATED,
  ...CARDIO_STANDING,
  ...CORE_STABILITY_FLOOR,
  ...CORE_STABILITY_SEATED,
  ...CORE_STABILITY_STANDING,
  ...MOBILITY_FLOOR,
  ...MOBILITY_INCHWORM,
  ...MOBILITY_SEATED,
  ...MOBILITY_STANDING,
  ...STRENGTH_FLOOR,
  ...STRENGTH_SEATED,
  ...STRENGTH_SQUATS_AND_LUNGES,
  ...STRENGTH_STANDING,
  ...STRETCHING_FLOOR,
  ...STRETCHING_SEATED,
  ...STRETCHING_SEATED_LEGS,
  ...STRETCHING_STANDING,
  ...YOGA_TAI_CHI_FLOOR,
  ...YOGA_TAI_CHI_STANDING,
};

export function getMovement(id: string): Movement {
  const movement = MOVEMENTS[id];
  if (!movement) throw new Error(`No movement has id=${id}`);
  return movement;
}
