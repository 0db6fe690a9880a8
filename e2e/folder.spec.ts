import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, openFolder, openMenu, openMyMenus } from './support/folder';

const LUNCH = { menus: { Lunch: ['squat', 'bird-dog', 'heel-raise'] } };
const SLOW_START_DISTANCE = 12;
const RESPONDER_TERMINATION_EVENT = 'dragstart';

function getHandle(page: Page, name: string) {
  return getButton(page, `Reorder ${name}`);
}

async function expectRows(page: Page, names: string[]) {
  const listLabels = () =>
    getButton(page, /^Reorder /).evaluateAll((handles) => handles.map((handle) => handle.ariaLabel));
  await expect.poll(listLabels).toEqual(names.map((name) => `Reorder ${name}`));
}

/** Starts slowly, as a hand does, and resolves with the pointer down once the other rows have moved. */
async function startDragAbove(page: Page, name: string, targetName: string) {
  const getBox = async (rowName: string) => (await getHandle(page, rowName).boundingBox())!;
  await getHandle(page, name).hover();
  const [from, to] = [await getBox(name), await getBox(targetName)];
  const centreX = from.x + from.width / 2;
  await page.mouse.down();
  await page.mouse.move(centreX, from.y + from.height / 2 - SLOW_START_DISTANCE, { steps: 4 });
  await page.mouse.move(centreX, to.y + to.height / 2 + SLOW_START_DISTANCE, { steps: 6 });
  await expect.poll(async () => (await getBox(targetName)).y).toBeGreaterThan(to.y);
}

async function dragRowAbove(page: Page, name: string, targetName: string) {
  await startDragAbove(page, name, targetName);
  await page.mouse.up();
}

/** Dispatches the events in one task, which real mouse input cannot do. */
function dispatchMouseEvents(target: Locator, eventTypes: string[]) {
  return target.evaluate((element, types) => {
    for (const type of types) element.dispatchEvent(new MouseEvent(type, { bubbles: true }));
  }, eventTypes);
}

async function createMenu(page: Page, name: string) {
  await getButton(page, 'New menu').click();
  await page.getByRole('textbox', { name: 'Menu name' }).fill(name);
  await getButton(page, 'Create').click();
}

test('acceptance 2: a fresh install shows both empty-state messages', async ({ app, page }) => {
  await openFolder(app);
  await expect(page.getByText('Tap the heart on any exercise to save it here')).toBeInViewport();
  await expect(page.getByText('Create your first menu')).toBeInViewport();
});

test('acceptance 3: a favourite is listed, and disappears when it is unfavourited', async ({ app, page }) => {
  await app.open();
  await app.openTab('search');
  await page.getByRole('searchbox').fill('bird dog');
  await getButton(page, 'Add Bird Dog to favourites').click();
  await app.openTab('myFolder');
  await expect(getButton(page, /^Bird Dog/)).toBeVisible();
  await getButton(page, 'Remove Bird Dog from favourites').click();
  await expect(getButton(page, /^Bird Dog/)).toBeHidden();
});

test('acceptance 6: the third item of "Lunch", dragged to the top, plays first', async ({ app, page }) => {
  await openFolder(app);
  await createMenu(page, 'Lunch');
  await getButton(page, 'Add exercises').click();
  for (const name of ['Wall Push-Up', 'Bird Dog', 'Heel Raises']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }
  await getButton(page, 'Done').click();
  await dragRowAbove(page, 'Heel Raises', 'Wall Push-Up');
  await getButton(page, 'Play menu').click();
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Heel Raises' })).toBeVisible();
});

test('acceptance 7: a second menu named "lunch" gets a duplicate-name error', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMyMenus(app);
  await createMenu(page, 'lunch');
  await expect(page.getByRole('alert')).toHaveText('You already have a menu with this name.');
  await expect(page.getByRole('textbox')).toHaveValue('lunch');
});

test('two drags in a row survive a reload', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await dragRowAbove(page, 'Heel Raises', 'Squat');
  await expectRows(page, ['Heel Raises', 'Squat', 'Bird Dog']);
  await dragRowAbove(page, 'Bird Dog', 'Squat');
  await expectRows(page, ['Heel Raises', 'Bird Dog', 'Squat']);
  await app.reload();
  await openMenu(app, 'Lunch');
  await expectRows(page, ['Heel Raises', 'Bird Dog', 'Squat']);
});

test('a drag reorders the menus', async ({ app, page }) => {
  await openFolder(app, { menus: { Lunch: ['squat'], Evening: ['bird-dog'] } });
  await openMyMenus(app);
  await dragRowAbove(page, 'Evening', 'Lunch');
  await expectRows(page, ['Evening', 'Lunch']);
});

test('a drag that cannot be stored says so and puts the row back', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  const expectedBox = await getHandle(page, 'Heel Raises').boundingBox();
  await page.evaluate(() => window.previewControls.setWritesFailing(true));
  await dragRowAbove(page, 'Heel Raises', 'Squat');
  await expect(page.getByText(app.t('common.saveFailed'))).toBeVisible();
  await expectRows(page, ['Squat', 'Bird Dog', 'Heel Raises']);
  await expect.poll(() => getHandle(page, 'Heel Raises').boundingBox()).toEqual(expectedBox);
});

test('a drag works after one that could not be stored', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await page.evaluate(() => window.previewControls.setWritesFailing(true));
  await dragRowAbove(page, 'Heel Raises', 'Squat');
  await page.getByText(app.t('common.saveFailed')).waitFor();
  await page.evaluate(() => window.previewControls.setWritesFailing(false));
  await dragRowAbove(page, 'Bird Dog', 'Squat');
  await expectRows(page, ['Bird Dog', 'Squat', 'Heel Raises']);
});

test('a long drag continues after its responder is terminated, as on a phone', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await startDragAbove(page, 'Heel Raises', 'Squat');
  await dispatchMouseEvents(getHandle(page, 'Heel Raises'), [RESPONDER_TERMINATION_EVENT]);
  await page.clock.fastForward(2000);
  await page.mouse.up();
  await expectRows(page, ['Heel Raises', 'Squat', 'Bird Dog']);
});

test('a tap on a handle leaves the rows usable', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await getHandle(page, 'Squat').click();
  await getButton(page, /^Bird Dog/).click();
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
});

test('a tap on a handle within one frame leaves the rows usable', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await dispatchMouseEvents(getHandle(page, 'Squat'), ['mousedown', 'mouseup']);
  await getButton(page, /^Bird Dog/).click();
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
});

test('a touch on a handle that the system cancels leaves the rows usable', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await dispatchMouseEvents(getHandle(page, 'Squat'), ['mousedown', RESPONDER_TERMINATION_EVENT]);
  await getButton(page, /^Bird Dog/).click();
  await expect(page.getByText('Position 2 of 3')).toBeVisible();
});

test('a tap on a handle within one frame keeps the scroll offset', async ({ app, page }) => {
  const menuNames = Array.from({ length: 8 }, (_, index) => `Menu ${index}`);
  await openFolder(app, { menus: Object.fromEntries(menuNames.map((name) => [name, ['squat']])) });
  await openMyMenus(app);
  const handle = getHandle(page, 'Menu 6');
  await handle.scrollIntoViewIfNeeded();
  const expectedBox = await handle.boundingBox();
  const tappedElement = (await handle.elementHandle())!;

  await dispatchMouseEvents(handle, ['mousedown', 'mouseup']);
  await tappedElement.waitForElementState('hidden');

  await expect.poll(() => handle.boundingBox()).toEqual(expectedBox);
});

test('"Move up" twice gives the same order as the drag', async ({ app, page }) => {
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await getButton(page, /^Heel Raises/).click();
  await getButton(page, 'Move up').click({ clickCount: 2 });
  await getButton(page, 'Close').click();
  await expectRows(page, ['Heel Raises', 'Squat', 'Bird Dog']);
});

test('a rest of 0 survives a reload and stays editable', async ({ app, page }) => {
  const restField = page.getByRole('textbox', { name: app.t('folder.restLabel') });
  await openFolder(app, LUNCH);
  await openMenu(app, 'Lunch');
  await getButton(page, /^Squat/).click();
  await restField.fill('0');
  await getButton(page, 'Save').click();
  await app.reload();
  await openMenu(app, 'Lunch');
  await getButton(page, /^Squat No rest after/).click();
  await restField.fill('１５');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Squat Then rest 15 s/)).toBeVisible();
});

test('the 40th character of a name can be composed with an input method', async ({ app, page }) => {
  const committedText = '朝'.repeat(39);
  const browserSession = await page.context().newCDPSession(page);
  await openFolder(app);
  await getButton(page, 'New menu').click();
  await page.getByRole('textbox').fill(committedText);
  for (const text of ['か', 'から', 'からだ']) {
    await browserSession.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(page.getByRole('textbox')).toHaveValue(committedText + text);
  }
  await browserSession.send('Input.insertText', { text: '体' });
  await getButton(page, 'Create').click();
  await expect(page.getByRole('heading', { name: `${committedText}体` })).toBeVisible();
});

test('Escape asks first, and "Keep editing" keeps the typed name', async ({ app, page }) => {
  await openFolder(app);
  await getButton(page, 'New menu').click();
  await page.getByRole('textbox').fill('Lunch');
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox')).toHaveValue('Lunch');
});
