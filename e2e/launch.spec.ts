import type { AppStores } from '@/stores/createAppStores';
import { expect, test } from './support/fixtures';

const LARGE_ROW_COUNT = 10_000;

function countSessions() {
  return window.previewControls.services.database.values('SELECT count(*) FROM sessions')[0]?.[0];
}

function saveSessions({ stores, argument: count }: { stores: AppStores; argument: number }) {
  for (let index = 0; index < count; index += 1) {
    stores.history.getState().saveSession({
      id: stores.services.generateId(),
      sourceType: 'menu',
      sourceId: stores.services.generateId(),
      title: `Menu ${index}`,
      startedAt: Date.UTC(2026, 0, 1) + index,
      localDate: '2026-01-01',
      completedSeconds: 60,
      finished: true,
    });
  }
}

test('a fresh install opens on Home', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('tab', { selected: true })).toContainText(app.t('common.tabs.home'));
});

test('the preview keeps a large database over a reload', async ({ app, page }) => {
  await app.open({ prepare: saveSessions, argument: LARGE_ROW_COUNT });
  await app.reload();
  expect(await page.evaluate(countSessions)).toBe(LARGE_ROW_COUNT);
});

test('the preview keeps a write made just before a reload', async ({ app, page }) => {
  await app.open({ prepare: saveSessions, argument: 1 });
  await page.evaluate(() => void window.previewControls.services.database.run('DELETE FROM sessions'));
  await app.reload();
  expect(await page.evaluate(countSessions)).toBe(0);
});
