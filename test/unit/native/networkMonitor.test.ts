import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '@/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitState(isConnected: boolean | null): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected } as NetInfoState);
}

test("turns off the library's reachability requests", () => {
  createNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test('notifies a listener only when connectivity changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  for (const isConnected of [true, false, false, true]) emitState(isConnected);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('treats an unknown state as online', () => {
  const monitor = createNetworkMonitor();

  emitState(false);
  emitState(null);

  expect(monitor.isOnline()).toBe(true);
});
