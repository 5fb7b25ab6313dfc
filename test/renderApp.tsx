import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import initSqlJs from 'sql.js';
import { App } from '../src/App';
import { createFakeDevice, type FakeDevice, installTestPack } from './fakeDevice';
import type { TestContent } from './testContent';
import { buildTestPack } from './testPack';

const MAP_LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 760 } } };
const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 20;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the reads, effects and map layouts that it causes finish. */
export async function actAndSettle(action: () => unknown = () => {}) {
  await act(async () => {
    action();
  });
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(SETTLE_STEP_MS);
    screen
      .queryAllByTestId('park-map', { includeHiddenElements: true })
      .forEach(map => fireEvent(map, 'layout', MAP_LAYOUT_EVENT));
  }
}

/** Launches the whole app on `device`, with whatever data it holds. */
export async function launchApp(device: FakeDevice) {
  // Compiling WebAssembly takes real time, which fake timers cannot skip.
  await initSqlJs();
  // A new process has a new adapters object, and so starts its own services.
  render(<App adapters={{ ...device }} httpClient={device.server.httpClient} />);
  await actAndSettle();
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await advanceTime(0);
  await launchApp(device);
}

export async function createDeviceWithPack(content: Partial<TestContent> = {}) {
  const device = createFakeDevice();
  await installTestPack(device, await buildTestPack(content));
  return device;
}

/** Launches the app on the Map tab with a pack of `content` installed. */
export async function renderApp(content: Partial<TestContent> = {}) {
  const device = await createDeviceWithPack(content);
  await launchApp(device);
  return device;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await actAndSettle();
}

export async function openTab(name: 'Map' | 'Guide' | 'Identify' | 'Sightings' | 'Checklist') {
  await pressButton(new RegExp(`^${name}, tab`));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await actAndSettle(() => listeners.forEach(listener => listener(state)));
}

afterEach(() => {
  AppState.currentState = 'active';
});
