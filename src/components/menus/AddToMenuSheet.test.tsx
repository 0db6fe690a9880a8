import { screen } from '@testing-library/react-native';

import { enterText, openFolder, pressButton } from '../../../test/openFolder';

async function openSheet(menus: Record<string, string[]>) {
  const app = await openFolder({ menus, favouriteIds: ['bird-dog'] });
  await pressButton(/^Bird Dog/);
  await pressButton('Add to menu');
  return app;
}

test('a menu shows its count, and that it already has the exercise', async () => {
  await openSheet({ Lunch: ['bird-dog'] });
  expect(screen.getByText('1 exercise · 0:30 · Already in this menu')).toBeOnTheScreen();
});

test('choosing a menu appends the exercise', async () => {
  const { listItems } = await openSheet({ Lunch: ['squat'] });
  await pressButton(/^Lunch/);
  expect(listItems()).toMatchObject([{ exerciseId: 'squat' }, { exerciseId: 'bird-dog' }]);
});

test('the confirmation names the chosen menu', async () => {
  await openSheet({ Lunch: ['squat'] });
  await pressButton(/^Lunch/);
  expect(screen.getByText('Added to Lunch')).toBeOnTheScreen();
});

test('a full menu says why it cannot be chosen', async () => {
  await openSheet({ Lunch: Array(50).fill('squat') });
  expect(screen.getByText('Full: a menu holds up to 50 exercises')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lunch/ })).toBeNull();
});

test('a new menu is created with the exercise in it', async () => {
  const { stores } = await openSheet({});
  enterText('New menu name', 'Lunch');
  await pressButton('Create and add');
  expect(stores.menu.getState().menus).toMatchObject([{ name: 'Lunch', items: [{ exerciseId: 'bird-dog' }] }]);
});

test('a failed write says so and keeps the sheet open', async () => {
  const { services } = await openSheet({ Lunch: [] });
  services.setWritesFailing(true);
  await pressButton(/^Lunch/);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('No exercises yet')).toBeOnTheScreen();
});
