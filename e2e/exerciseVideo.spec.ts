import { findVideoAsset } from '@/catalogue/videoAssets';
import type { WritableVideoFileStore } from '../dev/memoryVideoFileStore';
import { expect, test } from './support/fixtures';
import { expectVideoToAdvance, waitForVideos } from './support/player';
import { openExercise } from './support/searchActions';

const HOLD = findVideoAsset('side-neck-stretch')!;
const SEEK_TOLERANCE_MS = 250;

/** Runs in the page. Resolves to the position of the video after its next jump backwards. */
function waitForRepeat(video: HTMLVideoElement) {
  return new Promise<number>((resolve) => {
    video.addEventListener('seeking', () => resolve(video.currentTime * 1000), { once: true });
  });
}

test('a hold repeats its hold range instead of releasing the pose', async ({ app, page }) => {
  await app.open({
    prepare: ({ stores, argument }) => stores.preference.getState().dismissCautions(argument),
    argument: HOLD.id,
  });
  await openExercise(app, HOLD.id);
  await expectVideoToAdvance(page);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('First side')).toBeVisible();

  const positionMs = await page.locator('video').last().evaluate(waitForRepeat);
  expect(Math.abs(positionMs - HOLD.holdStartMs!)).toBeLessThan(SEEK_TOLERANCE_MS);
});

test('a cached file that no longer decodes is fetched again and plays', async ({ app, page }) => {
  await app.open();
  await openExercise(app, HOLD.id);
  await waitForVideos(page, [HOLD.id]);
  await page.evaluate(({ remotePath, bytes }) => {
    const fileStore = window.previewControls.services.videoFileStore as WritableVideoFileStore;
    fileStore.writeFile(remotePath, new Uint8Array(bytes));
  }, HOLD);
  // The clip then starts paused. expo-video's web build leaves the rejection of a failed play() unhandled.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.reload();

  const secondRequest = page.waitForRequest(`**/${HOLD.remotePath}`);
  await openExercise(app, HOLD.id);
  await secondRequest;
  await page.getByRole('button', { name: 'Play the video' }).click();
  await expectVideoToAdvance(page);
});
