-- Up Migration

-- scheduled_until is the instant up to which the plan's occurrences have been created, and null while it is inactive.
CREATE TABLE maintenance_plans (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 200),
  site_id uuid,
  technician_id uuid NOT NULL,
  checklist_id uuid,
  first_start timestamptz(3) NOT NULL,
  duration_minutes integer NOT NULL CHECK (duration_minutes BETWEEN 1 AND 1440),
  interval_count integer NOT NULL CHECK (interval_count BETWEEN 1 AND 60),
  interval_unit text NOT NULL CHECK (interval_unit IN ('week', 'month')),
  end_date date,
  paused boolean NOT NULL,
  scheduled_until timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  field_edits jsonb NOT NULL DEFAULT '{}',
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  FOREIGN KEY (customer_id, desk_id) REFERENCES customers,
  FOREIGN KEY (customer_id, site_id, desk_id) REFERENCES sites (customer_id, id, desk_id),
  FOREIGN KEY (technician_id, desk_id) REFERENCES members,
  FOREIGN KEY (checklist_id, desk_id) REFERENCES checklists
);
CREATE INDEX ON maintenance_plans (customer_id);

ALTER TABLE visits
  ADD COLUMN plan_id uuid,
  ADD FOREIGN KEY (plan_id, desk_id) REFERENCES maintenance_plans;

-- A row outlives its visit, so that a deleted occurrence is not created again. start is the plan's date that it stands
-- for, wherever its visit has been moved. A visit or ticket that changed after written_at was changed by a user.
CREATE TABLE plan_occurrences (
  visit_id uuid NOT NULL,
  desk_id uuid NOT NULL,
  plan_id uuid NOT NULL,
  ticket_id uuid NOT NULL,
  task_ids uuid[] NOT NULL,
  start timestamptz(3) NOT NULL,
  is_withdrawn boolean NOT NULL,
  written_at timestamptz(3) NOT NULL,
  PRIMARY KEY (visit_id, desk_id),
  UNIQUE (ticket_id, desk_id),
  FOREIGN KEY (visit_id, desk_id) REFERENCES visits,
  FOREIGN KEY (plan_id, desk_id) REFERENCES maintenance_plans,
  FOREIGN KEY (ticket_id, desk_id) REFERENCES tickets
);
CREATE INDEX ON plan_occurrences (plan_id, start);

-- Down Migration

DROP TABLE plan_occurrences;
ALTER TABLE visits DROP COLUMN plan_id;
DROP TABLE maintenance_plans;
