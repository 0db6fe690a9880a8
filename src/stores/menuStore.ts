import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CourseStep } from '@/domain/course';
import {
  cleanMenuName,
  getMenuNameKey,
  type Menu,
  type MenuItem,
  type MenuNameError,
  type MenuStepsError,
  validateMenuName,
  validateMenuSteps,
} from '@/domain/menu';
import { insertAt, moveById, removeById } from '@/domain/orderedList';
import { deleteMenuAt, insertMenu, listMenus, updateMenu, updateMenuPosition } from '@/repositories/menuRepository';
import type { AppServices } from '@/services/appServices';

export type MenuError = MenuNameError | MenuStepsError | 'menuNotFound';

/** A broken rule is a result. A storage failure is thrown. */
export type MenuResult = { isOk: true; menu: Menu } | { isOk: false; error: MenuError };

export interface DeletedMenu {
  menu: Menu;
  index: number;
}

export interface RemovedItem {
  menuId: string;
  item: MenuItem;
  index: number;
}

interface MenuActions {
  /** Appends the menu to `menus`. */
  createMenu: (name: string, steps?: readonly CourseStep[]) => MenuResult;
  renameMenu: (menuId: string, name: string) => MenuResult;
  /** Returns the argument for `restoreMenu`, or null when the menu does not exist. */
  deleteMenu: (menuId: string) => DeletedMenu | null;
  restoreMenu: (deletedMenu: DeletedMenu) => MenuResult;
  moveMenu: (menuId: string, toIndex: number) => void;
}

interface ItemActions {
  addItem: (menuId: string, step: CourseStep) => MenuResult;
  updateItem: (menuId: string, itemId: string, changes: Partial<Omit<CourseStep, 'exerciseId'>>) => MenuResult;
  /** Returns the argument for `restoreItem`, or null when the item does not exist. */
  removeItem: (menuId: string, itemId: string) => RemovedItem | null;
  restoreItem: (removedItem: RemovedItem) => MenuResult;
  moveItem: (menuId: string, itemId: string, toIndex: number) => MenuResult;
}

export interface MenuState extends MenuActions, ItemActions {
  menus: readonly Menu[];
  reload: () => void;
}

export type MenuStore = StoreApi<MenuState>;

interface MenuContext extends Pick<AppServices, 'database' | 'clock' | 'generateId'> {
  getMenus: () => readonly Menu[];
  setMenus: (menus: readonly Menu[]) => void;
}

function findMenu(context: MenuContext, menuId: string): Menu | undefined {
  return context.getMenus().find((menu) => menu.id === menuId);
}

function createItem(context: MenuContext, { exerciseId, seconds, restSeconds }: CourseStep): MenuItem {
  return { id: context.generateId(), exerciseId, seconds, restSeconds };
}

function validateMenu(context: MenuContext, menu: Menu): MenuError | null {
  const usedNameKeys = new Set(removeById(context.getMenus(), menu.id).map(({ name }) => getMenuNameKey(name)));
  return validateMenuName(menu.name, usedNameKeys) ?? validateMenuSteps(menu.items);
}

function addMenu(context: MenuContext, menu: Menu, index: number): MenuResult {
  const error = validateMenu(context, menu);
  if (error) return { isOk: false, error };
  const menus = insertAt(context.getMenus(), menu, index);
  insertMenu(context.database, menu, menus.indexOf(menu));
  context.setMenus(menus);
  return { isOk: true, menu };
}

function changeMenu(context: MenuContext, menuId: string, getChanges: (menu: Menu) => Partial<Menu>): MenuResult {
  const oldMenu = findMenu(context, menuId);
  if (!oldMenu) return { isOk: false, error: 'menuNotFound' };
  const menu = { ...oldMenu, ...getChanges(oldMenu), updatedAt: context.clock.getEpochMs() };
  const error = validateMenu(context, menu);
  if (error) return { isOk: false, error };
  updateMenu(context.database, menu);
  context.setMenus(context.getMenus().map((candidate) => (candidate === oldMenu ? menu : candidate)));
  return { isOk: true, menu };
}

function createMenuActions(context: MenuContext): MenuActions {
  const { database, clock, generateId, getMenus, setMenus } = context;
  return {
    createMenu: (name, steps = []) => {
      const createdAt = clock.getEpochMs();
      const items = steps.map((step) => createItem(context, step));
      const menu = { id: generateId(), name: cleanMenuName(name), createdAt, updatedAt: createdAt, items };
      return addMenu(context, menu, getMenus().length);
    },

    renameMenu: (menuId, name) => changeMenu(context, menuId, () => ({ name: cleanMenuName(name) })),

    deleteMenu: (menuId) => {
      const menu = findMenu(context, menuId);
      if (!menu) return null;
      // `items` loads on first access, which must precede the deletion of its rows.
      const deletedMenu = { menu: { ...menu, items: menu.items }, index: getMenus().indexOf(menu) };
      deleteMenuAt(database, deletedMenu.index);
      setMenus(removeById(getMenus(), menuId));
      return deletedMenu;
    },

    restoreMenu: ({ menu, index }) =>
      findMenu(context, menu.id) ? { isOk: true, menu } : addMenu(context, menu, index),

    moveMenu: (menuId, toIndex) => {
      const menu = findMenu(context, menuId);
      if (!menu) return;
      const menus = moveById(getMenus(), menuId, toIndex);
      updateMenuPosition(database, menuId, { from: getMenus().indexOf(menu), to: menus.indexOf(menu) });
      setMenus(menus);
    },
  };
}

function createItemActions(context: MenuContext): ItemActions {
  function changeItems(menuId: string, getNewItems: (items: readonly MenuItem[]) => readonly MenuItem[]): MenuResult {
    return changeMenu(context, menuId, (menu) => ({ items: getNewItems(menu.items) }));
  }

  return {
    addItem: (menuId, step) => changeItems(menuId, (items) => [...items, createItem(context, step)]),

    updateItem: (menuId, itemId, changes) =>
      changeItems(menuId, (items) => items.map((item) => (item.id === itemId ? { ...item, ...changes } : item))),

    removeItem: (menuId, itemId) => {
      const oldItems = findMenu(context, menuId)?.items ?? [];
      const item = oldItems.find(({ id }) => id === itemId);
      if (!item) return null;
      changeItems(menuId, (items) => removeById(items, itemId));
      return { menuId, item, index: oldItems.indexOf(item) };
    },

    restoreItem: ({ menuId, item, index }) =>
      changeItems(menuId, (items) => insertAt(removeById(items, item.id), item, index)),

    moveItem: (menuId, itemId, toIndex) => changeItems(menuId, (items) => moveById(items, itemId, toIndex)),
  };
}

export function createMenuStore(services: Pick<AppServices, 'database' | 'clock' | 'generateId'>): MenuStore {
  return createStore<MenuState>((set, get) => {
    const context: MenuContext = { ...services, getMenus: () => get().menus, setMenus: (menus) => set({ menus }) };
    return {
      menus: listMenus(services.database),
      ...createMenuActions(context),
      ...createItemActions(context),
      reload: () => set({ menus: listMenus(services.database) }),
    };
  });
}
