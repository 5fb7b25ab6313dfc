import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Coordinate } from '../../src/types/geo';
import type { PermissionResult } from '../../src/types/position';

export interface SimulatorState {
  gpsMode: 'parked' | 'driving' | 'signalLost' | 'servicesOff';
  /** The position while parked. */
  coordinate: Coordinate;
  accuracyM: number;
  /** The answer to the permission prompt. */
  permission: PermissionResult;
  isAirplaneMode: boolean;
  freeBytes: number;
}

export const DEFAULT_SIMULATOR_STATE: SimulatorState = {
  gpsMode: 'parked',
  coordinate: { lat: -24.9805, lon: 31.6402 },
  accuracyM: 25,
  permission: 'granted',
  isAirplaneMode: false,
  freeBytes: 8_000_000_000,
};

/** The simulated device. The workbench and the framed app share it through localStorage. */
export const simulator = createStore<SimulatorState>()(
  persist(() => DEFAULT_SIMULATOR_STATE, { name: 'simulator' }),
);

window.addEventListener('storage', () => simulator.persist.rehydrate());

// End-to-end tests control the device through this global.
Object.assign(window, { simulator });
