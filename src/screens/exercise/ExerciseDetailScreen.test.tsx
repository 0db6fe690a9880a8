import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getCatalogueReader } from '@/catalogue/text';
import type { AppStores } from '@/stores/createAppStores';

import { createFakeNetworkMonitor } from '../../../dev/fakeNetworkMonitor';
import { createTestServices } from '../../../test/createTestServices';
import { getVideoPlayers } from '../../../test/mocks/expoVideo';
import { advanceTime } from '../../../test/renderApp';
import { getExerciseName, openExercise } from '../../../test/searchActions';

const SQUAT = getCatalogueReader('en').getExerciseText('squat');
const DOWNLOAD_NOTE = 'Video not downloaded — connect to download.';
const DOWNLOAD_DURATION_MS = 2000;

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getSquatPlayer = () => getVideoPlayers().find(({ uri }) => uri?.includes('/squat'));
const blockSquat = (stores: AppStores) => stores.preference.getState().setBlocked('squat', true);
const avoidDeepKneeBends = (stores: AppStores) => stores.settings.getState().setMovementAvoided('deep-knee-bend', true);
const createOfflineServices = () => createTestServices({ networkMonitor: createFakeNetworkMonitor('offline') });

async function openSquatWithVideo() {
  const app = await openExercise('squat');
  await advanceTime(DOWNLOAD_DURATION_MS);
  return app;
}

describe('the guide', () => {
  test('has the steps, form tips and cautions', async () => {
    await openExercise('squat');
    for (const text of [...SQUAT.steps, ...SQUAT.formTips, ...SQUAT.cautions]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('has the tags, the duration and the repetitions', async () => {
    await openExercise('squat');
    for (const text of ['Strength', 'Moderate', '45 s · 9 reps', 'Thighs', 'Get stronger', 'No equipment']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('counts the repetitions of a unilateral exercise for each side', async () => {
    await openExercise('clamshell');
    expect(screen.getByText(/reps each side$/)).toBeOnTheScreen();
  });
});

describe('the video', () => {
  test('loops silently beside other audio once it is downloaded', async () => {
    await openSquatWithVideo();
    expect(getSquatPlayer()).toMatchObject({
      playing: true,
      loop: true,
      muted: true,
      audioMixingMode: 'mixWithOthers',
    });
  });

  test('can be paused', async () => {
    const { user } = await openSquatWithVideo();
    await user.press(getButton('Pause the video'));
    expect(getSquatPlayer()?.playing).toBe(false);
  });

  test('pauses while another screen covers it', async () => {
    const { user } = await openSquatWithVideo();
    await user.press(screen.getByText(getExerciseName('mini-squat')));
    expect(getSquatPlayer()?.playing).toBe(false);
  });

  test('waits for a tap under reduced motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    const { user } = await openSquatWithVideo();
    expect(getSquatPlayer()?.playing).toBe(false);

    await user.press(getButton('Play the video'));
    expect(getSquatPlayer()?.playing).toBe(true);
  });

  test('is replaced by the download note when offline', async () => {
    await openExercise('squat', { services: await createOfflineServices() });
    expect(screen.getByText(DOWNLOAD_NOTE)).toBeOnTheScreen();
  });

  test('is replaced by "Text guide only", with no download note, when the exercise has none', async () => {
    await openExercise('body-scan', { services: await createOfflineServices() });
    expect(screen.getByText('Text guide only')).toBeOnTheScreen();
    expect(screen.queryByText(DOWNLOAD_NOTE)).toBeNull();
  });
});

describe('easier alternatives', () => {
  test('open their own exercise', async () => {
    const { user } = await openExercise('squat');
    await user.press(screen.getByText(getExerciseName('mini-squat')));
    expect(screen.getByRole('heading', { name: getExerciseName('mini-squat') })).toBeOnTheScreen();
  });

  test('return to the first exercise on Back', async () => {
    const { user } = await openExercise('squat');
    await user.press(screen.getByText(getExerciseName('mini-squat')));
    await user.press(getButton('Back'));
    expect(screen.getByRole('heading', { name: SQUAT.name })).toBeOnTheScreen();
  });

  test('open once on a double tap', async () => {
    const { user } = await openExercise('squat');
    const alternative = screen.getByText(getExerciseName('mini-squat'));
    fireEvent.press(alternative);
    fireEvent.press(alternative);

    await user.press(getButton('Back'));
    expect(screen.getByRole('heading', { name: SQUAT.name })).toBeOnTheScreen();
  });

  test('leave out a blocked exercise', async () => {
    await openExercise('squat', { prepare: (stores) => stores.preference.getState().setBlocked('mini-squat', true) });
    expect(screen.queryByText(getExerciseName('mini-squat'))).toBeNull();
    expect(screen.getByText(getExerciseName('sit-to-stand'))).toBeOnTheScreen();
  });

  test('leave out an exercise with an avoided movement', async () => {
    await openExercise('cat-cow', {
      prepare: (stores) => stores.settings.getState().setMovementAvoided('floor', true),
    });
    expect(screen.queryByText(getExerciseName('pelvic-tilt'))).toBeNull();
    expect(screen.getByText(getExerciseName('seated-cat-cow'))).toBeOnTheScreen();
  });

  test('offer the smaller version when there is no other exercise', async () => {
    await openExercise('body-scan');
    expect(screen.getByText(getCatalogueReader('en').getExerciseText('body-scan').smallerVersion)).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  test('the heart saves a favourite', async () => {
    const { user, stores } = await openExercise('squat');
    await user.press(getButton('Add Squat to favourites'));
    expect(stores.preference.getState().favouriteIds).toEqual(['squat']);
  });

  test('Block marks the exercise', async () => {
    const { user } = await openExercise('squat');
    await user.press(getButton('Block'));
    expect(screen.getByRole('heading', { name: 'Blocked' })).toBeOnTheScreen();
  });

  test('Unblock removes the block', async () => {
    const { user, stores } = await openExercise('squat', { prepare: blockSquat });
    await user.press(getButton('Unblock'));
    expect(stores.preference.getState().blockedIds.size).toBe(0);
  });

  test('a block that cannot be stored is reported and not shown', async () => {
    const { user, services, t } = await openExercise('body-scan');
    services.setWritesFailing(true);
    await user.press(getButton('Block'));
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Blocked' })).toBeNull();
  });

  test('an avoided exercise names its movement', async () => {
    await openExercise('squat', { prepare: avoidDeepKneeBends });
    expect(screen.getByRole('heading', { name: 'Avoided: Deep knee bends' })).toBeOnTheScreen();
  });

  test('an avoided exercise links to the Blocked list', async () => {
    const { user, t } = await openExercise('squat', { prepare: avoidDeepKneeBends });
    await user.press(getButton('Change what I avoid'));
    expect(screen.getByText(t('blocked.avoidTitle'))).toBeOnTheScreen();
  });

  test('Add to menu adds the exercise to the chosen menu', async () => {
    const { user, stores } = await openExercise('squat', {
      prepare: ({ menu }) => menu.getState().createMenu('Lunch'),
    });
    await user.press(getButton('Add to menu'));
    await user.press(screen.getByText('Lunch'));
    expect(stores.menu.getState().menus[0]?.items).toMatchObject([{ exerciseId: 'squat' }]);
  });

  test('Start opens the player', async () => {
    const { user, t } = await openExercise('squat');
    await user.press(getButton('Start'));
    expect(screen.getByText(t('player.cautionsTitle'))).toBeOnTheScreen();
  });

  test('Start on a blocked exercise plays it after a confirmation', async () => {
    const { user, t } = await openExercise('squat', { prepare: blockSquat });
    await user.press(getButton('Start'));
    await user.press(getButton('Start anyway'));
    expect(screen.getByText(t('player.cautionsTitle'))).toBeOnTheScreen();
  });

  test('cancelling that confirmation starts nothing', async () => {
    const { user, stores } = await openExercise('squat', { prepare: blockSquat });
    await user.press(getButton('Start'));
    await user.press(getButton('Cancel'));
    expect(stores.player.getState().run).toBeNull();
  });
});
