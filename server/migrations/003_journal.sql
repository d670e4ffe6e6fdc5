-- sake_id and bottle_id have no foreign key: a record can be synced before the one it refers to.

CREATE DOMAIN flavor_axis AS smallint CHECK (VALUE BETWEEN 1 AND 5);

CREATE TABLE user_sake (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name jsonb NOT NULL,
  kana text,
  brewery text NOT NULL,
  prefecture_code prefecture_code,
  grade sake_grade NOT NULL,
  polishing_ratio smallint CHECK (polishing_ratio BETWEEN 1 AND 100),
  abv double precision CHECK (abv BETWEEN 0 AND 25),
  unpasteurized boolean NOT NULL,
  barcodes text[] NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_id uuid NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE bottles (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sake_id uuid NOT NULL,
  bottling_date date,
  purchased_at date,
  purchase_price integer CHECK (purchase_price >= 0),
  status text NOT NULL CHECK (status IN ('unopened', 'opened', 'finished')),
  rewarded_to text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_id uuid NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE tastings (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sake_id uuid NOT NULL,
  bottle_id uuid,
  date date NOT NULL,
  rating real NOT NULL CHECK (rating BETWEEN 0.5 AND 5),
  aroma flavor_axis NOT NULL,
  sweetness flavor_axis NOT NULL,
  acidity flavor_axis NOT NULL,
  body flavor_axis NOT NULL,
  cleanness flavor_axis NOT NULL,
  pairings text[] NOT NULL,
  companions text[] NOT NULL,
  place text,
  lat double precision,
  lng double precision,
  notes text NOT NULL,
  shared boolean NOT NULL,
  shared_updated_at timestamptz NOT NULL,
  rewarded_to text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_id uuid NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE wishes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sake_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('curious', 'buy_again')),
  note text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_id uuid NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

CREATE TABLE photos (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  sake_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  edit_id uuid NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, revision)
);

-- Uploaded before its photos row is synced, so a synced photo can always be downloaded.
CREATE TABLE photo_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The timestamp assigned to each future-dated edit, so that a retry is not assigned a later one.
CREATE TABLE clamped_edits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, edit_id)
);

-- Outlives un-sharing, to keep created_at and a curator's decision to hide it.
CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  tasting_id uuid NOT NULL,
  sake_id uuid NOT NULL,
  published boolean NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- Orders reviews that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, tasting_id),
  FOREIGN KEY (user_id, tasting_id) REFERENCES tastings ON DELETE CASCADE
);
CREATE INDEX ON reviews (created_at, sequence_number) WHERE published AND NOT hidden;
CREATE INDEX ON reviews (sake_id, created_at, sequence_number) WHERE published AND NOT hidden;

CREATE TABLE review_reports (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  -- NULL for a guest.
  reporter_id uuid REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (review_id, reporter_id)
);
