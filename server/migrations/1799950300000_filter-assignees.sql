-- Up Migration

-- Release 1.0 reads any value of assignee other than 'any' as 'me', so the new criteria have their own columns.
ALTER TABLE saved_filters
  ADD COLUMN assignee_id uuid,
  ADD COLUMN is_unassigned boolean NOT NULL DEFAULT false,
  ADD FOREIGN KEY (assignee_id, desk_id) REFERENCES members;

-- Down Migration

ALTER TABLE saved_filters DROP COLUMN assignee_id, DROP COLUMN is_unassigned;
