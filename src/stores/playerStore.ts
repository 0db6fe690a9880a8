import { createStore, type StoreApi } from 'zustand/vanilla';

import { findExercise } from '@/catalogue/exercises';
import type { CourseStep } from '@/domain/course';
import { toLocalDate } from '@/domain/localDate';
import { type Checkpoint, isCheckpointExpired, restoreRunProgress, type RunIdentity } from '@/domain/player/checkpoint';
import type { PlayerEvent, RunProgress } from '@/domain/player/playerState';
import { createRunProgress } from '@/domain/player/progress';
import type { RunSource } from '@/domain/session';
import { deleteCheckpoint, readCheckpoint } from '@/repositories/checkpointRepository';
import type { AppServices } from '@/services/appServices';
import type { Clock } from '@/services/clock';

import { getBlockRules } from './blockRules';
import type { DownloadStore } from './downloadStore';
import type { HistoryStore } from './historyStore';
import { type Run, type RunController, startRunController } from './player/runController';
import { createRunRecorder } from './player/runRecorder';
import type { PreferenceStore } from './preferenceStore';
import type { SettingsStore } from './settingsStore';

export interface RunRequest {
  source: RunSource;
  steps: readonly CourseStep[];
}

export interface PlayerStoreState {
  /** The latest run. It stays after it has ended, for the screen's closing transition. Changes on every tick. */
  run: Run | null;
  /** The run that a killed process left unfinished. */
  checkpoint: Checkpoint | null;
  /** A `Session` record is waiting for `retrySave`. */
  hasSaveFailed: boolean;
  /** Whether the device can speak the app's language. Null until it has answered. */
  hasVoice: boolean | null;
  /** Returns false when `steps` has nothing to play. */
  startRun: (request: RunRequest) => boolean;
  /** Returns false when the checkpoint has expired or all its remaining steps are blocked. */
  continueRun: () => boolean;
  dispatch: (event: PlayerEvent) => void;
  /** The user leaves the player. Stores the record of an unfinished run. */
  endRun: () => void;
  /** Stops the run and drops what it has not stored yet. */
  cancelRun: () => void;
  retrySave: () => void;
  discardCheckpoint: () => Promise<void>;
  /** Keeps `hasVoice` and `checkpoint` current. Returns the function that stops it. */
  startMonitoring: () => () => void;
}

export type PlayerStore = StoreApi<PlayerStoreState>;

interface PlayerDependencies {
  settings: SettingsStore;
  preference: PreferenceStore;
  history: HistoryStore;
  download: DownloadStore;
}

function dropIfExpired(checkpoint: Checkpoint | null, clock: Clock): Checkpoint | null {
  return checkpoint && !isCheckpointExpired(checkpoint, clock.getEpochMs()) ? checkpoint : null;
}

function createRunIdentity(source: RunSource, { clock, generateId }: AppServices): RunIdentity {
  const startedAt = clock.getEpochMs();
  return { ...source, id: generateId(), startedAt, localDate: toLocalDate(new Date(startedAt)) };
}

/** While the app is in the background, the user can install a voice and the checkpoint can expire. */
function monitorDevice(store: PlayerStore, services: AppServices, settings: SettingsStore): () => void {
  async function checkVoice(): Promise<void> {
    const { language } = settings.getState().settings;
    const hasVoice = await services.speech.hasVoice(language);
    if (language === settings.getState().settings.language) store.setState({ hasVoice });
  }

  void checkVoice();
  const unsubscribeFunctions = [
    settings.subscribe((current, previous) => {
      if (current.settings.language !== previous.settings.language) void checkVoice();
    }),
    services.appLifecycle.subscribe((isActive) => {
      if (!isActive) return;
      store.setState(({ checkpoint }) => ({ checkpoint: dropIfExpired(checkpoint, services.clock) }));
      void checkVoice();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export async function createPlayerStore(services: AppServices, dependencies: PlayerDependencies): Promise<PlayerStore> {
  const storedCheckpoint = await readCheckpoint(services.keyValueStorage);

  return createStore<PlayerStoreState>((set, get, store) => {
    const { history } = dependencies;
    const recorder = createRunRecorder({ services, history, onSaveResult: (hasSaveFailed) => set({ hasSaveFailed }) });
    let controller: RunController | null = null;

    function stopController(): void {
      controller?.stop();
      controller = null;
    }

    function playRun(identity: RunIdentity, progress: RunProgress | null): boolean {
      if (!progress) return false;
      get().endRun();
      controller = startRunController(identity, progress, {
        ...dependencies,
        services,
        recorder,
        hasVoice: () => get().hasVoice === true,
        onChange: (run) => set({ run, checkpoint: null }),
      });
      return true;
    }

    return {
      run: null,
      checkpoint: dropIfExpired(storedCheckpoint, services.clock),
      hasSaveFailed: false,
      hasVoice: null,

      startRun: ({ source, steps }) =>
        playRun(createRunIdentity(source, services), createRunProgress(steps, findExercise)),

      continueRun: () => {
        const checkpoint = dropIfExpired(get().checkpoint, services.clock);
        set({ checkpoint });
        if (!checkpoint) return false;
        return playRun(checkpoint.identity, restoreRunProgress(checkpoint, getBlockRules(dependencies), findExercise));
      },

      dispatch: (event) => controller?.dispatch(event),

      endRun: () => {
        if (!controller) return;
        controller.dispatch({ type: 'pause', reason: 'user' });
        stopController();
        const { run } = get();
        if (run && run.state.phase.kind !== 'complete') recorder.recordEnd(run.identity, run.state);
      },

      cancelRun: () => {
        stopController();
        recorder.discardUnsavedSessions();
      },

      retrySave: recorder.saveUnsavedSessions,

      discardCheckpoint: async () => {
        await deleteCheckpoint(services.keyValueStorage);
        set({ checkpoint: null });
      },

      startMonitoring: () => monitorDevice(store, services, dependencies.settings),
    };
  });
}
