import type { Language } from '@/domain/language';
import type { Speech } from '@/services/speech';

/** How long a `high` utterance may run into the next phase. Also covers an engine that never reports the end. */
const MAX_OVERRUN_MS = 4000;

export interface Utterance {
  text: string;
  /**
   * `high` finishes even when its phase ends. `normal` is stopped by the next phase.
   * `low` is useful only on time, so it is dropped when another utterance is still being spoken.
   */
  priority: 'high' | 'normal' | 'low';
}

/** Hands the speech engine one utterance at a time, because the engine's own queue can only grow. */
export interface SpeechQueue {
  /** Discards the utterances that are still waiting. */
  replace: (utterances: readonly Utterance[], language: Language) => void;
  stop: () => void;
}

export function createSpeechQueue(speech: Speech): SpeechQueue {
  let current: Utterance | undefined;
  let waiting: Utterance[] = [];
  let waitingLanguage: Language;
  let overrunTimer: ReturnType<typeof setTimeout> | undefined;

  function speakNext(): void {
    clearTimeout(overrunTimer);
    const utterance = waiting.shift();
    current = utterance;
    if (!utterance) return;
    speech.speak(utterance.text, waitingLanguage, () => {
      // A stopped utterance reports its end after its successor has started.
      if (current === utterance) speakNext();
    });
  }

  function skipCurrent(): void {
    if (current) {
      current = undefined;
      speech.stop();
    }
    speakNext();
  }

  return {
    replace: (utterances, language) => {
      waitingLanguage = language;
      if (current?.priority === 'high') {
        waiting = utterances.filter((utterance) => utterance.priority !== 'low');
        clearTimeout(overrunTimer);
        overrunTimer = setTimeout(skipCurrent, MAX_OVERRUN_MS);
      } else {
        waiting = [...utterances];
        skipCurrent();
      }
    },
    stop: () => {
      waiting = [];
      skipCurrent();
    },
  };
}
