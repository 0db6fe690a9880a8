import { findNextStepIndex, getStep, type Phase, type PlayerState } from './playerState';
import {
  calculateCountdownAfterRestMs,
  calculatePreparationMs,
  calculateRestMs,
  calculateStepElapsedMs,
  calculateStepTiming,
} from './timing';

function enterPhase(state: PlayerState, phase: Omit<Phase, 'id'>): PlayerState {
  return { ...state, phase: { ...phase, id: state.phase.id + 1 }, remainingMs: phase.durationMs };
}

export function completeRun(state: PlayerState): PlayerState {
  return enterPhase({ ...state, pauseReason: null }, { kind: 'complete', durationMs: 0, isSecondSide: false });
}

/** Starts the movement of the current step at once. */
export function playStep(state: PlayerState): PlayerState {
  const { sideMs } = calculateStepTiming(getStep(state));
  return enterPhase(state, { kind: 'playing', durationMs: sideMs, isSecondSide: false });
}

export function playStepAfterCountdown(state: PlayerState, countdownMs: number): PlayerState {
  if (countdownMs === 0) return playStep(state);
  return enterPhase(state, { kind: 'countdown', durationMs: countdownMs, isSecondSide: false });
}

/** Moves to `stepIndex` without a rest, with a countdown when that step needs preparation. */
export function goToStep(state: PlayerState, stepIndex: number): PlayerState {
  const stateAtStep = { ...state, stepIndex };
  return playStepAfterCountdown(stateAtStep, calculatePreparationMs(stateAtStep));
}

export function goToNextStep(state: PlayerState): PlayerState {
  const nextIndex = findNextStepIndex(state);
  return nextIndex === null ? completeRun(state) : goToStep(state, nextIndex);
}

function endStep(state: PlayerState): PlayerState {
  const nextIndex = findNextStepIndex(state);
  const restMs = calculateRestMs(getStep(state), state.options);
  if (nextIndex === null || restMs === 0) return goToNextStep(state);
  return enterPhase({ ...state, stepIndex: nextIndex }, { kind: 'resting', durationMs: restMs, isSecondSide: false });
}

/** Returns the state that follows when the time of the current phase is over. */
export function endPhase(state: PlayerState): PlayerState {
  const step = getStep(state);
  const { sideMs, switchMs } = calculateStepTiming(step);
  switch (state.phase.kind) {
    case 'resting':
      return playStepAfterCountdown(state, calculateCountdownAfterRestMs(state));
    case 'countdown':
      return playStep(state);
    case 'playing':
      return step.exercise.isUnilateral && !state.phase.isSecondSide
        ? enterPhase(state, { kind: 'switching', durationMs: switchMs, isSecondSide: true })
        : endStep(state);
    case 'switching':
      return enterPhase(state, { kind: 'playing', durationMs: sideMs, isSecondSide: true });
    case 'complete':
      return state;
  }
}

/** `elapsedMs` must not exceed `state.remainingMs`. */
function elapseWithinPhase(state: PlayerState, elapsedMs: number): PlayerState {
  const elapsedState = { ...state, remainingMs: state.remainingMs - elapsedMs };
  const step = getStep(state);
  const { totalMs, isSwitchExtra } = calculateStepTiming(step);
  const isExerciseTime = state.phase.kind === 'playing' || (state.phase.kind === 'switching' && !isSwitchExtra);
  if (!isExerciseTime) return elapsedState;

  const isNewlyDone =
    calculateStepElapsedMs(elapsedState) >= totalMs / 2 && !state.doneStepIndexes.includes(state.stepIndex);
  return {
    ...elapsedState,
    completedMs: state.completedMs + elapsedMs,
    posture: step.exercise.posture,
    doneStepIndexes: isNewlyDone ? [...state.doneStepIndexes, state.stepIndex] : state.doneStepIndexes,
  };
}

/** Applies the time since the last event. Time beyond the end of a phase carries over into the next ones. */
export function advanceTime(state: PlayerState, nowMs: number): PlayerState {
  let current = { ...state, updatedAtMs: nowMs };
  let unappliedMs = state.pauseReason === null ? nowMs - state.updatedAtMs : 0;
  while (unappliedMs > 0 && current.phase.kind !== 'complete') {
    const elapsedMs = Math.min(unappliedMs, current.remainingMs);
    unappliedMs -= elapsedMs;
    current = elapseWithinPhase(current, elapsedMs);
    if (current.remainingMs === 0) current = endPhase(current);
  }
  return current;
}
