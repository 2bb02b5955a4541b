-- Up Migration

-- A session is one phone. These columns describe its latest sync.
ALTER TABLE sessions
  ADD synced_desk_id uuid,
  ADD synced_at timestamptz(3),
  ADD app_platform text,
  ADD app_version text,
  ADD FOREIGN KEY (user_id, synced_desk_id) REFERENCES members (user_id, desk_id);
CREATE INDEX ON sessions (synced_desk_id);

-- A phone that was lost before this migration never syncs again, and still has to be listed.
UPDATE sessions SET synced_desk_id = linked_desk_id FROM users WHERE users.id = user_id;

-- False until the member first uses the desk. Phones do not receive it.
ALTER TABLE members ADD has_joined boolean NOT NULL DEFAULT false;
UPDATE members SET has_joined = true WHERE user_id IN (SELECT user_id FROM sessions);

-- Down Migration

ALTER TABLE members DROP has_joined;
ALTER TABLE sessions DROP synced_desk_id, DROP synced_at, DROP app_platform, DROP app_version;
