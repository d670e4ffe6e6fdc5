-- Every table with a user's data cascades from users, so one DELETE erases an account.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  locale text NOT NULL CHECK (locale IN ('en', 'ko', 'ja')),
  is_curator boolean NOT NULL DEFAULT false,
  -- The last revision assigned to one of this user's records.
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for app sessions, which last until sign-out.
  expires_at timestamptz
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  locale text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Fixed-window counters, shared by all server processes.
CREATE TABLE rate_limits (
  subject_hash text NOT NULL,
  action text NOT NULL,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_hash, action)
);
