import type { Exercise } from '../exercise';
import type { Posture } from '../taxonomy';

export interface PlayerStep {
  exercise: Exercise;
  seconds: number;
  restSeconds: number;
  /** A blocked step is never played. It keeps its index so that the block can be undone. */
  isBlocked: boolean;
}

export type PhaseKind = 'countdown' | 'playing' | 'switching' | 'resting' | 'complete';

export const FIRST_PHASE_ID = 1;

export interface Phase {
  /** Differs for every phase of a run, a restarted one included. */
  id: number;
  kind: PhaseKind;
  durationMs: number;
  /** True from the side switch of a unilateral step to the end of that step. */
  isSecondSide: boolean;
}

/** `overlay`: a sheet or dialog covers the player. `cautions`: the run has not started yet. */
export type PauseReason = 'user' | 'interruption' | 'overlay' | 'cautions';

export interface PlayerOptions {
  dismissedCautionIds: ReadonlySet<string>;
  hasLongerRests: boolean;
}

export interface RunProgress {
  steps: readonly PlayerStep[];
  /** The step that is playing, or the one that the rest or countdown leads to. */
  stepIndex: number;
  /** Exercise time really played. */
  completedMs: number;
  /** The steps that were played to their midpoint or further. */
  doneStepIndexes: readonly number[];
}

export interface PlayerState extends RunProgress {
  phase: Phase;
  /** Time left in `phase` at `updatedAtMs`. */
  remainingMs: number;
  /** Monotonic time of the last event. */
  updatedAtMs: number;
  pauseReason: PauseReason | null;
  /** The posture of the last movement that was played. */
  posture: Posture;
  /** The step that the latest block interrupted. Undoing that block returns to it. */
  interruptedStepIndex: number | null;
  options: PlayerOptions;
}

export type PlayerEvent =
  | { type: 'tick' }
  | { type: 'pause'; reason: PauseReason }
  | { type: 'resume' }
  | { type: 'skip' }
  | { type: 'back' }
  | { type: 'restart' }
  | { type: 'done' }
  | { type: 'extendRest' }
  | { type: 'replaceExercise'; exercise: Exercise }
  | { type: 'block'; exerciseId: string }
  | { type: 'unblock'; exerciseId: string }
  | { type: 'setOptions'; options: PlayerOptions };

export function getStep({ steps, stepIndex }: RunProgress): PlayerStep {
  const step = steps[stepIndex];
  if (!step) {
    throw new RangeError(`stepIndex ${stepIndex} is outside the ${steps.length} steps of the run`);
  }
  return step;
}

export function findNextStepIndex({ steps, stepIndex }: RunProgress): number | null {
  const nextIndex = steps.findIndex((step, index) => index > stepIndex && !step.isBlocked);
  return nextIndex === -1 ? null : nextIndex;
}

export function getNextStep(progress: RunProgress): PlayerStep | undefined {
  const nextIndex = findNextStepIndex(progress);
  return nextIndex === null ? undefined : progress.steps[nextIndex];
}

export function findPreviousStepIndex({ steps, stepIndex }: RunProgress): number | null {
  const previousIndex = steps.findLastIndex((step, index) => index < stepIndex && !step.isBlocked);
  return previousIndex === -1 ? null : previousIndex;
}

/** True for the phases that precede a step. */
export function isBeforeStep(phase: Phase): boolean {
  return phase.kind === 'countdown' || phase.kind === 'resting';
}
