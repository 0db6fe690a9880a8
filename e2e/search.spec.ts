import { EXERCISES } from '@/catalogue/exercises';
import type { MovementFlag } from '@/domain/taxonomy';
import { setDownloadFaults } from './downloadFaults';
import { expect, test } from './support/fixtures';
import { getExerciseCard, openExercise, searchForExercise } from './support/searchActions';

const EASY_LOWER_BACK = EXERCISES.filter(
  ({ bodyAreaIds, difficulty }) => bodyAreaIds.includes('lower-back') && difficulty === 1,
);

test('acceptance 1: offline, Lower back and Easy show results with thumbnails and no network error', async ({
  app,
  page,
}) => {
  await setDownloadFaults(page, ['offline']);
  await app.open();
  await app.openTab('search');

  await page.getByRole('button', { name: 'Body area' }).click();
  await page.getByRole('checkbox', { name: 'Lower back' }).click();
  await page.getByRole('checkbox', { name: 'Easy' }).click();
  await page.getByRole('button', { name: `Show ${EASY_LOWER_BACK.length} exercises` }).click();

  const thumbnail = getExerciseCard(app, EASY_LOWER_BACK[0]!.id).locator('img');
  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(page.getByText(/connect|network/i)).toHaveCount(0);
});

test('acceptance 4: a blocked exercise is found only with Show blocked, and is marked', async ({ app, page }) => {
  await app.open();
  await openExercise(app, 'wall-push-up');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await app.reload();

  await searchForExercise(app, 'wall-push-up');
  await expect(page.getByText('Only blocked exercises match')).toBeVisible();
  await expect(getExerciseCard(app, 'wall-push-up')).toBeHidden();

  await page.getByRole('switch', { name: 'Show blocked' }).click();
  await expect(getExerciseCard(app, 'wall-push-up')).toContainText('Blocked');
});

test('with kneeling, floor and jumping avoided, the results are the exercises without them', async ({ app, page }) => {
  const avoidedMovementFlags: MovementFlag[] = ['kneeling', 'floor', 'jumping'];
  const expected = EXERCISES.filter(
    ({ movementFlags }) => !movementFlags.some((flag) => avoidedMovementFlags.includes(flag)),
  );
  await app.open({
    argument: avoidedMovementFlags,
    prepare: ({ stores, argument }) => stores.settings.getState().updateSettings({ avoidedMovementFlags: argument }),
  });
  await app.openTab('search');
  await expect(page.getByText(`${expected.length} exercises`)).toBeVisible();

  await searchForExercise(app, 'squat-jump');
  await expect(page.getByText('Only blocked exercises match')).toBeVisible();
});

test('the reset button of the no-match state empties the field', async ({ app, page }) => {
  await app.open();
  await app.openTab('search');
  await page.getByRole('searchbox').fill('(.*zzz');
  await expect(page.getByText('No exercises match. Clear a filter?')).toBeVisible();

  await page.getByRole('button', { name: 'Reset search' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByText(`${EXERCISES.length} exercises`)).toBeVisible();
});

test('a new query scrolls the results to the top', async ({ app, page }) => {
  await app.open();
  await app.openTab('search');
  await getExerciseCard(app, EXERCISES[0]!.id).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('switch', { name: 'Show blocked' })).not.toBeInViewport();

  await page.getByRole('searchbox').fill('s');
  await expect(page.getByRole('switch', { name: 'Show blocked' })).toBeInViewport();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a group chip opens the sheet at its group', async ({ app, page }) => {
    await app.open();
    await app.openTab('search');
    await page.getByRole('button', { name: 'Difficulty' }).click();
    await expect(page.getByRole('checkbox', { name: 'Challenging' })).toBeInViewport();
  });

  test('many filters leave room for a whole card', async ({ app, page }) => {
    await app.open();
    await app.openTab('search');
    await page.evaluate(() =>
      window.appStores.search
        .getState()
        .replaceFilters({ difficulties: [1, 2, 3], goalIds: ['relax', 'care-for-back', 'improve-posture'] }),
    );
    await expect(page.getByRole('button', { name: / · Low impact/ }).first()).toBeInViewport({ ratio: 1 });
  });
});

test.describe('in Japanese', () => {
  test.use({ language: 'ja' });

  test('rows of different heights do not overlap after the filters change', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open();
    await app.openTab('search');
    await page.evaluate(() => window.appStores.search.getState().toggleFilter('bodyAreaIds', 'lower-back'));
    await page.evaluate(() => window.appStores.search.getState().toggleFilter('difficulties', 1));

    const upperCard = (await getExerciseCard(app, EASY_LOWER_BACK[0]!.id).boundingBox())!;
    const lowerCard = (await getExerciseCard(app, EASY_LOWER_BACK[2]!.id).boundingBox())!;
    expect(lowerCard.y).toBeGreaterThan(upperCard.y + upperCard.height);
  });

  test('results follow the text that an input method is composing, and the text is intact', async ({ app, page }) => {
    await app.open();
    await app.openTab('search');
    await page.getByRole('searchbox').focus();
    const devTools = await page.context().newCDPSession(page);
    const composeText = (text: string) =>
      devTools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });

    await composeText('すくわ');
    await composeText('すくわっｔ');
    await expect(getExerciseCard(app, 'squat')).toBeVisible();

    await devTools.send('Input.insertText', { text: 'スクワット' });
    await expect(page.getByRole('searchbox')).toHaveValue('スクワット');
  });
});

test.describe('in French', () => {
  test.use({ language: 'fr' });

  test('a word without its accent finds the accented names', async ({ app, page }) => {
    await app.open();
    await app.openTab('search');
    await page.getByRole('searchbox').fill('etirement');
    await expect(page.getByRole('button', { name: /^Étirement/ }).first()).toBeVisible();
  });
});
