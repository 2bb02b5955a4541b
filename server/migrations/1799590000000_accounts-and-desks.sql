-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (char_length(email) <= 254),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 100),
  linked_desk_id uuid
);

CREATE TABLE desks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  identifier text NOT NULL UNIQUE CHECK (identifier ~ '^[a-z0-9-]{1,100}$'),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  owner_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  last_ticket_number integer NOT NULL DEFAULT 0,
  last_changed_at timestamptz(3) NOT NULL DEFAULT 'epoch',
  -- Random, because a counter restored from a backup could repeat a value that phones have already seen.
  cache_version uuid NOT NULL DEFAULT gen_random_uuid()
);

CREATE TABLE members (
  desk_id uuid NOT NULL REFERENCES desks,
  user_id uuid NOT NULL REFERENCES users,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 100),
  role text NOT NULL CHECK (role IN ('technician', 'manager')),
  push_endpoint text CHECK (char_length(push_endpoint) <= 2000),
  removed_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (user_id, desk_id),
  UNIQUE (desk_id, changed_at)
);

ALTER TABLE users ADD FOREIGN KEY (id, linked_desk_id) REFERENCES members (user_id, desk_id);

-- Keyed by email, with no reference to users, so that an unknown address costs the same work as a known one.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users
);

-- One row per issued pair of tokens. parent_id is the pair whose refresh token was exchanged for it.
CREATE TABLE session_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  parent_id uuid,
  session_token_hash bytea NOT NULL UNIQUE,
  session_expires_at timestamptz(3) NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

-- The columns and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  desk_id uuid NOT NULL REFERENCES desks,
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_line text NOT NULL,
  response_body text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (key, user_id, desk_id)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  desk_id uuid NOT NULL REFERENCES desks,
  user_id uuid NOT NULL,
  content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'image/png')),
  content bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (id, desk_id),
  FOREIGN KEY (user_id, desk_id) REFERENCES members
);
-- Images are compressed already.
ALTER TABLE media ALTER content SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE media, idempotency_keys, rate_limits, session_tokens, sessions, sign_in_codes, members, desks, users;
