import { useEffect, useState } from 'react';

import { selectDefaultLanguage, type Language } from '@/domain/language';
import type { AppServices } from '@/services/appServices';
import { readDeviceLocale } from '@/services/device/deviceLocale';
import { createAppStores, type AppStores } from '@/stores/createAppStores';
import { loadFonts } from '@/theme/fonts';

type BootState =
  | { status: 'loading' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; error: unknown; language: Language };

async function openStores(createServices: () => Promise<AppServices>): Promise<BootState> {
  try {
    return { status: 'ready', stores: await createAppStores(await createServices()) };
  } catch (error) {
    // The services may not exist, because creating them opens the database.
    return { status: 'failed', error, language: selectDefaultLanguage(readDeviceLocale().languageCodes) };
  }
}

/** Loads the fonts and opens the stores. A font that fails to load leaves the system face, and boot continues. */
export function useBoot(createServices: () => Promise<AppServices>): { bootState: BootState; retryBoot: () => void } {
  const [bootState, setBootState] = useState<BootState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const fontsSettled = Promise.allSettled([loadFonts()]);
    void Promise.all([openStores(createServices), fontsSettled]).then(([result]) => setBootState(result));
  }, [createServices, attemptCount]);

  const retryBoot = (): void => {
    setBootState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  };
  return { bootState, retryBoot };
}
