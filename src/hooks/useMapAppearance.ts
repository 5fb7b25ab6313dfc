import { Appearance } from 'react-native';
import { createStore, useStore } from 'zustand';
import { type MapAppearance, type MapPalette, mapPalettes } from '../theme';

function getSystemAppearance(): MapAppearance {
  return Appearance.getColorScheme() === 'dark' ? 'night' : 'day';
}

// One listener for all components, so that a base style and its overlays change in the same render.
const appearanceStore = createStore(getSystemAppearance);
Appearance.addChangeListener(() => appearanceStore.setState(getSystemAppearance()));

/** The map follows the system appearance; the rest of the app is always dark. */
export function useMapAppearance(): MapAppearance {
  return useStore(appearanceStore);
}

export function useMapPalette(): MapPalette {
  return mapPalettes[useMapAppearance()];
}
