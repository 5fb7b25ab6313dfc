import { buildSpecies } from '../../../../test/factories';
import { findMatchedOtherName } from '../matchedName';

const HYRAX = buildSpecies({
  commonName: 'Rock Hyrax',
  scientificName: 'Procavia capensis',
  afrikaansName: 'Klipdassie',
});
const SYNONYMS = ['Rock rabbit', 'Dassie'];

it('returns the synonym that matches best', () => {
  expect(findMatchedOtherName(HYRAX, SYNONYMS, 'dassie')).toBe('Dassie');
});

it('returns a matching Afrikaans name', () => {
  expect(findMatchedOtherName(HYRAX, SYNONYMS, 'klip')).toBe('Klipdassie');
});

it.each(['rock', 'procavia'])('returns undefined when a displayed name matches "%s"', query => {
  expect(findMatchedOtherName(HYRAX, SYNONYMS, query)).toBeUndefined();
});
