import type { Exercise } from '../exercise';
import { endPhase } from './phases';
import { getStep, isBeforeStep, type PlayerState } from './playerState';
import { toClockSeconds } from './timing';

const COUNTED_SECONDS = 3;

export type Cue =
  | { kind: 'getReady' | 'rest'; exercise: Exercise }
  | {
      kind: 'start';
      exercise: Exercise;
      /** A rest or countdown has already named the exercise. */
      wasAnnounced: boolean;
      hasUndismissedCautions: boolean;
    }
  | { kind: 'secondSide'; exercise: Exercise }
  | { kind: 'count' | 'switchSides' | 'resume' | 'finish' };

function createMovementCue(previous: PlayerState | null, state: PlayerState): Cue {
  const { exercise } = getStep(state);
  if (state.remainingMs < state.phase.durationMs && previous?.phase.id === state.phase.id) return { kind: 'resume' };
  if (state.phase.isSecondSide) return { kind: 'secondSide', exercise };
  return {
    kind: 'start',
    exercise,
    wasAnnounced: previous !== null && isBeforeStep(previous.phase) && getStep(previous).exercise === exercise,
    hasUndismissedCautions: !state.options.dismissedCautionIds.has(exercise.id),
  };
}

function createPhaseCue(previous: PlayerState | null, state: PlayerState): Cue | null {
  const { exercise } = getStep(state);
  switch (state.phase.kind) {
    case 'resting':
      return { kind: 'rest', exercise };
    case 'countdown': {
      const continuesRest = previous?.phase.kind === 'resting' && getStep(previous).exercise === exercise;
      return continuesRest ? null : { kind: 'getReady', exercise };
    }
    case 'playing':
      return createMovementCue(previous, state);
    case 'switching':
      return { kind: 'switchSides' };
    case 'complete':
      return { kind: 'finish' };
  }
}

/** The last seconds before a movement starts are counted. */
function createCountCue(previous: PlayerState, state: PlayerState): Cue | null {
  const seconds = toClockSeconds(state.remainingMs);
  const isCounted = seconds <= COUNTED_SECONDS && seconds < toClockSeconds(previous.remainingMs);
  return isCounted && endPhase(state).phase.kind === 'playing' ? { kind: 'count' } : null;
}

/**
 * Returns the cue for one transition; `previous` is null at the start of a run.
 * A transition that crosses several phases cues only the last, so that late ticks never pile cues up.
 */
export function deriveCue(previous: PlayerState | null, state: PlayerState): Cue | null {
  if (state.pauseReason !== null) return null;
  const isSamePhaseRunning = previous?.phase.id === state.phase.id && previous.pauseReason === null;
  return isSamePhaseRunning ? createCountCue(previous, state) : createPhaseCue(previous, state);
}
