import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('%j means online=%s', (state, expected) => {
  const onChange = jest.fn();
  createNativeConnectivity().watchConnectivity(onChange);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0](state as NetInfoState);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('the reachability probe is off', () => {
  createNativeConnectivity();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()
  ).toBe(false);
});
