import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/stores/hooks';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the start of the current local hour. It updates on the hour and on return from the background. */
export function useCurrentHour(): Date {
  const { clock, appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = setInterval(onChange, CHECK_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  const hourStartMs = useSyncExternalStore(subscribe, () => new Date(clock.getEpochMs()).setMinutes(0, 0, 0));
  return useMemo(() => new Date(hourStartMs), [hourStartMs]);
}
