import { buildSearchIndex, searchItems, toSearchKey } from '../search';

const INDEX = buildSearchIndex(
  [
    ['African Elephant', 'Loxodonta africana', 'Olifant'],
    ['African Sacred Ibis'],
    ['African Wild Dog', 'Lycaon pictus'],
    ['Antlion'],
    ['Elephant Shrew'],
    ['Grey Go-away-bird', 'Grey Lourie', 'Kwêvoël'],
    ['Guineafowl Butterfly'],
    ['Hippopotamus'],
    ['Icterine Warbler', 'Hippolais icterina'],
    ['Lion', 'Panthera leo'],
    ["Lion's Ear"],
    ['Oribi'],
    ['Ostrich'],
    ['Rock Hyrax', 'Dassie'],
    ["Verreaux's Eagle-Owl"],
  ].map(names => ({ name: names[0], searchKeys: names.map(toSearchKey) })),
);

function searchNames(query: string) {
  return searchItems(INDEX, query).map(item => item.name);
}

describe('toSearchKey', () => {
  it('removes case, accents, apostrophes and punctuation', () => {
    expect(toSearchKey(' N’wanetsi  Kwêvoël-Site. ')).toBe('nwanetsi kwevoel site');
  });
});

describe('searchItems', () => {
  it.each([
    ['a scientific name', 'lycaon', 'African Wild Dog'],
    ['an abbreviated genus', 'P. leo', 'Lion'],
    ['an older name', 'lourie', 'Grey Go-away-bird'],
    ['a name without its accents', 'kwevoel', 'Grey Go-away-bird'],
    ['a curly apostrophe', 'verreaux’s', "Verreaux's Eagle-Owl"],
    ['a space instead of a hyphen', 'eagle owl', "Verreaux's Eagle-Owl"],
    ['joined words', 'wilddog', 'African Wild Dog'],
    ['words in another order', 'dog wild', 'African Wild Dog'],
    ['a capital and a trailing space', 'Dassie ', 'Rock Hyrax'],
    ['an American spelling', 'gray go away', 'Grey Go-away-bird'],
    ['a plural in -s', 'dassies', 'Rock Hyrax'],
    ['a plural in -es', 'ostriches', 'Ostrich'],
    ['a plural in -ies', 'butterflies', 'Guineafowl Butterfly'],
  ])('matches %s', (_, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('ranks an exact name before a prefix, and a prefix before a substring', () => {
    expect(searchNames('lion')).toEqual(['Lion', "Lion's Ear", 'Antlion']);
  });

  it('ranks the last word of a name before the first', () => {
    expect(searchNames('elephant')).toEqual(['African Elephant', 'Elephant Shrew']);
  });

  it('ranks the displayed name before other names', () => {
    expect(searchNames('hippo')).toEqual(['Hippopotamus', 'Icterine Warbler']);
  });

  it('ranks an exact singular before a partial match of the plural', () => {
    expect(searchNames('lions')).toEqual(['Lion', "Lion's Ear"]);
  });

  it('matches a singular only as a whole word', () => {
    expect(searchNames('ibis')).toEqual(['African Sacred Ibis']);
  });

  it('matches a single letter only at the start of a word', () => {
    expect(searchNames('o')).toEqual([
      'Oribi',
      'Ostrich',
      "Verreaux's Eagle-Owl",
      'African Elephant',
    ]);
  });

  it('matches a single digit inside a word', () => {
    const road = { searchKeys: ['h7'] };

    expect(searchItems(buildSearchIndex([road]), '7')).toEqual([road]);
  });

  it('matches nothing for a query without letters or digits', () => {
    expect(searchNames('%_’')).toEqual([]);
  });
});
