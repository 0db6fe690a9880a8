export interface AppLifecycle {
  /** False in the background and during an interruption such as a call. */
  isActive: () => boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (isActive: boolean) => void) => () => void;
}
