import { distance } from 'fastest-levenshtein';
import { type Searchable, toSearchKey } from './search';

/** A shorter word, like a road number, is one edit away from too many others. */
const CORRECTABLE_WORD = /^[a-z]{4,}$/;
const MIN_LONG_WORD_LENGTH = 7;

/** Distinct words by first letter. Words of displayed names precede those of other names. */
type Vocabulary = Map<string, string[]>;

export interface CorrectedSearch<Result> {
  results: Result[];
  /** The query that gave `results`, if it is not the typed one. */
  correctedQuery: string | null;
}

function buildVocabulary(items: readonly Searchable[]): Vocabulary {
  const displayedKeys = items.map(item => item.searchKeys[0]);
  const otherKeys = items.flatMap(item => item.searchKeys.slice(1));
  const vocabulary: Vocabulary = new Map();
  for (const word of new Set([...displayedKeys, ...otherKeys].join(' ').split(' '))) {
    const words = vocabulary.get(word[0]) ?? [];
    words.push(word);
    vocabulary.set(word[0], words);
  }
  return vocabulary;
}

function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Spellings of one sound get one key: "elefant" and "elephant", "rino" and "rhino". */
function toPhoneticKey(word: string): string {
  return word
    .replaceAll('ph', 'f')
    .replaceAll('rh', 'r')
    .replace(/([^aeiou])\1/g, '$1');
}

/** Returns the tests for a word that `word` may be a misspelling of, strictest first. */
function listSimilarityTests(word: string): ((candidate: string) => boolean)[] {
  const phoneticKey = toPhoneticKey(word);
  const transpositions = listTranspositions(word);
  const isLongWord = word.length >= MIN_LONG_WORD_LENGTH;
  const isWithinEdits = (text: string, editCount: number): boolean =>
    Math.abs(text.length - word.length) <= editCount && distance(word, text) <= editCount;
  return [
    candidate => toPhoneticKey(candidate).startsWith(phoneticKey),
    candidate => transpositions.includes(candidate),
    candidate => isWithinEdits(candidate, 1),
    candidate => isLongWord && isWithinEdits(candidate.slice(0, word.length), 1),
    candidate => isLongWord && isWithinEdits(candidate, 2),
  ];
}

/** Returns the closest word of `vocabulary` that has the same first letter, or else `word`. */
function correctWord(vocabulary: Vocabulary, word: string): string {
  const candidates = vocabulary.get(word[0]) ?? [];
  if (!CORRECTABLE_WORD.test(word) || candidates.some(candidate => candidate.startsWith(word))) {
    return word;
  }
  for (const isSimilar of listSimilarityTests(word)) {
    const similarWord = candidates.find(isSimilar);
    if (similarWord) {
      return similarWord;
    }
  }
  return word;
}

/** Wraps `search` so that a query without results is retried in the spelling of `items`' names. */
export function addSpellingCorrection<Result>(
  search: (query: string) => Result[],
  items: readonly Searchable[],
): (query: string) => CorrectedSearch<Result> {
  const vocabulary = buildVocabulary(items);
  return query => {
    const typedResults = search(query);
    if (typedResults.length > 0) {
      return { results: typedResults, correctedQuery: null };
    }
    const queryKey = toSearchKey(query);
    const correctedQuery = queryKey.replace(/\S+/g, word => correctWord(vocabulary, word));
    const results = correctedQuery === queryKey ? [] : search(correctedQuery);
    return { results, correctedQuery: results.length > 0 ? correctedQuery : null };
  };
}
