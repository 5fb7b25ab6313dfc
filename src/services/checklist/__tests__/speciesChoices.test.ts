import { buildSpecies } from '../../../../test/factories';
import type { SpeciesTotal } from '../../../types/checklist';
import { buildPickerRows, listRecentSpecies, resolveSpecies } from '../speciesChoices';

const SPECIES = [...'ABCDEFGH'].map(commonName => buildSpecies({ commonName }));
const SPECIES_BY_ID = new Map(SPECIES.map(species => [species.id, species]));

function buildTotal(speciesId: string): SpeciesTotal {
  return { speciesId, category: 'mammal', entryCount: 1, individualCount: 1 };
}

function listRowTitles(...parameters: Parameters<typeof buildPickerRows>) {
  return buildPickerRows(...parameters).map(row =>
    row.kind === 'header' ? row.title : row.species.commonName,
  );
}

it('prefers the installed name of a renamed species', () => {
  const loggedSpecies = { id: 'a', commonName: 'Former name', category: 'mammal' } as const;

  expect(resolveSpecies(loggedSpecies, SPECIES_BY_ID).commonName).toBe('A');
});

it('lists the six most recent species that the pack has', () => {
  const totals = ['not-in-pack', ...'hgfedcb'].map(buildTotal);

  expect(listRecentSpecies(totals, SPECIES_BY_ID).map(species => species.id)).toEqual([
    ...'hgfedc',
  ]);
});

it('lists a recent species first and only once', () => {
  expect(listRowTitles(SPECIES.slice(0, 3), [SPECIES[1]])).toEqual([
    'Recently logged',
    'B',
    'Other species',
    'A',
    'C',
  ]);
});

it('omits recent species that do not match the search', () => {
  expect(listRowTitles([SPECIES[0]], [SPECIES[1]])).toEqual(['A']);
});
