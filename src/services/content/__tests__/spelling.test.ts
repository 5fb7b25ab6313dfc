import { buildSearchIndex, searchItems, toSearchKey } from '../search';
import { addSpellingCorrection } from '../spelling';

const ITEMS = [
  ['Icterine Warbler', 'Hippolais icterina'],
  ['Blue Wildebeest'],
  ['Elegant Grasshopper'],
  ['Elephant'],
  ['Hippopotamus'],
  ['Leopard'],
  ['Lilac-breasted Roller'],
  ['Lion'],
  ['Plains Zebra'],
  ['S100'],
].map(names => ({ name: names[0], searchKeys: names.map(toSearchKey) }));

const INDEX = buildSearchIndex(ITEMS);
const searchNames = addSpellingCorrection(
  query => searchItems(INDEX, query).map(item => item.name),
  ITEMS,
);

it.each([
  ['a missing letter', 'Lepard', 'leopard', 'Leopard'],
  ['a phonetic spelling, before a closer word', 'elefant', 'elephant', 'Elephant'],
  ['two swapped letters', 'loin', 'lion', 'Lion'],
  ['two errors in a long word', 'wildabeast', 'wildebeest', 'Blue Wildebeest'],
  ['a wrong letter in a long, unfinished word', 'wildabe', 'wildebeest', 'Blue Wildebeest'],
  ['an unfinished word, to a displayed name', 'hipo', 'hippopotamus', 'Hippopotamus'],
  [
    'only the misspelled words',
    'lila brested roler',
    'lila breasted roller',
    'Lilac-breasted Roller',
  ],
])('corrects %s', (_, query, correctedQuery, expectedName) => {
  expect(searchNames(query)).toEqual({ results: [expectedName], correctedQuery });
});

it('keeps a query that has results', () => {
  expect(searchNames('leop')).toEqual({ results: ['Leopard'], correctedQuery: null });
});

it.each([
  ['an unrelated word', 'penguin'],
  ['two errors in a short word', 'zibre'],
  ['a road number', 's101'],
  ['a correction without results', 'lepard roller'],
])('finds nothing for %s', (_, query) => {
  expect(searchNames(query)).toEqual({ results: [], correctedQuery: null });
});
