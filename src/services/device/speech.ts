import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '@/domain/language';

import type { Speech } from '../speech';

/** Android builds `Locale(code)`, which needs a bare code. On iOS a bare `zh` can select a Cantonese voice. */
function getVoiceLanguageCode(language: Language): string {
  return Platform.OS === 'ios' && language === 'zh' ? 'zh-CN' : language;
}

export const deviceSpeech: Speech = {
  // Both platforms silently use the default voice for a missing language, so the caller must check first.
  // Android rejects when its speech engine has no voice list.
  hasVoice: async (language) => {
    const voices = await getAvailableVoicesAsync().catch(() => []);
    return voices.some((voice) => voice.language.split(/[-_]/)[0] === language);
  },
  speak: (text, language, onEnd) => {
    speak(text, {
      language: getVoiceLanguageCode(language),
      // With its own audio session, iOS lowers the user's music during an utterance and restores it afterwards.
      useApplicationAudioSession: false,
      onDone: onEnd,
      onStopped: onEnd,
      onError: onEnd,
    });
  },
  stop: () => void stop(),
};
