import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { PreferenceValues } from '../services/storage/preferences';

export function usePreference<Key extends keyof PreferenceValues>(
  key: Key,
): [PreferenceValues[Key], (value: PreferenceValues[Key]) => void] {
  const { preferences } = useServices();
  const value = useStore(preferences.store, values => values[key]);
  const setValue = useCallback(
    (newValue: PreferenceValues[Key]) => preferences.setValue(key, newValue),
    [preferences, key],
  );
  return [value, setValue];
}
