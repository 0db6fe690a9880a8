import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../../test/renderApp';

async function openSettings() {
  // Clearing the cache suspends Home's prefetch, so that the cache starts empty.
  const app = await renderApp({ prepare: (stores) => stores.download.getState().clearCache() });
  await app.user.press(screen.getByRole('button', { name: 'Settings' }));
  const pressButton = async (name: string | RegExp) => {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  };
  return { ...app, pressButton };
}

test('Download all caches every video', async () => {
  const { pressButton } = await openSettings();
  await pressButton(/Download all/);
  expect(screen.getByText('All videos downloaded')).toBeOnTheScreen();
  expect(screen.getByText('0.3 MB')).toBeOnTheScreen();
});

test('Download all shows how many videos are ready', async () => {
  const { pressButton, services } = await openSettings();
  services.videoSource.setResponse({ chunkDelayMs: 1000 });
  await pressButton(/Download all/);
  await advanceTime(4000);
  expect(screen.getByText('2 of 140 videos')).toBeOnTheScreen();
});

test('Cancel stops Download all and offers the remaining videos', async () => {
  const { pressButton, services } = await openSettings();
  services.videoSource.setResponse({ chunkDelayMs: 1000 });
  await pressButton(/Download all/);
  await advanceTime(4000);
  await pressButton('Cancel download');
  await advanceTime(60_000);
  expect(screen.getByText(/^138 videos/)).toBeOnTheScreen();
});

test('turning Wi-Fi only off continues a download that waits for Wi-Fi', async () => {
  const { pressButton, services, user } = await openSettings();
  act(() => services.networkMonitor.setConnectionType('mobile'));
  await pressButton(/Download all/);
  expect(screen.getByText('Waiting for Wi-Fi to download.')).toBeOnTheScreen();
  await user.press(screen.getByRole('switch', { name: /Wi-Fi only/ }));
  await advanceTime(0);
  expect(screen.getByText('All videos downloaded')).toBeOnTheScreen();
});

test.each([
  ['Clear', '0 MB'],
  ['Cancel', '0.3 MB'],
])('answering %s to Clear cache leaves %s', async (answer, expectedSize) => {
  const { pressButton } = await openSettings();
  await pressButton(/Download all/);
  await pressButton('Clear cache');
  await pressButton(answer);
  expect(screen.getByText(expectedSize)).toBeOnTheScreen();
});

test('Download all reports a failed save and starts nothing', async () => {
  const { pressButton, services, t } = await openSettings();
  services.setWritesFailing(true);
  await pressButton(/Download all/);
  expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
  expect(services.videoSource.requests).toEqual([]);
});
