import type { Species } from '../../types/species';
import type { HeaderRow } from './alphabeticalRows';

export type SpeciesListRow = HeaderRow | { kind: 'species'; species: Species };

export function toSpeciesRow(species: Species): SpeciesListRow {
  return { kind: 'species', species };
}
