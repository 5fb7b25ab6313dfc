import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

export type Category = 'mammal' | 'bird' | 'plant' | 'reptile' | 'frog' | 'insect';
export type ColourName =
  | 'black'
  | 'white'
  | 'grey'
  | 'brown'
  | 'tan'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'purple'
  | 'pink';
export type Habitat =
  'grassland' | 'woodland' | 'thicket' | 'mopane' | 'riverine' | 'water' | 'rocky' | 'camp';

/** The fields of a species entry that the generators read; see docs/content.md. */
export interface Species {
  id: string;
  scientificName: string;
  category: Category;
  family: string;
  sizeClass: 'xs' | 's' | 'm' | 'l' | 'xl';
  colours: ColourName[];
  habitats: Habitat[];
  activity?: 'day' | 'night' | 'both';
  isLocationSensitive?: boolean;
}

export interface Place {
  id: string;
  name: string;
  type: string;
  label?: string;
  lat: number;
  lon: number;
}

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
