import type { LineString, Polygon } from 'geojson';
import type { Bounds, Coordinate } from './geo';

export type PlaceType =
  'camp' | 'gate' | 'picnic' | 'waterhole' | 'viewpoint' | 'historical' | 'other';

export type Facility =
  'fuel' | 'shop' | 'food' | 'toilets' | 'braai' | 'pool' | 'camping' | 'atm' | 'doctor';

export interface Place extends Coordinate {
  id: string;
  name: string;
  type: PlaceType;
  label: string | null;
  facilities: Facility[];
  accessNote: string | null;
  nameMeaning: string | null;
  nameLanguage: string | null;
  nameSource: string | null;
  historyNote: string | null;
  historySource: string | null;
  sortKey: string;
  searchKeys: string[];
  meaningKey: string;
}

export interface FieldNote extends Coordinate {
  id: string;
  title: string;
  body: string;
  radiusM: number;
  placeId: string | null;
  speciesIds: string[];
}

export interface Road {
  ref: string;
  name: string | null;
  surface: 'tar' | 'gravel';
  lengthKm: number;
  searchKeys: string[];
}

export interface RoadCounts {
  lion: number;
  leopard: number;
  cheetah: number;
  buffalo: number;
  wildDog: number;
}

export interface RoadSegment {
  id: number;
  roadName: string;
  kmIndex: number;
  geometry: LineString;
  counts: RoadCounts;
  /** 0 (fewest reports) to 4. */
  quantileBin: number;
  sinceYear: number;
}

export interface LionPride {
  id: string;
  name: string;
  polygon: Polygon;
  notes: string;
  source: string;
  /** YYYY-MM-DD. */
  updatedAt: string;
}

/** Times are HH:MM in park time. */
export interface GateTimes {
  month: number;
  entranceOpens: string;
  campOpens: string;
  closes: string;
}

export interface ParkExtent {
  boundary: Polygon;
  /** The area that the tiles cover. */
  bounds: Bounds;
}

export interface SourceCredit {
  title: string;
  attribution: string;
  license: string | null;
  isRoadSource: boolean;
  /** The `source` values of the observations that this credit covers. */
  recordSources: string[];
}
