import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test("probes the API's health route instead of the system's check", () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health', useNativeReachability: false }),
  );
});

test.each([
  [200, true],
  [502, false],
])('treats health status %i as reachable=%s', async (status, expected) => {
  createConnectivity('https://api.example.com');
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.calls[0];

  expect(await reachabilityTest({ status })).toBe(expected);
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('reports isConnected=%s and isInternetReachable=%s as isOnline=%s', (isConnected, isInternetReachable, expected) => {
  const listener = jest.fn();
  createConnectivity('https://api.example.com').subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0][0]({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expected);
});
