import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from '@/repositories/jsonStorage';
import {
  addDismissedCautionId,
  listExerciseIds,
  readDismissedCautionIds,
  upsertExercisePref,
} from '@/repositories/preferenceRepository';
import type { AppServices } from '@/services/appServices';

interface Preferences {
  /** Newest first. */
  favouriteIds: readonly string[];
  /** Iterates newest first. */
  blockedIds: ReadonlySet<string>;
  dismissedCautionIds: ReadonlySet<string>;
}

export interface PreferenceState extends Preferences {
  setFavourite: (exerciseId: string, isFavourite: boolean) => void;
  setBlocked: (exerciseId: string, isBlocked: boolean) => void;
  dismissCautions: (exerciseId: string) => Promise<void>;
  reload: () => void;
}

export type PreferenceStore = StoreApi<PreferenceState>;

export function createPreferenceStore(
  { database, clock }: Pick<AppServices, 'database' | 'clock'>,
  jsonStorage: JsonStorage,
): PreferenceStore {
  function readPreferences(): Preferences {
    return {
      favouriteIds: listExerciseIds(database, 'favourite'),
      blockedIds: new Set(listExerciseIds(database, 'blocked')),
      dismissedCautionIds: new Set(readDismissedCautionIds(jsonStorage)),
    };
  }

  return createStore<PreferenceState>((set) => ({
    ...readPreferences(),

    setFavourite: (exerciseId, isFavourite) => {
      const favouritedAt = isFavourite ? clock.getEpochMs() : null;
      upsertExercisePref(database, exerciseId, { favourite: isFavourite, favouritedAt });
      set({ favouriteIds: listExerciseIds(database, 'favourite') });
    },

    setBlocked: (exerciseId, isBlocked) => {
      const blockedAt = isBlocked ? clock.getEpochMs() : null;
      upsertExercisePref(database, exerciseId, { blocked: isBlocked, blockedAt });
      set({ blockedIds: new Set(listExerciseIds(database, 'blocked')) });
    },

    dismissCautions: async (exerciseId) => {
      await addDismissedCautionId(jsonStorage, exerciseId);
      set({ dismissedCautionIds: new Set(readDismissedCautionIds(jsonStorage)) });
    },

    reload: () => set(readPreferences()),
  }));
}
