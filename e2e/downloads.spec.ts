import type { Page } from '@playwright/test';
import { VIDEO_ASSETS } from '@/catalogue/videoAssets';
import type { DownloadFault } from '../dev/downloads/downloadFaults';
import { setDownloadFaults } from './downloadFaults';
import { expect, test, type AppDriver } from './support/fixtures';
import { openCourse } from './support/openCourse';
import { freezeClock } from './support/player';

const COURSE_ID = 'strength-nap-time';
const VIDEO_URL_PATTERN = '**/*.mp4';
const DURATION_TOLERANCE_MS = 100;
const DOWNLOAD_ALL_TIMEOUT_MS = 600_000;

const getDownloadNote = (page: Page) => page.getByText('Video not downloaded — connect to download.');
const getDownloadedBadge = (page: Page) => page.getByText(/^Videos downloaded/);

async function openCourseWithFaults(app: AppDriver, faults: DownloadFault[]) {
  await setDownloadFaults(app.page, faults);
  await app.open();
  await openCourse(app, COURSE_ID);
}

/** Runs in the page. Decodes the first half second of the cached file. */
async function decodeCachedVideo(videoId: string) {
  const status = window.appStores.download.getState().statuses.get(videoId);
  if (status?.state !== 'ready') throw new Error(`Video "${videoId}" is ${status?.state}`);
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onerror = () => reject(new Error(`Video "${videoId}": ${video.error?.message}`));
    video.onloadeddata = () => (video.currentTime = 0.5);
    video.onseeked = resolve;
    video.src = status.uri;
  });
  const result = { width: video.videoWidth, height: video.videoHeight, durationMs: video.duration * 1000 };
  video.removeAttribute('src');
  video.load();
  return result;
}

test('Download all fetches, verifies and decodes every file of the manifest', async ({ app, page }) => {
  test.setTimeout(DOWNLOAD_ALL_TIMEOUT_MS);
  await app.open();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Download all' }).click();
  await expect(page.getByText('All videos downloaded')).toBeVisible({ timeout: DOWNLOAD_ALL_TIMEOUT_MS });

  for (const asset of VIDEO_ASSETS) {
    const decoded = await page.evaluate(decodeCachedVideo, asset.id);
    expect(decoded, asset.id).toMatchObject({ width: 960, height: 960 });
    expect(Math.abs(decoded.durationMs - asset.durationMs), asset.id).toBeLessThan(DURATION_TOLERANCE_MS);
  }
});

test('a course stays downloaded after an offline reload', async ({ app, page }) => {
  await openCourseWithFaults(app, []);
  await expect(getDownloadedBadge(page)).toBeVisible();
  await setDownloadFaults(page, ['offline']);
  await app.reload();
  await openCourse(app, COURSE_ID);
  await expect(getDownloadedBadge(page)).toBeVisible();
});

test('an interrupted download resumes with a Range request when the connection returns', async ({ app, page }) => {
  await openCourseWithFaults(app, ['slow']);
  await expect(page.getByText(/^Downloading .* [1-9]\d?%$/)).toBeVisible();
  await setDownloadFaults(page, ['offline']);
  await expect(getDownloadNote(page)).toBeVisible();
  const partialResponse = page.waitForResponse((response) => response.status() === 206);
  await setDownloadFaults(page, []);
  await partialResponse;
  await expect(getDownloadedBadge(page)).toBeVisible();
});

test('on mobile data the videos wait until the user allows one download', async ({ app, page }) => {
  await openCourseWithFaults(app, ['mobileData']);
  await expect(page.getByText('Waiting for Wi-Fi to download.')).toBeVisible();
  await page.getByRole('button', { name: 'Use mobile data once' }).click();
  await expect(getDownloadedBadge(page)).toBeVisible();
});

for (const fault of ['notFound', 'corrupt', 'lowStorage'] as const) {
  test(`Retry downloads the videos once the fault ${fault} is gone`, async ({ app, page }) => {
    await openCourseWithFaults(app, [fault]);
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await expect(retryButton).toBeVisible();
    // Stops the automatic retries, so that only the button can restart the download.
    await freezeClock(page);
    await expect(retryButton).toBeVisible();
    await setDownloadFaults(page, []);
    await retryButton.click();
    await page.clock.resume();
    await expect(getDownloadedBadge(page)).toBeVisible();
  });
}

test('the sign-in page of a captive portal is never stored as a video', async ({ app, page }) => {
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }));
  await openCourseWithFaults(app, []);
  await expect(getDownloadNote(page)).toBeVisible();
  const fileNames = await page.evaluate(() => window.previewControls.services.videoFileStore.listFileNames());
  expect(fileNames.filter((fileName) => fileName.endsWith('.mp4'))).toEqual([]);
});

test('the cache is still empty after Clear cache and a reload', async ({ app, page }) => {
  await openCourseWithFaults(app, []);
  await expect(getDownloadedBadge(page)).toBeVisible();
  await app.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Clear cache' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect(page.getByText('Video cache cleared')).toBeVisible();
  await app.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('0 MB', { exact: true })).toBeVisible();
});

test('the dev panel switches the connection', async ({ app, page }) => {
  await page.goto('/?devPanel');
  await page.getByRole('switch', { name: 'Offline' }).click();
  await page.getByRole('button', { name: 'Download faults' }).click();
  await openCourse(app, COURSE_ID);
  await expect(getDownloadNote(page)).toBeVisible();
});
