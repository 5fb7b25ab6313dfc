import { z } from 'zod';
import type { PackCounts, PackFile, PackManifest } from '../../types/api';
import { PackError } from './PackError';

export type FilesByPath = ReadonlyMap<string, PackFile>;

const SUPPORTED_FORMAT_VERSION = 1;
export const EXPECTED_COUNTS: PackCounts = { species: 718, photos: 929, sounds: 119 };

/** No segment starts with a dot, so a matching path cannot leave the pack directory. */
const FILE_PATH_PATTERN = /^(map|content|media)(\/[\w@-][\w@.-]*)+$/;
const TILES_FILE_SUFFIX = '/tiles.mbtiles';

function isContentDatabase(file: PackFile): boolean {
  return file.path.startsWith('content/') && file.path.endsWith('.db');
}

function isTileset(file: PackFile): boolean {
  return file.path.endsWith(TILES_FILE_SUFFIX);
}

/** True for files without which the app cannot run: everything but photos and sounds. */
export function isEssentialFile(file: PackFile): boolean {
  return file.group === 'map' || isContentDatabase(file);
}

const headerSchema = z.object({ formatVersion: z.int() });

const manifestSchema: z.ZodType<PackManifest> = headerSchema.extend({
  version: z.string().min(1),
  isSample: z.boolean(),
  counts: z.object({ species: z.int(), photos: z.int(), sounds: z.int() }),
  files: z
    .array(
      z.object({
        path: z.string().regex(FILE_PATH_PATTERN),
        size: z.int().nonnegative(),
        sha256: z.string().regex(/^[0-9a-f]{64}$/),
        group: z.enum(['map', 'content']),
      }),
    )
    .refine(files => new Set(files.map(file => file.path)).size === files.length, 'duplicate path')
    .refine(files => files.filter(isContentDatabase).length === 1, 'expected one content database')
    .refine(files => files.filter(isTileset).length === 1, 'expected one tileset'),
});

export function assertExpectedCounts(counts: PackCounts): void {
  const { species, photos, sounds } = EXPECTED_COUNTS;
  if (counts.species !== species || counts.photos !== photos || counts.sounds !== sounds) {
    throw new PackError(
      { reason: 'invalidPack' },
      `Pack counts are ${JSON.stringify(counts)}, expected ${JSON.stringify(EXPECTED_COUNTS)}`,
    );
  }
}

/** Rejects a manifest whose download would overwrite one of `activatedFiles`. */
export function assertImmutablePaths(manifest: PackManifest, activatedFiles: FilesByPath): void {
  for (const { path, sha256 } of manifest.files) {
    const expectedHash = activatedFiles.get(path)?.sha256 ?? sha256;
    if (sha256 !== expectedHash) {
      throw new PackError(
        { reason: 'invalidPack' },
        `The manifest gives ${path} SHA-256 ${sha256}, expected ${expectedHash}`,
      );
    }
  }
}

export function parseManifest(body: unknown): PackManifest {
  const header = headerSchema.safeParse(body);
  if (!header.success) {
    // A captive portal answers every request with its login page.
    throw new PackError({ reason: 'noNetwork' }, 'The response body is not a pack manifest');
  }
  if (header.data.formatVersion !== SUPPORTED_FORMAT_VERSION) {
    throw new PackError(
      { reason: 'appTooOld' },
      `Pack formatVersion is ${header.data.formatVersion}, expected ${SUPPORTED_FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(body);
  if (!manifest.success) {
    throw new PackError({ reason: 'invalidPack' }, z.prettifyError(manifest.error));
  }
  assertExpectedCounts(manifest.data.counts);
  return manifest.data;
}

export function getContentDatabasePath(manifest: PackManifest): string {
  return manifest.files.filter(isContentDatabase)[0].path;
}

/** Returns the manifest path of the directory that holds the tiles, glyphs and sprites. */
export function getMapDirectory(manifest: PackManifest): string {
  return manifest.files.filter(isTileset)[0].path.slice(0, -TILES_FILE_SUFFIX.length);
}
