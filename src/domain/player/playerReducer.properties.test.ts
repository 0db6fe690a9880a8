import fc from 'fast-check';

import {
  applyInput,
  applyInputs,
  createExercise,
  createPlayerStep,
  describeState,
  PAUSE,
  type PlayerInput,
  startSteps,
} from '../../../test/playerStates';
import { POSTURES } from '../taxonomy';
import { deriveCue } from './cues';
import { getStep, type PlayerState } from './playerState';
import { calculateRunRemainingSeconds } from './progress';

const PARAMETERS = { seed: 20270113, numRuns: 300 };
const EXERCISE_IDS = ['a', 'b', 'c', 'd'];
const LONGER_THAN_ANY_RUN_SECONDS = 100_000;

const exerciseId = fc.constantFrom(...EXERCISE_IDS);
const step = fc
  .record({
    id: exerciseId,
    seconds: fc.integer({ min: 10, max: 90 }),
    restSeconds: fc.constantFrom(0, 1, 5, 20),
    posture: fc.constantFrom(...POSTURES),
    sideSwitchSeconds: fc.constantFrom(0, 4, 10),
  })
  .map(({ id, ...overrides }) => createPlayerStep(id, { ...overrides, isUnilateral: overrides.sideSwitchSeconds > 0 }));
const initialState = fc
  .tuple(
    fc.array(step, { minLength: 1, maxLength: 8 }),
    fc.record({ cautionIds: fc.subarray(EXERCISE_IDS), hasLongerRests: fc.boolean() }),
  )
  .map(([steps, options]) => startSteps(steps, options));
// Eighths of a second are exact in floating point.
const waitSeconds = fc.integer({ min: 0, max: 240 }).map((eighths) => eighths / 8);
const input: fc.Arbitrary<PlayerInput> = fc.oneof(
  { weight: 4, arbitrary: waitSeconds },
  { weight: 4, arbitrary: fc.constantFrom<PlayerInput>('skip', 'back', 'restart', 'resume', 'extendRest', PAUSE) },
  fc.record({ type: fc.constantFrom('block' as const, 'unblock' as const), exerciseId }),
  fc.constant<PlayerInput>({ type: 'replaceExercise', exercise: createExercise('easier', { posture: 'supine' }) }),
);
const inputs = fc.array(input, { maxLength: 60, size: 'max' });

function assertForEveryTransition(check: (previous: PlayerState, state: PlayerState) => void) {
  fc.assert(
    fc.property(initialState, inputs, (firstState, inputList) => {
      inputList.reduce((previous: PlayerState, nextInput) => {
        const state = applyInput(previous, nextInput);
        check(previous, state);
        return state;
      }, firstState);
    }),
    PARAMETERS,
  );
}

test('the remaining time stays within its phase', () => {
  assertForEveryTransition((_previous, state) => {
    expect(state.remainingMs).toBeGreaterThanOrEqual(0);
    expect(state.remainingMs).toBeLessThanOrEqual(state.phase.durationMs);
  });
});

test('the remaining time of the run is never negative', () => {
  assertForEveryTransition((_previous, state) => {
    expect(calculateRunRemainingSeconds(state)).toBeGreaterThanOrEqual(0);
  });
});

test('the step index stays in range and never points to a blocked step', () => {
  assertForEveryTransition((_previous, state) => {
    expect(getStep(state).isBlocked && state.phase.kind !== 'complete').toBe(false);
  });
});

test('the completed time grows, and by no more than the time that passed', () => {
  assertForEveryTransition((previous, state) => {
    const growthMs = state.completedMs - previous.completedMs;
    expect(growthMs).toBeGreaterThanOrEqual(0);
    expect(growthMs).toBeLessThanOrEqual(previous.pauseReason ? 0 : state.updatedAtMs - previous.updatedAtMs);
  });
});

test('a paused run gives no cue', () => {
  assertForEveryTransition((previous, state) => {
    if (state.pauseReason) expect(deriveCue(previous, state)).toBeNull();
  });
});

test('every run completes once it is resumed and gets no further input', () => {
  fc.assert(
    fc.property(initialState, inputs, (state, inputList) => {
      expect(applyInputs(state, [...inputList, 'resume', LONGER_THAN_ANY_RUN_SECONDS]).phase.kind).toBe('complete');
    }),
    PARAMETERS,
  );
});

test('many ticks reach the same state as one late tick', () => {
  fc.assert(
    fc.property(initialState, fc.array(waitSeconds, { maxLength: 30 }), (state, waits) => {
      const afterManyTicks = applyInputs(state, waits);
      const afterOneTick = applyInput(
        state,
        waits.reduce((sum, seconds) => sum + seconds, 0),
      );
      expect(describeState(afterManyTicks)).toBe(describeState(afterOneTick));
      expect(afterManyTicks.completedMs).toBe(afterOneTick.completedMs);
    }),
    PARAMETERS,
  );
});
