import type { SqliteDriver } from '../../types/adapters';
import type { PackCounts, PackFile, PackManifest } from '../../types/api';
import { assertExpectedCounts, getContentDatabasePath, isEssentialFile } from './manifest';
import { PackError } from './PackError';
import type { FileSizes, PackStorage } from './PackStorage';

export function findMissingFiles(manifest: PackManifest, storedSizes: FileSizes): PackFile[] {
  return manifest.files.filter(file => storedSizes.get(file.path) !== file.size);
}

/** Checks the row counts of a downloaded pack, and that every file it refers to is stored. */
export async function verifyDownloadedPack(
  manifest: PackManifest,
  storage: PackStorage,
  sqlite: SqliteDriver,
): Promise<void> {
  const [missingFile] = findMissingFiles(manifest, await storage.listFileSizes());
  if (missingFile) {
    throw new Error(`${missingFile.path} is missing after the download`);
  }
  const database = await sqlite.openReadOnly(storage.resolvePath(getContentDatabasePath(manifest)));
  try {
    const [counts] = await database.query<PackCounts>(
      `SELECT (SELECT count(*) FROM species) AS species,
        (SELECT count(*) FROM photos) AS photos,
        (SELECT count(*) FROM sounds) AS sounds`,
    );
    assertExpectedCounts(counts);
    const references = await database.query<{ path: string }>(
      `SELECT file_path AS path FROM photos
       UNION SELECT file_path FROM sounds
       UNION SELECT thumbnail_path FROM species WHERE thumbnail_path IS NOT NULL`,
    );
    const manifestPaths = new Set(manifest.files.map(file => file.path));
    const brokenReference = references.find(({ path }) => !manifestPaths.has(path));
    if (brokenReference) {
      throw new PackError(
        { reason: 'invalidPack' },
        `${brokenReference.path} is not in the manifest`,
      );
    }
  } finally {
    database.close();
  }
}

/**
 * Returns the files of an activated pack that must be downloaded again. Media files are checked by
 * size. Essential files are hashed too, because a corrupt tileset aborts the map library's process,
 * and are deleted on a mismatch.
 */
export async function discardDamagedFiles(
  manifest: PackManifest,
  storage: PackStorage,
  storedSizes: FileSizes,
): Promise<PackFile[]> {
  const damagedFiles = new Set(findMissingFiles(manifest, storedSizes));
  const filesToHash = manifest.files.filter(
    file => isEssentialFile(file) && !damagedFiles.has(file),
  );
  await Promise.all(
    filesToHash.map(async file => {
      if ((await storage.fileSystem.hashFile(storage.resolvePath(file.path))) !== file.sha256) {
        await storage.deleteFileIfPresent(file.path);
        damagedFiles.add(file);
      }
    }),
  );
  return [...damagedFiles];
}
