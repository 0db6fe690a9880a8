import { screen } from '@testing-library/react-native';

import { openFolder, pressButton } from '../../../test/openFolder';
import { advanceTime } from '../../../test/renderApp';

async function openSheetOverToast() {
  await openFolder({ favouriteIds: ['bird-dog'] });
  await pressButton(/^Bird Dog/);
  await pressButton('Block');
  await advanceTime(4000);
  await pressButton('Add to menu');
}

test('a toast stays visible when a sheet opens', async () => {
  await openSheetOverToast();
  expect(screen.getByText('Bird Dog blocked')).toBeOnTheScreen();
});

test("opening a sheet does not restart a toast's timeout", async () => {
  await openSheetOverToast();
  await advanceTime(2000);
  expect(screen.queryByText('Bird Dog blocked')).toBeNull();
});
