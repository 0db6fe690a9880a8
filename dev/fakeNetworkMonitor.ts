import type { ConnectionType, NetworkMonitor } from '@/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setConnectionType: (connectionType: ConnectionType) => void;
}

export function createFakeNetworkMonitor(initialType: ConnectionType = 'wifi'): FakeNetworkMonitor {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  let currentType = initialType;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentType);
      return () => listeners.delete(listener);
    },
    setConnectionType(connectionType) {
      if (connectionType === currentType) return;
      currentType = connectionType;
      for (const listener of listeners) listener(connectionType);
    },
  };
}
