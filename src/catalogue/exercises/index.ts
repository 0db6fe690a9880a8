import type { Exercise } from '@/domain/exercise';

import { BALANCE_EXERCISES } from './balance';
import { BREATHING_RELAXATION_EXERCISES } from './breathingRelaxation';
import { CARDIO_EXERCISES } from './cardio';
import { CORE_STABILITY_EXERCISES } from './coreStability';
import { MOBILITY_EXERCISES } from './mobility';
import { STRENGTH_EXERCISES } from './strength';
import { STRETCHING_EXERCISES } from './stretching';
import { YOGA_TAI_CHI_EXERCISES } from './yogaTaiChi';

const EXERCISES_BY_CATEGORY = [
  STRETCHING_EXERCISES,
  MOBILITY_EXERCISES,
  CARDIO_EXERCISES,
  STRENGTH_EXERCISES,
  YOGA_TAI_CHI_EXERCISES,
  BALANCE_EXERCISES,
  BREATHING_RELAXATION_EXERCISES,
  CORE_STABILITY_EXERCISES,
];

function compareForDisplay(first: Exercise, second: Exercise): number {
  return first.difficulty - second.difficulty || Number(first.videoId === null) - Number(second.videoId === null);
}

/** Takes the first exercise of each list, then the second of each, and so on. */
function interleaveLists(lists: readonly (readonly Exercise[])[]): Exercise[] {
  const maxLength = Math.max(...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) => lists.flatMap((list) => list[index] ?? [])).flat();
}

/** In display order: easiest first, videos before text guides, and the categories alternating. */
export const EXERCISES: readonly Exercise[] = interleaveLists(
  EXERCISES_BY_CATEGORY.map((exercises) => [...exercises].sort(compareForDisplay)),
).sort(compareForDisplay);

const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** For a stored id, which the catalogue may no longer have. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(exerciseId);
}

/** For an id that comes from the catalogue. Throws when `exerciseId` is unknown. */
export function getExercise(exerciseId: string): Exercise {
  const exercise = findExercise(exerciseId);
  if (!exercise) {
    throw new Error(`Unknown exerciseId "${exerciseId}"`);
  }
  return exercise;
}
