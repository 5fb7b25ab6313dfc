import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDemoSightingsCsv } from '../sample-data/demoSightings';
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

/** Migrates the database, then loads the records of `dataDirectory` and the demo sightings. */
export function seedDatabase(dataDirectory: string, environment: ServerEnvironment): void {
  runServerCommand(['migrate'], environment);
  const recordsDirectory = path.join(dataDirectory, 'records');
  if (existsSync(recordsDirectory)) {
    const recordPaths = readdirSync(recordsDirectory).map(name =>
      path.join(recordsDirectory, name),
    );
    runServerCommand(['observations', 'import', ...recordPaths], environment);
  }
  importSightings(buildDemoSightingsCsv(new Date()), environment);
}
