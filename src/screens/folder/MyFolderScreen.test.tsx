import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  enterText,
  listRowNames,
  openFolder,
  openMyMenus,
  pressButton,
  pressTab,
  releaseDrag,
  runMoveAction,
} from '../../../test/openFolder';

const NO_FAVOURITES = 'Tap the heart on any exercise to save it here';
const NO_MENUS = 'Create your first menu';
const SAVE_FAILED = /could not be saved/;
const TWO_MENUS = { menus: { Lunch: ['squat', 'cat-cow'], Evening: ['bird-dog'] } };

async function createMenu(name: string) {
  await pressButton('New menu');
  enterText('Menu name', name);
  await pressButton('Create');
}

describe('empty states', () => {
  test('acceptance 2: a fresh install shows both messages', async () => {
    await openFolder();
    expect(screen.getByText(NO_FAVOURITES)).toBeOnTheScreen();
    expect(screen.getByText(NO_MENUS)).toBeOnTheScreen();
  });

  test('My Menus shows only its own message', async () => {
    await openMyMenus();
    expect(screen.getByText(NO_MENUS)).toBeOnTheScreen();
    expect(screen.queryByText(NO_FAVOURITES)).toBeNull();
  });

  test('with a menu, Favourites shows only its own message', async () => {
    await openFolder(TWO_MENUS);
    expect(screen.getByText(NO_FAVOURITES)).toBeOnTheScreen();
    expect(screen.queryByText(NO_MENUS)).toBeNull();
  });

  test('"Find exercises" opens Search', async () => {
    await openFolder();
    await pressButton('Find exercises');
    expect(screen.getByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  });
});

test('the header opens the Blocked list', async () => {
  await openFolder();
  await pressButton('Blocked list');
  expect(screen.getByText('Nothing blocked')).toBeOnTheScreen();
});

describe('Favourites', () => {
  test('acceptance 3: a favourite is listed, and disappears when it is unfavourited', async () => {
    await openFolder();
    await pressTab('Search');
    enterText('Exercise name', 'Cat and Cow');
    await pressButton('Add Cat and Cow to favourites');
    await pressTab('My Folder');
    expect(screen.getByText('Cat and Cow')).toBeOnTheScreen();
    await pressButton('Remove Cat and Cow from favourites');
    expect(screen.queryByText('Cat and Cow')).toBeNull();
  });

  test('a blocked favourite stays, marked', async () => {
    await openFolder({ favouriteIds: ['squat'], blockedIds: ['squat'] });
    expect(screen.getByRole('button', { name: /^Squat · Blocked/ })).toBeOnTheScreen();
  });

  test('a favourite that the catalogue no longer has can be removed', async () => {
    const { stores } = await openFolder({ favouriteIds: ['retired-exercise', 'squat'] });
    await pressButton('Remove Exercise no longer available from favourites');
    expect(stores.preference.getState().favouriteIds).toEqual(['squat']);
  });
});

describe('naming a menu', () => {
  test('a new menu opens in the editor under its trimmed name', async () => {
    await openMyMenus();
    await createMenu('  Lunch ');
    expect(screen.getByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
  });

  test('acceptance 7: a second menu named "lunch" gets a duplicate-name error', async () => {
    const { listMenuNames } = await openMyMenus(TWO_MENUS);
    await createMenu('lunch');
    expect(screen.getByText('You already have a menu with this name.')).toBeOnTheScreen();
    expect(listMenuNames()).toEqual(['Lunch', 'Evening']);
  });

  test.each([
    ['a blank name', ' \u3000', 'Enter a name for the menu.'],
    ['41 characters', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('%s gets its own message', async (_case, name, expectedMessage) => {
    await openMyMenus();
    await createMenu(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an error is announced to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await openMyMenus(TWO_MENUS);
    await createMenu('lunch');
    expect(announce).toHaveBeenCalledWith('You already have a menu with this name.');
  });

  test('composing the 40th character neither limits nor rewrites the field', async () => {
    const { listMenuNames } = await openMyMenus();
    await pressButton('New menu');
    enterText('Menu name', `${'朝'.repeat(39)}からだ`);
    const { value, maxLength } = screen.getByLabelText('Menu name').props;
    expect([value, maxLength, screen.queryByRole('alert')]).toEqual([undefined, undefined, null]);
    enterText('Menu name', `${'朝'.repeat(39)}体`);
    await pressButton('Create');
    expect(listMenuNames()).toEqual([`${'朝'.repeat(39)}体`]);
  });

  test('a failed write keeps the name for another attempt', async () => {
    const { services, listMenuNames } = await openMyMenus();
    services.setWritesFailing(true);
    await createMenu('Lunch');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    services.setWritesFailing(false);
    await pressButton('Create');
    expect(listMenuNames()).toEqual(['Lunch']);
  });

  test('a dismissal asks first, and "Keep editing" keeps the name', async () => {
    const { listMenuNames } = await openMyMenus();
    await pressButton('New menu');
    enterText('Menu name', 'Lunch');
    await pressButton('Close');
    await pressButton('Keep editing');
    await pressButton('Create');
    expect(listMenuNames()).toEqual(['Lunch']);
  });

  test('an untouched sheet closes without a confirmation', async () => {
    await openMyMenus();
    await pressButton('New menu');
    await pressButton('Close');
    expect(screen.queryByLabelText('Menu name')).toBeNull();
  });

  test('a menu can be renamed to its own name in another case', async () => {
    await openMyMenus(TWO_MENUS);
    await pressButton('Options for Lunch');
    enterText('Menu name', 'LUNCH');
    await pressButton('Save');
    expect(listRowNames()).toEqual(['LUNCH', 'Evening']);
  });
});

describe('My Menus', () => {
  test('a card shows the count and the total without the last rest', async () => {
    await openMyMenus(TWO_MENUS);
    expect(screen.getByText('2 exercises · 1:10')).toBeOnTheScreen();
  });

  test('Play starts the menu', async () => {
    const { stores } = await openMyMenus(TWO_MENUS);
    await pressButton('Play Lunch');
    expect(stores.player.getState().run?.identity).toMatchObject({ sourceType: 'menu', title: 'Lunch' });
  });

  test('Play on an empty menu says what is missing', async () => {
    await openMyMenus({ menus: { Lunch: [] } });
    await pressButton('Play Lunch');
    expect(screen.getByText('Add at least one exercise to play this menu')).toBeOnTheScreen();
  });

  test('a drag reorders the menus', async () => {
    await openMyMenus(TWO_MENUS);
    releaseDrag(1, 0).finishDropAnimation();
    expect(listRowNames()).toEqual(['Evening', 'Lunch']);
  });

  test('"Move down" reorders the menus', async () => {
    const { listMenuNames } = await openMyMenus(TWO_MENUS);
    await pressButton('Options for Lunch');
    await pressButton('Move down');
    expect(listMenuNames()).toEqual(['Evening', 'Lunch']);
  });

  test('a screen reader action reorders the menus', async () => {
    await openMyMenus(TWO_MENUS);
    runMoveAction('Evening', 'moveUp');
    expect(listRowNames()).toEqual(['Evening', 'Lunch']);
  });

  test('"Delete menu" removes only that menu', async () => {
    await openMyMenus(TWO_MENUS);
    await pressButton('Options for Lunch');
    await pressButton('Delete menu');
    expect(listRowNames()).toEqual(['Evening']);
  });

  test('Undo returns a deleted menu to its position', async () => {
    await openMyMenus(TWO_MENUS);
    await pressButton('Options for Lunch');
    await pressButton('Delete menu');
    await pressButton('Undo');
    expect(listRowNames()).toEqual(['Lunch', 'Evening']);
  });

  test('a failed deletion says so and keeps the menu', async () => {
    const { services, listMenuNames } = await openMyMenus(TWO_MENUS);
    services.setWritesFailing(true);
    await pressButton('Options for Lunch');
    await pressButton('Delete menu');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(listMenuNames()).toEqual(['Lunch', 'Evening']);
  });
});
