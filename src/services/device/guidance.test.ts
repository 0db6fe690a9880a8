import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { getAvailableVoicesAsync, speak, type Voice } from 'expo-speech';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { deviceAppLifecycle } from './appLifecycle';
import { deviceHaptics } from './haptics';
import { deviceSpeech } from './speech';
import { createDeviceTonePlayer } from './tonePlayer';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('speech', () => {
  const getSpeechOptions = () => jest.mocked(speak).mock.lastCall?.[1];

  test.each([
    [['en-US', 'ja-JP'], true],
    [['ja'], true],
    [['en-US', 'jam-JM'], false],
    [[], false],
  ])('the voices %j include Japanese: %s', async (languages, expected) => {
    jest.mocked(getAvailableVoicesAsync).mockResolvedValue(languages.map((language) => ({ language }) as Voice));
    expect(await deviceSpeech.hasVoice('ja')).toBe(expected);
  });

  test('an engine that cannot list its voices has none', async () => {
    jest.mocked(getAvailableVoicesAsync).mockRejectedValue(new Error('Unable to get voices'));
    expect(await deviceSpeech.hasVoice('en')).toBe(false);
  });

  test('Chinese is requested as Mandarin on iOS and by its bare code on Android', () => {
    deviceSpeech.speak('开始', 'zh', jest.fn());
    expect(getSpeechOptions()?.language).toBe(Platform.OS === 'ios' ? 'zh-CN' : 'zh');
  });

  test("the system's audio session is used, which restores the user's music after each cue", () => {
    deviceSpeech.speak('Begin.', 'en', jest.fn());
    expect(getSpeechOptions()?.useApplicationAudioSession).toBe(false);
  });

  test.each(['onDone', 'onStopped', 'onError'] as const)('%s ends the utterance', (callbackName) => {
    const onEnd = jest.fn();
    deviceSpeech.speak('Begin.', 'en', onEnd);
    (getSpeechOptions()?.[callbackName] as () => void)();
    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

describe('tones', () => {
  /** As on a phone, a player that has finished is silent until it is rewound. */
  function mockAudioPlayer() {
    const audioPlayer = {
      isAtEnd: false,
      audibleCount: 0,
      seekTo: async () => void (audioPlayer.isAtEnd = false),
      play() {
        if (!audioPlayer.isAtEnd) audioPlayer.audibleCount += 1;
        audioPlayer.isAtEnd = true;
      },
    };
    jest.mocked(createAudioPlayer).mockReturnValue(audioPlayer as never);
    return audioPlayer;
  }

  async function playTicks(tickCount: number) {
    const tonePlayer = createDeviceTonePlayer();
    for (let index = 0; index < tickCount; index += 1) {
      tonePlayer.play('tick');
      await new Promise((resolve) => setTimeout(resolve));
    }
  }

  test("they mix with the user's music and sound in silent mode", async () => {
    mockAudioPlayer();
    await playTicks(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  });

  test('they leave the audio session active for the video', async () => {
    mockAudioPlayer();
    await playTicks(1);
    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  });

  test('a repeated tone is audible each time, from one player', async () => {
    const audioPlayer = mockAudioPlayer();
    await playTicks(3);
    expect(audioPlayer.audibleCount).toBe(3);
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('a refused audio session is logged, not thrown', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(mockAudioPlayer(), 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    await playTicks(1);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('"tick"'), expect.any(Error));
  });
});

test.each([
  ['light', impactAsync, 'light'],
  ['strong', impactAsync, 'heavy'],
  ['success', notificationAsync, 'success'],
] as const)('the haptic pattern %s uses its system feedback', (pattern, feedback, expected) => {
  deviceHaptics.vibrate(pattern);
  expect(feedback).toHaveBeenCalledWith(expected);
});

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s is reported as active: %s', (status, expected) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
  expect(listener).toHaveBeenCalledWith(expected);
});
