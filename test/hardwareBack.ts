import { BackHandler } from 'react-native';
import { actAndSettle } from './renderApp';

const handlers = new Set<Function>();

// Jest runs React Native's iOS files, whose BackHandler discards its listeners.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** Like Android, calls the handlers from the newest until one returns true. */
export async function pressHardwareBack() {
  await actAndSettle(() => [...handlers].reverse().some(handler => handler()));
}
