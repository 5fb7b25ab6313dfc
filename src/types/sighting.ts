import type { Coordinate } from './geo';
import type { Species } from './species';

/** A feed entry of the last 72 hours whose species is in the installed pack. */
export interface RecentSighting extends Coordinate {
  id: string;
  species: Species;
  placeName: string;
  /** Epoch milliseconds. */
  reportedAt: number;
}
