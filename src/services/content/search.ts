/** Applies the rule that the pack builder applies to names; see docs/pack.md. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export interface Searchable {
  /** The key of the displayed name, then the keys of other names. */
  searchKeys: string[];
}

/** Search keys joined by "|", so that one `includes` call tests all of them. */
interface JoinedKeys {
  /** Without spaces, so that "wilddog" finds "wild dog". */
  compact: string;
  /** With a space before and after each word. */
  spaced: string;
}

export type SearchIndex<Item> = { item: Item; displayedName: JoinedKeys; allNames: JoinedKeys }[];

/** Lower ranks come first. An exact match of any name precedes all partial matches. */
const RANKS = {
  displayedName: { exact: 0, lastWords: 2, prefix: 3, wordPrefixes: 4 },
  allNames: { exact: 1, lastWords: 5, prefix: 6, wordPrefixes: 7 },
  substring: 8,
};

const WHOLE_WORD_RANKS = [RANKS.displayedName, RANKS.allNames].flatMap(ranks => [
  ranks.exact,
  ranks.lastWords,
]);

type MatchKind = keyof typeof RANKS.displayedName;

function joinKeys(keys: string[]): JoinedKeys {
  return { compact: `|${keys.join('|').replaceAll(' ', '')}|`, spaced: ` ${keys.join(' | ')} |` };
}

export function buildSearchIndex<Item extends Searchable>(
  items: readonly Item[],
): SearchIndex<Item> {
  return items.map(item => ({
    item,
    displayedName: joinKeys(item.searchKeys.slice(0, 1)),
    allNames: joinKeys(item.searchKeys),
  }));
}

function includesAll(text: string, substrings: string[]): boolean {
  return substrings.every(substring => text.includes(substring));
}

function createMatcher(words: string[]): (keys: JoinedKeys) => MatchKind | null {
  const prefix = `|${words.join('')}`;
  const exact = `${prefix}|`;
  // The last word of a name says what it is: "elephant" finds the elephant before the elephant shrew.
  const lastWords = ` ${words.join(' ')} |`;
  const wordPrefixes = words.map(word => ` ${word}`);

  return ({ compact, spaced }) => {
    const isPrefix = compact.includes(prefix);
    if (!isPrefix && !includesAll(spaced, wordPrefixes)) {
      return null;
    }
    if (isPrefix && compact.includes(exact)) {
      return 'exact';
    }
    if (spaced.includes(lastWords)) {
      return 'lastWords';
    }
    return isPrefix ? 'prefix' : 'wordPrefixes';
  };
}

/** A single letter matches only the start of a word, since nearly every name contains it. */
function filterEntries<Item>(index: SearchIndex<Item>, queryKey: string): SearchIndex<Item> {
  if (/^[a-z]$/.test(queryKey)) {
    const wordPrefix = ` ${queryKey}`;
    return index.filter(entry => entry.allNames.spaced.includes(wordPrefix));
  }
  return queryKey
    .split(' ')
    .reduce(
      (entries, word) => entries.filter(entry => entry.allNames.compact.includes(word)),
      index,
    );
}

function groupMatchesByRank<Item>(index: SearchIndex<Item>, queryKey: string): Item[][] {
  const words = queryKey.split(' ');
  const matchKeys = createMatcher(words);

  const itemsByRank = Array.from({ length: RANKS.substring + 1 }, (): Item[] => []);
  for (const { item, displayedName, allNames } of filterEntries(index, queryKey)) {
    const anyMatch = matchKeys(allNames);
    const displayedMatch = anyMatch && matchKeys(displayedName);
    const rank = Math.min(
      anyMatch ? RANKS.allNames[anyMatch] : RANKS.substring,
      displayedMatch ? RANKS.displayedName[displayedMatch] : RANKS.substring,
    );
    itemsByRank[rank].push(item);
  }
  return itemsByRank;
}

/** Returns every candidate, since the suffix is ambiguous: "dassies", but "butterflies". */
function listSingularKeys(queryKey: string): string[] {
  return [
    queryKey.replace(/(\w{3})s$/, '$1'),
    queryKey.replace(/(\w{3})es$/, '$1'),
    queryKey.replace(/(\w{2})ies$/, '$1y'),
  ].filter(key => key !== queryKey);
}

/**
 * Returns the items whose names contain every word of `query` or end with its singular, best match
 * first. Equal matches keep the order of the index. A query without letters or digits matches nothing.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  // American keyboards correct "grey" to "gray".
  const queryKey = toSearchKey(query).replace(/\bgray\b/g, 'grey');
  if (queryKey === '') {
    return [];
  }
  const itemsByRank = groupMatchesByRank(index, queryKey);
  const singularKeys = listSingularKeys(queryKey);
  if (singularKeys.length === 0) {
    return itemsByRank.flat();
  }
  for (const singularKey of singularKeys) {
    const singularItemsByRank = groupMatchesByRank(index, singularKey);
    WHOLE_WORD_RANKS.forEach(rank => itemsByRank[rank].push(...singularItemsByRank[rank]));
  }
  return [...new Set(itemsByRank.flat())];
}
