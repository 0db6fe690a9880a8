import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** As many as 10,000 sessions and 10,000 menu items, each with two ids that do not compress. */
const ROW_COUNT = 20_000;
const INSERT_ROWS = `
  CREATE TABLE filler AS
  WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter WHERE value < ${ROW_COUNT})
  SELECT hex(randomblob(16)), hex(randomblob(16)), zeroblob(150) FROM counter`;

function queryValue(page: Page, query: string) {
  return page.evaluate((text) => window.previewControls.services.database.values(text)[0]?.[0], query);
}

async function waitForIndexedDbSave(page: Page) {
  await page.clock.runFor(1000);
}

test('a large write just before a reload is kept', async ({ app, page }) => {
  await app.open();
  await page.clock.pauseAt('2027-01-13T09:00:00Z');
  await queryValue(page, INSERT_ROWS);
  await page.reload();
  await page.clock.resume();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await queryValue(page, 'SELECT count(*) FROM filler')).toBe(ROW_COUNT);
});

test('a write saved to IndexedDB is kept over a reload', async ({ app, page }) => {
  await app.open();
  await queryValue(page, INSERT_ROWS);
  await waitForIndexedDbSave(page);
  await app.reload();
  expect(await queryValue(page, 'SELECT count(*) FROM filler')).toBe(ROW_COUNT);
});

test('saving leaves foreign keys on', async ({ app, page }) => {
  await app.open();
  await waitForIndexedDbSave(page);
  expect(await queryValue(page, 'PRAGMA foreign_keys')).toBe(1);
});
