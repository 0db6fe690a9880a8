import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { getCatalogueReader } from '@/catalogue/text';

import { advanceSeconds, COURSE, createExerciseSource, getTimer, openPlayer } from '../../../test/openPlayer';

const { getExerciseText } = getCatalogueReader('en');

const getExerciseHeading = (exerciseId: string) =>
  screen.getByRole('heading', { name: getExerciseText(exerciseId).name });

describe('during a step', () => {
  async function openSecondStep() {
    const app = await openPlayer(COURSE);
    await advanceSeconds(45);
    return app;
  }

  test('How to shows the steps', async () => {
    const { pressButton } = await openSecondStep();
    await pressButton('How to');
    expect(screen.getByText(getExerciseText('seated-cat-cow').steps[0]!)).toBeOnTheScreen();
  });

  test('How to pauses the timer until it closes', async () => {
    const { pressButton } = await openSecondStep();
    await pressButton('How to');
    await advanceSeconds(60);
    await pressButton('Got it');
    await advanceSeconds(2);
    expect(getTimer()).toHaveTextContent('28');
  });

  test('closing How to leaves a paused run paused', async () => {
    const { pressButton } = await openSecondStep();
    await pressButton('Pause');
    await pressButton('How to');
    await pressButton('Got it');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('Easier switches to the alternative in the same posture', async () => {
    const { pressButton } = await openSecondStep();
    await pressButton('Easier');
    expect(getExerciseHeading('side-rib-breathing')).toBeOnTheScreen();
  });

  test('Easier shows the smaller version when there is no alternative', async () => {
    const { pressButton } = await openPlayer(COURSE);
    await advanceSeconds(6);
    await pressButton('Easier');
    expect(screen.getByText(getExerciseText('shoulder-roll').smallerVersion)).toBeOnTheScreen();
  });

  test('Block stores the block', async () => {
    const { stores, pressButton } = await openSecondStep();
    await pressButton('Block');
    expect([...stores.preference.getState().blockedIds]).toEqual(['seated-cat-cow']);
  });

  test('Block advances to the next step', async () => {
    const { pressButton } = await openSecondStep();
    await pressButton('Block');
    expect(getExerciseHeading('seated-trunk-turn')).toBeOnTheScreen();
  });

  test('Undo after Block returns to the step', async () => {
    const { stores, pressButton } = await openSecondStep();
    await pressButton('Block');
    await pressButton('Undo');
    expect(stores.preference.getState().blockedIds.size).toBe(0);
    expect(getExerciseHeading('seated-cat-cow')).toBeOnTheScreen();
  });

  test('Mute in the sound sheet is stored', async () => {
    const { stores, user, pressButton } = await openSecondStep();
    await pressButton('Sound and pace');
    await user.press(screen.getByRole('switch', { name: /^Mute/ }));
    expect(stores.settings.getState().settings.isMuted).toBe(true);
  });

  test('the sound sheet explains a missing voice', async () => {
    const { services, t, pressButton } = await openSecondStep();
    services.speech.languagesWithoutVoice.add('en');
    act(() => services.appLifecycle.setActive(true));
    await pressButton('Sound and pace');
    expect(screen.getByText(t('player.sound.noVoice'))).toBeOnTheScreen();
  });
});

describe('during a rest', () => {
  async function openFirstRest() {
    const app = await openPlayer(COURSE);
    await advanceSeconds(35);
    return app;
  }

  test('the next step is previewed', async () => {
    await openFirstRest();
    expect(getExerciseHeading('seated-cat-cow')).toBeOnTheScreen();
  });

  test('"15 s more rest" extends the rest', async () => {
    const { pressButton } = await openFirstRest();
    await pressButton('15 s more rest');
    expect(getTimer()).toHaveTextContent('20');
  });
});

describe('leaving', () => {
  /** Android's back button where there is one, and otherwise the Close button. */
  async function requestLeaveAt17Seconds() {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openPlayer(COURSE);
    await advanceSeconds(18);
    if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall?.[1]({} as never));
    else await app.pressButton('Close the player');
    await advanceSeconds(60);
    return app;
  }

  test('asks first, and Keep going keeps the remaining time', async () => {
    const { pressButton } = await requestLeaveAt17Seconds();
    await pressButton('Keep going');
    expect(getTimer()).toHaveTextContent('17');
  });

  test('closes the player on Stop', async () => {
    const { pressButton } = await requestLeaveAt17Seconds();
    await pressButton('Stop');
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('stores the time moved as unfinished', async () => {
    const { pressButton, listSessions } = await requestLeaveAt17Seconds();
    await pressButton('Stop');
    expect(listSessions()).toMatchObject([{ completedSeconds: 13, finished: false }]);
  });
});

describe('with a screen reader', () => {
  test('phases are announced, and seconds are not', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await openPlayer(COURSE);
    for (let second = 0; second < 36; second += 1) await advanceSeconds(1);
    expect(announce.mock.calls.flat()).toEqual([
      'Get ready. Shoulder Rolls',
      'Move. Shoulder Rolls',
      `Rest. Next up: ${getExerciseText('seated-cat-cow').name}`,
    ]);
  });

  test('the backdrop of the leave dialog has a Korean name', async () => {
    const { t, pressButton } = await openPlayer(COURSE, { language: 'ko' });
    await pressButton(t('player.leave.open'));
    expect(screen.getByTestId('modal-backdrop')).toHaveAccessibleName(t('common.close'));
  });

  test('the controls behind the cautions are not accessible', async () => {
    await openPlayer(createExerciseSource('shoulder-roll'));
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('every control has a Korean name', async () => {
    await openPlayer(COURSE, { language: 'ko' });
    await advanceSeconds(6);
    expect(screen.getAllByRole('button', { name: /[가-힣]/ })).toHaveLength(screen.getAllByRole('button').length);
  });
});
