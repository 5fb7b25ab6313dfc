import type { SqlDatabase } from '../../types/adapters';
import type { FeedCache, FeedEntry, FeedStatus } from '../../types/sighting';

export const EMPTY_FEED_CACHE: FeedCache = {
  entries: [],
  etag: null,
  lastFetchedAt: null,
  status: 'stale',
};

export async function loadFeedCache(database: SqlDatabase): Promise<FeedCache> {
  const [[metadata], entries] = await Promise.all([
    database.query<Omit<FeedCache, 'entries'>>(
      'SELECT etag, last_fetched_at AS lastFetchedAt, status FROM daily_feed_cache',
    ),
    database.query<FeedEntry>(
      `SELECT id, species_id AS speciesId, lat, lon, place_name AS placeName,
         reported_at AS reportedAt
       FROM daily_sightings`,
    ),
  ]);
  return metadata ? { ...metadata, entries } : EMPTY_FEED_CACHE;
}

/** Writes the entries and the ETag in one transaction, so that a 304 never confirms other entries. */
export function saveFeedCache(
  database: SqlDatabase,
  { entries, etag, lastFetchedAt, status }: FeedCache,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM daily_sightings');
    await transaction.execute(
      `INSERT INTO daily_sightings (id, species_id, lat, lon, place_name, reported_at, fetched_at)
       SELECT value ->> 'id', value ->> 'speciesId', value ->> 'lat', value ->> 'lon',
         value ->> 'placeName', value ->> 'reportedAt', ?
       FROM json_each(?)`,
      [lastFetchedAt, JSON.stringify(entries)],
    );
    await transaction.execute(
      `INSERT OR REPLACE INTO daily_feed_cache (id, etag, last_fetched_at, status)
       VALUES (1, ?, ?, ?)`,
      [etag, lastFetchedAt, status],
    );
  });
}

export function saveFeedStatus(database: SqlDatabase, status: FeedStatus): Promise<void> {
  return database.runTransaction(transaction =>
    transaction.execute('UPDATE daily_feed_cache SET status = ?', [status]),
  );
}
