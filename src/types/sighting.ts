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

/** An entry as it is cached. Its species may be missing from the installed pack. */
export interface FeedEntry extends Omit<RecentSighting, 'species'> {
  speciesId: string;
}

/** The outcome of the last attempt: `stale` reached no server, `failed` got an unusable response. */
export type FeedStatus = 'fresh' | 'stale' | 'failed';

export interface FeedCache {
  entries: FeedEntry[];
  etag: string | null;
  /** Epoch milliseconds of the last 200 or 304 response; null before the first. */
  lastFetchedAt: number | null;
  status: FeedStatus;
}

export interface FeedState extends FeedCache {
  isFetching: boolean;
}

export const PERIOD_HOURS = [24, 48, 72] as const;
export type PeriodHours = (typeof PERIOD_HOURS)[number];
