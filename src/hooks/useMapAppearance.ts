import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { type MapAppearance, type MapPalette, mapPalettes } from '../theme';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** The map follows the system appearance; the rest of the app is always dark. */
export function useMapAppearance(): MapAppearance {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? 'night' : 'day',
  );
}

export function useMapPalette(): MapPalette {
  return mapPalettes[useMapAppearance()];
}
