import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/Screen';
import { createToastStore, ToastStoreContext } from '@/components/ui/toast';
import { ToastHost } from '@/components/ui/ToastHost';
import { LanguageContext } from '@/i18n/useTranslation';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ErrorBoundary } from '@/screens/failure/ErrorBoundary';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import type { AppServices } from '@/services/appServices';
import type { AppStores } from '@/stores/createAppStores';
import { StoresProvider } from '@/stores/hooks';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { useBoot } from './useBoot';

interface AppOptions {
  /** Runs once the stores are open and the background work has started. */
  onReady?: (stores: AppStores) => void;
}

function ReadyApp({ stores, onReady }: AppOptions & { stores: AppStores }): ReactElement {
  const language = useStore(stores.settings, (state) => state.settings.language);
  const [toastStore] = useState(createToastStore);
  // Reconciling the video cache reads the disk, so it waits for the render after Home's first paint.
  const hasPainted = useDeferredValue(true, false);
  useEffect(() => {
    if (!hasPainted) return;
    const stopBackgroundWork = stores.startBackgroundWork();
    onReady?.(stores);
    return stopBackgroundWork;
  }, [hasPainted, onReady, stores]);
  return (
    <StoresProvider value={stores}>
      <LanguageContext value={language}>
        <ToastStoreContext value={toastStore}>
          <ErrorBoundary onError={stores.player.getState().endRun}>
            <AppNavigator />
            <ToastHost />
          </ErrorBoundary>
        </ToastStoreContext>
      </LanguageContext>
    </StoresProvider>
  );
}

function BootingApp({
  createServices,
  onReady,
}: AppOptions & { createServices: () => Promise<AppServices> }): ReactElement {
  const { bootState, retryBoot } = useBoot(createServices);
  useEffect(() => {
    if (bootState.status !== 'loading') SplashScreen.hide();
  }, [bootState.status]);

  switch (bootState.status) {
    case 'loading':
      return <Screen>{null}</Screen>;
    case 'ready':
      return <ReadyApp stores={bootState.stores} onReady={onReady} />;
    case 'failed':
      return (
        <LanguageContext value={bootState.language}>
          <FailureScreen kind="boot" error={bootState.error} onRetry={retryBoot} />
        </LanguageContext>
      );
  }
}

/** Returns the root component. The native splash screen stays up until boot succeeds or fails. */
export function createApp(createServices: () => Promise<AppServices>, { onReady }: AppOptions = {}): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  return function App(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar style="auto" />
          <BootingApp createServices={createServices} onReady={onReady} />
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}
