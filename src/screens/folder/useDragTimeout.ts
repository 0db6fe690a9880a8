import { useCallback, useRef } from 'react';
import { State } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

const RELEASE_TIMEOUT_MS = 500;

interface DragTimeout {
  trackPanGesture: (values: { panGestureState: SharedValue<State> }) => void;
  beginDrag: () => void;
  releaseDrag: () => void;
  /** Starts the timeout. Called when the handle's responder is released or terminated. */
  endTouch: () => void;
}

/**
 * Calls `onTimeout` for a drag whose touch has ended without the list's release event. The list omits that event after
 * some taps and cancelled touches, and would then block scrolling and every row indefinitely.
 */
export function useDragTimeout(onTimeout: () => void): DragTimeout {
  const unreleasedDragRef = useRef<symbol | null>(null);
  const panStateRef = useRef<SharedValue<State> | null>(null);

  const endTouch = useCallback(() => {
    const drag = unreleasedDragRef.current;
    if (drag === null) return;
    setTimeout(() => {
      // On a phone, the pan gesture of a real drag also terminates the responder.
      if (unreleasedDragRef.current === drag && panStateRef.current?.get() !== State.ACTIVE) onTimeout();
    }, RELEASE_TIMEOUT_MS);
  }, [onTimeout]);

  return {
    trackPanGesture: ({ panGestureState }) => {
      panStateRef.current = panGestureState;
    },
    beginDrag: () => {
      unreleasedDragRef.current = Symbol('drag');
    },
    releaseDrag: () => {
      unreleasedDragRef.current = null;
    },
    endTouch,
  };
}
