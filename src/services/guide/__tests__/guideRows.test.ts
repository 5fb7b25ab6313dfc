import { buildSpecies } from '../../../../test/factories';
import { buildAlphabeticalRows } from '../../content/alphabeticalRows';
import { toSpeciesRow } from '../../content/speciesRows';
import { countByCategory } from '../guideRows';

const SPECIES = [
  buildSpecies({ commonName: 'Leadwood', category: 'plant' }),
  buildSpecies({ commonName: 'Lion' }),
  buildSpecies({ commonName: 'Nyala' }),
];

it('counts every category, including empty ones', () => {
  expect(countByCategory(SPECIES)).toEqual({
    mammal: 2,
    bird: 0,
    plant: 1,
    reptile: 0,
    frog: 0,
    insect: 0,
  });
});

it('inserts one header before each initial', () => {
  const labels = buildAlphabeticalRows(SPECIES, toSpeciesRow).map(row =>
    row.kind === 'header' ? row.title : row.species.id,
  );

  expect(labels).toEqual(['L', 'leadwood', 'lion', 'N', 'nyala']);
});
