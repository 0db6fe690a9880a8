import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from './renderApp';

const TRANSITION_DURATION_MS = 500;

/** Presses the button whose name contains `name`, and lets its writes and transitions finish. */
export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')) }));
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton(app.t('common.settings'));
  return app;
}
