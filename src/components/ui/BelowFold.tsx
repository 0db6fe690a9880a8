import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts off screen in a later, interruptible render, so that it does not delay the first paint. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isDue = useDeferredValue(true, false);
  return isDue && children;
}
