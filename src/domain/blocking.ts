import type { CourseStep } from './course';
import type { Exercise, ExerciseLookup } from './exercise';
import type { MovementFlag } from './taxonomy';

export interface BlockRules {
  blockedExerciseIds: ReadonlySet<string>;
  avoidedMovementFlags: readonly MovementFlag[];
}

export type BlockReason = { kind: 'blocked' } | { kind: 'avoided'; movementFlag: MovementFlag };

export function getBlockReason(exercise: Exercise, rules: BlockRules): BlockReason | null {
  if (rules.blockedExerciseIds.has(exercise.id)) return { kind: 'blocked' };
  const movementFlag = exercise.movementFlags.find((flag) => rules.avoidedMovementFlags.includes(flag));
  return movementFlag ? { kind: 'avoided', movementFlag } : null;
}

export function isBlocked(exercise: Exercise, rules: BlockRules): boolean {
  return getBlockReason(exercise, rules) !== null;
}

/** Removes blocked steps and steps whose exercise the catalogue does not have. */
export function selectPlayableSteps<Step extends CourseStep>(
  steps: readonly Step[],
  rules: BlockRules,
  findExercise: ExerciseLookup,
): Step[] {
  return steps.filter((step) => {
    const exercise = findExercise(step.exerciseId);
    return exercise !== undefined && !isBlocked(exercise, rules);
  });
}

/** Lists the unblocked alternatives of `exercise` in catalogue order. */
export function listAlternatives(exercise: Exercise, rules: BlockRules, findExercise: ExerciseLookup): Exercise[] {
  return exercise.alternativeIds
    .map(findExercise)
    .filter((alternative) => alternative !== undefined)
    .filter((alternative) => !isBlocked(alternative, rules));
}

/** Returns the unblocked alternative that needs the least change of posture and equipment. */
export function findEasierExercise(
  exercise: Exercise,
  rules: BlockRules,
  findExercise: ExerciseLookup,
): Exercise | undefined {
  const alternatives = listAlternatives(exercise, rules, findExercise);
  const hasSamePosture = (alternative: Exercise): boolean => alternative.posture === exercise.posture;
  const needsNoOtherEquipment = (alternative: Exercise): boolean =>
    alternative.equipmentIds.every((equipmentId) => exercise.equipmentIds.includes(equipmentId));
  return (
    alternatives.find((alternative) => hasSamePosture(alternative) && needsNoOtherEquipment(alternative)) ??
    alternatives.find(hasSamePosture) ??
    alternatives.find(needsNoOtherEquipment) ??
    alternatives[0]
  );
}
