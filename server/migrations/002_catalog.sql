CREATE DOMAIN prefecture_code AS smallint CHECK (VALUE BETWEEN 1 AND 47);
CREATE DOMAIN sake_grade AS text CHECK (VALUE IN (
  'junmai_daiginjo', 'daiginjo', 'junmai_ginjo', 'ginjo', 'tokubetsu_junmai',
  'junmai', 'honjozo', 'futsu', 'other'
));

-- One row. Catalog writers lock it, so revisions commit in order.
CREATE TABLE catalog_state (revision bigint NOT NULL);
INSERT INTO catalog_state VALUES (0);

CREATE TABLE brands (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  kana text NOT NULL,
  romaji text NOT NULL,
  hangul text NOT NULL,
  aliases text[] NOT NULL,
  brewery text NOT NULL,
  brewery_romaji text NOT NULL,
  prefecture_code prefecture_code NOT NULL,
  retired boolean NOT NULL,
  search_text text NOT NULL,
  revision bigint NOT NULL UNIQUE
);

-- Immutable: replacing a photo creates a new ID, so clients can cache each URL indefinitely.
CREATE TABLE catalog_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  jpeg bytea NOT NULL
);

CREATE TABLE catalog_sake (
  id uuid PRIMARY KEY,
  name jsonb NOT NULL,
  kana text,
  brewery text NOT NULL,
  prefecture_code prefecture_code,
  grade sake_grade NOT NULL,
  polishing_ratio smallint CHECK (polishing_ratio BETWEEN 1 AND 100),
  abv double precision CHECK (abv BETWEEN 0 AND 25),
  unpasteurized boolean NOT NULL,
  barcodes text[] NOT NULL,
  description jsonb NOT NULL,
  flavor jsonb,
  photo_id uuid REFERENCES catalog_photos,
  retired boolean NOT NULL,
  search_text text NOT NULL,
  revision bigint NOT NULL UNIQUE
);
CREATE INDEX ON catalog_sake USING gin (barcodes) WITH (fastupdate = off);

CREATE TABLE daily_picks (
  date date PRIMARY KEY,
  sake_id uuid NOT NULL REFERENCES catalog_sake
);

CREATE TABLE shops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_ref text NOT NULL,
  name text NOT NULL,
  address text NOT NULL,
  prefecture_code prefecture_code NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  retired boolean NOT NULL DEFAULT false
);
CREATE INDEX ON shops (prefecture_code, name);

CREATE TABLE stock (
  sake_id uuid NOT NULL REFERENCES catalog_sake,
  shop_id uuid NOT NULL REFERENCES shops,
  last_seen date NOT NULL,
  PRIMARY KEY (sake_id, shop_id)
);
CREATE INDEX ON stock (shop_id);

CREATE TABLE bars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text NOT NULL,
  prefecture_code prefecture_code NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  rare_bottles text[] NOT NULL,
  vibe jsonb NOT NULL,
  retired boolean NOT NULL DEFAULT false
);
CREATE INDEX ON bars (prefecture_code, name);
