import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type Database } from 'sql.js';
import type { Observation } from '../src/types/api';
import type { FieldNote, LionPride, Place, Road, RoadSegment } from '../src/types/park';
import type { Species, SpeciesDetail } from '../src/types/species';
import { buildCircle, getBounds } from '../src/utils/geo';
import { buildPlace, buildSpecies, SATARA, SKUKUZA } from './factories';

const SCHEMA_PATH = path.join(__dirname, '../server/internal/contentdb/schema.sql');
export const TEST_PHOTO_PATH = 'media/photo.jpg';

export interface TestSpecies extends Species {
  text?: Partial<
    Pick<
      SpeciesDetail,
      | 'feeding'
      | 'behaviour'
      | 'habitat'
      | 'conservation'
      | 'fieldNotes'
      | 'warning'
      | 'similarSpeciesIds'
    >
  >;
  otherNames?: string[];
  photoCount?: number;
  /** Gives the species a call. */
  soundPath?: string;
}

export interface TestContent {
  species: TestSpecies[];
  places: Place[];
  fieldNotes: FieldNote[];
  roads: Road[];
  roadSegments: RoadSegment[];
  prides: LionPride[];
  observations: Observation[];
}

export const DEFAULT_CONTENT: TestContent = {
  species: [
    buildSpecies({ commonName: 'Impala', scientificName: 'Aepyceros melampus' }),
    {
      ...buildSpecies({ commonName: 'Lion', scientificName: 'Panthera leo' }),
      photoCount: 2,
      soundPath: 'media/lion.mp3',
    },
  ],
  places: [buildPlace({ name: 'Skukuza' }), buildPlace({ name: 'Satara', ...SATARA })],
  fieldNotes: [],
  roads: [],
  roadSegments: [],
  prides: [],
  observations: [],
};

/** Converts keys to snake case and objects to JSON. */
function insertRow(database: Database, table: string, row: object) {
  const columns = Object.keys(row).map(key => key.replace(/[A-Z]/g, '_$&').toLowerCase());
  const values = Object.values(row).map(value =>
    value && typeof value === 'object' ? JSON.stringify(value) : value,
  );
  database.run(
    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    values,
  );
}

function insertSpecies(
  database: Database,
  { text, otherNames = [], photoCount = 0, soundPath, ...species }: TestSpecies,
) {
  const { id: speciesId, commonName, family } = species;
  const credit = {
    speciesId,
    caption: '',
    author: 'A. Author',
    license: 'CC BY 4.0',
    sourceUrl: '',
  };
  insertRow(database, 'species', { ...species, soundId: soundPath ? speciesId : null });
  insertRow(database, 'families', {
    name: family,
    commonName: 'Test family',
    notes: `${family} notes.`,
  });
  insertRow(database, 'species_texts', {
    speciesId,
    feeding: `${commonName} feeding.`,
    behaviour: `${commonName} behaviour.`,
    habitat: `${commonName} habitat.`,
    conservation: `${commonName} conservation.`,
    fieldNotes: `${commonName} field notes.`,
    similarSpeciesIds: [],
    ...text,
  });
  otherNames.forEach(name => insertRow(database, 'synonyms', { speciesId, kind: 'common', name }));
  for (let sortOrder = 0; sortOrder < photoCount; sortOrder++) {
    insertRow(database, 'photos', {
      ...credit,
      id: `${speciesId}-${sortOrder}`,
      filePath: TEST_PHOTO_PATH,
      sortOrder,
      width: 800,
      height: 600,
    });
  }
  if (soundPath) {
    insertRow(database, 'sounds', {
      ...credit,
      id: speciesId,
      filePath: soundPath,
      durationSec: 8,
    });
  }
}

function insertPark(database: Database) {
  const ring = [
    [31, -25.5],
    [32, -25.5],
    [32, -22.3],
    [31, -22.3],
    [31, -25.5],
  ];
  insertRow(database, 'park', {
    boundary: { type: 'Polygon', coordinates: [ring] },
    west: 30.8,
    south: -25.7,
    east: 32.2,
    north: -22.1,
  });
  const geometry = buildCircle(SKUKUZA, 10_000);
  const [west, south, east, north] = getBounds(geometry.coordinates[0]);
  insertRow(database, 'vegetation_polygons', {
    name: 'Sabie thorn thickets',
    vegetationGroup: 'thornveld',
    geometry,
    west,
    south,
    east,
    north,
  });
  insertRow(database, 'source_credits', {
    title: 'OpenStreetMap',
    attribution: '© OpenStreetMap contributors',
    license: 'ODbL-1.0',
    isRoadSource: true,
    recordSources: [],
  });
  insertRow(database, 'source_credits', {
    title: 'Ranger diaries',
    attribution: 'Park rangers',
    isRoadSource: false,
    recordSources: ['patrols'],
  });
  for (let month = 1; month <= 12; month++) {
    insertRow(database, 'gate_times', {
      month,
      entranceOpens: '05:30',
      campOpens: '04:30',
      closes: '18:30',
    });
  }
}

/** Builds a content database file with the pack builder's schema. */
export async function buildContentDatabase(content: TestContent): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.run(readFileSync(SCHEMA_PATH, 'utf8')).run('BEGIN');
  insertPark(database);
  content.species.forEach(species => insertSpecies(database, species));
  content.places.forEach(place => insertRow(database, 'places', place));
  content.fieldNotes.forEach(note => insertRow(database, 'field_notes', note));
  content.prides.forEach(pride => insertRow(database, 'lion_prides', pride));
  content.observations.forEach(observation => insertRow(database, 'observations', observation));
  content.roads.forEach(road =>
    insertRow(database, 'roads', {
      ...road,
      sortKey: road.ref,
      geometry: { type: 'MultiLineString', coordinates: [] },
    }),
  );
  for (const { counts, ...segment } of content.roadSegments) {
    const countColumns = Object.entries(counts).map(([key, count]) => [`${key}Count`, count]);
    insertRow(database, 'road_segments', { ...segment, ...Object.fromEntries(countColumns) });
  }
  const bytes = database.run('COMMIT').export();
  database.close();
  return bytes;
}
