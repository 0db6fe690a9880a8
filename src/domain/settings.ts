import type { Language } from './language';
import type { MovementFlag } from './taxonomy';

export interface Settings {
  language: Language;
  wifiOnly: boolean;
  skipBlockedInCourses: boolean;
  /** Silences voice and tones without changing their own switches. */
  isMuted: boolean;
  isVoiceEnabled: boolean;
  areTonesEnabled: boolean;
  isVibrationEnabled: boolean;
  hasLongerRests: boolean;
  avoidedMovementFlags: readonly MovementFlag[];
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    wifiOnly: true,
    skipBlockedInCourses: true,
    isMuted: false,
    isVoiceEnabled: true,
    areTonesEnabled: true,
    isVibrationEnabled: true,
    hasLongerRests: false,
    avoidedMovementFlags: [],
  };
}
