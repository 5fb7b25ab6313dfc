import type { SqliteDriver } from '../../types/adapters';
import type { PackCounts, PackFile, PackManifest } from '../../types/api';
import { assertExpectedCounts, getContentDatabasePath, isEssentialFile } from './manifest';
import { PackError } from './PackError';
import type { FileSizes, PackStorage } from './PackStorage';

export function findMissingFiles(manifest: PackManifest, storedSizes: FileSizes): PackFile[] {
  return manifest.files.filter(file => storedSizes.get(file.path) !== file.size);
}

/**
 * Checks the row counts of a downloaded pack, and that every file it refers to is stored. Essential
 * files are hashed again, since an interrupted download may have stored them days ago.
 */
export async function verifyDownloadedPack(
  manifest: PackManifest,
  storage: PackStorage,
  sqlite: SqliteDriver,
): Promise<void> {
  const [damagedFile] = await discardDamagedFiles(manifest, storage, await storage.listFileSizes());
  if (damagedFile) {
    throw new Error(`${damagedFile.path} is missing or damaged after the download`);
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
 * Returns the files that must be downloaded again. Media files are checked by size. Essential files
 * are hashed too, because a corrupt tileset aborts the map library's process, and are deleted if
 * they are unreadable or do not match.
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
      const actualHash = await storage.fileSystem
        .hashFile(storage.resolvePath(file.path))
        .catch(() => null);
      if (actualHash !== file.sha256) {
        await storage.deleteFileIfPresent(file.path);
        damagedFiles.add(file);
      }
    }),
  );
  return [...damagedFiles];
}
