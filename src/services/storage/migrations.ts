/**
 * Migrations of the user database. Entry N takes `PRAGMA user_version` from N to N + 1.
 * A released entry never changes: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE preferences (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL -- JSON
    )`,
    `CREATE TABLE content_packs (
      role TEXT PRIMARY KEY CHECK (role IN ('active', 'pending')),
      version TEXT NOT NULL,
      manifest TEXT NOT NULL, -- JSON
      state TEXT NOT NULL CHECK (state IN ('downloading', 'paused', 'ready', 'failed')),
      bytes_done INTEGER NOT NULL,
      bytes_total INTEGER NOT NULL,
      downloaded_at INTEGER -- all times are epoch milliseconds
    )`,
    `CREATE TABLE daily_sightings (
      id TEXT PRIMARY KEY,
      species_id TEXT NOT NULL,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      place_name TEXT NOT NULL,
      reported_at INTEGER NOT NULL,
      fetched_at INTEGER NOT NULL
    )`,
    `CREATE TABLE daily_feed_cache (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      etag TEXT,
      last_fetched_at INTEGER,
      status TEXT NOT NULL CHECK (status IN ('fresh', 'stale', 'failed'))
    )`,
    `CREATE TABLE checklist_entries (
      id TEXT PRIMARY KEY,
      species_id TEXT NOT NULL,
      species_name TEXT NOT NULL,
      category TEXT NOT NULL,
      seen_at INTEGER NOT NULL,
      count INTEGER NOT NULL,
      lat REAL,
      lon REAL,
      notes TEXT NOT NULL,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      CHECK ((lat IS NULL) = (lon IS NULL))
    )`,
    'CREATE INDEX checklist_entries_by_time ON checklist_entries (seen_at)',
    // Covers the query of the totals, which therefore reads no notes.
    `CREATE INDEX checklist_entries_by_species
      ON checklist_entries (species_id, created_at, category, count)`,
  ],
];
