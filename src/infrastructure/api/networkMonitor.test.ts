import { setImmediate as flushPromises } from 'node:timers/promises';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { API_URL } from '@/infrastructure/config/environment';

import { isOnline } from './network';
import { startNetworkMonitor } from './networkMonitor';

function reportState(state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
}

test("probes the API's health route", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
])('for %j, isOnline returns %s', (state, expected) => {
  startNetworkMonitor();

  reportState(state);

  expect(isOnline()).toBe(expected);
});

test('corrects an outdated offline state in the foreground', async () => {
  startNetworkMonitor();
  reportState({ isConnected: false, isInternetReachable: false });

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await flushPromises();

  expect(isOnline()).toBe(true);
});
