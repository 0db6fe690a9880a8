import type { Difficulty, ThemeId, TimeOfDay } from './taxonomy';

export interface CourseStep {
  exerciseId: string;
  seconds: number;
  restSeconds: number;
}

export interface CourseDefinition {
  id: string;
  theme: ThemeId;
  timesOfDay: readonly TimeOfDay[];
  coverExerciseId: string;
  steps: readonly CourseStep[];
}

export interface Course extends CourseDefinition {
  totalSeconds: number;
  /** The difficulty of the hardest step. */
  difficulty: Difficulty;
}

export interface CourseText {
  title: string;
  description: string;
}

/** Sums `seconds` and `restSeconds` over `steps`, without the rest after the last step. */
export function calculateTotalSeconds(steps: readonly CourseStep[]): number {
  const secondsWithFinalRest = steps.reduce((sum, step) => sum + step.seconds + step.restSeconds, 0);
  return secondsWithFinalRest - (steps.at(-1)?.restSeconds ?? 0);
}
