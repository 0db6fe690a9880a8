import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import type { BlockRules } from '@/domain/blocking';
import type { AppServices } from '@/services/appServices';

import type { AppStores } from './createAppStores';
import type { DownloadState } from './downloadStore';
import type { HistoryState } from './historyStore';
import type { MenuState } from './menuStore';
import type { PlayerStoreState } from './playerStore';
import type { PreferenceState } from './preferenceStore';
import type { SearchState } from './searchStore';
import type { SettingsState } from './settingsStore';

const StoresContext = createContext<AppStores | null>(null);

export const StoresProvider = StoresContext.Provider;

export function useAppStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useAppStores was called outside StoresProvider');
  }
  return stores;
}

export function useServices(): AppServices {
  return useAppStores().services;
}

export function useSettingsStore<Selection>(selector: (state: SettingsState) => Selection): Selection {
  return useStore(useAppStores().settings, selector);
}

export function usePreferenceStore<Selection>(selector: (state: PreferenceState) => Selection): Selection {
  return useStore(useAppStores().preference, selector);
}

export function useMenuStore<Selection>(selector: (state: MenuState) => Selection): Selection {
  return useStore(useAppStores().menu, selector);
}

export function useHistoryStore<Selection>(selector: (state: HistoryState) => Selection): Selection {
  return useStore(useAppStores().history, selector);
}

export function useDownloadStore<Selection>(selector: (state: DownloadState) => Selection): Selection {
  return useStore(useAppStores().download, selector);
}

export function usePlayerStore<Selection>(selector: (state: PlayerStoreState) => Selection): Selection {
  return useStore(useAppStores().player, selector);
}

export function useSearchStore<Selection>(selector: (state: SearchState) => Selection): Selection {
  return useStore(useAppStores().search, selector);
}

export function useBlockRules(): BlockRules {
  const blockedExerciseIds = usePreferenceStore((state) => state.blockedIds);
  const avoidedMovementFlags = useSettingsStore((state) => state.settings.avoidedMovementFlags);
  return useMemo(() => ({ blockedExerciseIds, avoidedMovementFlags }), [blockedExerciseIds, avoidedMovementFlags]);
}
