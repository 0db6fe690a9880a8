import { screen } from '@testing-library/react-native';
import { getCourse } from '@/catalogue/courses';
import { getCatalogueReader } from '@/catalogue/text';
import type { AppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { advanceTime, renderApp } from '../../../test/renderApp';

/** 300 s. Its second step is arm-circle: 30 s with a 5 s rest. */
const COURSE = getCourse('morning-five');
const EXERCISE_IDS = COURSE.steps.map((step) => step.exerciseId);
const DOWNLOAD_NOTE = 'Video not downloaded — connect to download.';

async function openCourse(prepare?: (stores: AppStores, services: TestServices) => unknown) {
  const services = await createTestServices();
  const app = await renderApp({
    services,
    prepare: async (stores) => {
      // Suspends Home's prefetch, so that every request comes from this screen.
      await stores.download.getState().clearCache();
      await prepare?.(stores, services);
    },
  });
  await app.user.press(screen.getByRole('tab', { name: 'Courses' }));
  await app.user.press(screen.getByRole('radio', { name: 'Morning wake-up' }));
  await app.user.press(screen.getByRole('button', { name: /^Morning Five/ }));
  await advanceTime(0);
  return app;
}

const blockExercises = (exerciseIds: string[]) => (stores: AppStores) =>
  exerciseIds.forEach((exerciseId) => stores.preference.getState().setBlocked(exerciseId, true));
const blockArmCircle = blockExercises(['arm-circle']);
const disconnectNetwork = (_stores: AppStores, services: TestServices) =>
  services.networkMonitor.setConnectionType('offline');
const failVideoRequests = (_stores: AppStores, services: TestServices) =>
  services.videoSource.setResponse({ fault: 'notFound' });
const getAlternativesSwitch = () => screen.getByRole('switch', { name: /Use easier alternatives/ });
const getSkipSwitch = () => screen.getByRole('switch', { name: /Skip blocked steps/ });
const getPlayButton = () => screen.getByRole('button', { name: 'Play course' });

describe('a course without blocked steps', () => {
  test('shows its whole total', async () => {
    await openCourse();
    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('shows no banner', async () => {
    await openCourse();
    expect(screen.queryByText('Skip blocked steps')).toBeNull();
  });

  test('opens an exercise from its step', async () => {
    const { user } = await openCourse();
    await user.press(screen.getByRole('button', { name: /Big Arm Circles/ }));
    expect(screen.getByRole('heading', { name: 'Big Arm Circles' })).toBeOnTheScreen();
  });

  test('lists the cautions of its exercises', async () => {
    await openCourse();
    const [caution] = getCatalogueReader('en').getExerciseText('arm-circle').cautions;
    expect(screen.getByText(caution!)).toBeOnTheScreen();
  });
});

describe('blocked steps', () => {
  test('acceptance 5: blocking a step shows the banner and lowers the total by its seconds and rest', async () => {
    await openCourse(blockArmCircle);
    expect(getSkipSwitch()).toBeChecked();
    expect(screen.getByText('Blocked · 30 s + 5 s rest')).toBeOnTheScreen();
    expect(screen.getByText('4:25')).toBeOnTheScreen();
  });

  test('Play leaves a blocked step out', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(getPlayButton());
    expect(screen.getByText(/Step 1 of 6/)).toBeOnTheScreen();
  });

  test('Play includes a blocked step when the switch is off', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(getSkipSwitch());
    await user.press(getPlayButton());
    expect(screen.getByText(/Step 1 of 7/)).toBeOnTheScreen();
  });

  test('the switch applies to one run', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(getSkipSwitch());
    await user.press(getPlayButton());
    await user.press(screen.getByRole('button', { name: 'Close the player' }));
    await user.press(screen.getByRole('button', { name: 'Stop' }));
    await advanceTime(1000);
    expect(getSkipSwitch()).toBeChecked();
  });

  test('the switch starts from the stored default', async () => {
    await openCourse((stores) => {
      blockArmCircle(stores);
      return stores.settings.getState().updateSettings({ skipBlockedInCourses: false });
    });
    expect(getSkipSwitch()).not.toBeChecked();
  });

  test('an easier alternative replaces a blocked step', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(getAlternativesSwitch());
    expect(screen.getByText(/Instead of Big Arm Circles/)).toBeOnTheScreen();
  });

  test('an easier alternative keeps the total', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(getAlternativesSwitch());
    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('an avoided step shows its reason', async () => {
    await openCourse((stores) =>
      stores.settings.getState().updateSettings({ avoidedMovementFlags: ['arms-overhead'] }),
    );
    expect(screen.getByText(/^Avoided: Arms overhead/)).toBeOnTheScreen();
  });

  test('Play is disabled when every step is blocked', async () => {
    await openCourse(blockExercises(EXERCISE_IDS));
    expect(screen.getByText('All steps are blocked')).toBeOnTheScreen();
    expect(getPlayButton()).toBeDisabled();
  });

  test('Save as a menu stores the steps that would play', async () => {
    const { user, stores } = await openCourse(blockArmCircle);
    await user.press(screen.getByRole('button', { name: 'Save as a menu' }));
    await user.press(screen.getByRole('button', { name: 'Save' }));
    const [menu] = stores.menu.getState().menus;
    expect(menu?.items.map((item) => item.exerciseId)).toEqual(EXERCISE_IDS.filter((id) => id !== 'arm-circle'));
  });

  test('the banner opens the Blocked list', async () => {
    const { user } = await openCourse(blockArmCircle);
    await user.press(screen.getByRole('button', { name: 'Open Blocked list' }));
    expect(screen.getByRole('heading', { name: 'Blocked list' })).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  test('opening the course requests its unblocked videos in play order', async () => {
    const { services } = await openCourse(blockArmCircle);
    const requestedIds = services.videoSource.requests.map((request) => request.videoId);
    expect(requestedIds).toEqual(EXERCISE_IDS.filter((exerciseId) => exerciseId !== 'arm-circle'));
  });

  test('a slow download shows its size and progress', async () => {
    await openCourse((_stores, services) => services.videoSource.setResponse({ chunkDelayMs: 5000 }));
    await advanceTime(5000);
    expect(screen.getByText('Downloading 0.1 MB · 7%')).toBeOnTheScreen();
  });

  test('offline shows the note without Retry', async () => {
    await openCourse(disconnectNetwork);
    expect(screen.getByText(DOWNLOAD_NOTE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('Play is enabled offline', async () => {
    await openCourse(disconnectNetwork);
    expect(getPlayButton()).toBeEnabled();
  });

  test('Retry downloads the videos that failed', async () => {
    const { user, services } = await openCourse(failVideoRequests);
    services.videoSource.setResponse({});
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(0);
    expect(screen.getByText(/^Videos downloaded/)).toBeOnTheScreen();
  });

  test('on mobile data the user can download once', async () => {
    const { user } = await openCourse((_stores, services) => services.networkMonitor.setConnectionType('mobile'));
    await user.press(screen.getByRole('button', { name: 'Use mobile data once (0.1 MB)' }));
    await advanceTime(0);
    expect(screen.getByText(/^Videos downloaded/)).toBeOnTheScreen();
  });

  test('low storage suggests clearing the cache', async () => {
    await openCourse((_stores, services) => services.videoFileStore.setFreeBytes(0));
    expect(screen.getByText(/Clear the video cache/)).toBeOnTheScreen();
  });

  test('the player shows the note and no progress indicator when every request returns 404', async () => {
    const { user } = await openCourse(failVideoRequests);
    await user.press(getPlayButton());
    await advanceTime(20_000);
    expect(screen.getByText(DOWNLOAD_NOTE)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar', { name: 'Download progress' })).toBeNull();
  });

  test('the course is recorded as finished when every request returns 404', async () => {
    const { user, stores } = await openCourse(failVideoRequests);
    await user.press(getPlayButton());
    await advanceTime(420_000);
    expect(stores.history.getState().recentSessions).toMatchObject([{ sourceId: COURSE.id, finished: true }]);
  });
});
