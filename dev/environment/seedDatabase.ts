import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDemoSightingsCsv, DEMO_ID_PREFIX } from '../sample-data/demoSightings';
import { runServerCommand, type ServerEnvironment } from './serverCli';

export function importSightings(csv: string, environment: ServerEnvironment): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'veldmark-sightings-'));
  const csvPath = path.join(directory, 'sightings.csv');
  try {
    writeFileSync(csvPath, csv);
    runServerCommand(['sightings', 'import', csvPath], environment);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Replaces the demo sightings of an earlier start, and leaves all other sightings alone. */
function refreshDemoSightings(environment: ServerEnvironment): void {
  const listedWords = runServerCommand(['sightings', 'list'], environment).split(/\s+/);
  for (const id of listedWords.filter(word => word.startsWith(DEMO_ID_PREFIX))) {
    runServerCommand(['sightings', 'delete', id], environment);
  }
  importSightings(buildDemoSightingsCsv(new Date()), environment);
}

/** Skips dotfiles, such as .DS_Store. */
export function listRecordPaths(dataDirectory: string): string[] {
  const recordsDirectory = path.join(dataDirectory, 'records');
  const fileNames = existsSync(recordsDirectory) ? readdirSync(recordsDirectory) : [];
  return fileNames
    .filter(fileName => !fileName.startsWith('.'))
    .map(fileName => path.join(recordsDirectory, fileName));
}

/** Loads the records of `dataDirectory` and the demo sightings. */
export function seedDatabase(dataDirectory: string, environment: ServerEnvironment): void {
  const recordPaths = listRecordPaths(dataDirectory);
  if (recordPaths.length > 0) {
    runServerCommand(['observations', 'import', ...recordPaths], environment);
  }
  refreshDemoSightings(environment);
}
