import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { getCatalogueReader } from '@/catalogue/text';

import {
  advanceSeconds,
  COURSE,
  createExerciseSource,
  DOWNLOAD_NOTE,
  getTimer,
  openPlayer,
} from '../../../test/openPlayer';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const { getExerciseText } = getCatalogueReader('en');
const COURSE_SECONDS_WITH_COUNTDOWN = 185;

describe('a course', () => {
  test('acceptance 9: it is paused with the same remaining time after the background', async () => {
    const { services, t } = await openPlayer(COURSE);
    await advanceSeconds(18);
    act(() => services.appLifecycle.setActive(false));
    await advanceSeconds(300);
    act(() => services.appLifecycle.setActive(true));
    await advanceSeconds(5);

    expect(getTimer()).toHaveTextContent('17');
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

  test('it completes when every video request returns 404', async () => {
    const { services } = await openPlayer(COURSE, { isOffline: true });
    services.videoSource.setResponse({ fault: 'notFound' });
    act(() => services.networkMonitor.setConnectionType('wifi'));
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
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

describe('the completion screen', () => {
  test('shows the time moved and the exercises done', async () => {
    await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    expect(screen.getByText('2:40')).toBeOnTheScreen();
    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
  });

  test('saves the played steps as a menu', async () => {
    const { stores, pressButton } = await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    await pressButton('Save as a menu');
    await pressButton('Save');
    expect(stores.menu.getState().menus[0]?.items).toHaveLength(5);
  });

  test('is unmounted by Play again in its History, so that no second player remains', async () => {
    const { user, pressButton } = await openPlayer(COURSE);
    await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
    await user.press(screen.getByRole('button', { name: /This week/ }));
    await user.press(screen.getByRole('button', { name: /^Play .* again$/ }));
    await pressButton('Close the player');
    await pressButton('Stop');
    expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
  });

  describe('after a failed save', () => {
    async function completeWithFailedSave() {
      jest.spyOn(console, 'warn').mockImplementation();
      const app = await openPlayer(COURSE);
      app.services.setWritesFailing(true);
      await advanceSeconds(COURSE_SECONDS_WITH_COUNTDOWN);
      return app;
    }

    test('reports the failure', async () => {
      const { t } = await completeWithFailedSave();
      expect(screen.getByText(t('player.saveFailed'))).toBeOnTheScreen();
    });

    test('stores the run on Retry and removes the message', async () => {
      const { services, t, pressButton, listSessions } = await completeWithFailedSave();
      services.setWritesFailing(false);
      await pressButton('Retry');
      expect(screen.queryByText(t('player.saveFailed'))).toBeNull();
      expect(listSessions()).toMatchObject([{ finished: true }]);
    });
  });
});

describe('a single exercise', () => {
  const EXERCISE = createExerciseSource('shoulder-roll');
  const DISMISSED = { dismissedIds: ['shoulder-roll'] };

  test('acceptance 8: offline, its text guide and timer show with the download note', async () => {
    const { pressButton } = await openPlayer(EXERCISE, { isOffline: true });
    await pressButton('Start');
    await advanceSeconds(7);
    for (const step of getExerciseText('shoulder-roll').steps) expect(screen.getByText(step)).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('28');
    expect(screen.getByText(DOWNLOAD_NOTE)).toBeOnTheScreen();
  });

  test('its timer does not run while the cautions are open', async () => {
    const { pressButton } = await openPlayer(EXERCISE);
    await advanceSeconds(60);
    expect(screen.getByText(getExerciseText('shoulder-roll').cautions[0]!)).toBeOnTheScreen();
    await pressButton('Start');
    expect(getTimer()).toHaveTextContent('5');
  });

  test('"Don\'t show again" skips the cautions the next time', async () => {
    const { pressButton } = await openPlayer(EXERCISE);
    await pressButton("Don't show again");
    await pressButton('Done');
    await pressButton('Once more');
    expect(screen.queryByText('Before you start')).toBeNull();
    expect(getTimer()).toHaveTextContent('5');
  });

  test('a "Don\'t show again" that cannot be stored is reported above the cautions', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services, t, pressButton } = await openPlayer(EXERCISE);
    services.setWritesFailing(true);
    await pressButton("Don't show again");
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
  });

  test('closing the cautions returns to Home without a confirmation', async () => {
    const { pressButton } = await openPlayer(EXERCISE);
    await pressButton('Close');
    expect(screen.getByText('Recommended courses')).toBeOnTheScreen();
  });

  test('closing the cautions records no session', async () => {
    const { pressButton, listSessions } = await openPlayer(EXERCISE);
    await pressButton('Close');
    expect(listSessions()).toEqual([]);
  });

  test('Restart resets the timer', async () => {
    const { pressButton } = await openPlayer(EXERCISE, DISMISSED);
    await advanceSeconds(20);
    await pressButton('Restart');
    expect(getTimer()).toHaveTextContent('30');
  });

  test('Done records a finished session', async () => {
    const { pressButton, listSessions } = await openPlayer(EXERCISE, DISMISSED);
    await advanceSeconds(8);
    await pressButton('Done');
    expect(listSessions()).toMatchObject([{ sourceType: 'exercise', completedSeconds: 3, finished: true }]);
  });

  test('the screen stays awake while it plays', async () => {
    jest.mocked(useKeepAwake).mockClear();
    await openPlayer(EXERCISE, DISMISSED);
    expect(useKeepAwake).toHaveBeenCalled();
  });
});
