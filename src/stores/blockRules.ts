import type { BlockRules } from '@/domain/blocking';

import type { PreferenceStore } from './preferenceStore';
import type { SettingsStore } from './settingsStore';

/** Returns the current rules, for code outside React. Components use `useBlockRules`. */
export function getBlockRules(stores: { settings: SettingsStore; preference: PreferenceStore }): BlockRules {
  return {
    blockedExerciseIds: stores.preference.getState().blockedIds,
    avoidedMovementFlags: stores.settings.getState().settings.avoidedMovementFlags,
  };
}
