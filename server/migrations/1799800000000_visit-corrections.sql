-- Up Migration

ALTER TABLE visits
  ADD COLUMN stopped_at timestamptz(3),
  DROP CONSTRAINT visits_mileage_source_check,
  ADD CONSTRAINT visits_mileage_source_check CHECK (mileage_source IN ('gps', 'gps_incomplete', 'manual'));

-- Down Migration

UPDATE visits SET mileage_source = 'gps' WHERE mileage_source = 'gps_incomplete';
ALTER TABLE visits
  DROP COLUMN stopped_at,
  DROP CONSTRAINT visits_mileage_source_check,
  ADD CONSTRAINT visits_mileage_source_check CHECK (mileage_source IN ('gps', 'manual'));
