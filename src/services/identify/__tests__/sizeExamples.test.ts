/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { CATEGORIES, SIZE_CLASSES, type Species } from '../../../types/species';
import { SIZE_EXAMPLES } from '../sizeExamples';

const SPECIES_DIRECTORY = path.join(__dirname, '../../../../content/species');

const allSpecies: Species[] = readdirSync(SPECIES_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(fileName => fileName.endsWith('.yaml'))
  .flatMap(fileName => parse(readFileSync(path.join(SPECIES_DIRECTORY, fileName), 'utf8')));

it.each(CATEGORIES)('agrees with the content on the size class of each %s example', category => {
  for (const sizeClass of SIZE_CLASSES) {
    const id = SIZE_EXAMPLES[category][sizeClass].speciesId;

    expect(allSpecies.find(species => species.id === id)).toMatchObject({
      id,
      category,
      sizeClass,
    });
  }
});
