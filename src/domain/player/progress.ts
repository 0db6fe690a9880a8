import type { CourseStep } from '../course';
import type { ExerciseLookup } from '../exercise';
import { getStep, type PlayerState, type PlayerStep, type RunProgress } from './playerState';
import { calculateRestMs, calculateStepElapsedMs, calculateStepTiming, MS_PER_SECOND, toClockSeconds } from './timing';

/** An unfinished run with less movement than this leaves no record. */
const MIN_RECORDED_SECONDS = 10;

/** Returns null when the catalogue has none of the exercises. */
export function createRunProgress(
  courseSteps: readonly CourseStep[],
  findExercise: ExerciseLookup,
): RunProgress | null {
  const steps = courseSteps.flatMap(({ exerciseId, seconds, restSeconds }) => {
    const exercise = findExercise(exerciseId);
    return exercise ? [{ exercise, seconds, restSeconds, isBlocked: false }] : [];
  });
  return steps.length === 0 ? null : { steps, stepIndex: 0, completedMs: 0, doneStepIndexes: [] };
}

export function toCourseStep({ exercise, seconds, restSeconds }: PlayerStep): CourseStep {
  return { exerciseId: exercise.id, seconds, restSeconds };
}

export function listUnblockedSteps(steps: readonly PlayerStep[]): PlayerStep[] {
  return steps.filter((step) => !step.isBlocked);
}

/** The current step and the unblocked steps after it. */
export function listRemainingSteps({ steps, stepIndex }: RunProgress): PlayerStep[] {
  return listUnblockedSteps(steps.slice(stepIndex));
}

/** The one-based position of the current step among the unblocked steps. */
export function getStepNumber({ steps, stepIndex }: RunProgress): number {
  return listUnblockedSteps(steps.slice(0, stepIndex)).length + 1;
}

export function countDoneSteps({ steps, doneStepIndexes }: RunProgress): number {
  return steps.filter((step, index) => !step.isBlocked && doneStepIndexes.includes(index)).length;
}

/** From 0 before the current step starts to 1 at its end. */
export function calculateStepFraction(state: PlayerState): number {
  return calculateStepElapsedMs(state) / calculateStepTiming(getStep(state)).totalMs;
}

/** Steps and rests up to the end of the run. Countdowns are outside it, as they are outside a course's total. */
export function calculateRunRemainingSeconds(state: PlayerState): number {
  if (state.phase.kind === 'complete') return 0;
  const steps = listRemainingSteps(state);
  const stepsMs = steps.reduce((sum, step) => sum + calculateStepTiming(step).totalMs, 0);
  const restsMs = steps.slice(0, -1).reduce((sum, step) => sum + calculateRestMs(step, state.options), 0);
  const currentRestMs = state.phase.kind === 'resting' ? state.remainingMs : 0;
  return toClockSeconds(currentRestMs + stepsMs + restsMs - calculateStepElapsedMs(state));
}

export function getCompletedSeconds({ completedMs }: RunProgress): number {
  return Math.round(completedMs / MS_PER_SECOND);
}

export function shouldRecordRun(state: PlayerState): boolean {
  return state.phase.kind === 'complete' || state.completedMs >= MIN_RECORDED_SECONDS * MS_PER_SECOND;
}
