import { eq, gt, gte, sql } from 'drizzle-orm';

import { insertRows } from '@/db/insertRows';
import { menuItems, menus } from '@/db/schema';
import { getMenuNameKey, type Menu, type MenuItem } from '@/domain/menu';
import type { AppDatabase } from '@/services/database';

function listMenuItems(database: AppDatabase, menuId: string): MenuItem[] {
  const { id, exerciseId, seconds, restSeconds } = menuItems;
  return database
    .select({ id, exerciseId, seconds, restSeconds })
    .from(menuItems)
    .where(eq(menuItems.menuId, menuId))
    .orderBy(menuItems.position)
    .all();
}

/** Lists the menus in order. Each one queries its `items` on first access, so start-up reads no item. */
export function listMenus(database: AppDatabase): Menu[] {
  const rows = database.select().from(menus).orderBy(menus.position).all();
  return rows.map(({ id, name, createdAt, updatedAt }) => {
    let loadedItems: MenuItem[] | undefined;
    return {
      id,
      name,
      createdAt,
      updatedAt,
      get items() {
        loadedItems ??= listMenuItems(database, id);
        return loadedItems;
      },
    };
  });
}

function toMenuRow({ id, name, createdAt, updatedAt }: Menu, position: number): typeof menus.$inferSelect {
  return { id, name, nameKey: getMenuNameKey(name), position, createdAt, updatedAt };
}

function toItemRows(menu: Menu): (typeof menuItems.$inferSelect)[] {
  return menu.items.map((item, position) => ({ ...item, menuId: menu.id, position }));
}

/** Moves the menus from `position` onwards one position later. */
function openPosition(transaction: AppDatabase, position: number): void {
  transaction
    .update(menus)
    .set({ position: sql`${menus.position} + 1` })
    .where(gte(menus.position, position))
    .run();
}

/** Moves the menus after `position` one position earlier. */
function closePosition(transaction: AppDatabase, position: number): void {
  transaction
    .update(menus)
    .set({ position: sql`${menus.position} - 1` })
    .where(gt(menus.position, position))
    .run();
}

export function insertMenu(database: AppDatabase, menu: Menu, position: number): void {
  database.transaction((transaction) => {
    openPosition(transaction, position);
    transaction.insert(menus).values(toMenuRow(menu, position)).run();
    insertRows(transaction, menuItems, toItemRows(menu));
  });
}

export function updateMenu(database: AppDatabase, menu: Menu): void {
  const itemRows = toItemRows(menu);
  database.transaction((transaction) => {
    transaction
      .update(menus)
      .set({ name: menu.name, nameKey: getMenuNameKey(menu.name), updatedAt: menu.updatedAt })
      .where(eq(menus.id, menu.id))
      .run();
    transaction.delete(menuItems).where(eq(menuItems.menuId, menu.id)).run();
    insertRows(transaction, menuItems, itemRows);
  });
}

export function deleteMenuAt(database: AppDatabase, position: number): void {
  database.transaction((transaction) => {
    transaction.delete(menus).where(eq(menus.position, position)).run();
    closePosition(transaction, position);
  });
}

export function updateMenuPosition(database: AppDatabase, menuId: string, move: { from: number; to: number }): void {
  database.transaction((transaction) => {
    closePosition(transaction, move.from);
    openPosition(transaction, move.to);
    transaction.update(menus).set({ position: move.to }).where(eq(menus.id, menuId)).run();
  });
}

export function replaceMenus(transaction: AppDatabase, newMenus: readonly Menu[]): void {
  const itemRows = newMenus.flatMap(toItemRows);
  transaction.delete(menus).run();
  insertRows(transaction, menus, newMenus.map(toMenuRow));
  insertRows(transaction, menuItems, itemRows);
}
