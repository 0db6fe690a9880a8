import { type Cue, deriveCue } from '@/domain/player/cues';
import { reducePlayer } from '@/domain/player/playerReducer';
import type { PlayerEvent, PlayerState } from '@/domain/player/playerState';
import { MS_PER_SECOND } from '@/domain/player/timing';
import type { Clock } from '@/services/clock';

interface RunEngineOptions {
  clock: Clock;
  onChange: (state: PlayerState, previous: PlayerState | null) => void;
  playCue: (cue: Cue) => void;
  stopSpeech: () => void;
}

/** Drives the reducer of one run with the clock. */
export interface RunEngine {
  start: () => void;
  dispatch: (event: PlayerEvent) => void;
  stop: () => void;
}

/** The time until the displayed second changes, which is also when a phase ends. */
function calculateTickDelayMs({ remainingMs }: PlayerState): number {
  return Math.ceil(remainingMs % MS_PER_SECOND) || MS_PER_SECOND;
}

/** A phase that ends by itself lets an important utterance finish. A pause or a jump does not. */
function interruptsSpeech(event: PlayerEvent, previous: PlayerState, state: PlayerState): boolean {
  return state.pauseReason !== null || (event.type !== 'tick' && state.phase.id !== previous.phase.id);
}

export function createRunEngine(initialState: PlayerState, options: RunEngineOptions): RunEngine {
  let state = initialState;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState(previous: PlayerState | null): void {
    clearTimeout(tickTimer);
    if (state.pauseReason === null && state.phase.kind !== 'complete') {
      tickTimer = setTimeout(() => dispatch({ type: 'tick' }), calculateTickDelayMs(state));
    }
    const cue = deriveCue(previous, state);
    if (cue) options.playCue(cue);
    options.onChange(state, previous);
  }

  function dispatch(event: PlayerEvent): void {
    if (state.phase.kind === 'complete') return;
    const previous = state;
    state = reducePlayer(previous, event, options.clock.getMonotonicMs());
    if (interruptsSpeech(event, previous, state)) options.stopSpeech();
    publishState(previous);
  }

  return {
    start: () => publishState(null),
    dispatch,
    stop: () => {
      clearTimeout(tickTimer);
      options.stopSpeech();
    },
  };
}
