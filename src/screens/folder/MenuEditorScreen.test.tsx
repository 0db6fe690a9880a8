import { act, screen } from '@testing-library/react-native';

import type { AppStores } from '@/stores/createAppStores';

import {
  enterText,
  type FolderData,
  listRowNames,
  openMyMenus,
  pressButton,
  releaseDrag,
  runMoveAction,
} from '../../../test/openFolder';

const EXERCISE_IDS = ['squat', 'bird-dog', 'heel-raise'];
const SECONDS_LABEL = 'Exercise time in seconds';
const REST_LABEL = 'Rest after it in seconds';
const SAVE_FAILED = /could not be saved/;

async function openEditor(exerciseIds = EXERCISE_IDS, data: FolderData = {}) {
  const app = await openMyMenus({ ...data, menus: { Lunch: exerciseIds } });
  await pressButton(/^Lunch/);
  return app;
}

async function pickExercise(name: string) {
  enterText('Exercise name', name);
  await pressButton(new RegExp(`^${name}`));
}

function listPlayedIds(stores: AppStores) {
  return stores.player.getState().run?.state.steps.map((step) => step.exercise.id);
}

describe('reordering', () => {
  test('acceptance 6: the third item of "Lunch", dragged to the top, plays first', async () => {
    const { stores } = await openMyMenus();
    await pressButton('New menu');
    enterText('Menu name', 'Lunch');
    await pressButton('Create');
    await pressButton('Add exercises');
    for (const name of ['Wall Push-Up', 'Bird Dog', 'Heel Raises']) await pickExercise(name);
    await pressButton('Done');
    releaseDrag(2, 0).finishDropAnimation();
    await pressButton('Play menu');
    expect(listPlayedIds(stores)).toEqual(['heel-raise', 'wall-push-up', 'bird-dog']);
  });

  test('Play before the drop animation has ended uses the new order', async () => {
    const { stores } = await openEditor();
    releaseDrag(2, 0);
    await pressButton('Play menu');
    expect(listPlayedIds(stores)).toEqual(['heel-raise', 'squat', 'bird-dog']);
  });

  test('"Move up" twice gives the same order as the drag', async () => {
    const { listItems } = await openEditor();
    await pressButton(/^Heel Raises/);
    await pressButton('Move up');
    await pressButton('Move up');
    expect(listItems().map((item) => item.exerciseId)).toEqual(['heel-raise', 'squat', 'bird-dog']);
  });

  test('"Move up" is disabled once the item is first', async () => {
    await openEditor();
    await pressButton(/^Bird Dog/);
    await pressButton('Move up');
    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
  });

  test('a screen reader action moves an item', async () => {
    await openEditor();
    runMoveAction('Squat', 'moveDown');
    expect(listRowNames()).toEqual(['Bird Dog', 'Squat', 'Heel Raises']);
  });

  test('a drag that cannot be stored says so and shows the stored order', async () => {
    const { services } = await openEditor();
    services.setWritesFailing(true);
    releaseDrag(2, 0);
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Squat', 'Bird Dog', 'Heel Raises']);
  });
});

describe('times', () => {
  test('full-width digits change the total', async () => {
    await openEditor();
    await pressButton(/^Squat/);
    enterText(SECONDS_LABEL, '９０');
    await pressButton('Save');
    expect(screen.getByText('2:50')).toBeOnTheScreen();
  });

  test('the steppers change a time by 5 seconds', async () => {
    const { listItems } = await openEditor();
    await pressButton(/^Squat/);
    await pressButton(`Increase: ${SECONDS_LABEL}`);
    await pressButton(`Decrease: ${REST_LABEL}`);
    await pressButton('Save');
    expect(listItems()[0]).toMatchObject({ seconds: 35, restSeconds: 5 });
  });

  test('a rest of 0 stays editable', async () => {
    const { listItems } = await openEditor();
    for (const restSeconds of [0, 15]) {
      await pressButton(/^Squat/);
      enterText(REST_LABEL, String(restSeconds));
      await pressButton('Save');
      expect(listItems()[0]?.restSeconds).toBe(restSeconds);
    }
  });

  test.each([
    [SECONDS_LABEL, '601', 'Enter a whole number from 10 to 600.'],
    [REST_LABEL, '121', 'Enter a whole number from 0 to 120.'],
  ])('"%s" rejects %s with its range and keeps the text', async (label, text, expectedMessage) => {
    const { listItems } = await openEditor();
    await pressButton(/^Squat/);
    enterText(label, text);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(listItems()[0]).toMatchObject({ seconds: 30, restSeconds: 10 });
  });

  test('a failed write says so and keeps the typed time', async () => {
    const { services } = await openEditor();
    services.setWritesFailing(true);
    await pressButton(/^Squat/);
    enterText(SECONDS_LABEL, '90');
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText(SECONDS_LABEL)).toHaveDisplayValue('90');
  });

  test('Discard leaves the stored time', async () => {
    const { listItems } = await openEditor();
    await pressButton(/^Squat/);
    enterText(SECONDS_LABEL, '90');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText(SECONDS_LABEL)).toBeNull();
    expect(listItems()[0]?.seconds).toBe(30);
  });
});

describe('skipped items', () => {
  test('a blocked item is marked', async () => {
    await openEditor(EXERCISE_IDS, { blockedIds: ['bird-dog'] });
    expect(screen.getByText('Blocked · Skipped')).toBeOnTheScreen();
  });

  test('a blocked item is left out of the total', async () => {
    await openEditor(EXERCISE_IDS, { blockedIds: ['bird-dog'] });
    expect(screen.getByText('1:10')).toBeOnTheScreen();
  });

  test('an item with an avoided movement names the movement', async () => {
    const { stores } = await openEditor(['jumping-jack']);
    await act(() => stores.settings.getState().updateSettings({ avoidedMovementFlags: ['jumping'] }));
    expect(screen.getByText('Avoided: Jumping · Skipped')).toBeOnTheScreen();
  });

  test('an item that the catalogue no longer has is marked', async () => {
    await openEditor(['retired-exercise']);
    expect(screen.getByText('Exercise no longer available')).toBeOnTheScreen();
  });

  test('blocked and unknown items are not played', async () => {
    const { stores } = await openEditor(['retired-exercise', ...EXERCISE_IDS], { blockedIds: ['bird-dog'] });
    await pressButton('Play menu');
    expect(listPlayedIds(stores)).toEqual(['squat', 'heel-raise']);
  });

  test('a fully blocked menu says so and cannot be played', async () => {
    await openEditor(['squat'], { blockedIds: ['squat'] });
    expect(screen.getByText('All steps are blocked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play menu' })).toBeDisabled();
  });
});

describe('the picker', () => {
  test('lists favourites first', async () => {
    await openEditor([], { favouriteIds: ['body-scan'] });
    await pressButton('Add exercises');
    expect(screen.getAllByRole('button', { name: / · / })[0]).toHaveTextContent(/Resting Body Scan/);
  });

  test('leaves out a blocked exercise and says why', async () => {
    await openEditor([], { blockedIds: ['jaw-release'] });
    await pressButton('Add exercises');
    enterText('Exercise name', 'jaw');
    expect(screen.getByText('Only blocked exercises match')).toBeOnTheScreen();
  });

  test('adds one exercise twice, each with a 10 s rest', async () => {
    const { listItems } = await openEditor([]);
    await pressButton('Add exercises');
    await pickExercise('Bird Dog');
    await pressButton(/Added ×1/);
    expect(listItems()).toMatchObject(Array(2).fill({ exerciseId: 'bird-dog', restSeconds: 10 }));
  });

  test('refuses a 51st item and names the limit', async () => {
    const { listItems } = await openEditor(Array(50).fill('squat'));
    await pressButton('Add exercises');
    await pickExercise('Bird Dog');
    expect(screen.getByText(/holds up to 50 exercises/)).toBeOnTheScreen();
    expect(listItems()).toHaveLength(50);
  });
});

test('"Remove from menu" removes only that item', async () => {
  await openEditor();
  await pressButton(/^Bird Dog/);
  await pressButton('Remove from menu');
  expect(listRowNames()).toEqual(['Squat', 'Heel Raises']);
});

test('Undo returns a removed item to its position', async () => {
  await openEditor();
  await pressButton(/^Bird Dog/);
  await pressButton('Remove from menu');
  await pressButton('Undo');
  expect(listRowNames()).toEqual(['Squat', 'Bird Dog', 'Heel Raises']);
});

test('renaming changes the title', async () => {
  await openEditor();
  await pressButton('Rename menu');
  enterText('Menu name', 'Dinner');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
});

test('deleting the menu returns to My Menus', async () => {
  await openEditor();
  await pressButton('Delete menu');
  expect(screen.getByText('Create your first menu')).toBeOnTheScreen();
});

test('Undo restores a deleted menu with its items', async () => {
  await openEditor();
  await pressButton('Delete menu');
  await pressButton('Undo');
  expect(screen.getByText('3 exercises · 1:50')).toBeOnTheScreen();
});
