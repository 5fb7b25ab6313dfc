CREATE TABLE sightings (
  id text COLLATE "C" PRIMARY KEY,
  species_id text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  place_name text NOT NULL,
  reported_at timestamptz NOT NULL
);

CREATE INDEX sightings_by_time ON sightings (reported_at);
