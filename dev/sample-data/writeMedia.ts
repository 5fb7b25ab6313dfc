import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { Species } from './content';
import { selectPlates, selectToneSpecies, type PlateSelection } from './mediaSelection';
import { renderPlate } from './plates/renderPlate';
import { usesGameIcon } from './plates/subject';
import { encodeTone } from './tones';

const creditColumns = [
  'file',
  'scientific_name',
  'caption',
  'author',
  'license',
  'source_url',
  'duration_sec',
] as const;
type Credit = Partial<Record<(typeof creditColumns)[number], string | number>>;

const ownCredit: Credit = { author: 'Veldmark', license: 'CC0 1.0' };
const gameIconCredit: Credit = {
  author: 'game-icons.net',
  license: 'CC BY 3.0',
  source_url: 'https://game-icons.net',
};

/** Keeps sharp's worker threads busy without holding every SVG document in memory. */
const plateConcurrency = 8;

async function writePlate(
  { species, plateIndex }: PlateSelection,
  mediaDirectory: string,
): Promise<Credit> {
  const file = `photos/${species.id}-${plateIndex + 1}.jpg`;
  await writeFile(path.join(mediaDirectory, file), await renderPlate(species, plateIndex));
  return {
    file,
    scientific_name: species.scientificName,
    caption: 'Illustration, not a photo of this species',
    ...(usesGameIcon(species) ? gameIconCredit : ownCredit),
  };
}

async function writeTone(species: Species, mediaDirectory: string): Promise<Credit> {
  const file = `sounds/${species.id}.mp3`;
  const { mp3, durationSeconds } = await encodeTone(species);
  await writeFile(path.join(mediaDirectory, file), mp3);
  return {
    file,
    scientific_name: species.scientificName,
    caption: 'Sample tone, not the real call',
    duration_sec: durationSeconds,
    ...ownCredit,
  };
}

export async function writeMedia(speciesList: Species[], mediaDirectory: string): Promise<void> {
  await mkdir(path.join(mediaDirectory, 'photos'), { recursive: true });
  await mkdir(path.join(mediaDirectory, 'sounds'), { recursive: true });
  const credits: Credit[][] = await Promise.all([
    Readable.from(selectPlates(speciesList))
      .map((plate: PlateSelection) => writePlate(plate, mediaDirectory), {
        concurrency: plateConcurrency,
      })
      .toArray(),
    Readable.from(selectToneSpecies(speciesList))
      .map((species: Species) => writeTone(species, mediaDirectory))
      .toArray(),
  ]);
  await writeFile(
    path.join(mediaDirectory, 'credits.csv'),
    stringify(credits.flat(), { header: true, columns: creditColumns }),
  );
}
