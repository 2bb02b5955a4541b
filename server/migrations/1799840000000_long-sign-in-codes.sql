-- Up Migration

-- The primary key admits one unused code for an email in each period, which bounds the mail that a stranger can cause.
CREATE TABLE long_sign_in_codes (
  email text NOT NULL,
  period_number bigint NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, period_number)
);

CREATE INDEX ON sessions (user_id);

-- Down Migration

DROP INDEX sessions_user_id_idx;
DROP TABLE long_sign_in_codes;
