import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';

/** iOS reports a call screen as `inactive`, and can report `unknown` while the app launches. */
function isActiveStatus(status: AppStateStatus): boolean {
  return status !== 'background' && status !== 'inactive';
}

// Android reports a call screen as `background`. Its `blur` event is ignored: the app's own sheets also cause it.
export const deviceAppLifecycle: AppLifecycle = {
  isActive: () => isActiveStatus(AppState.currentState),
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => listener(isActiveStatus(status)));
    return () => subscription.remove();
  },
};
