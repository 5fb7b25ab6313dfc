-- The C collation makes the page order independent of the locale, and index inserts faster.
CREATE TABLE observations (
  id text COLLATE "C" PRIMARY KEY,
  species_id text COLLATE "C" NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  observed_on date NOT NULL,
  source text NOT NULL
);

CREATE INDEX observations_by_species_and_date ON observations (species_id, observed_on, id);
