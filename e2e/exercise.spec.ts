import { setDownloadFaults } from './downloadFaults';
import { expect, test } from './support/fixtures';
import { expectVideoToAdvance } from './support/player';
import { openExercise } from './support/searchActions';

test('the video plays once downloaded, and can be paused', async ({ app, page }) => {
  await app.open();
  await openExercise(app, 'squat');
  await expectVideoToAdvance(page);

  await page.getByRole('button', { name: 'Pause the video' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('under reduced motion the video starts paused', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await openExercise(app, 'squat');
  await expect(page.getByRole('button', { name: 'Play the video' })).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the download note gives way to the video when the connection returns', async ({ app, page }) => {
  await setDownloadFaults(page, ['offline']);
  await app.open();
  await openExercise(app, 'squat');
  await expect(page.getByText('Video not downloaded — connect to download.')).toBeVisible();

  await setDownloadFaults(page, []);
  await expectVideoToAdvance(page);
});

test('an alternative that the user blocks is no longer offered, until Undo', async ({ app, page }) => {
  const alternative = page.getByRole('button', { name: app.catalogue.getExerciseText('mini-squat').name });
  await app.open();
  await openExercise(app, 'squat');
  await alternative.click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Squat', exact: true })).toBeVisible();
  await expect(alternative).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(alternative).toBeVisible();
});

test('a favourite survives a reload', async ({ app, page }) => {
  await app.open();
  await openExercise(app, 'squat');
  await page.getByRole('button', { name: 'Add Squat to favourites' }).click();
  await app.reload();
  await openExercise(app, 'squat');
  await expect(page.getByRole('button', { name: 'Remove Squat from favourites' })).toBeVisible();
});

test('Start on a blocked exercise asks first, then opens the player', async ({ app, page }) => {
  await app.open();
  await openExercise(app, 'squat');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Start anyway' }).click();
  await expect(page.getByRole('heading', { name: app.t('player.cautionsTitle') })).toBeVisible();
});
