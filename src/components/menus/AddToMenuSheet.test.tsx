import { screen } from '@testing-library/react-native';

import { openFolder, press, typeInto } from '../../../test/openFolder';

async function openSheet(menus: Record<string, string[]>) {
  const app = await openFolder({ menus, favouriteIds: ['bird-dog'] });
  await press(/^Bird Dog/);
  await press('Add to menu');
  return app;
}

test('a menu shows its count, and that it already has the exercise', async () => {
  await openSheet({ Lunch: ['bird-dog'] });
  expect(screen.getByText('1 exercise · 0:30 · Already in this menu')).toBeOnTheScreen();
});

test('choosing a menu appends the exercise and confirms it', async () => {
  const { listItems } = await openSheet({ Lunch: ['squat'] });
  await press(/^Lunch/);
  expect(listItems()).toMatchObject([{ exerciseId: 'squat' }, { exerciseId: 'bird-dog' }]);
  expect(screen.getByText('Added to Lunch')).toBeOnTheScreen();
});

test('a full menu says why it cannot be chosen', async () => {
  await openSheet({ Lunch: Array(50).fill('squat') });
  expect(screen.getByText('Full: a menu holds up to 50 exercises')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lunch/ })).toBeNull();
});

test('a new menu is created with the exercise in it', async () => {
  const { stores } = await openSheet({});
  typeInto('New menu name', 'Lunch');
  await press('Create and add');
  expect(stores.menu.getState().menus).toMatchObject([{ name: 'Lunch', items: [{ exerciseId: 'bird-dog' }] }]);
});

test('a failed write says so and keeps the sheet open', async () => {
  const { services } = await openSheet({ Lunch: [] });
  services.setWritesFailing(true);
  await press(/^Lunch/);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('No exercises yet')).toBeOnTheScreen();
});
