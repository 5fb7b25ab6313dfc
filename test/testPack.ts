import { createHash } from 'node:crypto';
import { EXPECTED_COUNTS } from '../src/services/pack/manifest';
import type { PackFile, PackManifest } from '../src/types/api';
import { sumValues } from '../src/utils/math';
import { buildSpecies } from './factories';
import {
  buildContentDatabase,
  DEFAULT_CONTENT,
  TEST_PHOTO_PATH,
  type TestContent,
  type TestSpecies,
} from './testContent';

export interface TestPack {
  manifest: PackManifest;
  /** By manifest path. */
  files: Map<string, Uint8Array>;
}

export function hashBytes(bytes: Uint8Array | string) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Adds filler birds until the species, photos and calls pass the download's count check. */
export function padToExpectedCounts(
  species: TestSpecies[] = DEFAULT_CONTENT.species,
): TestSpecies[] {
  const missingPhotoCount =
    EXPECTED_COUNTS.photos - sumValues(species.map(entry => entry.photoCount ?? 0));
  const missingSoundCount =
    EXPECTED_COUNTS.sounds - species.filter(entry => entry.soundPath).length;
  const fillers = Array.from({ length: EXPECTED_COUNTS.species - species.length }, (_, index) => ({
    ...buildSpecies({ commonName: `Zz filler ${index}`, category: 'bird' }),
    photoCount: index === 0 ? missingPhotoCount : 0,
    soundPath: index < missingSoundCount ? 'media/filler.mp3' : undefined,
  }));
  return [...species, ...fillers];
}

/** The manifest always states the expected counts; a pack to download needs `padToExpectedCounts`. */
export async function buildTestPack({
  tiles = Buffer.from('tiles'),
  extraFiles = {},
  ...overrides
}: Partial<TestContent> & {
  tiles?: Uint8Array;
  extraFiles?: Record<string, Uint8Array>;
} = {}): Promise<TestPack> {
  const content = { ...DEFAULT_CONTENT, ...overrides };
  const databaseBytes = await buildContentDatabase(content);
  const mediaPaths = [
    TEST_PHOTO_PATH,
    ...content.species.flatMap(species => species.soundPath ?? []),
  ];
  const files = new Map<string, Uint8Array>([
    [`map/${hashBytes(tiles).slice(0, 8)}/tiles.mbtiles`, tiles],
    [`content/${hashBytes(databaseBytes).slice(0, 8)}.db`, databaseBytes],
    ...mediaPaths.map(path => [path, Buffer.from(path)] as const),
    ...Object.entries(extraFiles),
  ]);
  const manifestFiles = Array.from(files, ([path, bytes]): PackFile => ({
    path,
    size: bytes.length,
    sha256: hashBytes(bytes),
    group: path.startsWith('map/') ? 'map' : 'content',
  }));
  const version = hashBytes(JSON.stringify(manifestFiles)).slice(0, 12);
  return {
    files,
    manifest: {
      version,
      formatVersion: 1,
      isSample: false,
      counts: EXPECTED_COUNTS,
      files: manifestFiles,
    },
  };
}
