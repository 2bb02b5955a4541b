-- Up Migration

-- Every foreign key includes desk_id, so no row can refer to another desk.
-- changed_at orders a desk's changes, field_updated_at holds the edit time of each field for last-write-wins, and a
-- row with deleted_at is a tombstone.

CREATE TABLE customers (
  id uuid NOT NULL,
  desk_id uuid NOT NULL REFERENCES desks,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  address text NOT NULL CHECK (char_length(address) <= 500),
  phone text CHECK (char_length(phone) <= 50),
  notes text NOT NULL CHECK (char_length(notes) <= 5000),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at)
);

CREATE TABLE contacts (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  role text NOT NULL CHECK (char_length(role) <= 100),
  phone text CHECK (char_length(phone) <= 50),
  email text CHECK (char_length(email) <= 254),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers
);
CREATE INDEX ON contacts (customer_id);

CREATE TABLE contracts (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('time', 'managed')),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  included_hours numeric(8, 2) CHECK (included_hours >= 0),
  hourly_rate numeric NOT NULL CHECK (hourly_rate >= 0 AND scale(hourly_rate) <= 2),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers
);
CREATE INDEX ON contracts (customer_id);

CREATE TABLE tickets (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  number integer NOT NULL CHECK (number >= 1),
  customer_id uuid NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 200),
  description text NOT NULL CHECK (char_length(description) <= 10000),
  status text NOT NULL CHECK (status IN ('new', 'open', 'in_progress', 'on_hold', 'resolved', 'closed')),
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
  assignee_id uuid,
  signature_id uuid,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  UNIQUE (number, desk_id),
  UNIQUE (customer_id, id, desk_id),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers,
  FOREIGN KEY (assignee_id, desk_id) REFERENCES members
);

CREATE TABLE tasks (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
  done boolean NOT NULL,
  done_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK (done = (done_at IS NOT NULL)),
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets
);

CREATE TABLE visits (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  ticket_id uuid,
  technician_id uuid NOT NULL,
  address text NOT NULL CHECK (char_length(address) <= 500),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  planned_start timestamptz(3) NOT NULL,
  planned_end timestamptz(3) NOT NULL CHECK (planned_end > planned_start),
  notes text NOT NULL CHECK (char_length(notes) <= 5000),
  status text NOT NULL CHECK (status IN ('scheduled', 'travelling', 'on_site', 'completed', 'cancelled')),
  mileage_km numeric(5, 1) NOT NULL CHECK (mileage_km BETWEEN 0 AND 2000),
  mileage_source text CHECK (mileage_source IN ('gps', 'manual')),
  return_mileage_km numeric(5, 1) CHECK (return_mileage_km BETWEEN 0 AND 2000),
  travel_started_at timestamptz(3),
  arrived_at timestamptz(3) CHECK (arrived_at >= travel_started_at),
  completed_at timestamptz(3) CHECK (completed_at >= arrived_at),
  cancelled_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (status IN ('scheduled', 'cancelled') OR travel_started_at IS NOT NULL),
  CHECK (status NOT IN ('on_site', 'completed') OR arrived_at IS NOT NULL),
  CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
  CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
  CHECK (status = 'scheduled' OR deleted_at IS NULL),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers,
  FOREIGN KEY (customer_id, ticket_id, desk_id) REFERENCES tickets (customer_id, id, desk_id),
  FOREIGN KEY (technician_id, desk_id) REFERENCES members
);
CREATE INDEX ON visits (customer_id);
CREATE UNIQUE INDEX visits_one_active_per_technician ON visits (technician_id, desk_id)
  WHERE status IN ('travelling', 'on_site');

CREATE TABLE comments (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid,
  visit_id uuid,
  author_id uuid NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 5000),
  internal boolean NOT NULL,
  photo_keys uuid[] NOT NULL CHECK (cardinality(photo_keys) <= 5),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK (ticket_id IS NOT NULL OR visit_id IS NOT NULL),
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets,
  FOREIGN KEY (visit_id, desk_id) REFERENCES visits,
  FOREIGN KEY (author_id, desk_id) REFERENCES members
);
CREATE INDEX ON comments (visit_id) WHERE visit_id IS NOT NULL;

CREATE TABLE time_entries (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid,
  visit_id uuid,
  user_id uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  -- The entry that completes a visit can be 0 or above 1440 minutes.
  minutes integer NOT NULL CHECK (minutes BETWEEN 1 AND 1440 OR (visit_id IS NOT NULL AND minutes >= 0)),
  billable boolean NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 1000),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK (ticket_id IS NOT NULL OR visit_id IS NOT NULL),
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets,
  FOREIGN KEY (visit_id, desk_id) REFERENCES visits,
  FOREIGN KEY (user_id, desk_id) REFERENCES members
);
CREATE INDEX ON time_entries (visit_id) WHERE visit_id IS NOT NULL;

CREATE TABLE costs (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid,
  visit_id uuid,
  user_id uuid NOT NULL,
  description text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 500),
  quantity numeric NOT NULL CHECK (quantity > 0 AND scale(quantity) <= 3),
  unit_price numeric NOT NULL CHECK (unit_price >= 0 AND scale(unit_price) <= 4),
  total numeric NOT NULL GENERATED ALWAYS AS (round(quantity * unit_price, 2)) STORED,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_updated_at jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK (ticket_id IS NOT NULL OR visit_id IS NOT NULL),
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets,
  FOREIGN KEY (visit_id, desk_id) REFERENCES visits,
  FOREIGN KEY (user_id, desk_id) REFERENCES members
);
CREATE INDEX ON costs (visit_id) WHERE visit_id IS NOT NULL;

CREATE TABLE signatures (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid NOT NULL,
  user_id uuid NOT NULL,
  signer_name text NOT NULL CHECK (char_length(signer_name) BETWEEN 1 AND 200),
  image_key uuid NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  work_summary json NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  UNIQUE (id, ticket_id, desk_id),
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets,
  FOREIGN KEY (user_id, desk_id) REFERENCES members,
  FOREIGN KEY (image_key, desk_id) REFERENCES media (id, desk_id)
);

ALTER TABLE tickets ADD FOREIGN KEY (signature_id, id, desk_id) REFERENCES signatures (id, ticket_id, desk_id);

CREATE FUNCTION reject_signature_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE integrity_constraint_violation USING MESSAGE = format('signature %s is immutable', OLD.id);
END;
$$;
CREATE TRIGGER signatures_immutable BEFORE UPDATE OR DELETE ON signatures
  FOR EACH ROW EXECUTE FUNCTION reject_signature_change();

CREATE TABLE saved_filters (
  desk_id uuid NOT NULL,
  user_id uuid NOT NULL,
  statuses text[] NOT NULL CHECK (statuses <@ '{new,open,in_progress,on_hold,resolved,closed}'),
  priorities text[] NOT NULL CHECK (priorities <@ '{low,normal,high,urgent}'),
  assignee text NOT NULL CHECK (assignee IN ('me', 'any')),
  customer_id uuid,
  "from" date,
  "to" date,
  sort text NOT NULL CHECK (sort IN ('updated_desc', 'priority_desc')),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, desk_id),
  UNIQUE (desk_id, changed_at),
  FOREIGN KEY (user_id, desk_id) REFERENCES members,
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers
);

-- Down Migration

DROP TABLE saved_filters, signatures, costs, time_entries, comments, visits, tasks, tickets, contracts, contacts, customers;
DROP FUNCTION reject_signature_change;
