import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlDatabase } from '../../types/adapters';
import type { MapLayerVisibility } from '../../types/map';
import type { Fix, PermissionResult } from '../../types/position';

export interface PreferenceValues {
  mapLayers: MapLayerVisibility;
  /** The last known answer; null until the visitor has been asked. */
  locationPermission: PermissionResult | null;
  lastFix: Fix | null;
  hasAcceptedCallNotice: boolean;
}

const DEFAULT_VALUES: PreferenceValues = {
  mapLayers: {
    places: true,
    fieldNotes: true,
    historicalSites: true,
    roadStatistics: false,
    lionPrides: false,
    dailySightings: false,
  },
  locationPermission: null,
  lastFix: null,
  hasAcceptedCallNotice: false,
};

export interface Preferences {
  store: StoreApi<PreferenceValues>;
  /** Applies the value at once. If it cannot be stored, it lasts until the app exits. */
  setValue<Key extends keyof PreferenceValues>(
    key: Key,
    value: PreferenceValues[Key],
  ): Promise<void>;
}

export async function loadPreferences(database: SqlDatabase): Promise<Preferences> {
  const rows = await database.query<{ key: string; value: string }>(
    'SELECT key, value FROM preferences',
  );
  const storedValues = Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)]));
  const store = createStore<PreferenceValues>(() => ({ ...DEFAULT_VALUES, ...storedValues }));

  return {
    store,
    async setValue(key, value) {
      store.setState({ [key]: value });
      try {
        await database.runTransaction(transaction =>
          transaction.execute('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]),
        );
      } catch (error) {
        console.warn(`Cannot store preference ${key}`, error);
      }
    },
  };
}
