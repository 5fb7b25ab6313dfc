import fc from 'fast-check';
import { type Answers, MAX_COLOUR_COUNT, TIMES_OF_DAY } from '../src/services/identify/answers';
import { COLOURS, HABITATS } from '../src/types/species';
import { buildSpecies } from './factories';

// Few distinct values, so that most generated answers match some species.
const categoryArbitrary = fc.constantFrom('bird', 'plant');
const sizeClassArbitrary = fc.constantFrom('s', 'm');
const colours = COLOURS.slice(0, 5);
const habitats = HABITATS.slice(0, 4);

export const answersArbitrary: fc.Arbitrary<Answers> = fc.record({
  category: fc.option(categoryArbitrary, { freq: 2 }),
  sizeClass: fc.option(sizeClassArbitrary, { freq: 2 }),
  colours: fc.subarray(colours, { maxLength: MAX_COLOUR_COUNT }),
  habitats: fc.subarray(habitats),
  activity: fc.constantFrom(null, ...TIMES_OF_DAY),
});

/** Generates species in alphabetical order. */
export const speciesListArbitrary = fc
  .array(
    fc.record({
      category: categoryArbitrary,
      sizeClass: sizeClassArbitrary,
      otherSizeClass: fc.option(sizeClassArbitrary, { freq: 2 }),
      colours: fc.subarray(colours, { minLength: 1 }),
      habitats: fc.subarray(habitats, { minLength: 1 }),
      activity: fc.constantFrom(null, 'both', ...TIMES_OF_DAY),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map(rows =>
    rows.map((row, index) => buildSpecies({ ...row, commonName: `Species ${100 + index}` })),
  );
