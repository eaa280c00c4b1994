import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('reachability is probed only at the given server', () => {
  network.subscribeToChanges('https://first.example/health', jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://first.example/health',
      useNativeReachability: false,
    }),
  );
});

test('a second subscriber does not reconfigure NetInfo', () => {
  network.subscribeToChanges('https://second.example/health', jest.fn());
  network.subscribeToChanges('https://second.example/health', jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});
