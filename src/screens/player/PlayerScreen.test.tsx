import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, BackHandler, Dimensions, Platform } from 'react-native';

import { getExercise } from '@/catalogue/exercises';
import { getCatalogueReader } from '@/catalogue/text';
import type { RunSource } from '@/domain/session';

import { getVideoPlayers } from '../../../test/mocks/expoVideo';
import { openPlayer } from '../../../test/openPlayer';
import { advanceTime, renderApp } from '../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const { getExerciseText } = getCatalogueReader('en');
/** Shoulder rolls for 30 s, seated cat-cow, trunk turns, heel-toe rocks and a text-only breathing step. */
const COURSE: RunSource = { sourceType: 'course', sourceId: 'desk-quick-reset', title: 'Course' };
const COURSE_SECONDS_WITH_COUNTDOWN = 185;
const DOWNLOAD_NOTE = 'Video not downloaded — connect to download.';

function createExerciseSource(sourceId: string): RunSource {
  return { sourceType: 'exercise', sourceId, title: 'Exercise' };
}

const advanceSeconds = (seconds: number) => advanceTime(seconds * 1000);
const getClock = () => screen.getByRole('timer');
const getHeading = (exerciseId: string) => screen.getByRole('heading', { name: getExerciseText(exerciseId).name });
const listPlayingUris = () => getVideoPlayers().flatMap((player) => (player.playing ? player.uri : []));

describe('a course', () => {
  test('acceptance 9: it is paused with the same remaining time after the background', async () => {
    const { services, t } = await openPlayer(COURSE);
    await advanceSeconds(18);
    act(() => services.appLifecycle.setActive(false));
    await advanceSeconds(300);
    act(() => services.appLifecycle.setActive(true));
    await advanceSeconds(5);

    expect(getClock()).toHaveTextContent('17');
    expect(screen.getByText(t('player.pausedByInterruption'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('acceptance 10: once finished it is under "Recently done" and stored with finished=true', async () => {
    const { user, stores } = await renderApp();
    await user.press(screen.getAllByRole('button', { name: /^Play/ })[0]!);
    await advanceSeconds(1000);
    expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Done' }));

    const { recentSessions } = stores.history.getState();
    expect(recentSessions).toMatchObject([{ sourceType: 'course', finished: true }]);
    expect(screen.queryByText('Nothing here yet')).toBeNull();
    expect(screen.getAllByText(recentSessions[0]!.title)).toHaveLength(2);
  });

  test('the completion screen shows the time moved and the exercises done', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    expect(screen.getByText('2:40')).toBeOnTheScreen();
    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  });

  test('the completion screen saves the played steps as a menu', async () => {
    const { stores, press } = await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    await press('Save as a menu');
    await press('Save');
    expect(stores.menu.getState().menus[0]?.items).toHaveLength(5);
  });

  test('Play again in the History opened from the completion screen leaves no second player behind', async () => {
    const { user, press } = await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    await user.press(screen.getByRole('button', { name: /This week/ }));
    await user.press(screen.getByRole('button', { name: /^Play .* again$/ }));
    await press('Close the player');
    await press('Stop');
    expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
  });

  test('a failed save shows on the completion screen until Retry succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, t, press, listSessions } = await openPlayer(COURSE);
    services.setWritesFailing(true);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    expect(screen.getByText(t('player.saveFailed'))).toBeOnTheScreen();

    services.setWritesFailing(false);
    await press('Retry');
    expect(screen.queryByText(t('player.saveFailed'))).toBeNull();
    expect(listSessions()).toMatchObject([{ finished: true }]);
  });

  test('it completes when every video request returns 404', async () => {
    const { services } = await openPlayer(COURSE, { isOffline: true });
    services.videoSource.setResponse({ fault: 'notFound' });
    act(() => services.networkMonitor.setConnectionType('wifi'));
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
  });

  test('a rest previews the next step and can be extended', async () => {
    const { press } = await openPlayer(COURSE);
    await advanceSeconds(35);
    await press('15 s more rest');
    expect(getHeading('seated-cat-cow')).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('20');
  });

  test('cautions stay in place of the form tip', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(6);
    expect(screen.getByText(getExerciseText('shoulder-roll').cautions.join(' '))).toBeOnTheScreen();
    expect(screen.queryByText(getExerciseText('shoulder-roll').formTips[0]!)).toBeNull();
  });

  test('"Don\'t show again" brings the form tip back', async () => {
    const { press } = await openPlayer(COURSE);
    await press("Don't show again");
    await advanceSeconds(6);
    expect(screen.getByText(getExerciseText('shoulder-roll').formTips[0]!)).toBeOnTheScreen();
  });

  test('a step without a video says "Text guide only" and has no download note', async () => {
    await openPlayer(COURSE, { isOffline: true });
    await advanceSeconds(160);
    expect(screen.getByText('Text guide only')).toBeOnTheScreen();
    expect(screen.queryByText(DOWNLOAD_NOTE)).toBeNull();
  });

  test('Home offers Continue at the same step after the process is killed', async () => {
    const { services, unmount } = await openPlayer(COURSE);
    await advanceSeconds(126);
    unmount();
    const { user } = await renderApp({ services });
    await user.press(screen.getByRole('button', { name: 'Continue' }));
    expect(screen.getByText(/^Step 4 of 5/)).toBeOnTheScreen();
  });
});

describe('rotating', () => {
  const portrait = Dimensions.get('window');
  const rotateToLandscape = () =>
    act(() => Dimensions.set({ window: { ...portrait, width: portrait.height, height: portrait.width } }));

  afterEach(() => {
    act(() => Dimensions.set({ window: portrait }));
  });

  test('keeps the remaining time', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(23);
    rotateToLandscape();
    expect(getClock()).toHaveTextContent('12');
  });

  test('repeats no cue', async () => {
    const { services } = await openPlayer(COURSE);
    await advanceSeconds(23);
    const cuesBefore = [...services.tonePlayer.tones, ...services.speech.utterances];
    rotateToLandscape();
    expect([...services.tonePlayer.tones, ...services.speech.utterances]).toEqual(cuesBefore);
  });
});

describe('the video', () => {
  test('already moves during the countdown', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(1);
    expect(listPlayingUris()).toEqual([expect.stringContaining('shoulder-roll')]);
  });

  test('of the next step is loaded in advance, and that same player moves during the rest', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(10);
    const nextPlayer = getVideoPlayers().find((player) => player.uri?.includes('seated-cat-cow'));
    expect(nextPlayer?.playing).toBe(false);

    await advanceSeconds(26);
    expect(getVideoPlayers().filter((player) => player.playing)).toEqual([nextPlayer]);
    expect(nextPlayer?.playing).toBe(true);
  });

  test('stops while the run is paused', async () => {
    const { press } = await openPlayer(COURSE);
    await advanceSeconds(10);
    await press('Pause');
    expect(listPlayingUris()).toEqual([]);
  });

  test('replaces the text guide when it arrives, without restarting the step', async () => {
    const { services } = await openPlayer(COURSE, { isOffline: true });
    await advanceSeconds(15);
    act(() => services.networkMonitor.setConnectionType('wifi'));
    await advanceSeconds(1);
    expect(listPlayingUris()).toHaveLength(1);
    expect(getClock()).toHaveTextContent('19');
  });

  test('restarts, mirrored, for the second side', async () => {
    await openPlayer(createExerciseSource('side-neck-stretch'), { dismissedIds: ['side-neck-stretch'] });
    await advanceSeconds(6);
    getVideoPlayers()[0]!.currentTime = 2;
    await advanceSeconds(getExercise('side-neck-stretch').defaultSeconds - 3);

    expect(screen.getByText('Second side')).toBeOnTheScreen();
    expect(getVideoPlayers()[0]!.currentTime).toBe(0);
    expect(screen.root.findAll((node) => JSON.stringify(node.props.style)?.includes('"scaleX":-1'))).not.toEqual([]);
  });
});

describe('during a step', () => {
  async function openSecondStep() {
    const app = await openPlayer(COURSE);
    await advanceSeconds(45);
    return app;
  }

  test('How to shows the steps and holds the clock until it closes', async () => {
    const { press } = await openSecondStep();
    await press('How to');
    expect(screen.getByText(getExerciseText('seated-cat-cow').steps[0]!)).toBeOnTheScreen();
    await advanceSeconds(60);
    await press('Got it');
    await advanceSeconds(2);
    expect(getClock()).toHaveTextContent('28');
  });

  test('closing How to leaves a paused run paused', async () => {
    const { press } = await openSecondStep();
    await press('Pause');
    await press('How to');
    await press('Got it');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('Easier switches to the alternative in the same posture', async () => {
    const { press } = await openSecondStep();
    await press('Easier');
    expect(getHeading('side-rib-breathing')).toBeOnTheScreen();
  });

  test('Easier shows the smaller version when there is no alternative', async () => {
    const { press } = await openPlayer(COURSE);
    await advanceSeconds(6);
    await press('Easier');
    expect(screen.getByText(getExerciseText('shoulder-roll').smallerVersion)).toBeOnTheScreen();
  });

  test('Block stores the block and moves on', async () => {
    const { stores, press } = await openSecondStep();
    await press('Block');
    expect([...stores.preference.getState().blockedIds]).toEqual(['seated-cat-cow']);
    expect(getHeading('seated-trunk-turn')).toBeOnTheScreen();
  });

  test('Undo after Block returns to the step', async () => {
    const { stores, press } = await openSecondStep();
    await press('Block');
    await press('Undo');
    expect(stores.preference.getState().blockedIds.size).toBe(0);
    expect(getHeading('seated-cat-cow')).toBeOnTheScreen();
  });

  test('Mute in the sound sheet is stored', async () => {
    const { stores, user, press } = await openSecondStep();
    await press('Sound and pace');
    await user.press(screen.getByRole('switch', { name: /^Mute/ }));
    expect(stores.settings.getState().settings.isMuted).toBe(true);
  });

  test('the sound sheet explains a missing voice', async () => {
    const { services, t, press } = await openSecondStep();
    services.speech.languagesWithoutVoice.add('en');
    act(() => services.appLifecycle.setActive(true));
    await press('Sound and pace');
    expect(screen.getByText(t('player.sound.noVoice'))).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  /** Android's back button where there is one, and otherwise the Close button. */
  async function requestLeaveAt17Seconds() {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openPlayer(COURSE);
    await advanceSeconds(18);
    if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall?.[1]({} as never));
    else await app.press('Close the player');
    await advanceSeconds(60);
    return app;
  }

  test('asks first, and Keep going keeps the remaining time', async () => {
    const { press } = await requestLeaveAt17Seconds();
    await press('Keep going');
    expect(getClock()).toHaveTextContent('17');
  });

  test('stores the time moved as unfinished and returns to Home', async () => {
    const { press, listSessions } = await requestLeaveAt17Seconds();
    await press('Stop');
    expect(screen.queryByRole('timer')).toBeNull();
    expect(listSessions()).toMatchObject([{ completedSeconds: 13, finished: false }]);
  });
});

describe('a single exercise', () => {
  const EXERCISE = createExerciseSource('shoulder-roll');
  const DISMISSED = { dismissedIds: ['shoulder-roll'] };

  test('acceptance 8: offline, its text guide and timer show with the download note', async () => {
    const { press } = await openPlayer(EXERCISE, { isOffline: true });
    await press('Start');
    await advanceSeconds(7);
    for (const step of getExerciseText('shoulder-roll').steps) expect(screen.getByText(step)).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('28');
    expect(screen.getByText(DOWNLOAD_NOTE)).toBeOnTheScreen();
  });

  test('its timer waits behind the cautions', async () => {
    const { press } = await openPlayer(EXERCISE);
    await advanceSeconds(60);
    expect(screen.getByText(getExerciseText('shoulder-roll').cautions[0]!)).toBeOnTheScreen();
    await press('Start');
    expect(getClock()).toHaveTextContent('5');
  });

  test('"Don\'t show again" skips the cautions the next time', async () => {
    const { press } = await openPlayer(EXERCISE);
    await press("Don't show again");
    await press('Done');
    await press('Once more');
    expect(screen.queryByText('Before you start')).toBeNull();
    expect(getClock()).toHaveTextContent('5');
  });

  test('closing the cautions leaves without a question or a record', async () => {
    const { press, listSessions } = await openPlayer(EXERCISE);
    await press('Close');
    expect(screen.getByText('Recommended courses')).toBeOnTheScreen();
    expect(listSessions()).toEqual([]);
  });

  test('Restart resets the clock', async () => {
    const { press } = await openPlayer(EXERCISE, DISMISSED);
    await advanceSeconds(20);
    await press('Restart');
    expect(getClock()).toHaveTextContent('30');
  });

  test('Done records a finished session', async () => {
    const { press, listSessions } = await openPlayer(EXERCISE, DISMISSED);
    await advanceSeconds(8);
    await press('Done');
    expect(listSessions()).toMatchObject([{ sourceType: 'exercise', completedSeconds: 3, finished: true }]);
  });

  test('the screen stays awake while it plays', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await openPlayer(EXERCISE, DISMISSED);
    expect(useKeepAwake).toHaveBeenCalled();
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
    const { t, press } = await openPlayer(COURSE, { language: 'ko' });
    await press(t('player.leave.open'));
    expect(screen.getByTestId('modal-backdrop')).toHaveAccessibleName(t('common.close'));
  });

  test('the controls behind the cautions are out of reach', async () => {
    await openPlayer(createExerciseSource('shoulder-roll'));
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('every control has a Korean name', async () => {
    await openPlayer(COURSE, { language: 'ko' });
    await advanceSeconds(6);
    expect(screen.getAllByRole('button', { name: /[가-힣]/ })).toHaveLength(screen.getAllByRole('button').length);
  });
});
