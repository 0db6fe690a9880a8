import type { Language } from '@/domain/language';

export interface Speech {
  hasVoice: (language: Language) => Promise<boolean>;
  /** `onEnd` runs when the utterance finishes, fails or is stopped. */
  speak: (text: string, language: Language, onEnd: () => void) => void;
  stop: () => void;
}
