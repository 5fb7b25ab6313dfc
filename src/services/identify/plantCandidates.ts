import type { PlantMatch } from '../../types/api';
import type { Species } from '../../types/species';

export const MAX_PHOTO_COUNT = 5;

const MIN_SCORE = 0.2;
const PERCENTAGE_STEP = 5;
const MAX_PERCENTAGE = 95;

export interface PlantCandidate {
  species: Species;
  /** The estimated probability that the photos show `species`. */
  score: number;
}

/** Drops scores under `MIN_SCORE`, and species that only the server's newer pack has. */
export function selectCandidates(
  matches: readonly PlantMatch[],
  speciesById: ReadonlyMap<string, Species>,
): PlantCandidate[] {
  return matches.flatMap(({ speciesId, score }) => {
    const species = speciesById.get(speciesId);
    return species && score >= MIN_SCORE ? [{ species, score }] : [];
  });
}

/** Rounds coarsely and never returns 100%, because `score` is an estimate. */
export function formatLikelihood(score: number): string {
  const percentage = Math.round((score * 100) / PERCENTAGE_STEP) * PERCENTAGE_STEP;
  return `About ${Math.min(percentage, MAX_PERCENTAGE)}% likely`;
}
