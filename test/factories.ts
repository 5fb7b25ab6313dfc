import type { Coordinate } from '../src/types/geo';
import type { FieldNote, LionPride, Place, Road, RoadSegment } from '../src/types/park';
import type { Fix } from '../src/types/position';
import type { Species } from '../src/types/species';
import { toSearchKey } from '../src/services/content/search';
import { buildCircle, METRES_PER_DEGREE } from '../src/utils/geo';

export const SKUKUZA = { lat: -24.99651, lon: 31.59199 };
export const SATARA = { lat: -24.3922, lon: 31.78047 };
export const JOHANNESBURG = { lat: -26.2041, lon: 28.0473 };

export function offsetNorth({ lat, lon }: Coordinate, distanceM: number): Coordinate {
  return { lat: lat + distanceM / METRES_PER_DEGREE, lon };
}

function toId(name: string) {
  return toSearchKey(name).replaceAll(' ', '-');
}

/** The id and the keys follow from the names. */
export function buildSpecies(overrides: Partial<Species> = {}): Species {
  const {
    commonName = 'Impala',
    scientificName = 'Genus species',
    afrikaansName = null,
  } = overrides;
  return {
    id: toId(commonName),
    commonName,
    scientificName,
    afrikaansName,
    category: 'mammal',
    family: 'Bovidae',
    iucnCategory: 'LC',
    sizeClass: 'm',
    otherSizeClass: null,
    colours: ['brown'],
    habitats: ['woodland'],
    activity: overrides.category === 'plant' ? null : 'day',
    isLocationSensitive: false,
    thumbnailPath: null,
    soundId: null,
    sortKey: toSearchKey(commonName),
    searchKeys: [commonName, scientificName, afrikaansName ?? ''].filter(Boolean).map(toSearchKey),
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  const { name = 'Skukuza', nameMeaning = null } = overrides;
  return {
    id: toId(name),
    name,
    type: 'camp',
    label: overrides.type ? null : 'Rest camp',
    ...SKUKUZA,
    facilities: [],
    accessNote: null,
    nameMeaning,
    nameLanguage: null,
    nameSource: null,
    historyNote: null,
    historySource: null,
    sortKey: toSearchKey(name),
    searchKeys: [toSearchKey(name)],
    meaningKey: toSearchKey(nameMeaning ?? ''),
    ...overrides,
  };
}

export function buildFieldNote(overrides: Partial<FieldNote> = {}): FieldNote {
  const { title = 'Sycamore figs' } = overrides;
  return {
    id: toId(title),
    title,
    body: `About ${title}.`,
    ...SKUKUZA,
    radiusM: 1000,
    placeId: null,
    speciesIds: [],
    ...overrides,
  };
}

export function buildRoad(overrides: Partial<Road> = {}): Road {
  const { ref = 'S100' } = overrides;
  return {
    ref,
    name: null,
    surface: 'gravel',
    lengthKm: 19,
    searchKeys: ref.split(' / ').map(toSearchKey),
    ...overrides,
  };
}

export function buildRoadSegment(overrides: Partial<RoadSegment> = {}): RoadSegment {
  return {
    id: 1,
    roadName: 'S100',
    kmIndex: 8,
    geometry: {
      type: 'LineString',
      coordinates: [
        [31.8, -24.4],
        [31.81, -24.4],
      ],
    },
    counts: { lion: 66, leopard: 4, cheetah: 9, buffalo: 2, wildDog: 0 },
    quantileBin: 4,
    sinceYear: 2013,
    ...overrides,
  };
}

export function buildPride(overrides: Partial<LionPride> = {}): LionPride {
  return {
    id: 'satara-pride',
    name: 'Satara Pride',
    polygon: buildCircle(SATARA, 4000),
    notes: 'Hunts buffalo on the plains.',
    source: 'https://example.org/prides',
    updatedAt: '2023-05-01',
    ...overrides,
  };
}

export function buildFix(overrides: Partial<Fix> = {}): Fix {
  return {
    ...SKUKUZA,
    accuracyM: 10,
    headingDeg: null,
    speedMps: 0,
    timestamp: Date.now(),
    ...overrides,
  };
}
