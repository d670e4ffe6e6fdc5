/** Append only. `PRAGMA user_version` holds the number of entries that have been applied. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    owner TEXT NOT NULL,
    key TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (owner, key)
  );

  -- Own sake, bottles, tastings, wishes and photos. body is the SyncRecord as JSON.
  CREATE TABLE records (
    owner TEXT NOT NULL,
    id TEXT NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'rejected')),
    -- 1 while the record has earned a scan that the server has not counted.
    reward_pending INTEGER NOT NULL,
    kind TEXT AS (body ->> 'kind') STORED,
    deleted INTEGER AS (body ->> 'deleted') STORED,
    sake_id TEXT AS (body ->> 'sakeId') STORED,
    status TEXT AS (body ->> 'status') STORED,
    sort_key TEXT AS (coalesce(body ->> 'date', '') || (body ->> 'createdAt')) STORED,
    aroma INTEGER AS (body ->> 'aroma') STORED,
    sweetness INTEGER AS (body ->> 'sweetness') STORED,
    acidity INTEGER AS (body ->> 'acidity') STORED,
    flavor_body INTEGER AS (body ->> 'body') STORED,
    cleanness INTEGER AS (body ->> 'cleanness') STORED,
    body TEXT NOT NULL,
    PRIMARY KEY (id, owner)
  );
  CREATE INDEX records_by_date ON records (owner, kind, sort_key, sake_id, status) WHERE deleted = 0;
  CREATE INDEX records_by_sake
    ON records (owner, kind, sake_id, aroma, sweetness, acidity, flavor_body, cleanness)
    WHERE deleted = 0;
  CREATE INDEX unsynced_records ON records (owner) WHERE sync_state <> 'synced';

  -- Catalog sake (owner 'catalog') and a searchable projection of each owner's sake records.
  CREATE TABLE sake (
    id TEXT PRIMARY KEY,
    owner TEXT NOT NULL,
    eligible INTEGER NOT NULL,
    retired INTEGER AS (body ->> 'retired') STORED,
    prefecture_code INTEGER AS (body ->> 'prefectureCode') STORED,
    grade TEXT AS (body ->> 'grade') STORED,
    flavor TEXT AS (body ->> 'flavor') STORED,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX sake_summaries ON sake (id, prefecture_code, grade, owner, retired, search_text);
  CREATE INDEX eligible_sake ON sake (id, prefecture_code, grade, flavor) WHERE eligible = 1;

  -- Barcodes and identity keys.
  CREATE TABLE sake_keys (
    key TEXT NOT NULL,
    sake_id TEXT NOT NULL,
    PRIMARY KEY (key, sake_id)
  ) WITHOUT ROWID;
  CREATE INDEX sake_keys_by_sake ON sake_keys (sake_id);

  CREATE TABLE brands (
    id TEXT PRIMARY KEY,
    retired INTEGER AS (body ->> 'retired') STORED,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  );

  -- One row for each photo record whose file is on this device.
  CREATE TABLE photo_files (id TEXT PRIMARY KEY, uploaded INTEGER NOT NULL);

  CREATE TABLE drafts (id TEXT PRIMARY KEY, owner TEXT NOT NULL, body TEXT NOT NULL);

  -- Separate from records, so that viewing a bottle never changes its updatedAt.
  CREATE TABLE readiness (bottle_id TEXT PRIMARY KEY, owner TEXT NOT NULL, body TEXT NOT NULL);

  -- A guest's quota. id is the scan's or the record's, which makes each event count once.
  CREATE TABLE guest_quota_events (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('scan', 'reward')),
    month TEXT NOT NULL
  )`,
];
