import type { RunIdentity } from '@/domain/player/checkpoint';
import { createPlayerState, reducePlayer } from '@/domain/player/playerReducer';
import {
  getStep,
  type PlayerEvent,
  type PlayerOptions,
  type PlayerState,
  type RunProgress,
} from '@/domain/player/playerState';
import { listRemainingSteps } from '@/domain/player/progress';
import type { AppServices } from '@/services/appServices';

import type { DownloadStore } from '../downloadStore';
import type { PreferenceStore } from '../preferenceStore';
import type { SettingsStore } from '../settingsStore';
import { createCueScheduler, isSpeechAllowed } from './cueScheduler';
import { createRunEngine } from './runEngine';
import type { RunRecorder } from './runRecorder';

/** Storage is synchronous, so the write for a step change waits until the new step has been drawn. */
const STEP_RECORD_DELAY_MS = 300;

export interface Run {
  identity: RunIdentity;
  state: PlayerState;
}

export interface RunEnvironment {
  services: AppServices;
  settings: SettingsStore;
  preference: PreferenceStore;
  recorder: RunRecorder;
  download: DownloadStore;
  hasVoice: () => boolean;
  onChange: (run: Run) => void;
}

export interface RunController {
  dispatch: (event: PlayerEvent) => void;
  /** Stops the timer, the speech and the subscriptions. Stores nothing. */
  stop: () => void;
}

function getPlayerOptions({ settings, preference }: RunEnvironment): PlayerOptions {
  return {
    dismissedCautionIds: preference.getState().dismissedCautionIds,
    hasLongerRests: settings.getState().settings.hasLongerRests,
  };
}

/** A single exercise waits behind its undismissed cautions. A course or menu shows them without stopping. */
function createInitialState(identity: RunIdentity, progress: RunProgress, environment: RunEnvironment): PlayerState {
  const options = getPlayerOptions(environment);
  const nowMs = environment.services.clock.getMonotonicMs();
  const state = createPlayerState(progress, options, nowMs);
  const needsCautions =
    identity.sourceType === 'exercise' && !options.dismissedCautionIds.has(getStep(state).exercise.id);
  return needsCautions ? reducePlayer(state, { type: 'pause', reason: 'cautions' }, nowMs) : state;
}

/** Turns changes of the app's state into player events. Returns the functions that unsubscribe. */
function forwardEvents(environment: RunEnvironment, dispatch: (event: PlayerEvent) => void): (() => void)[] {
  const updateOptions = (): void => dispatch({ type: 'setOptions', options: getPlayerOptions(environment) });
  return [
    environment.services.appLifecycle.subscribe((isActive) => {
      if (!isActive) dispatch({ type: 'pause', reason: 'interruption' });
    }),
    environment.settings.subscribe(updateOptions),
    environment.preference.subscribe(({ blockedIds }, previous) => {
      updateOptions();
      for (const exerciseId of blockedIds) {
        if (!previous.blockedIds.has(exerciseId)) dispatch({ type: 'block', exerciseId });
      }
      for (const exerciseId of previous.blockedIds) {
        if (!blockedIds.has(exerciseId)) dispatch({ type: 'unblock', exerciseId });
      }
    }),
  ];
}

function hasStepChanged(previous: PlayerState | null, state: PlayerState): boolean {
  return previous?.stepIndex !== state.stepIndex || previous.steps !== state.steps;
}

/** Starts one run and connects it to the cues, the record, the downloads and the rest of the app. */
export function startRunController(
  identity: RunIdentity,
  progress: RunProgress,
  environment: RunEnvironment,
): RunController {
  const { services, settings, recorder, download } = environment;
  const cueScheduler = createCueScheduler(services);
  let recordTimer: ReturnType<typeof setTimeout> | undefined;

  function recordChange(state: PlayerState, previous: PlayerState | null): void {
    const isComplete = state.phase.kind === 'complete';
    const hasJustPaused = state.pauseReason !== null && !previous?.pauseReason;
    if (!isComplete && !hasJustPaused && !hasStepChanged(previous, state)) return;

    clearTimeout(recordTimer);
    if (isComplete) recorder.recordEnd(identity, state);
    else if (hasJustPaused) recorder.recordProgress(identity, state);
    else recordTimer = setTimeout(() => recorder.recordProgress(identity, state), STEP_RECORD_DELAY_MS);
  }

  const engine = createRunEngine(createInitialState(identity, progress, environment), {
    clock: services.clock,
    playCue: (cue) => cueScheduler.play(cue, settings.getState().settings, environment.hasVoice()),
    stopSpeech: cueScheduler.stopSpeech,
    onChange: (state, previous) => {
      environment.onChange({ identity, state });
      recordChange(state, previous);
      if (previous?.steps !== state.steps) {
        download.getState().requestVideos(listRemainingSteps(state).map((step) => step.exercise.videoId));
      }
    },
  });

  const unsubscribeFunctions = [
    ...forwardEvents(environment, engine.dispatch),
    settings.subscribe((current) => {
      if (!isSpeechAllowed(current.settings)) cueScheduler.stopSpeech();
    }),
  ];
  engine.start();

  return {
    dispatch: engine.dispatch,
    stop: () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(recordTimer);
      engine.stop();
    },
  };
}
