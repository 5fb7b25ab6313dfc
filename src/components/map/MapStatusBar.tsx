import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useMapAppearance } from '../../hooks/useMapAppearance';

/** Darkens the status bar's icons while a day map lies under them. */
export function MapStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const appearance = useMapAppearance();
  return isFocused && appearance === 'day' ? <StatusBar barStyle="dark-content" /> : null;
}
