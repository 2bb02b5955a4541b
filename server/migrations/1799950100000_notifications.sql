-- Up Migration

-- What someone else changed in the work of recipient_id. The names and times are copies, so that it can be read after
-- the visit is deleted. mail_claimed_at and mailed_at are not synchronised.
CREATE TABLE notifications (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  actor_id uuid,
  kind text NOT NULL
    CHECK (kind IN ('visit_assigned', 'visit_moved', 'visit_reassigned', 'visit_cancelled', 'ticket_assigned')),
  visit_id uuid CHECK ((visit_id IS NULL) = (kind = 'ticket_assigned')),
  ticket_id uuid,
  customer_name text NOT NULL,
  planned_start timestamptz(3),
  planned_end timestamptz(3),
  previous_start timestamptz(3),
  previous_end timestamptz(3),
  new_technician_id uuid,
  created_at timestamptz(3) NOT NULL,
  seen_at timestamptz(3),
  mail_claimed_at timestamptz(3),
  mailed_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  FOREIGN KEY (recipient_id, desk_id) REFERENCES members,
  FOREIGN KEY (actor_id, desk_id) REFERENCES members,
  FOREIGN KEY (new_technician_id, desk_id) REFERENCES members
);
CREATE INDEX notifications_unmailed ON notifications (desk_id, recipient_id)
  WHERE seen_at IS NULL AND mailed_at IS NULL AND deleted_at IS NULL;
CREATE INDEX notifications_live ON notifications (created_at) WHERE deleted_at IS NULL;
CREATE INDEX notifications_deleted ON notifications (deleted_at) WHERE deleted_at IS NOT NULL;

-- Down Migration

DROP TABLE notifications;
