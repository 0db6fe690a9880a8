import { type BlockRules, isBlocked } from '../blocking';
import type { CourseStep } from '../course';
import type { ExerciseLookup } from '../exercise';
import type { Session } from '../session';
import type { RunProgress } from './playerState';
import { toCourseStep } from './progress';

const CHECKPOINT_LIFETIME_MS = 12 * 60 * 60 * 1000;

/** The fields of a run's record that are fixed when the run starts. */
export type RunIdentity = Omit<Session, 'completedSeconds' | 'finished'>;

interface CheckpointStep extends CourseStep {
  isDone: boolean;
}

/** What is needed to continue a run after the process was killed. */
export interface Checkpoint {
  identity: RunIdentity;
  steps: CheckpointStep[];
  stepIndex: number;
  completedMs: number;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

export function createCheckpoint(identity: RunIdentity, progress: RunProgress, savedAt: number): Checkpoint {
  const { stepIndex, completedMs, doneStepIndexes } = progress;
  const steps = progress.steps.map((step, index) => ({
    ...toCourseStep(step),
    isDone: doneStepIndexes.includes(index),
  }));
  return { identity, steps, stepIndex, completedMs, savedAt };
}

export function isCheckpointExpired(checkpoint: Checkpoint, epochMs: number): boolean {
  return epochMs - checkpoint.savedAt > CHECKPOINT_LIFETIME_MS;
}

/** Applies the current `rules`. Returns null when no step is left to play. */
export function restoreRunProgress(
  checkpoint: Checkpoint,
  rules: BlockRules,
  findExercise: ExerciseLookup,
): RunProgress | null {
  const entries = checkpoint.steps.flatMap(({ exerciseId, seconds, restSeconds, isDone }, storedIndex) => {
    const exercise = findExercise(exerciseId);
    if (!exercise || isBlocked(exercise, rules)) return [];
    return [{ step: { exercise, seconds, restSeconds, isBlocked: false }, isDone, storedIndex }];
  });
  const stepIndex = entries.findIndex((entry) => entry.storedIndex >= checkpoint.stepIndex);
  if (stepIndex === -1) return null;
  return {
    steps: entries.map((entry) => entry.step),
    stepIndex,
    completedMs: checkpoint.completedMs,
    doneStepIndexes: entries.flatMap((entry, index) => (entry.isDone ? [index] : [])),
  };
}
