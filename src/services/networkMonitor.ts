export type ConnectionType = 'offline' | 'wifi' | 'mobile';

export interface NetworkMonitor {
  /** Calls `listener` with the current type, then on each change. Returns the function that unsubscribes it. */
  subscribe: (listener: (connectionType: ConnectionType) => void) => () => void;
}
