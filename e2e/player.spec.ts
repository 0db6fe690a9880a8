import type { Page } from '@playwright/test';
import { COURSES } from '@/catalogue/courses';
import { getExercise } from '@/catalogue/exercises';
import type { RunSource } from '@/domain/session';
import { THEME_IDS } from '@/domain/taxonomy';
import { setDownloadFaults } from './downloadFaults';
import { type AppDriver, expect, test } from './support/fixtures';
import {
  clickButton,
  expectVideoToAdvance,
  finishPhase,
  freezeClock,
  getPlayerState,
  waitForVideos,
} from './support/player';
import { emulateTextScale } from './support/textScale';

const SHORT_COURSE_ID = 'desk-quick-reset';
const LONGER_THAN_ANY_COURSE_MS = 20 * 60 * 1000;

/** Puts the source under "Recently done", which gives any course or exercise a Play button on Home. */
async function openWithRecentSource(app: AppDriver, source: Omit<RunSource, 'title'>) {
  await app.open({
    argument: source,
    prepare: ({ stores, argument }) => {
      const earlierRun = { id: 'earlier', title: '', startedAt: 0, localDate: '2026-12-01', completedSeconds: 10 };
      stores.history.getState().saveSession({ ...argument, ...earlierRun, finished: false });
    },
  });
}

async function playCourse(app: AppDriver, courseId: string) {
  await openWithRecentSource(app, { sourceType: 'course', sourceId: courseId });
  await clickButton(app, app.t('history.playAgain', { title: app.catalogue.getCourseText(courseId).title }));
  await expect(app.page.getByRole('timer')).toBeVisible();
}

async function playFirstRecommendation(page: Page) {
  await page.getByRole('button', { name: /^Play/ }).first().click();
  await expect(page.getByRole('timer')).toBeVisible();
}

function listRunVideoIds(page: Page) {
  return page.evaluate(() => window.appStores.player.getState().run!.state.steps.map((step) => step.exercise.videoId));
}

/** Jumps from phase to phase without touching the screen, and expects each step to show its name and its clip. */
async function followRunToCompletion({ page, catalogue }: AppDriver) {
  for (let state = await getPlayerState(page); state.phaseKind !== 'complete'; state = await getPlayerState(page)) {
    if (state.phaseKind === 'playing') {
      const { name } = catalogue.getExerciseText(state.exerciseId);
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      if (getExercise(state.exerciseId).videoId) await expectVideoToAdvance(page);
    }
    await finishPhase(page);
  }
  await expect(page.getByRole('heading', { name: 'Nicely done' })).toBeVisible();
}

function setPageVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test("one tap on Home's Play reaches the completion screen, with videos that advance", async ({ app, page }) => {
  await app.open();
  await playFirstRecommendation(page);
  await followRunToCompletion(app);
});

test('after a reload with the video server unreachable, the course plays from the cache', async ({ app, page }) => {
  await app.open();
  await playFirstRecommendation(page);
  await waitForVideos(page, await listRunVideoIds(page));
  await clickButton(app, 'Pause');

  await page.route(/^http.*\.mp4$/, (route) => route.abort());
  await app.reload();
  await clickButton(app, 'Continue');
  await followRunToCompletion(app);
});

for (const themeId of THEME_IDS) {
  const [shortestCourse] = COURSES.filter((course) => course.theme === themeId).sort(
    (first, second) => first.steps.length - second.steps.length,
  );

  test(`the ${themeId} course ${shortestCourse!.id} plays through`, async ({ app }) => {
    await playCourse(app, shortestCourse!.id);
    await followRunToCompletion(app);
  });
}

test('acceptance 8: offline, an uncached exercise shows its text guide, timer and note', async ({ app, page }) => {
  const { name, steps } = app.catalogue.getExerciseText('squat');
  await setDownloadFaults(page, ['offline']);
  await openWithRecentSource(app, { sourceType: 'exercise', sourceId: 'squat' });
  await clickButton(app, app.t('history.playAgain', { title: name }));
  await clickButton(app, 'Start');
  await finishPhase(page);

  for (const step of steps) await expect(page.getByText(step)).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByText('Video not downloaded — connect to download.')).toBeVisible();
});

test('acceptance 9: after the background the player is paused with the same remaining time', async ({ app, page }) => {
  await playCourse(app, SHORT_COURSE_ID);
  await freezeClock(page);
  await page.clock.fastForward(12_000);
  await setPageVisibility(page, 'hidden');
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  const expectedSeconds = await page.getByRole('timer').innerText();

  await page.clock.fastForward('05:00');
  await setPageVisibility(page, 'visible');
  await page.clock.fastForward(5000);
  await expect(page.getByText(app.t('player.pausedByInterruption'))).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(expectedSeconds);
});

test('acceptance 10: a finished course is under "Recently done" and stored as finished', async ({ app, page }) => {
  await app.open();
  await playFirstRecommendation(page);
  await page.clock.fastForward(LONGER_THAN_ANY_COURSE_MS);
  await clickButton(app, 'Done');
  await app.reload();

  const sessions = await page.evaluate(() => window.appStores.history.getState().recentSessions);
  expect(sessions).toMatchObject([{ sourceType: 'course', finished: true }]);
  const playAgainLabel = app.t('history.playAgain', { title: sessions[0]!.title });
  await expect(page.getByRole('button', { name: playAgainLabel })).toBeVisible();
});

test('after a reload, Continue returns to the step that was playing', async ({ app, page }) => {
  await playCourse(app, SHORT_COURSE_ID);
  await page.clock.fastForward(125_000);
  await page.clock.runFor(1000);
  await app.reload();
  await clickButton(app, 'Continue');
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveAttribute('aria-valuetext', 'Step 4 of 5');
});

test('the toast of a blocked step does not cover the leave button', async ({ app, page }) => {
  await playCourse(app, SHORT_COURSE_ID);
  await finishPhase(page);
  await freezeClock(page);
  await clickButton(app, 'Block');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();

  await clickButton(app, app.t('player.leave.open'));

  await expect(page.getByRole('heading', { name: app.t('player.leave.title') })).toBeVisible();
});

test('rotating keeps the time and the video element, and moves the video to the left', async ({ app, page }) => {
  await playCourse(app, SHORT_COURSE_ID);
  await finishPhase(page);
  await expectVideoToAdvance(page);
  await clickButton(app, 'Pause');
  const expectedState = await getPlayerState(page);
  const video = await page.locator('video').first().elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });
  const getVideoRight = () => video!.evaluate((element) => element.getBoundingClientRect().right);
  await expect.poll(getVideoRight).toBeLessThan(844 / 2);
  expect(await video!.evaluate((element) => element.isConnected)).toBe(true);
  expect(await getPlayerState(page)).toEqual(expectedState);
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test.describe('in Spanish at 320x568', () => {
  test.use({ language: 'es', viewport: { width: 320, height: 568 } });

  test('with 200% text, the timer stays visible and Pause keeps its coordinates', async ({ app, page }) => {
    await emulateTextScale(page, 2);
    await playCourse(app, 'desk-hands-wrists');
    const pauseButton = page.getByRole('button', { name: app.t('player.pause') });
    const expectedBox = await pauseButton.boundingBox();

    while ((await getPlayerState(page)).phaseKind !== 'complete') {
      await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
      await expect(pauseButton).toBeInViewport({ ratio: 1 });
      expect(await pauseButton.boundingBox()).toEqual(expectedBox);
      await finishPhase(page);
    }
  });
});
