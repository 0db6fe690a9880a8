import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createApp } from '@/App';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/i18n/translator';
import { type AppStores, createAppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServices } from './createTestServices';

/** A Wednesday morning in the local time zone. */
const DEFAULT_TIME = new Date(2027, 0, 13, 8, 0);

interface RenderAppOptions {
  /** The services of an earlier render, to relaunch the app on the same storage. */
  services?: TestServices;
  /** The device language. It has no effect together with `services`. */
  language?: Language;
  time?: Date;
  /** Runs before the launch, on stores of its own. The app then loads what it stored. */
  prepare?: (stores: AppStores) => unknown;
}

afterEach(() => {
  jest.clearAllTimers();
});

/** Advances the fake timers, then commits the renders that they caused. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app under fake timers. The returned `stores` are the ones that the screens use. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { language = 'en', time = options.services ? new Date() : DEFAULT_TIME, prepare } = options;
  jest.useFakeTimers({ now: time, doNotFake: ['nextTick', 'queueMicrotask'] });

  const services =
    options.services ?? (await createTestServices({ deviceLocale: { languageCodes: [language], firstWeekday: 1 } }));
  await prepare?.(await createAppStores(services));

  const onReady = jest.fn<void, [AppStores]>();
  const App = createApp(async () => services, { onReady });
  const { unmount } = render(<App />);
  await advanceTime(0);
  const stores = onReady.mock.lastCall?.[0];
  if (!stores) throw new Error(`The app did not launch. It shows: ${JSON.stringify(screen.toJSON())}`);

  const { t } = getTranslator(stores.settings.getState().settings.language);
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { services, stores, t, user, unmount };
}
