import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// Only the native module is mocked. Like iOS's, it leaves reachability checks to JavaScript.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState,
};
const { createConnectivity } = require('../connectivity');
const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

function emitState(isConnected: boolean, type = 'wifi') {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });
}

async function subscribeInState(isConnected: boolean | null) {
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  const states: boolean[] = [];
  const unsubscribe = createConnectivity().subscribe((isOnline: boolean) => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { states, unsubscribe };
}

it('contacts no reachability host', async () => {
  await subscribeInState(true);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it('reports the current state and then only changes', async () => {
  const { states } = await subscribeInState(true);

  emitState(true, 'cellular');
  emitState(false, 'none');

  expect(states).toEqual([true, false]);
});

it('treats an unknown state as online', async () => {
  expect((await subscribeInState(null)).states).toEqual([true]);
});

it('reads the state again on foregrounding', async () => {
  const { states } = await subscribeInState(false);
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([false, true]);
});

it('reports nothing after unsubscribing', async () => {
  const { states, unsubscribe } = await subscribeInState(false);

  unsubscribe();
  emitState(true);

  expect(states).toEqual([false]);
});
