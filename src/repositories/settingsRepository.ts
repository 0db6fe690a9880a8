import { isLanguage } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { MOVEMENT_FLAGS } from '@/domain/taxonomy';

import type { JsonStorage } from './jsonStorage';

type UncheckedSettings = Partial<Record<keyof Settings, unknown>>;

function readStoredSettings(jsonStorage: JsonStorage): UncheckedSettings {
  const value = jsonStorage.get('settings');
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? value : {};
}

/** Checks each setting separately, so a missing or damaged one takes its default and the others keep their values. */
export function readSettings(jsonStorage: JsonStorage, defaults: Settings): Settings {
  const stored = readStoredSettings(jsonStorage);
  const storedFlags = stored.avoidedMovementFlags;

  function readBoolean(name: Exclude<keyof Settings, 'language' | 'avoidedMovementFlags'>): boolean {
    const value = stored[name];
    return typeof value === 'boolean' ? value : defaults[name];
  }

  return {
    language: isLanguage(stored.language) ? stored.language : defaults.language,
    wifiOnly: readBoolean('wifiOnly'),
    skipBlockedInCourses: readBoolean('skipBlockedInCourses'),
    isMuted: readBoolean('isMuted'),
    isVoiceEnabled: readBoolean('isVoiceEnabled'),
    areTonesEnabled: readBoolean('areTonesEnabled'),
    isVibrationEnabled: readBoolean('isVibrationEnabled'),
    hasLongerRests: readBoolean('hasLongerRests'),
    avoidedMovementFlags: Array.isArray(storedFlags)
      ? MOVEMENT_FLAGS.filter((flag) => storedFlags.includes(flag))
      : defaults.avoidedMovementFlags,
  };
}

/** Stores only the changed settings, so the language follows the device until the user chooses one. */
export function writeSettings(jsonStorage: JsonStorage, getChanges: () => Partial<Settings>): Promise<void> {
  return jsonStorage.update('settings', () => ({ ...readStoredSettings(jsonStorage), ...getChanges() }));
}
