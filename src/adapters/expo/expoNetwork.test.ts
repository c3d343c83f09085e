import NetInfo from '@react-native-community/netinfo';

import { createExpoNetworkAdapter } from './expoNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("disables the library's requests to a third-party server", () => {
  createExpoNetworkAdapter();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to %s', async (isConnected, isOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createExpoNetworkAdapter().isOnline()).toBe(isOnline);
});
