import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionType, NetworkMonitor } from '../networkMonitor';

/** Ignores `isInternetReachable`, which is always false on iOS when the reachability request is off. */
function getConnectionType({ isConnected, type }: NetInfoState): ConnectionType {
  if (isConnected === false) return 'offline';
  // Any other type (VPN, Bluetooth tethering, unknown) may be metered.
  return type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet ? 'wifi' : 'mobile';
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google URL on iOS. `configure` drops existing listeners, so it must run first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(getConnectionType(state))),
  };
}
