import type { Cue } from '@/domain/player/cues';
import type { Settings } from '@/domain/settings';
import type { AppServices } from '@/services/appServices';
import type { HapticPattern } from '@/services/haptics';
import type { Tone } from '@/services/tonePlayer';

import { listUtterances } from './listUtterances';
import { createSpeechQueue } from './speechQueue';

const SIGNALS: Record<Cue['kind'], { tone: Tone | null; hapticPattern: HapticPattern }> = {
  getReady: { tone: null, hapticPattern: 'light' },
  count: { tone: 'tick', hapticPattern: 'light' },
  start: { tone: 'start', hapticPattern: 'strong' },
  resume: { tone: 'start', hapticPattern: 'light' },
  switchSides: { tone: 'switch', hapticPattern: 'strong' },
  secondSide: { tone: 'start', hapticPattern: 'strong' },
  rest: { tone: 'rest', hapticPattern: 'strong' },
  finish: { tone: 'finish', hapticPattern: 'success' },
};

/** Outputs cues as tone, vibration and speech. It reports nothing back, so the timer never waits for it. */
export interface CueScheduler {
  play: (cue: Cue, settings: Settings, hasVoice: boolean) => void;
  stopSpeech: () => void;
}

export function isSpeechAllowed(settings: Settings): boolean {
  return settings.isVoiceEnabled && !settings.isMuted;
}

export function createCueScheduler(services: Pick<AppServices, 'speech' | 'tonePlayer' | 'haptics'>): CueScheduler {
  const speechQueue = createSpeechQueue(services.speech);
  return {
    play: (cue, settings, hasVoice) => {
      const { tone, hapticPattern } = SIGNALS[cue.kind];
      if (tone && settings.areTonesEnabled && !settings.isMuted) services.tonePlayer.play(tone);
      if (settings.isVibrationEnabled) services.haptics.vibrate(hapticPattern);
      const utterances = hasVoice && isSpeechAllowed(settings) ? listUtterances(cue, settings.language) : [];
      if (utterances.length > 0) speechQueue.replace(utterances, settings.language);
    },
    stopSpeech: speechQueue.stop,
  };
}
