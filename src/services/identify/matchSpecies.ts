import type { Species } from '../../types/species';
import { type Answers, listFilters } from './answers';

export interface SpeciesMatch {
  species: Species;
  /** The number of selected values that the species has. */
  score: number;
}

/** An indexed loop, because a callback or iterator for each species is slow without a JIT. */
function countCommonValues(selectedValues: readonly string[], speciesValues: string[]): number {
  let commonCount = 0;
  for (let index = 0; index < selectedValues.length; index++) {
    if (speciesValues.includes(selectedValues[index])) {
      commonCount++;
    }
  }
  return commonCount;
}

/**
 * Returns the species that satisfy every answered step, highest score first. One common colour and
 * one common habitat are enough. Equal scores keep the order of `allSpecies`, which is alphabetical.
 */
export function matchSpecies(allSpecies: readonly Species[], answers: Answers): SpeciesMatch[] {
  const { category, sizeClass, colours, habitats, activity } = answers;
  const maxScore = listFilters(answers).length;
  const matchesByMissCount = Array.from({ length: maxScore + 1 }, (): SpeciesMatch[] => []);

  for (const species of allSpecies) {
    if (
      (category !== null && species.category !== category) ||
      (sizeClass !== null &&
        species.sizeClass !== sizeClass &&
        species.otherSizeClass !== sizeClass) ||
      (activity !== null && species.activity !== activity && species.activity !== 'both')
    ) {
      continue;
    }
    const colourCount = countCommonValues(colours, species.colours);
    if (colours.length > 0 && colourCount === 0) {
      continue;
    }
    const habitatCount = countCommonValues(habitats, species.habitats);
    if (habitats.length > 0 && habitatCount === 0) {
      continue;
    }
    const missCount = colours.length - colourCount + habitats.length - habitatCount;
    matchesByMissCount[missCount].push({ species, score: maxScore - missCount });
  }
  return matchesByMissCount.flat();
}
