-- Up Migration

-- Apart from sessions, so that a browser's cookie is no API token and a browser is not listed as a phone.
CREATE TABLE dashboard_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  csrf_token text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  desk_id uuid REFERENCES desks,
  expires_at timestamptz(3) NOT NULL
);

-- Down Migration

DROP TABLE dashboard_sessions;
