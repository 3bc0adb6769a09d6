import NetInfo from '@react-native-community/netinfo';

import { createNetworkAdapter } from './network';

test('disables the reachability probe, which would contact a third-party host', () => {
  createNetworkAdapter();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0] ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
