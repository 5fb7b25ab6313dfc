import { useColorScheme } from 'react-native';
import { type MapAppearance, type MapPalette, mapPalettes } from '../theme';

/** The map follows the system appearance; the rest of the app is always dark. */
export function useMapAppearance(): MapAppearance {
  return useColorScheme() === 'dark' ? 'night' : 'day';
}

export function useMapPalette(): MapPalette {
  return mapPalettes[useMapAppearance()];
}
