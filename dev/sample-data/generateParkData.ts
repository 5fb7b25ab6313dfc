import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readPlaces, readSpecies } from './content';
import { buildRoads } from './map/roads';
import { writeMap } from './map/writeMap';
import { buildRecordsCsv } from './records';
import { writeMedia } from './writeMedia';

const recordsPath = 'records/sample-records.csv';

/**
 * Writes a sample park data directory for the species and places in `contentDirectory`, replacing
 * any earlier one. Equal content gives equal files. dataset.json is written last, so its presence
 * marks a complete directory.
 */
export async function generateParkData(
  contentDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const speciesList = readSpecies(contentDirectory);
  const places = readPlaces(contentDirectory);
  for (const entry of ['dataset.json', 'map', 'media', 'records']) {
    await rm(path.join(outputDirectory, entry), { recursive: true, force: true });
  }

  const roads = buildRoads(places);
  const mapPaths = await writeMap(places, roads, outputDirectory);
  await mkdir(path.join(outputDirectory, 'records'));
  await writeFile(
    path.join(outputDirectory, recordsPath),
    buildRecordsCsv(speciesList, places, roads),
  );
  await writeMedia(speciesList, path.join(outputDirectory, 'media'));

  const dataset = {
    isSample: true,
    sources: [
      {
        paths: mapPaths,
        title: 'Sample map, drawn through named places and OpenStreetMap junctions',
        attribution: '© OpenStreetMap contributors',
        license: 'ODbL-1.0',
      },
      {
        paths: [recordsPath],
        title: 'Sample records',
        attribution: 'Invented for Veldmark; not real sightings',
        license: 'CC0-1.0',
      },
    ],
  };
  await writeFile(
    path.join(outputDirectory, 'dataset.json'),
    `${JSON.stringify(dataset, null, 2)}\n`,
  );
}
