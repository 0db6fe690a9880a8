import { isFloorPosture } from '../exercise';
import { getStep, type PlayerOptions, type PlayerState, type PlayerStep } from './playerState';

export const MS_PER_SECOND = 1000;
export const START_COUNTDOWN_MS = 5000;
export const REST_EXTENSION_SECONDS = 15;
export const LONGER_REST_SECONDS = 10;

const MIN_PREPARATION_MS = 5000;
const MIN_FLOOR_TRANSFER_MS = 15_000;
const MIN_SIDE_MS = 5000;

interface StepTiming {
  /** The whole step when it is not unilateral. */
  sideMs: number;
  switchMs: number;
  totalMs: number;
  /** The step is too short to contain its side switch, which then runs in addition to `seconds`. */
  isSwitchExtra: boolean;
}

export function calculateStepTiming({ exercise, seconds }: PlayerStep): StepTiming {
  const stepMs = seconds * MS_PER_SECOND;
  if (!exercise.isUnilateral) return { sideMs: stepMs, switchMs: 0, totalMs: stepMs, isSwitchExtra: false };

  const switchMs = exercise.sideSwitchSeconds * MS_PER_SECOND;
  const isSwitchExtra = (stepMs - switchMs) / 2 < MIN_SIDE_MS;
  const totalMs = isSwitchExtra ? stepMs + switchMs : stepMs;
  return { sideMs: (totalMs - switchMs) / 2, switchMs, totalMs, isSwitchExtra };
}

function getLongerRestMs(options: PlayerOptions): number {
  return options.hasLongerRests ? LONGER_REST_SECONDS * MS_PER_SECOND : 0;
}

export function calculateRestMs(step: PlayerStep, options: PlayerOptions): number {
  return step.restSeconds === 0 ? 0 : step.restSeconds * MS_PER_SECOND + getLongerRestMs(options);
}

/** The least time that must precede the current step, however it is reached. */
export function calculatePreparationMs(state: PlayerState): number {
  const { exercise } = getStep(state);
  if (isFloorPosture(exercise.posture) !== isFloorPosture(state.posture)) {
    return MIN_FLOOR_TRANSFER_MS + getLongerRestMs(state.options);
  }
  const hasUndismissedCautions = !state.options.dismissedCautionIds.has(exercise.id);
  return hasUndismissedCautions || exercise.posture !== state.posture ? MIN_PREPARATION_MS : 0;
}

/** The countdown that makes up what the current rest lacks, or 0 when the step follows the rest directly. */
export function calculateCountdownAfterRestMs(state: PlayerState): number {
  return Math.max(0, calculatePreparationMs(state) - state.phase.durationMs);
}

/** The position within the current step, side switch included. */
export function calculateStepElapsedMs(state: PlayerState): number {
  const { sideMs, switchMs } = calculateStepTiming(getStep(state));
  const { phase } = state;
  const phaseElapsedMs = phase.durationMs - state.remainingMs;
  if (phase.kind === 'switching') return sideMs + phaseElapsedMs;
  if (phase.kind === 'playing') return (phase.isSecondSide ? sideMs + switchMs : 0) + phaseElapsedMs;
  return 0;
}

/** Rounds up, so that a clock shows 1 until the time is over. */
export function toClockSeconds(durationMs: number): number {
  return Math.ceil(durationMs / MS_PER_SECOND);
}
