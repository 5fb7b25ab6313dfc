import type { Coordinate } from './geo';
import type { Fix } from './position';
import type { Category, Species } from './species';

/** Stored with each entry, so that the entry outlives the species' removal from the pack. */
export type LoggedSpecies = Pick<Species, 'id' | 'commonName' | 'category'>;

/** The fields that the visitor edits. All times are epoch milliseconds. */
export interface ChecklistDraft {
  species: LoggedSpecies;
  count: number;
  seenAt: number;
  position: Coordinate | null;
  notes: string;
}

export interface ChecklistEntry extends ChecklistDraft {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** The sums over all entries of one species. */
export interface SpeciesTotal {
  speciesId: string;
  category: Category;
  entryCount: number;
  individualCount: number;
}

/** The origin of the position in the form. */
export type PositionChoice =
  /** The default of a new entry. `fix` is null until a current one arrives. */
  | { source: 'automatic'; fix: Fix | null }
  | { source: 'currentFix' | 'staleFix'; fix: Fix }
  | { source: 'map' | 'saved'; coordinate: Coordinate }
  | { source: 'none' };
