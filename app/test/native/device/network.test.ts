import { isOnline } from '../../../device/network.device';
import { expoModules } from '../support/nativeModules';

test.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'VPN', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'NONE', isConnected: false, isInternetReachable: false }, false],
])('reads %j as %s', async (networkState, expected) => {
  expoModules.ExpoNetwork.getNetworkStateAsync.mockResolvedValue(networkState);
  expect(await isOnline()).toBe(expected);
});
