import { render, screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Text } from 'react-native';

import { getTranslator } from '@/i18n/translator';
import { ErrorBoundary } from '@/screens/failure/ErrorBoundary';

import { createTestServices } from '../test/createTestServices';
import { createApp } from './App';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: () => [{ firstWeekday: null }],
}));

async function launchWithFailingFirstAttempt() {
  const services = await createTestServices();
  const createServices = jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(services);
  const App = createApp(createServices);
  render(<App />);
  await screen.findByText('Your data could not be opened');
}

test('a database that cannot be opened shows its cause on request', async () => {
  await launchWithFailingFirstAttempt();
  await userEvent.press(screen.getByRole('button', { name: 'Show details' }));
  expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
});

test('a database that cannot be opened is reported in the language of the device', async () => {
  (getLocales as jest.Mock).mockReturnValueOnce([{ languageCode: 'fr' }]);
  const App = createApp(() => Promise.reject(new Error('disk I/O error')));
  render(<App />);
  expect(await screen.findByText(getTranslator('fr').t('common.failure.showDetails'))).toBeOnTheScreen();
});

test('Retry after a failed launch opens Home', async () => {
  await launchWithFailingFirstAttempt();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Recommended courses')).toBeOnTheScreen();
});

test('Retry after a render error renders the screen again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function ThrowingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <ThrowingScreen />
    </ErrorBoundary>,
  );
  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
