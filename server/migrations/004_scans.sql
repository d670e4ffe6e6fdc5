CREATE TABLE scan_quotas (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  month text NOT NULL,
  used integer NOT NULL DEFAULT 0,
  earned integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, month)
);

-- The ledger of earning events. scan_count is 0 past the cap, or if a guest already received it.
CREATE TABLE scan_rewards (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('tasting', 'bottle')),
  record_id uuid NOT NULL,
  month text NOT NULL,
  scan_count smallint NOT NULL CHECK (scan_count IN (0, 1)),
  PRIMARY KEY (user_id, record_id, kind)
);

-- A row with no reading is a reservation. The photo itself is never stored.
CREATE TABLE scans (
  -- NULL for a guest.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  owner text NOT NULL GENERATED ALWAYS AS (coalesce(user_id::text, 'guest')) STORED,
  id uuid NOT NULL,
  back_of uuid,
  photo_hash text NOT NULL,
  month text NOT NULL,
  reading jsonb,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (owner, id),
  UNIQUE (owner, back_of)
);
CREATE INDEX ON scans (user_id, month);
