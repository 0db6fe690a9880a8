import { useState } from 'react';

type PendingAction = [isPending: boolean, startAction: () => void];

/** Tracks `action` while it runs, so that its control can be disabled. `action` handles its own failure. */
export function usePendingAction(action: () => Promise<void>): PendingAction {
  const [isPending, setIsPending] = useState(false);

  function startAction(): void {
    setIsPending(true);
    // The actions block the thread on a large history, so the pending state is drawn first.
    requestAnimationFrame(() => {
      setTimeout(() => void action().finally(() => setIsPending(false)), 0);
    });
  }

  return [isPending, startAction];
}
