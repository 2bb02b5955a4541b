-- Up Migration

-- field_edits replaces field_updated_at: each field's edit time now comes with its authors and its change time.
-- The stored responses tell who made the edits of the last 90 days.
CREATE TEMPORARY TABLE recent_edits ON COMMIT DROP AS
  SELECT desk_id, user_id, created_at, right(request_line, 36) AS record_id,
    substring(response_body FROM '"updatedAt":"([^"]+)"') AS updated_at
  FROM idempotency_keys WHERE request_line LIKE 'PATCH %';
CREATE INDEX ON recent_edits (record_id);

CREATE FUNCTION pg_temp.format_instant(instant timestamptz) RETURNS text LANGUAGE sql
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A response has the record's latest edit time, so the author is the first user whose response reached the field's.
CREATE FUNCTION pg_temp.convert_field_edits(edit_times jsonb, row_id uuid, row_desk_id uuid, changed_at timestamptz)
RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_object_agg(key, jsonb_build_object(
    'updatedAt', value,
    'changedAt', pg_temp.format_instant(changed_at),
    'authorIds', ARRAY(
      SELECT user_id FROM recent_edits
      WHERE record_id = row_id::text AND desk_id = row_desk_id AND updated_at = value ORDER BY created_at LIMIT 1
    )
  )) FROM jsonb_each_text(edit_times)
$$;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY '{members,customers,contacts,contracts,tickets,tasks,visits,time_entries,costs}'::text[] LOOP
    EXECUTE format('ALTER TABLE %I RENAME field_updated_at TO field_edits', table_name);
    EXECUTE format(
      $sql$UPDATE %I SET field_edits = pg_temp.convert_field_edits(field_edits, %I, desk_id, changed_at)
      WHERE field_edits <> '{}'$sql$,
      table_name, CASE table_name WHEN 'members' THEN 'user_id' ELSE 'id' END
    );
  END LOOP;

  FOREACH table_name IN ARRAY '{customers,contacts,contracts,tasks,visits,time_entries,costs}'::text[] LOOP
    EXECUTE format(
      $sql$UPDATE %I SET field_edits = field_edits || jsonb_build_object('deletion', jsonb_build_object(
        'updatedAt', pg_temp.format_instant(deleted_at),
        'changedAt', pg_temp.format_instant(changed_at),
        'authorIds', '[]'::jsonb
      )) WHERE deleted_at IS NOT NULL$sql$,
      table_name
    );
  END LOOP;
END;
$$;

-- What user_id saved and lost. record is the record as it was afterwards, which names it even once it is deleted.
CREATE TABLE conflicts (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  user_id uuid NOT NULL,
  resource text NOT NULL,
  record_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('edit', 'deletion')),
  lost_values json NOT NULL,
  record json NOT NULL,
  replaced_by uuid,
  replaced_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, user_id, changed_at),
  FOREIGN KEY (user_id, desk_id) REFERENCES members,
  FOREIGN KEY (replaced_by, desk_id) REFERENCES members
);
CREATE INDEX ON conflicts (record_id) WHERE deleted_at IS NULL;

-- Down Migration

DROP TABLE conflicts;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY '{members,customers,contacts,contracts,tickets,tasks,visits,time_entries,costs}'::text[] LOOP
    EXECUTE format(
      $sql$UPDATE %I SET field_edits = (
        SELECT coalesce(jsonb_object_agg(key, value -> 'updatedAt'), '{}')
        FROM jsonb_each(field_edits - 'creation' - 'deletion') WHERE value ? 'updatedAt'
      )$sql$,
      table_name
    );
    EXECUTE format('ALTER TABLE %I RENAME field_edits TO field_updated_at', table_name);
  END LOOP;
END;
$$;
