-- Up Migration

-- An uploaded file between the pages of its import, which different instances can serve.
-- `content` holds its cells until they are saved, and `report` the outcome from then on.
CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  desk_id uuid NOT NULL REFERENCES desks,
  kind text NOT NULL CHECK (kind IN ('customers', 'prices')),
  file_name text NOT NULL,
  fields text[] NOT NULL,
  content json,
  report json,
  expires_at timestamptz NOT NULL,
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  CHECK ((content IS NULL) <> (report IS NULL))
);
CREATE INDEX ON imports (desk_id);

-- Down Migration

DROP TABLE imports;
