import { type AppDriver, expect, test } from './support/fixtures';
import { clickButtons } from './support/settings';

function openBlockedList(app: AppDriver) {
  return clickButtons(app, 'common.settings', 'common.blockedList');
}

async function unblockOnlyExercise(app: AppDriver) {
  await app.open({ prepare: ({ stores }) => stores.preference.getState().setBlocked('tree-pose', true) });
  await openBlockedList(app);
  await app.page.getByRole('button', { name: 'Unblock Tree Pose by a Wall' }).click();
}

test('unblocking the last exercise shows "Nothing blocked"', async ({ app, page }) => {
  await unblockOnlyExercise(app);
  await expect(page.getByRole('heading', { name: 'Nothing blocked' })).toBeVisible();
});

test('Undo blocks the exercise again', async ({ app, page }) => {
  await unblockOnlyExercise(app);
  await clickButtons(app, 'common.undo');
  await expect(page.getByRole('button', { name: 'Unblock Tree Pose by a Wall' })).toBeVisible();
});

test('an avoided movement survives a reload', async ({ app, page }) => {
  const kneelingSwitch = page.getByRole('switch', { name: /^Kneeling/ });
  await app.open();
  await openBlockedList(app);
  await kneelingSwitch.click();
  await expect(kneelingSwitch).toBeChecked();
  await app.reload();
  await openBlockedList(app);
  await expect(kneelingSwitch).toBeChecked();
});
