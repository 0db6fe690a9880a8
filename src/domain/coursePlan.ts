import { findEasierExercise, getBlockReason, type BlockReason, type BlockRules } from './blocking';
import type { CourseStep } from './course';
import type { Exercise } from './exercise';

/** What a run does with a blocked step. `replace` skips a step that has no unblocked alternative. */
export type BlockedStepMode = 'play' | 'skip' | 'replace';

export interface PlannedStep {
  /** The course's own exercise. */
  exercise: Exercise;
  blockReason: BlockReason | null;
  /** The easier exercise that can replace a blocked one. */
  alternative: Exercise | null;
  /** Null when the step is skipped. */
  playedExercise: Exercise | null;
  seconds: number;
  /**
   * For a played step, the rest that follows it in the run. For a skipped step, the rest that leaves the total with
   * it. `seconds + restSeconds` over all steps therefore equals the total of the whole course.
   */
  restSeconds: number;
}

interface PlanOptions {
  rules: BlockRules;
  mode: BlockedStepMode;
  getExercise: (exerciseId: string) => Exercise;
}

function planStep(step: CourseStep, { rules, mode, getExercise }: PlanOptions): PlannedStep {
  const exercise = getExercise(step.exerciseId);
  const blockReason = getBlockReason(exercise, rules);
  const alternative = (blockReason && findEasierExercise(exercise, rules, getExercise)) ?? null;
  const playedExercise = blockReason ? { play: exercise, skip: null, replace: alternative }[mode] : exercise;
  return { exercise, blockReason, alternative, playedExercise, seconds: step.seconds, restSeconds: step.restSeconds };
}

export function findLastPlayedIndex(plan: readonly PlannedStep[]): number {
  return plan.findLastIndex((step) => step.playedExercise !== null);
}

export function planCourse(steps: readonly CourseStep[], options: PlanOptions): PlannedStep[] {
  const plan = steps.map((step) => planStep(step, options));
  const lastPlayedIndex = findLastPlayedIndex(plan);
  // A run has no final rest, so a step skipped at the end removes the rest before it instead of its own.
  return plan.map((step, index) => {
    if (index < lastPlayedIndex) return step;
    return { ...step, restSeconds: index === lastPlayedIndex ? 0 : (steps[index - 1]?.restSeconds ?? 0) };
  });
}

export function listPlayedSteps(plan: readonly PlannedStep[]): CourseStep[] {
  return plan.flatMap(({ playedExercise, seconds, restSeconds }) =>
    playedExercise ? { exerciseId: playedExercise.id, seconds, restSeconds } : [],
  );
}
