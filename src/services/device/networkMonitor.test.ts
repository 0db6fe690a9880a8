import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceNetworkMonitor } from './networkMonitor';

const netInfo = jest.mocked(NetInfo);

beforeEach(() => jest.clearAllMocks());

test('the reachability request is off before any listener is added', () => {
  createDeviceNetworkMonitor();
  expect(netInfo.configure.mock.calls[0]![0].reachabilityShouldRun!()).toBe(false);
  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});

test.each([
  ['wifi', true, 'wifi'],
  ['ethernet', true, 'wifi'],
  ['cellular', true, 'mobile'],
  ['vpn', true, 'mobile'],
  ['unknown', null, 'mobile'],
  ['wifi', false, 'offline'],
  ['none', false, 'offline'],
])('type %s with isConnected %s is %s', (type, isConnected, expectedType) => {
  const listener = jest.fn();
  createDeviceNetworkMonitor().subscribe(listener);
  netInfo.addEventListener.mock.calls[0]![0]({ type, isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expectedType);
});
