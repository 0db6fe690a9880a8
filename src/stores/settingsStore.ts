import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectDefaultLanguage } from '@/domain/language';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import type { MovementFlag } from '@/domain/taxonomy';
import type { JsonStorage } from '@/repositories/jsonStorage';
import { readSettings, writeSettings } from '@/repositories/settingsRepository';
import type { AppServices } from '@/services/appServices';

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  setMovementAvoided: (movementFlag: MovementFlag, isAvoided: boolean) => Promise<void>;
  reload: () => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  { deviceLocale }: Pick<AppServices, 'deviceLocale'>,
  jsonStorage: JsonStorage,
): SettingsStore {
  const defaults = createDefaultSettings(selectDefaultLanguage(deviceLocale.languageCodes));

  return createStore<SettingsState>((set, get) => ({
    settings: readSettings(jsonStorage, defaults),

    updateSettings: async (changes) => {
      await writeSettings(jsonStorage, () => changes);
      set({ settings: { ...get().settings, ...changes } });
    },

    setMovementAvoided: async (movementFlag, isAvoided) => {
      await writeSettings(jsonStorage, () => {
        const { avoidedMovementFlags } = readSettings(jsonStorage, defaults);
        const otherFlags = avoidedMovementFlags.filter((flag) => flag !== movementFlag);
        return { avoidedMovementFlags: isAvoided ? [...otherFlags, movementFlag] : otherFlags };
      });
      get().reload();
    },

    reload: () => set({ settings: readSettings(jsonStorage, defaults) }),
  }));
}
