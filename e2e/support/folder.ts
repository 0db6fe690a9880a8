import type { Page } from '@playwright/test';
import type { AppDriver } from './fixtures';

export interface FolderData {
  /** Exercise ids by menu name. Every item has 30 s and a 10 s rest. */
  menus?: Record<string, string[]>;
  favouriteIds?: string[];
  blockedIds?: string[];
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openFolder(app: AppDriver, data: FolderData = {}) {
  await app.open({
    argument: data,
    prepare: ({ stores, argument: { menus = {}, favouriteIds = [], blockedIds = [] } }) => {
      for (const [name, exerciseIds] of Object.entries(menus)) {
        const steps = exerciseIds.map((exerciseId) => ({ exerciseId, seconds: 30, restSeconds: 10 }));
        stores.menu.getState().createMenu(name, steps);
      }
      for (const exerciseId of favouriteIds) stores.preference.getState().setFavourite(exerciseId, true);
      for (const exerciseId of blockedIds) stores.preference.getState().setBlocked(exerciseId, true);
    },
  });
  await app.openTab('myFolder');
}

export async function openMyMenus(app: AppDriver) {
  await app.openTab('myFolder');
  await app.page.getByRole('tab', { name: app.t('folder.myMenus') }).click();
}

export async function openMenu(app: AppDriver, name: string) {
  await openMyMenus(app);
  await getButton(app.page, new RegExp(`^${name}\\s`))
    .first()
    .click();
}
