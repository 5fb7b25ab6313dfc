import type { LoggedSpecies, SpeciesTotal } from '../../types/checklist';
import type { Species } from '../../types/species';
import { type SpeciesListRow, toSpeciesRow } from '../content/speciesRows';

const MAX_RECENT_SPECIES_COUNT = 6;

/** Prefers the installed pack's name and photo, and falls back to the stored name and category. */
export function resolveSpecies(
  species: LoggedSpecies,
  speciesById: ReadonlyMap<string, Species>,
): LoggedSpecies & Pick<Species, 'thumbnailPath'> & Partial<Species> {
  return speciesById.get(species.id) ?? { ...species, thumbnailPath: null };
}

/** Omits species that the pack lacks. `speciesTotals` must be sorted most recent first. */
export function listRecentSpecies(
  speciesTotals: readonly SpeciesTotal[],
  speciesById: ReadonlyMap<string, Species>,
): Species[] {
  return speciesTotals
    .flatMap(total => speciesById.get(total.speciesId) ?? [])
    .slice(0, MAX_RECENT_SPECIES_COUNT);
}

function buildSection(title: string, species: readonly Species[]): SpeciesListRow[] {
  return species.length === 0 ? [] : [{ kind: 'header', title }, ...species.map(toSpeciesRow)];
}

/** Lists `matches` once each, with those in `recentSpecies` first under their own heading. */
export function buildPickerRows(
  matches: readonly Species[],
  recentSpecies: readonly Species[],
): SpeciesListRow[] {
  const recentMatches = recentSpecies.filter(species => matches.includes(species));
  if (recentMatches.length === 0) {
    return matches.map(toSpeciesRow);
  }
  const otherMatches = matches.filter(species => !recentMatches.includes(species));
  return [
    ...buildSection('Recently logged', recentMatches),
    ...buildSection('Other species', otherMatches),
  ];
}
