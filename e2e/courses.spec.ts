import { expect, test } from './support/fixtures';
import { openCourse } from './support/openCourse';

test('theme and duration narrow the courses', async ({ app, page }) => {
  await app.open();
  await app.openTab('courses');
  await expect(page.getByText('64 courses')).toBeVisible();
  await page.getByRole('radio', { name: 'Morning wake-up' }).click();
  await page.getByRole('checkbox', { name: '3–5 min' }).click();
  await expect(page.getByText('4 courses', { exact: true })).toBeVisible();
});

test('Clear filters leaves the empty state', async ({ app, page }) => {
  await app.open();
  await app.openTab('courses');
  await page.getByRole('radio', { name: 'Desk refresh' }).click();
  await page.getByRole('checkbox', { name: '11–15 min' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText('64 courses')).toBeVisible();
});

test('acceptance 5: blocking a step of a 5-minute course shows the banner and lowers the total', async ({
  app,
  page,
}) => {
  await app.open();
  await openCourse(app, 'morning-five');
  await expect(page.getByText('5:00')).toBeVisible();

  await page.getByRole('button', { name: app.catalogue.getExerciseText('arm-circle').name }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('switch', { name: 'Skip blocked steps' })).toBeChecked();
  await expect(page.getByText('Blocked · 30 s + 5 s rest')).toBeVisible();
  await expect(page.getByText('4:25')).toBeVisible();
});

test('the player starts with the easier alternative of a blocked first step', async ({ app, page }) => {
  await app.open({ prepare: ({ stores }) => stores.preference.getState().setBlocked('march-in-place', true) });
  await openCourse(app, 'morning-five');
  await page.getByRole('switch', { name: 'Use easier alternatives' }).click();
  await page.getByRole('button', { name: 'Play course' }).click();
  await expect(page.getByText('Step 1 of 7')).toBeVisible();
  await expect(
    page.getByText(app.catalogue.getExerciseText('seated-march').name).filter({ visible: true }),
  ).toBeVisible();
});

test('a floor course cannot be played while the floor is avoided', async ({ app, page }) => {
  await app.open({
    prepare: ({ stores }) => stores.settings.getState().updateSettings({ avoidedMovementFlags: ['floor'] }),
  });
  await openCourse(app, 'morning-in-bed');
  await expect(page.getByText('All steps are blocked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play course' })).toBeDisabled();
});
