-- Holds an uploaded file between its preview and its apply, which any server process can handle.
CREATE TABLE import_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  section text NOT NULL CHECK (section IN ('sake', 'brands')),
  name text NOT NULL,
  encoding text NOT NULL,
  bytes bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Retiring moves a row here, so that every row of stock is one the app shows.
CREATE TABLE retired_stock (
  sake_id uuid NOT NULL REFERENCES catalog_sake,
  shop_id uuid NOT NULL REFERENCES shops,
  last_seen date NOT NULL,
  PRIMARY KEY (shop_id, sake_id)
);
