import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import type { Place as PackPlace } from '../../src/types/park';
import type { Species as PackSpecies } from '../../src/types/species';

/** The fields of a species entry that the generators read; see docs/content.md. */
export type Species = Pick<
  PackSpecies,
  'id' | 'scientificName' | 'category' | 'family' | 'sizeClass' | 'colours' | 'habitats'
> &
  Partial<Pick<PackSpecies, 'activity' | 'isLocationSensitive'>>;

export type Place = Pick<PackPlace, 'id' | 'name' | 'type' | 'lat' | 'lon'> &
  Partial<Pick<PackPlace, 'label'>>;

function readEntries<T extends { id: string }>(directory: string): T[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.yaml'))
    .flatMap(fileName => parse(readFileSync(path.join(directory, fileName), 'utf8')) as T[])
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

export function readSpecies(contentDirectory: string): Species[] {
  return readEntries(path.join(contentDirectory, 'species'));
}

export function readPlaces(contentDirectory: string): Place[] {
  return readEntries(path.join(contentDirectory, 'places'));
}
