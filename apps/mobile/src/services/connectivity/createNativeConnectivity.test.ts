import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNativeConnectivity } from './createNativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js')
);

const connectivity = createNativeConnectivity('https://kinrelay.example');

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [handleNetworkState] = NetInfo.addEventListener.mock.lastCall;

  handleNetworkState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('checks reachability against the API', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://kinrelay.example/health'
  );
});

it('reads the network state again in the foreground', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
