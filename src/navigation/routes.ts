import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinate } from '../types/geo';
import type { MapSelection } from '../types/map';

export type TabRoutes = {
  /** The map shows `focus` once and then clears the parameter. */
  Map: { focus?: MapSelection } | undefined;
  Guide: undefined;
  Identify: undefined;
  Sightings: undefined;
  Checklist: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  MapSearch: undefined;
  Species: { speciesId: string };
  PhotoViewer: { speciesId: string; photoIndex: number };
  Observations: { speciesId: string };
  PlantPhoto: undefined;
  /**
   * Edits `entryId`, or adds an entry that starts with `speciesId`. The pickers return their
   * results by merging `speciesId` or `pickedPosition` into these parameters.
   */
  ChecklistForm: { entryId?: string; speciesId?: string; pickedPosition?: Coordinate };
  SpeciesPicker: undefined;
  PositionPicker: { initialPosition: Coordinate | null };
  About: undefined;
  Credits: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
