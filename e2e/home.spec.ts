import { expect, test } from './support/fixtures';
import { WITH_SAMPLE_SESSIONS } from './support/sampleSessions';

test('a course chosen by feeling, sore area and time starts from the sheet', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Achy' }).click();
  await page.getByRole('radio', { name: 'Knees' }).click();
  await page.getByRole('radio', { name: 'Up to 5 min' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Play/ }).first().click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a situation chip opens Search', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Desk break' }).click();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Search');
});

test('a run deleted from History stays deleted after a reload', async ({ app, page }) => {
  const { title } = app.catalogue.getCourseText('desk-quick-reset');
  await app.open(WITH_SAMPLE_SESSIONS);
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: `Delete ${title} from History` }).click();
  await app.reload();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(1);
});

test('History plays a run of an earlier month again', async ({ app, page }) => {
  await app.open(WITH_SAMPLE_SESSIONS);
  await page.getByRole('button', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /again$/ }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});
