import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/domain/session';
import {
  deleteSessionRow,
  listRecentSessions,
  listSessionsBetween,
  upsertSession,
} from '@/repositories/sessionRepository';
import type { AppServices } from '@/services/appServices';

const RECENT_SOURCE_COUNT = 5;

export interface HistoryState {
  /** The latest session of each of the last five distinct sources, newest first. */
  recentSessions: readonly Session[];
  /** Replaces the session with the same id, if there is one. */
  saveSession: (session: Session) => void;
  deleteSession: (sessionId: string) => void;
  /** Both dates are inclusive. Newest first. Every write replaces the state, which tells a caller to query again. */
  listSessions: (fromLocalDate: string, toLocalDate: string) => Session[];
  reload: () => void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore({ database }: Pick<AppServices, 'database'>): HistoryStore {
  return createStore<HistoryState>((set, get) => ({
    recentSessions: listRecentSessions(database, RECENT_SOURCE_COUNT),

    saveSession: (session) => {
      upsertSession(database, session);
      get().reload();
    },

    deleteSession: (sessionId) => {
      deleteSessionRow(database, sessionId);
      get().reload();
    },

    listSessions: (fromLocalDate, toLocalDate) => listSessionsBetween(database, fromLocalDate, toLocalDate),

    reload: () => set({ recentSessions: listRecentSessions(database, RECENT_SOURCE_COUNT) }),
  }));
}
