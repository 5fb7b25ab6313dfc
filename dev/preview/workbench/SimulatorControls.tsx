import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DRIVE_ROAD_REF } from '../adapters/driveRoute';
import { DEFAULT_SIMULATOR_STATE, simulator, type SimulatorState } from '../simulator';

type Presets = Record<string, Partial<SimulatorState>>;

const PRESET_GROUPS: Record<string, Presets> = {
  Position: {
    'Near Skukuza': { gpsMode: 'parked', coordinate: DEFAULT_SIMULATOR_STATE.coordinate },
    'Lower Sabie': { gpsMode: 'parked', coordinate: { lat: -25.1195, lon: 31.9155 } },
    Satara: { gpsMode: 'parked', coordinate: { lat: -24.3922, lon: 31.78047 } },
    'Punda Maria': { gpsMode: 'parked', coordinate: { lat: -22.6922, lon: 31.0178 } },
    [`Drive the ${DRIVE_ROAD_REF}`]: { gpsMode: 'driving' },
    'Outside the park': { gpsMode: 'parked', coordinate: { lat: -26.2041, lon: 28.0473 } },
    'Signal lost': { gpsMode: 'signalLost' },
    'Location services off': { gpsMode: 'servicesOff' },
  },
  'Location permission': {
    Granted: { permission: 'granted' },
    Denied: { permission: 'denied' },
    Blocked: { permission: 'blocked' },
  },
  Network: {
    Online: { isAirplaneMode: false },
    'Airplane mode': { isAirplaneMode: true },
  },
  Storage: {
    Plenty: { freeBytes: DEFAULT_SIMULATOR_STATE.freeBytes },
    'Nearly full': { freeBytes: 20_000_000 },
  },
};

export function SimulatorControls(): ReactElement {
  const state = useStore(simulator);
  const isApplied = (preset: Partial<SimulatorState>): boolean =>
    JSON.stringify({ ...state, ...preset }) === JSON.stringify(state);

  return (
    <aside className="controls">
      <h1>Veldmark preview</h1>
      <p>
        These controls stand in for the phone. Tap the gold button on the map to use the position. A
        lost signal shows after 30 seconds, and the map follows your system’s dark mode.
      </p>
      {Object.entries(PRESET_GROUPS).map(([title, presets]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(presets).map(([label, preset]) => (
            <button
              key={label}
              aria-pressed={isApplied(preset)}
              onClick={() => simulator.setState(preset)}
            >
              {label}
            </button>
          ))}
        </fieldset>
      ))}
    </aside>
  );
}
