import type { AppDriver } from '../support/fixtures';
import { getButton, openFolder, openMenu, openMyMenus } from '../support/folder';
import type { Scene } from '../support/scenes';
import { getExerciseCard } from '../support/searchActions';

const FILLED_FOLDER = {
  menus: {
    'Evening unwind': ['cat-cow', 'bird-dog', 'child-pose', 'glute-bridge', 'knee-to-chest', 'retired-exercise'],
    Lunch: ['squat', 'wall-push-up', 'heel-raise', 'hip-circle'],
    'Sunday mornings before the family wakes': [],
    Marathon: Array<string>(50).fill('sit-to-stand'),
    Floor: ['bird-dog'],
  },
  favouriteIds: ['retired-exercise', 'glute-bridge', 'side-neck-stretch', 'bird-dog', 'sit-to-stand', 'cat-cow'],
  blockedIds: ['bird-dog'],
};

function openFilledMenu(name: string) {
  return async (app: AppDriver) => {
    await openFolder(app, FILLED_FOLDER);
    await openMenu(app, name);
  };
}

async function openMenuList(app: AppDriver) {
  await openFolder(app, FILLED_FOLDER);
  await openMyMenus(app);
}

function getExerciseButton(app: AppDriver, exerciseId: string) {
  return getExerciseCard(app, exerciseId).last();
}

async function typeMenuName(app: AppDriver, name: string) {
  await openMenuList(app);
  await getButton(app.page, app.t('folder.newMenu')).click();
  await app.page.getByRole('textbox').fill(name);
}

export const scenes: Scene[] = [
  { name: 'empty', isPrimary: true, arrange: (app) => openFolder(app) },
  {
    name: 'no-menus',
    arrange: async (app) => {
      await openFolder(app);
      await openMyMenus(app);
    },
  },
  { name: 'favourites', isPrimary: true, arrange: (app) => openFolder(app, FILLED_FOLDER) },
  { name: 'menus', isPrimary: true, arrange: openMenuList },
  {
    name: 'menu-options',
    arrange: async (app) => {
      await openMenuList(app);
      await getButton(app.page, app.t('folder.optionsFor', { name: 'Evening unwind' })).click();
    },
  },
  {
    name: 'duplicate-name',
    arrange: async (app) => {
      await typeMenuName(app, 'lunch');
      await getButton(app.page, app.t('folder.create')).click();
    },
  },
  {
    name: 'discard',
    arrange: async (app) => {
      await typeMenuName(app, 'Bedtime');
      await getButton(app.page, app.t('common.close')).click();
    },
  },
  { name: 'editor', isPrimary: true, arrange: openFilledMenu('Evening unwind') },
  { name: 'editor-empty', arrange: openFilledMenu('Sunday') },
  { name: 'editor-blocked', arrange: openFilledMenu('Floor') },
  {
    name: 'item',
    isPrimary: true,
    arrange: async (app) => {
      await openFilledMenu('Lunch')(app);
      await getExerciseButton(app, 'wall-push-up').click();
      await app.page.getByRole('textbox', { name: app.t('folder.secondsLabel') }).fill('700');
      await getButton(app.page, app.t('common.save')).click();
    },
  },
  {
    name: 'picker',
    isPrimary: true,
    arrange: async (app) => {
      await openFilledMenu('Lunch')(app);
      await getButton(app.page, app.t('folder.addExercises')).click();
      await getExerciseButton(app, 'cat-cow').click();
    },
  },
  {
    name: 'add-to-menu',
    isPrimary: true,
    arrange: async (app) => {
      await openFolder(app, FILLED_FOLDER);
      await getExerciseButton(app, 'cat-cow').click();
      await getButton(app.page, app.t('exercise.addToMenu')).click();
    },
  },
];
