-- Up Migration

CREATE TABLE report_deliveries (
  id uuid NOT NULL,
  desk_id uuid NOT NULL,
  ticket_id uuid NOT NULL,
  signature_id uuid NOT NULL,
  user_id uuid NOT NULL,
  recipient text NOT NULL CHECK (char_length(recipient) <= 254),
  status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  failure_reason text,
  queued_at timestamptz(3),
  sent_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, desk_id),
  UNIQUE (desk_id, changed_at),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL)),
  CHECK (status <> 'sent' OR sent_at IS NOT NULL),
  FOREIGN KEY (signature_id, ticket_id, desk_id) REFERENCES signatures (id, ticket_id, desk_id),
  FOREIGN KEY (user_id, desk_id) REFERENCES members
);

-- For the daily limit.
CREATE INDEX report_deliveries_queued_at ON report_deliveries (desk_id, queued_at);

-- For the check that a signed summary has no photo of an internal comment.
CREATE INDEX comments_internal_photo_keys ON comments USING gin (photo_keys) WHERE internal AND photo_keys <> '{}';

-- Down Migration

DROP INDEX comments_internal_photo_keys;
DROP TABLE report_deliveries;
