import { buildSpecies } from '../../../../test/factories';
import { formatLikelihood, selectCandidates } from '../plantCandidates';

const marula = buildSpecies({ commonName: 'Marula', category: 'plant' });
const speciesById = new Map([[marula.id, marula]]);

describe('selectCandidates', () => {
  it('keeps a score of exactly 0.2', () => {
    expect(selectCandidates([{ speciesId: 'marula', score: 0.2 }], speciesById)).toEqual([
      { species: marula, score: 0.2 },
    ]);
  });

  it('drops a score under 0.2', () => {
    expect(selectCandidates([{ speciesId: 'marula', score: 0.199 }], speciesById)).toEqual([]);
  });

  it('drops a species that the installed pack lacks', () => {
    expect(selectCandidates([{ speciesId: 'unknown', score: 0.9 }], speciesById)).toEqual([]);
  });
});

describe('formatLikelihood', () => {
  it.each([
    [0.2, 'About 20% likely'],
    [0.62, 'About 60% likely'],
    [1, 'About 95% likely'],
  ])('formats %d as "%s"', (score, expectedText) => {
    expect(formatLikelihood(score)).toBe(expectedText);
  });
});
