import type { Exercise } from '@/domain/exercise';
import { createPlayerState, reducePlayer } from '@/domain/player/playerReducer';
import type { PlayerEvent, PlayerState, PlayerStep } from '@/domain/player/playerState';

export function createExercise(id: string, overrides: Partial<Exercise> = {}): Exercise {
  return {
    id,
    category: 'mobility',
    difficulty: 1,
    goalIds: [],
    situationIds: [],
    bodyAreaIds: [],
    defaultSeconds: 30,
    reps: null,
    alternativeIds: [],
    videoId: id,
    lowImpact: true,
    posture: 'standing',
    equipmentIds: [],
    isUnilateral: false,
    sideSwitchSeconds: 0,
    loadFlags: [],
    movementFlags: [],
    ...overrides,
  };
}

type StepOverrides = Partial<Exercise> & { seconds?: number; restSeconds?: number };

/** By default 30 s of a standing exercise, then 10 s of rest. */
export function createPlayerStep(id: string, overrides: StepOverrides = {}): PlayerStep {
  const { seconds = 30, restSeconds = 10, ...exerciseOverrides } = overrides;
  return { exercise: createExercise(id, exerciseOverrides), seconds, restSeconds, isBlocked: false };
}

interface StartOptions {
  /** The exercises whose cautions are not dismissed. */
  cautionIds?: string[];
  hasLongerRests?: boolean;
}

/** Returns the state in the first countdown. */
export function startSteps(steps: PlayerStep[], { cautionIds = [], hasLongerRests = false }: StartOptions = {}) {
  const dismissedCautionIds = new Set(steps.map((step) => step.exercise.id).filter((id) => !cautionIds.includes(id)));
  const progress = { steps, stepIndex: 0, completedMs: 0, doneStepIndexes: [] };
  return createPlayerState(progress, { dismissedCautionIds, hasLongerRests }, 0);
}

/** An event, the type of an event without a payload, or a number of seconds to let pass. */
export type PlayerInput = PlayerEvent | 'skip' | 'back' | 'restart' | 'done' | 'resume' | 'extendRest' | number;

export const PAUSE: PlayerEvent = { type: 'pause', reason: 'user' };

export function applyInput(state: PlayerState, input: PlayerInput): PlayerState {
  if (typeof input === 'number') return reducePlayer(state, { type: 'tick' }, state.updatedAtMs + input * 1000);
  return reducePlayer(state, typeof input === 'string' ? { type: input } : input, state.updatedAtMs);
}

export function applyInputs(state: PlayerState, inputs: readonly PlayerInput[]): PlayerState {
  return inputs.reduce(applyInput, state);
}

/** For example "resting b 10": the phase, the exercise and the seconds left. */
export function describeState({ phase, steps, stepIndex, remainingMs }: PlayerState): string {
  if (phase.kind === 'complete') return 'complete';
  const side = phase.kind === 'playing' && phase.isSecondSide ? ' second side' : '';
  return `${phase.kind} ${steps[stepIndex]?.exercise.id}${side} ${remainingMs / 1000}`;
}

/** Describes the current phase and each one that follows it without further input. */
export function listPhases(state: PlayerState): string[] {
  if (state.phase.kind === 'complete') return ['complete'];
  return [describeState(state), ...listPhases(applyInput(state, state.remainingMs / 1000))];
}
