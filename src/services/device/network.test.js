import NetInfo from '@react-native-community/netinfo';
import { changeAppState } from '../../../test/changeAppState';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const CONFIG = { apiUrl: 'https://api.daric.test' };

test('the reachability probe calls the Daric server', () => {
  createNetwork(CONFIG);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.daric.test/health/live' }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('state %j reports hasNetwork=%s', (state, expectedHasNetwork) => {
  NetInfo.addEventListener.mockImplementation((onChange) => onChange(state));
  const listener = jest.fn();
  createNetwork(CONFIG).subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expectedHasNetwork);
});

test('returning to the foreground refreshes the network state', () => {
  createNetwork(CONFIG);
  changeAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalled();
});
