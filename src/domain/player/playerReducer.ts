import type { Exercise } from '../exercise';
import { advanceTime, completeRun, goToNextStep, goToStep, playStep, playStepAfterCountdown } from './phases';
import {
  findPreviousStepIndex,
  FIRST_PHASE_ID,
  getStep,
  isBeforeStep,
  type PlayerEvent,
  type PlayerOptions,
  type PlayerState,
  type RunProgress,
} from './playerState';
import {
  calculatePreparationMs,
  calculateStepElapsedMs,
  MS_PER_SECOND,
  REST_EXTENSION_SECONDS,
  START_COUNTDOWN_MS,
} from './timing';

/** From this position in a step, Back restarts it instead of going to the previous one. */
const BACK_RESTARTS_AFTER_MS = 3000;

/** Starts the countdown to `progress.stepIndex`. The user is assumed to be upright, having just tapped Play. */
export function createPlayerState(progress: RunProgress, options: PlayerOptions, nowMs: number): PlayerState {
  const idleState: PlayerState = {
    ...progress,
    options,
    phase: { id: FIRST_PHASE_ID - 1, kind: 'countdown', durationMs: 0, isSecondSide: false },
    remainingMs: 0,
    updatedAtMs: nowMs,
    pauseReason: null,
    posture: 'standing',
    interruptedStepIndex: null,
  };
  return playStepAfterCountdown(idleState, Math.max(START_COUNTDOWN_MS, calculatePreparationMs(idleState)));
}

function goBack(state: PlayerState): PlayerState {
  if (calculateStepElapsedMs(state) >= BACK_RESTARTS_AFTER_MS) return goToStep(state, state.stepIndex);
  return goToStep(state, findPreviousStepIndex(state) ?? state.stepIndex);
}

function extendRest(state: PlayerState): PlayerState {
  if (!isBeforeStep(state.phase)) return state;
  const extensionMs = REST_EXTENSION_SECONDS * MS_PER_SECOND;
  return {
    ...state,
    phase: { ...state.phase, durationMs: state.phase.durationMs + extensionMs },
    remainingMs: state.remainingMs + extensionMs,
  };
}

function replaceExercise(state: PlayerState, exercise: Exercise): PlayerState {
  const steps = state.steps.map((step, index) => (index === state.stepIndex ? { ...step, exercise } : step));
  return goToStep({ ...state, steps }, state.stepIndex);
}

function setBlocked(state: PlayerState, exerciseId: string, isBlocked: boolean): PlayerState {
  const steps = state.steps.map((step) => (step.exercise.id === exerciseId ? { ...step, isBlocked } : step));
  return { ...state, steps };
}

function blockExercise(state: PlayerState, exerciseId: string): PlayerState {
  const blockedState = setBlocked(state, exerciseId, true);
  if (!getStep(blockedState).isBlocked) return blockedState;
  return goToNextStep({ ...blockedState, interruptedStepIndex: state.stepIndex });
}

function unblockExercise(state: PlayerState, exerciseId: string): PlayerState {
  const unblockedState = setBlocked(state, exerciseId, false);
  const stepIndex = state.interruptedStepIndex;
  if (stepIndex === null || state.steps[stepIndex]?.exercise.id !== exerciseId) return unblockedState;
  return goToStep({ ...unblockedState, interruptedStepIndex: null }, stepIndex);
}

function applyEvent(state: PlayerState, event: PlayerEvent): PlayerState {
  switch (event.type) {
    case 'tick':
      return state;
    case 'pause':
      return { ...state, pauseReason: state.pauseReason ?? event.reason };
    case 'resume':
      return { ...state, pauseReason: null };
    case 'skip':
      return isBeforeStep(state.phase) ? playStep(state) : goToNextStep(state);
    case 'back':
      return goBack(state);
    case 'restart':
      return goToStep(state, state.stepIndex);
    case 'done':
      return completeRun(state);
    case 'extendRest':
      return extendRest(state);
    case 'replaceExercise':
      return replaceExercise(state, event.exercise);
    case 'block':
      return blockExercise(state, event.exerciseId);
    case 'unblock':
      return unblockExercise(state, event.exerciseId);
    case 'setOptions':
      return { ...state, options: event.options };
  }
}

/** `nowMs` is monotonic time. A complete run ignores every event. */
export function reducePlayer(state: PlayerState, event: PlayerEvent, nowMs: number): PlayerState {
  const currentState = advanceTime(state, nowMs);
  return currentState.phase.kind === 'complete' ? currentState : applyEvent(currentState, event);
}
