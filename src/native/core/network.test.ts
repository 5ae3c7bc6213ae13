import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test('disables the reachability probe', () => {
  createNetworkService('');
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('emits only when connectivity changes', () => {
  const listener = jest.fn();
  createNetworkService('').onOnlineChange(listener);
  const [emitState] = addEventListener.mock.lastCall;
  for (const isConnected of [true, true, null, false, true]) emitState({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
