import { expect, test } from './support/fixtures';

test('a fresh install opens on Home', async ({ app, page }) => {
  await app.open();
  await expect(page.getByRole('tab', { selected: true })).toContainText(app.t('common.tabs.home'));
});
