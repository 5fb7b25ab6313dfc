import type { Species } from '../../types/species';
import { formatCount } from '../../utils/format';
import type { Answers } from './answers';
import { COLOUR_LABELS, HABITAT_LABELS } from './filterLabels';

export const NO_MATCH_MESSAGE = 'No species match – remove a filter';

export function formatMatchCount(matchCount: number): string {
  return formatCount(matchCount, 'match', 'matches');
}

export function formatScoreHeading(score: number, filterCount: number): string {
  if (filterCount === 0) {
    return 'All species';
  }
  return score === filterCount ? 'Fits every answer' : `Fits ${score} of ${filterCount} answers`;
}

export interface AnswerComparison {
  label: string;
  isMatched: boolean;
}

/** Compares the colours and habitats only, because a listed species has every other answer. */
export function compareAnswers(
  species: Species,
  { colours, habitats }: Answers,
): AnswerComparison[] {
  return [
    ...colours.map(colour => ({
      label: COLOUR_LABELS[colour],
      isMatched: species.colours.includes(colour),
    })),
    ...habitats.map(habitat => ({
      label: HABITAT_LABELS[habitat],
      isMatched: species.habitats.includes(habitat),
    })),
  ];
}
