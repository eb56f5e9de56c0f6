import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('makes NetInfo probe the API on both platforms', () => {
  createNetwork('https://api.example.com');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').subscribe(listener);
  jest.mocked(addEventListener).mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});
