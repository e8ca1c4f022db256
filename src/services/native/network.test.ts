import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability request is disabled when the module loads', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('interface state %s gives %s', async (isConnected, expected) => {
  (NetInfo.refresh as jest.Mock).mockResolvedValue({ isConnected });

  expect(await network.isConnected()).toBe(expected);
});
