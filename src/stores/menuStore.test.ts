import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { menuItems } from '@/db/schema';

import { createMenuStep, launchStores } from '../../test/userData';
import type { MenuState } from './menuStore';

const LUNCH_STEPS = [20, 30, 40].map((seconds) => createMenuStep({ seconds }));

/** Stores "Morning", "Lunch" and "Evening", then relaunches, so that no item is loaded yet. */
async function launchWithMenus() {
  const { services, stores, relaunch } = await launchStores();
  const { createMenu } = stores.menu.getState();
  createMenu('Morning');
  createMenu('Lunch', LUNCH_STEPS);
  createMenu('Evening');
  const lunch = stores.menu.getState().menus[1]!;
  const getState = (await relaunch()).menu.getState;
  const loadMenus = async () => (await relaunch()).menu.getState().menus;
  return {
    ...getState(),
    services,
    lunch,
    itemIds: lunch.items.map((item) => item.id),
    getState,
    loadMenus,
    loadNames: async () => (await loadMenus()).map((menu) => menu.name),
    loadLunchSeconds: async () => (await loadMenus())[1]?.items.map((item) => item.seconds),
  };
}

describe('menus', () => {
  test('a new menu is stored last', async () => {
    const { createMenu, loadNames } = await launchWithMenus();
    createMenu('Night');
    expect(await loadNames()).toEqual(['Morning', 'Lunch', 'Evening', 'Night']);
  });

  test('a name is stored trimmed', async () => {
    const { createMenu, loadNames } = await launchWithMenus();
    createMenu('  Night ');
    expect(await loadNames()).toContain('Night');
  });

  test('a name that contains SQL is stored as text', async () => {
    const { createMenu, loadNames } = await launchWithMenus();
    createMenu("'); DROP TABLE menus; --");
    expect(await loadNames()).toEqual(['Morning', 'Lunch', 'Evening', "'); DROP TABLE menus; --"]);
  });

  test('a second menu named "lunch" is refused', async () => {
    const { createMenu } = await launchWithMenus();
    expect(createMenu('lunch')).toEqual({ isOk: false, error: 'duplicateName' });
  });

  test('a menu can be renamed to another case of its own name', async () => {
    const { renameMenu, lunch, loadNames } = await launchWithMenus();
    renameMenu(lunch.id, 'LUNCH');
    expect(await loadNames()).toEqual(['Morning', 'LUNCH', 'Evening']);
  });

  test('a menu cannot be renamed to the name of another', async () => {
    const { renameMenu, lunch } = await launchWithMenus();
    expect(renameMenu(lunch.id, 'evening')).toEqual({ isOk: false, error: 'duplicateName' });
  });

  test('a renamed menu keeps its items', async () => {
    const { renameMenu, lunch, loadLunchSeconds } = await launchWithMenus();
    renameMenu(lunch.id, 'Noon');
    expect(await loadLunchSeconds()).toEqual([20, 30, 40]);
  });

  test('deleting a menu deletes its items', async () => {
    const { deleteMenu, lunch, services } = await launchWithMenus();
    deleteMenu(lunch.id);
    expect(services.database.select().from(menuItems).all()).toEqual([]);
  });

  test('a restored menu has its position and its items', async () => {
    const { deleteMenu, restoreMenu, lunch, loadMenus } = await launchWithMenus();
    restoreMenu(deleteMenu(lunch.id)!);
    expect((await loadMenus())[1]).toEqual(lunch);
  });

  test('a menu is not restored once another has its name', async () => {
    const { createMenu, deleteMenu, restoreMenu, lunch } = await launchWithMenus();
    const deletedMenu = deleteMenu(lunch.id)!;
    createMenu('lunch');
    expect(restoreMenu(deletedMenu)).toEqual({ isOk: false, error: 'duplicateName' });
  });

  test('a moved menu keeps its new position', async () => {
    const { moveMenu, lunch, loadNames } = await launchWithMenus();
    moveMenu(lunch.id, 2);
    expect(await loadNames()).toEqual(['Morning', 'Evening', 'Lunch']);
  });

  test('the stored order equals the shown order after any moves, deletions and additions', async () => {
    const operation = fc.tuple(fc.constantFrom('move', 'delete', 'create'), fc.nat(4), fc.integer({ min: -1, max: 6 }));
    const property = fc.asyncProperty(fc.array(operation, { minLength: 8 }), async (operations) => {
      const { createMenu, deleteMenu, moveMenu, getState, loadMenus } = await launchWithMenus();
      operations.forEach(([kind, menuIndex, toIndex], operationIndex) => {
        const menuId = getState().menus[menuIndex]?.id ?? 'absent';
        if (kind === 'move') moveMenu(menuId, toIndex);
        if (kind === 'delete') deleteMenu(menuId);
        if (kind === 'create') createMenu(`Menu ${operationIndex}`);
      });
      expect(await loadMenus()).toEqual(getState().menus);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('launching reads no menu item', async () => {
    const { services, loadNames } = await launchWithMenus();
    services.database.run(sql`DROP TABLE menu_items`);
    expect(await loadNames()).toHaveLength(3);
  });
});

describe('items', () => {
  test('an exercise can be added again, at the end', async () => {
    const { addItem, lunch, loadLunchSeconds } = await launchWithMenus();
    addItem(lunch.id, createMenuStep({ seconds: 50 }));
    expect(await loadLunchSeconds()).toEqual([20, 30, 40, 50]);
  });

  test('a 51st item is refused', async () => {
    const { addItem, createMenu, getState } = await launchWithMenus();
    createMenu('Full', Array(50).fill(createMenuStep()));
    expect(addItem(getState().menus[3]!.id, createMenuStep())).toEqual({ isOk: false, error: 'tooManyItems' });
  });

  test('the third item can move to the top', async () => {
    const { moveItem, lunch, itemIds, loadLunchSeconds } = await launchWithMenus();
    moveItem(lunch.id, itemIds[2]!, 0);
    expect(await loadLunchSeconds()).toEqual([40, 20, 30]);
  });

  test('a rest of 0 can be changed to 15', async () => {
    const { updateItem, lunch, itemIds, loadMenus } = await launchWithMenus();
    updateItem(lunch.id, itemIds[0]!, { restSeconds: 0 });
    updateItem(lunch.id, itemIds[0]!, { restSeconds: 15 });
    expect((await loadMenus())[1]?.items.map((item) => item.restSeconds)).toEqual([15, 10, 10]);
  });

  test('seconds out of range are refused', async () => {
    const { updateItem, lunch, itemIds } = await launchWithMenus();
    expect(updateItem(lunch.id, itemIds[0]!, { seconds: 601 })).toEqual({ isOk: false, error: 'invalidSeconds' });
  });

  test('a removed item is gone after a relaunch', async () => {
    const { removeItem, lunch, itemIds, loadLunchSeconds } = await launchWithMenus();
    removeItem(lunch.id, itemIds[1]!);
    expect(await loadLunchSeconds()).toEqual([20, 40]);
  });

  test('a restored item has its position', async () => {
    const { removeItem, restoreItem, lunch, itemIds, loadLunchSeconds } = await launchWithMenus();
    restoreItem(removeItem(lunch.id, itemIds[1]!)!);
    expect(await loadLunchSeconds()).toEqual([20, 30, 40]);
  });

  test('an item is not restored to a deleted menu', async () => {
    const { removeItem, restoreItem, deleteMenu, lunch, itemIds } = await launchWithMenus();
    const removedItem = removeItem(lunch.id, itemIds[1]!)!;
    deleteMenu(lunch.id);
    expect(restoreItem(removedItem)).toEqual({ isOk: false, error: 'menuNotFound' });
  });
});

test.each<[string, string, (state: MenuState, menuId: string) => unknown]>([
  ['createMenu', 'INSERT ON menu_items', (state) => state.createMenu('Night', LUNCH_STEPS)],
  ['addItem', 'INSERT ON menu_items', (state, menuId) => state.addItem(menuId, createMenuStep())],
  ['deleteMenu', 'UPDATE ON menus', (state, menuId) => state.deleteMenu(menuId)],
  ['moveMenu', "UPDATE ON menus WHEN new.name = 'Morning'", (state, menuId) => state.moveMenu(menuId, 0)],
])('%s changes nothing when a later statement of it fails', async (_actionName, triggerEvent, runAction) => {
  const { services, lunch, getState, loadMenus } = await launchWithMenus();
  const expectedMenus = (await loadMenus()).map((menu) => ({ ...menu }));
  services.database.run(`CREATE TRIGGER fault BEFORE ${triggerEvent} BEGIN SELECT RAISE(ABORT, 'Injected'); END`);
  expect(() => runAction(getState(), lunch.id)).toThrow('Injected');
  expect(getState().menus).toEqual(expectedMenus);
  expect(await loadMenus()).toEqual(expectedMenus);
});
