import { buildPlace, buildRoad } from '../../../../test/factories';
import { createMapSearch } from '../mapSearch';

const searchMap = createMapSearch(
  [
    buildPlace({ name: 'Lake Panic', type: 'viewpoint', label: 'Hide' }),
    buildPlace({ name: 'Letaba', nameMeaning: 'River of sand.', facilities: ['fuel'] }),
    buildPlace({ name: "N'wanetsi", type: 'picnic' }),
    buildPlace({ name: 'Sand River Bridge', type: 'other', nameMeaning: 'Named for the sand.' }),
  ],
  [
    buildRoad({ ref: 'H4-1' }),
    buildRoad({ ref: 'S10' }),
    buildRoad({ ref: 'S30 / S70' }),
    buildRoad({ ref: 'S100' }),
  ],
);

function listTitles(query: string) {
  return searchMap(query).results.flatMap(
    row => row.title ?? row.place?.name ?? row.road?.ref ?? row.places.map(place => place.name),
  );
}

it('lists everything from A to Z without a query', () => {
  expect(listTitles(' ').slice(0, 9)).toEqual([
    'L',
    'Lake Panic',
    'Letaba',
    'N',
    "N'wanetsi",
    'S',
    'Sand River Bridge',
    'Roads',
    'H4-1',
  ]);
});

it.each([
  ['a name typed with a curly apostrophe', 'N’wanetsi ', ['Places', "N'wanetsi"]],
  ['a facility by a synonym', 'Petrol', ['Fuel', 'Letaba']],
  ['a misspelled name', 'Lethaba', ['Places', 'Letaba']],
  ['a misspelled facility', 'deisel', ['Fuel', 'Letaba']],
  ['a kind of place', 'hide', ['Places', 'Lake Panic']],
  [
    'names before meanings, each place once',
    'sand',
    ['Places', 'Sand River Bridge', 'Name meanings', 'Letaba'],
  ],
  ['the exact road number first', 's10', ['Roads', 'S10', 'S100']],
  ['a road number without its hyphen', 'h41', ['Roads', 'H4-1']],
  ['a shared road under its second number', 'S70', ['Roads', 'S30 / S70']],
  ['nothing for punctuation', '%', []],
])('finds %s', (_, query, expected) => {
  expect(listTitles(query)).toEqual(expected);
});
