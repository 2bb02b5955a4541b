-- Up Migration

ALTER TABLE time_entries ADD COLUMN break_minutes integer NOT NULL DEFAULT 0 CHECK (break_minutes BETWEEN 0 AND 1440);

-- Down Migration

ALTER TABLE time_entries DROP COLUMN break_minutes;
