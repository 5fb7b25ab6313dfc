-- The content database of pack format 1. The builder writes it; the app and the server read it.
-- Columns marked JSON hold JSON text. Geometries are GeoJSON geometry objects, longitude first.
-- File paths are manifest paths. docs/pack.md defines the search keys.

CREATE TABLE species (
  id TEXT PRIMARY KEY,
  common_name TEXT NOT NULL,
  scientific_name TEXT NOT NULL,
  afrikaans_name TEXT,
  category TEXT NOT NULL,
  family TEXT NOT NULL REFERENCES families (name),
  iucn_category TEXT,
  gbif_taxon_key INTEGER,
  size_class TEXT NOT NULL,
  other_size_class TEXT, -- an adjacent class that Identify also accepts
  colours TEXT NOT NULL, -- JSON array
  habitats TEXT NOT NULL, -- JSON array
  activity TEXT, -- NULL for plants
  is_location_sensitive INTEGER NOT NULL,
  thumbnail_path TEXT,
  sound_id TEXT,
  sort_key TEXT NOT NULL,
  search_keys TEXT NOT NULL -- JSON array: the common name's key, then the keys of all other names
);

-- Separate from species, so that listing species reads no text.
CREATE TABLE species_texts (
  species_id TEXT PRIMARY KEY REFERENCES species (id),
  feeding TEXT NOT NULL,
  behaviour TEXT NOT NULL,
  habitat TEXT NOT NULL,
  conservation TEXT NOT NULL,
  field_notes TEXT NOT NULL,
  warning TEXT,
  similar_species_ids TEXT NOT NULL -- JSON array
);

CREATE TABLE families (
  name TEXT PRIMARY KEY,
  common_name TEXT NOT NULL,
  notes TEXT NOT NULL
);

CREATE TABLE synonyms (
  species_id TEXT NOT NULL REFERENCES species (id),
  kind TEXT NOT NULL, -- common or scientific
  name TEXT NOT NULL,
  PRIMARY KEY (species_id, kind, name)
) WITHOUT ROWID;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  species_id TEXT NOT NULL REFERENCES species (id),
  file_path TEXT NOT NULL,
  caption TEXT NOT NULL, -- may be empty
  sort_order INTEGER NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  author TEXT NOT NULL,
  license TEXT NOT NULL,
  source_url TEXT NOT NULL -- may be empty
);
CREATE INDEX photos_by_species ON photos (species_id, sort_order);

CREATE TABLE sounds (
  id TEXT PRIMARY KEY,
  species_id TEXT NOT NULL UNIQUE REFERENCES species (id),
  file_path TEXT NOT NULL,
  caption TEXT NOT NULL, -- may be empty
  duration_sec REAL NOT NULL,
  author TEXT NOT NULL,
  license TEXT NOT NULL,
  source_url TEXT NOT NULL -- may be empty
);

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  label TEXT,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  facilities TEXT NOT NULL, -- JSON array
  access_note TEXT,
  name_meaning TEXT,
  name_language TEXT,
  name_source TEXT,
  history_note TEXT,
  history_source TEXT,
  sort_key TEXT NOT NULL,
  search_keys TEXT NOT NULL, -- JSON array: the name's key, then the keys of other names
  meaning_key TEXT NOT NULL -- search key of name_meaning; may be empty
);

CREATE TABLE field_notes (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  body TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_m INTEGER NOT NULL,
  place_id TEXT REFERENCES places (id),
  species_ids TEXT NOT NULL -- JSON array
);

-- One row for each numbered public road.
CREATE TABLE roads (
  ref TEXT PRIMARY KEY, -- such as H4-1 or S30 / S70
  name TEXT,
  surface TEXT NOT NULL, -- tar or gravel, whichever is longer
  length_km REAL NOT NULL,
  geometry TEXT NOT NULL, -- JSON MultiLineString
  sort_key TEXT NOT NULL, -- numbers are zero-padded, so that S2 precedes S100
  search_keys TEXT NOT NULL -- JSON array: a key for each number, then the name's key
);

CREATE TABLE road_segments (
  id INTEGER PRIMARY KEY, -- the id property in the road_segments tile layer
  road_name TEXT NOT NULL REFERENCES roads (ref),
  km_index INTEGER NOT NULL, -- from 1
  geometry TEXT NOT NULL, -- JSON LineString
  lion_count INTEGER NOT NULL,
  leopard_count INTEGER NOT NULL,
  cheetah_count INTEGER NOT NULL,
  buffalo_count INTEGER NOT NULL,
  wild_dog_count INTEGER NOT NULL,
  quantile_bin INTEGER NOT NULL, -- 0 (fewest reports) to 4
  since_year INTEGER NOT NULL
);

CREATE TABLE lion_prides (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  polygon TEXT NOT NULL, -- JSON Polygon
  notes TEXT NOT NULL,
  source TEXT NOT NULL,
  updated_at TEXT NOT NULL -- YYYY-MM-DD
);

CREATE TABLE observations (
  species_id TEXT NOT NULL REFERENCES species (id),
  id TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  observed_on TEXT NOT NULL, -- YYYY-MM-DD
  source TEXT NOT NULL,
  PRIMARY KEY (species_id, id)
) WITHOUT ROWID;

-- Exactly one row. The bounds are the boundary's bounding box plus 20 km, which the tiles cover.
CREATE TABLE park (
  boundary TEXT NOT NULL, -- JSON Polygon
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL
);

-- One row for each polygon of a vegetation zone, with its bounding box.
CREATE TABLE vegetation_polygons (
  name TEXT NOT NULL,
  vegetation_group TEXT NOT NULL,
  geometry TEXT NOT NULL, -- JSON Polygon
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL
);

-- Times are HH:MM in park time.
CREATE TABLE gate_times (
  month INTEGER PRIMARY KEY, -- 1 to 12
  entrance_opens TEXT NOT NULL,
  camp_opens TEXT NOT NULL,
  closes TEXT NOT NULL
);

-- The sources in dataset.json.
CREATE TABLE source_credits (
  title TEXT NOT NULL,
  attribution TEXT NOT NULL,
  license TEXT,
  is_road_source INTEGER NOT NULL, -- the map shows this source's attribution
  record_sources TEXT NOT NULL -- JSON array of the observations.source values that this source covers
);
