import fc from 'fast-check';
import { buildSpecies } from '../../../../test/factories';
import { answersArbitrary, speciesListArbitrary } from '../../../../test/identifyArbitraries';
import { SIZE_CLASSES, type Species } from '../../../types/species';
import { type Answers, EMPTY_ANSWERS, type Filter, listFilters } from '../answers';
import { matchSpecies } from '../matchSpecies';
import { listSteps } from '../wizard';

function hasValue(species: Species, { step, value }: Filter) {
  const speciesValues: unknown[] =
    step === 'sizeClass' ? [species.sizeClass, species.otherSizeClass] : [species[step]].flat();
  return speciesValues.includes(value) || speciesValues.includes('both');
}

function listMatchedSpecies(allSpecies: Species[], answers: Partial<Answers>) {
  return matchSpecies(allSpecies, { ...EMPTY_ANSWERS, ...answers }).map(match => match.species);
}

function assertProperty(checkCase: (allSpecies: Species[], answers: Answers) => void) {
  fc.assert(fc.property(speciesListArbitrary, answersArbitrary, checkCase));
}

describe('matchSpecies', () => {
  it('lists night birds and birds active at both times for Birds + Night', () => {
    const owl = buildSpecies({ category: 'bird', activity: 'night' });
    const thickKnee = buildSpecies({ category: 'bird', activity: 'both' });
    const roller = buildSpecies({ category: 'bird', activity: 'day' });
    const genet = buildSpecies({ category: 'mammal', activity: 'night' });

    expect(
      listMatchedSpecies([genet, owl, roller, thickKnee], { category: 'bird', activity: 'night' }),
    ).toEqual([owl, thickKnee]);
  });

  it('lists a species near a size limit under both adjacent classes, and no other', () => {
    const drongo = buildSpecies({ sizeClass: 'm', otherSizeClass: 's' });

    const matchingSizeClasses = SIZE_CLASSES.filter(sizeClass =>
      listMatchedSpecies([drongo], { sizeClass }).includes(drongo),
    );

    expect(matchingSizeClasses).toEqual(['s', 'm']);
  });

  it('lists every species when no step is answered', () => {
    assertProperty(allSpecies => expect(listMatchedSpecies(allSpecies, {})).toEqual(allSpecies));
  });

  it('lists exactly the species that have a selected value of every answered step', () => {
    assertProperty((allSpecies, answers) => {
      const filters = listFilters(answers);
      const expectedIds = allSpecies
        .filter(species =>
          filters.every(({ step }) =>
            filters.some(filter => filter.step === step && hasValue(species, filter)),
          ),
        )
        .map(species => species.id);

      const actualIds = listMatchedSpecies(allSpecies, answers).map(species => species.id);

      expect(actualIds.sort()).toEqual(expectedIds);
    });
  });

  it('scores a species by the number of selected values that it has', () => {
    assertProperty((allSpecies, answers) => {
      for (const { species, score } of matchSpecies(allSpecies, answers)) {
        expect(score).toBe(listFilters(answers).filter(filter => hasValue(species, filter)).length);
      }
    });
  });

  it('sorts by descending score, then alphabetically', () => {
    assertProperty((allSpecies, answers) => {
      const matches = matchSpecies(allSpecies, answers);

      expect(matches).toEqual(
        [...matches].sort(
          (first, second) =>
            second.score - first.score ||
            first.species.sortKey.localeCompare(second.species.sortKey),
        ),
      );
    });
  });

  it('keeps every match when a step is cleared', () => {
    assertProperty((allSpecies, answers) => {
      for (const step of listSteps(answers)) {
        expect(listMatchedSpecies(allSpecies, { ...answers, [step]: EMPTY_ANSWERS[step] })).toEqual(
          expect.arrayContaining(listMatchedSpecies(allSpecies, answers)),
        );
      }
    });
  });
});
