import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import finishSound from '../../../assets/sounds/finish.wav';
import restSound from '../../../assets/sounds/rest.wav';
import startSound from '../../../assets/sounds/start.wav';
import switchSound from '../../../assets/sounds/switch.wav';
import tickSound from '../../../assets/sounds/tick.wav';
import type { Tone, TonePlayer } from '../tonePlayer';

const SOUNDS: Record<Tone, number> = {
  tick: tickSound,
  start: startSound,
  switch: switchSound,
  rest: restSound,
  finish: finishSound,
};

export function createDeviceTonePlayer(): TonePlayer {
  const audioPlayers = new Map<Tone, AudioPlayer>();

  async function playTone(tone: Tone): Promise<void> {
    if (audioPlayers.size === 0) {
      // Without this mode, Android takes audio focus for each tone, which pauses the user's music.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    }
    // Without `keepAudioSessionActive`, iOS deactivates the session that the video shares after each tone.
    const audioPlayer = audioPlayers.get(tone) ?? createAudioPlayer(SOUNDS[tone], { keepAudioSessionActive: true });
    audioPlayers.set(tone, audioPlayer);
    // A player that has finished stays at its end.
    await audioPlayer.seekTo(0);
    audioPlayer.play();
  }

  return {
    play: (tone) => {
      // iOS refuses to activate the audio session during a call.
      playTone(tone).catch((error: unknown) => console.warn(`Playback of tone "${tone}" failed`, error));
    },
  };
}
