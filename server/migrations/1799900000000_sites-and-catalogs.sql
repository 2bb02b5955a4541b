-- Up Migration

CREATE TABLE sites (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  address text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 500),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  access_notes text NOT NULL CHECK (char_length(access_notes) <= 5000),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_edits jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  UNIQUE (customer_id, id, desk_id),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers
);

ALTER TABLE visits
  ADD COLUMN site_id uuid,
  ADD FOREIGN KEY (customer_id, site_id, desk_id) REFERENCES sites (customer_id, id, desk_id);

CREATE TABLE checklists (
  id uuid NOT NULL,
  desk_id uuid NOT NULL REFERENCES desks,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  tasks text[] NOT NULL CHECK (cardinality(tasks) BETWEEN 1 AND 100),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at)
);

CREATE TABLE price_items (
  id uuid NOT NULL,
  desk_id uuid NOT NULL REFERENCES desks,
  description text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 500),
  unit_price numeric NOT NULL CHECK (unit_price >= 0 AND scale(unit_price) <= 4),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at)
);

-- Down Migration

ALTER TABLE visits DROP COLUMN site_id;
DROP TABLE price_items, checklists, sites;
