-- Up Migration

-- The record's name and currency are the desk's own columns.
CREATE TABLE desk_settings (
  id uuid NOT NULL CHECK (id = desk_id),
  desk_id uuid PRIMARY KEY REFERENCES desks,
  logo_key uuid,
  phone text CHECK (char_length(phone) <= 50),
  email text CHECK (char_length(email) <= 254),
  address text CHECK (char_length(address) <= 500),
  country_code text CHECK (country_code ~ '^[A-Z]{2}$'),
  time_zone text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
  distance_unit text CHECK (distance_unit IN ('km', 'mi')),
  install_url text CHECK (char_length(install_url) <= 2000),
  hourly_rates jsonb NOT NULL DEFAULT '[]',
  mileage_rates jsonb NOT NULL DEFAULT '[]',
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  UNIQUE (id, desk_id),
  FOREIGN KEY (logo_key, desk_id) REFERENCES media (id, desk_id)
);

-- changed_at is unique within a desk, and the owner's membership took created_at.
INSERT INTO desk_settings (id, desk_id, updated_at, changed_at)
SELECT id, id, created_at, created_at - interval '1 millisecond' FROM desks;

-- Down Migration

DROP TABLE desk_settings;
