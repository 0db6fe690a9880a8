import {
  applyInput,
  applyInputs,
  createPlayerStep,
  PAUSE,
  type PlayerInput,
  startSteps,
} from '../../../test/playerStates';
import { deriveCue } from './cues';
import type { PlayerState } from './playerState';

const TWO_STEPS = [createPlayerStep('a'), createPlayerStep('b')];

/** Ticks once a second to the end, and lists each cue with its time. */
function listCues(initialState: PlayerState): string[] {
  const cues = [`0 ${deriveCue(null, initialState)?.kind}`];
  for (let state = initialState; state.phase.kind !== 'complete';) {
    const previous = state;
    state = applyInput(previous, 1);
    const cue = deriveCue(previous, state);
    if (cue) cues.push(`${state.updatedAtMs / 1000} ${cue.kind}`);
  }
  return cues;
}

function deriveLastCue(earlierInputs: PlayerInput[], lastInput: PlayerInput) {
  const previous = applyInputs(startSteps(TWO_STEPS), earlierInputs);
  return deriveCue(previous, applyInput(previous, lastInput));
}

test('every start and side switch is counted in and cued', () => {
  const steps = [createPlayerStep('a', { seconds: 24, isUnilateral: true, sideSwitchSeconds: 4 })];
  expect(listCues(startSteps(steps)).join(', ')).toBe(
    '0 getReady, 2 count, 3 count, 4 count, 5 start, 15 switchSides, 16 count, 17 count, 18 count, 19 secondSide, 29 finish',
  );
});

test('a rest and the countdown that completes it are announced and counted once', () => {
  const steps = [createPlayerStep('a'), createPlayerStep('b', { posture: 'supine' })];
  expect(listCues(startSteps(steps)).slice(5, -1)).toEqual(['35 rest', '47 count', '48 count', '49 count', '50 start']);
});

test('a step that follows without a rest is counted in by the one before it', () => {
  const steps = [createPlayerStep('a', { restSeconds: 0 }), createPlayerStep('b')];
  expect(listCues(startSteps(steps)).slice(5, -1)).toEqual(['32 count', '33 count', '34 count', '35 start']);
});

test('a step reached by Skip is marked as not announced', () => {
  expect(deriveLastCue([10], 'skip')).toMatchObject({ kind: 'start', exercise: { id: 'b' }, wasAnnounced: false });
});

test('a tick that crosses a whole rest cues only the step after it', () => {
  expect(deriveLastCue([34], 12)).toMatchObject({ kind: 'start', exercise: { id: 'b' }, wasAnnounced: false });
});

test('resuming within a step does not repeat its start', () => {
  expect(deriveLastCue([10, PAUSE], 'resume')).toEqual({ kind: 'resume' });
});

test('resuming after a Skip while paused gives the start of the new step', () => {
  expect(deriveLastCue([10, PAUSE, 'skip'], 'resume')).toMatchObject({ kind: 'start', exercise: { id: 'b' } });
});

test('resuming in a rest says again what is next', () => {
  expect(deriveLastCue([36, PAUSE], 'resume')).toMatchObject({ kind: 'rest', exercise: { id: 'b' } });
});
