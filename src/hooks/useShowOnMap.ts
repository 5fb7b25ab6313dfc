import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { MapSelection } from '../types/map';

/** Returns a function that goes back to the Map tab and opens the sheet of `focus` there. */
export function useShowOnMap(): (focus: MapSelection) => void {
  const navigation = useNavigation();
  return useCallback(
    focus => navigation.navigate('Tabs', { screen: 'Map', params: { focus } }, { pop: true }),
    [navigation],
  );
}
