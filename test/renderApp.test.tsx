import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('the app launches in the language of the device', async () => {
  await renderApp({ language: 'fr' });
  expect(screen.getByText('Accueil')).toBeOnTheScreen();
});

test('a relaunch loads the stored settings', async () => {
  const { services, unmount } = await renderApp({
    prepare: (stores) => stores.settings.getState().updateSettings({ language: 'fr' }),
  });
  unmount();
  await renderApp({ services });
  expect(screen.getByText('Accueil')).toBeOnTheScreen();
});
