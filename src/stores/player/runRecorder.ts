import { createCheckpoint, type RunIdentity } from '@/domain/player/checkpoint';
import type { PlayerState } from '@/domain/player/playerState';
import { getCompletedSeconds, shouldRecordRun } from '@/domain/player/progress';
import type { Session } from '@/domain/session';
import { deleteCheckpoint, writeCheckpoint } from '@/repositories/checkpointRepository';
import type { AppServices } from '@/services/appServices';

import type { HistoryStore } from '../historyStore';

interface RunRecorderOptions {
  services: Pick<AppServices, 'clock' | 'keyValueStorage'>;
  history: HistoryStore;
  onSaveResult: (hasFailed: boolean) => void;
}

/** Stores each run as one `Session` record, rewritten as the run advances, and a checkpoint while it is unfinished. */
export interface RunRecorder {
  recordProgress: (identity: RunIdentity, state: PlayerState) => void;
  /** For a run that is complete or that the user left. */
  recordEnd: (identity: RunIdentity, state: PlayerState) => void;
  saveUnsavedSessions: () => void;
  discardUnsavedSessions: () => void;
}

/** A checkpoint only offers a shortcut after a killed process, so its failure must not interrupt the run. */
function logCheckpointFailure(error: unknown): void {
  console.warn('Writing the player checkpoint failed', error);
}

export function createRunRecorder({ services, history, onSaveResult }: RunRecorderOptions): RunRecorder {
  const unsavedSessions = new Map<string, Session>();

  function saveUnsavedSessions(): void {
    try {
      for (const session of unsavedSessions.values()) {
        history.getState().saveSession(session);
        unsavedSessions.delete(session.id);
      }
      onSaveResult(false);
    } catch {
      onSaveResult(true);
    }
  }

  function recordSession(identity: RunIdentity, state: PlayerState): void {
    if (!shouldRecordRun(state)) return;
    const finished = state.phase.kind === 'complete';
    unsavedSessions.set(identity.id, { ...identity, completedSeconds: getCompletedSeconds(state), finished });
    saveUnsavedSessions();
  }

  return {
    recordProgress: (identity, state) => {
      recordSession(identity, state);
      const checkpoint = createCheckpoint(identity, state, services.clock.getEpochMs());
      writeCheckpoint(services.keyValueStorage, checkpoint).catch(logCheckpointFailure);
    },
    recordEnd: (identity, state) => {
      recordSession(identity, state);
      deleteCheckpoint(services.keyValueStorage).catch(logCheckpointFailure);
    },
    saveUnsavedSessions,
    discardUnsavedSessions: () => {
      unsavedSessions.clear();
      onSaveResult(false);
    },
  };
}
