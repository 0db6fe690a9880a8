import { AppState, Platform } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/**
 * iOS reports a call screen or Control Centre as the state `inactive`. Android has no such state: it stays `active`
 * under a system window, such as the notification shade with a call in it, and emits `blur` and `focus` instead.
 */
export function createDeviceAppLifecycle(): AppLifecycle {
  const listeners = new Set<(isActive: boolean) => void>();
  let isInForeground = AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
  let hasWindowFocus = true;
  let isActive = isInForeground;

  function notifyIfChanged(): void {
    if (isActive === (isInForeground && hasWindowFocus)) return;
    isActive = !isActive;
    listeners.forEach((listener) => listener(isActive));
  }

  function setWindowFocus(hasFocus: boolean): void {
    hasWindowFocus = hasFocus;
    notifyIfChanged();
  }

  AppState.addEventListener('change', (status) => {
    isInForeground = status === 'active';
    notifyIfChanged();
  });
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => setWindowFocus(false));
    AppState.addEventListener('focus', () => setWindowFocus(true));
  }

  return {
    isActive: () => isActive,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
