import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { Coordinate } from './geo';
import type { FieldNote, LionPride, Place, Road, RoadSegment } from './park';
import type { RecentSighting } from './sighting';

export const MAP_LAYER_NAMES = [
  'places',
  'fieldNotes',
  'historicalSites',
  'roadStatistics',
  'lionPrides',
  'dailySightings',
] as const;
export type MapLayerName = (typeof MAP_LAYER_NAMES)[number];
export type MapLayerVisibility = Record<MapLayerName, boolean>;

/** Refers to something that the map can show in its sheet. It is serializable, for navigation. */
export type MapSelection =
  | { kind: 'place' | 'fieldNote' | 'sighting' | 'road'; id: string }
  | { kind: 'pride'; id: string; coordinate: Coordinate }
  | { kind: 'roadSegment'; id: number }
  | { kind: 'nearby'; coordinate: Coordinate }
  | {
      kind: 'checklistEntry';
      coordinate: Coordinate;
      speciesId: string;
      title: string;
      subtitle: string;
    };

/** A selection together with the data that its sheet and its highlight need. */
export type SelectedFeature =
  | { kind: 'place'; place: Place }
  | { kind: 'fieldNote'; note: FieldNote }
  | { kind: 'sighting'; sighting: RecentSighting }
  | { kind: 'pride'; pride: LionPride; coordinate: Coordinate }
  | { kind: 'road'; road: Road; segments: RoadSegment[] }
  | { kind: 'roadSegment'; segment: RoadSegment }
  | { kind: 'nearby'; coordinate: Coordinate; vegetationName: string | null }
  | Extract<MapSelection, { kind: 'checklistEntry' }>;

export type SheetContent = SelectedFeature | { kind: 'layers' } | { kind: 'gateTimes' };

export interface Camera {
  center: Coordinate;
  zoom: number;
}

export interface CameraCommand extends Camera {
  durationMs: number;
}

export type OverlayLayer = Extract<
  LayerSpecification,
  { type: 'fill' | 'line' | 'circle' | 'symbol' }
>;

/** Layers drawn over the base style. The set of overlays and layers is fixed while a map is mounted. */
export interface MapOverlay {
  /** Also the id of the GeoJSON source, if there is one. */
  id: string;
  /** Null for layers that draw from the base style's tiles. */
  data: FeatureCollection | null;
  layers: OverlayLayer[];
  /** The base style layer under which `layers` are inserted. They go on top by default. */
  beforeId?: string;
}

export interface MapTap {
  coordinate: Coordinate;
  /** Rendered features of `tappableLayerIds` within `tapRadius`, in no particular order. */
  features: Feature[];
}

export interface MapCanvasHandle {
  /** Commands sent before `onReady` are lost. */
  moveCamera(command: CameraCommand): void;
}

/** A north-up map without pitch. `baseStyle` and `initialCamera` are fixed while it is mounted. */
export interface MapCanvasProps {
  ref: Ref<MapCanvasHandle>;
  baseStyle: StyleSpecification;
  overlays: MapOverlay[];
  initialCamera: Camera;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  tappableLayerIds: string[];
  /** In points. */
  tapRadius: number;
  onReady(): void;
  /** Called when a movement ends. */
  onCameraChange(camera: Camera): void;
  /** Called when the visitor starts to pan or pinch. */
  onUserGesture(): void;
  onTap(tap: MapTap): void;
}
