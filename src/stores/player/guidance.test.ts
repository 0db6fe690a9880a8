import { getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';
import { getTranslator } from '@/i18n/translator';

import { advanceSeconds, launchPlayer, SHORT_COURSE } from '../../../test/playerHarness';

const { getExerciseText } = getCatalogueReader('en');
const WHOLE_COURSE_SECONDS = 200;

function createSteps(...exerciseIds: string[]) {
  return exerciseIds.map((exerciseId) => ({ exerciseId, seconds: 30, restSeconds: 5 }));
}

afterEach(() => jest.clearAllTimers());

describe('the voice', () => {
  test('says what is next with its position and support, then the start and the cautions', async () => {
    const { startCourse, listSpokenTexts } = await launchPlayer();
    const { name, cautions } = getExerciseText('wall-push-up');
    startCourse(createSteps('wall-push-up'));
    await advanceSeconds(10);
    expect(listSpokenTexts()).toEqual([`Get ready: ${name}.`, 'Stand tall.', 'Stay by a wall.', 'Begin.', ...cautions]);
  });

  test('gives a form tip once the cautions are dismissed', async () => {
    const { stores, startCourse, listSpokenTexts } = await launchPlayer();
    await stores.preference.getState().dismissCautions('shoulder-roll');
    startCourse();
    await advanceSeconds(10);
    expect(listSpokenTexts().slice(-2)).toEqual(['Begin.', getExerciseText('shoulder-roll').formTips[0]]);
  });

  test('reads the steps of an exercise that has no video', async () => {
    const { startCourse, listSpokenTexts } = await launchPlayer();
    expect(getExercise('distance-gaze').videoId).toBeNull();
    startCourse(createSteps('distance-gaze'));
    await advanceSeconds(10);
    expect(listSpokenTexts()).toEqual(expect.arrayContaining([...getExerciseText('distance-gaze').steps]));
  });

  test("speaks the app's language, not the phone's", async () => {
    const { services, stores, startCourse } = await launchPlayer();
    await stores.settings.getState().updateSettings({ language: 'ja' });
    startCourse();
    const { name } = getCatalogueReader('ja').getExerciseText('shoulder-roll');
    expect(services.speech.utterances).toEqual([
      { text: getTranslator('ja').t('voice.getReady', { name }), language: 'ja' },
    ]);
  });

  describe('with a name that outlasts a 5 s rest', () => {
    async function playRestWithSlowSpeech() {
      const { services, startCourse, listSpokenTexts } = await launchPlayer();
      startCourse();
      await advanceSeconds(34);
      const stopSpeech = jest.spyOn(services.speech, 'stop');
      services.speech.utterances.length = 0;
      services.speech.utteranceDurationMs = 6000;
      await advanceSeconds(8);
      return { stopSpeech, listSpokenTexts };
    }

    test('finishes the name', async () => {
      const { stopSpeech } = await playRestWithSlowSpeech();
      expect(stopSpeech).not.toHaveBeenCalled();
    });

    test('drops the cues of lower priority', async () => {
      const { listSpokenTexts } = await playRestWithSlowSpeech();
      const { name, cautions } = getExerciseText('seated-cat-cow');
      expect(listSpokenTexts()).toEqual([`Rest. Next: ${name}.`, cautions[0]]);
    });
  });

  test('never names a blocked exercise again', async () => {
    const { services, stores, startCourse, listSpokenTexts } = await launchPlayer();
    startCourse(createSteps('shoulder-roll', 'neck-turn', 'shoulder-roll'));
    await advanceSeconds(10);
    services.speech.utterances.length = 0;
    stores.preference.getState().setBlocked('shoulder-roll', true);
    await advanceSeconds(WHOLE_COURSE_SECONDS);
    expect(listSpokenTexts().join(' ')).not.toContain(getExerciseText('shoulder-roll').name);
  });

  type Harness = Awaited<ReturnType<typeof launchPlayer>>;
  test.each<[string, (harness: Harness) => unknown]>([
    ['Pause', ({ player }) => player.dispatch({ type: 'pause', reason: 'user' })],
    ['leaving', ({ player }) => player.endRun()],
    ['the background', ({ services }) => services.appLifecycle.setActive(false)],
    ['Mute', ({ stores }) => stores.settings.getState().updateSettings({ isMuted: true })],
  ])('stops on %s, and what was queued is never spoken', async (_cause, interrupt) => {
    const harness = await launchPlayer();
    const stop = jest.spyOn(harness.services.speech, 'stop');
    harness.services.speech.utteranceDurationMs = 3000;
    harness.startCourse();
    await interrupt(harness);
    await advanceSeconds(WHOLE_COURSE_SECONDS);
    expect(stop).toHaveBeenCalledTimes(1);
    expect(harness.listSpokenTexts()).toHaveLength(1);
  });

  test('is cut off by Skip, even in a name', async () => {
    const { services, player, startCourse, listSpokenTexts } = await launchPlayer();
    services.speech.utteranceDurationMs = 3000;
    startCourse();
    player.dispatch({ type: 'skip' });
    expect(listSpokenTexts().at(-1)).toBe('Begin.');
  });

  test('does not delay the run when the engine never reports an end', async () => {
    const { services, startCourse, describeRun } = await launchPlayer();
    jest.spyOn(services.speech, 'speak').mockImplementation();
    startCourse();
    await advanceSeconds(5 + SHORT_COURSE.totalSeconds);
    expect(describeRun()).toBe('complete');
  });

  test('speaks the later cues when the engine never reports an end', async () => {
    const { services, startCourse } = await launchPlayer();
    const speak = jest.spyOn(services.speech, 'speak').mockImplementation();
    startCourse();
    await advanceSeconds(5 + SHORT_COURSE.totalSeconds);
    expect(speak.mock.lastCall?.[0]).toBe(getTranslator('en').t('voice.finish'));
  });
});

describe('the outputs', () => {
  test.each([
    { changes: {}, expected: { hasSpeech: true, hasTones: true, hasVibration: true } },
    { changes: { isMuted: true }, expected: { hasSpeech: false, hasTones: false, hasVibration: true } },
    { changes: { isVoiceEnabled: false }, expected: { hasSpeech: false, hasTones: true, hasVibration: true } },
    { changes: { areTonesEnabled: false }, expected: { hasSpeech: true, hasTones: false, hasVibration: true } },
    { changes: { isVibrationEnabled: false }, expected: { hasSpeech: true, hasTones: true, hasVibration: false } },
  ])('with the settings $changes are $expected', async ({ changes, expected }) => {
    const { services, stores, startCourse } = await launchPlayer();
    await stores.settings.getState().updateSettings(changes);
    startCourse();
    await advanceSeconds(10);
    expect({
      hasSpeech: services.speech.utterances.length > 0,
      hasTones: services.tonePlayer.tones.length > 0,
      hasVibration: services.haptics.patterns.length > 0,
    }).toEqual(expected);
  });

  test('are tones without speech when the phone has no voice for the language', async () => {
    const { services, stores, startCourse } = await launchPlayer();
    services.speech.languagesWithoutVoice.add('ko');
    await stores.settings.getState().updateSettings({ language: 'ko' });
    await advanceSeconds(0);
    startCourse();
    await advanceSeconds(10);
    expect(services.speech.utterances).toEqual([]);
    expect(services.tonePlayer.tones).toEqual(['tick', 'tick', 'tick', 'start']);
  });

  test('include speech again after a voice was installed in the background', async () => {
    const { services, stores } = await launchPlayer();
    services.speech.languagesWithoutVoice.add('ko');
    await stores.settings.getState().updateSettings({ language: 'ko' });
    services.speech.languagesWithoutVoice.clear();
    services.appLifecycle.setActive(true);
    await advanceSeconds(0);
    expect(stores.player.getState().hasVoice).toBe(true);
  });
});
