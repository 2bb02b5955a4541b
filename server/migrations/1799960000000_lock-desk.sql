-- Up Migration

-- Locks a desk, and returns its counters with the response that is stored under an idempotency key, if any. Each
-- statement of a function has its own snapshot, so the key of an attempt that committed during the wait is found.
CREATE FUNCTION lock_desk(locked_desk_id uuid, caller_id uuid, idempotency_key text) RETURNS json
LANGUAGE plpgsql AS $$
DECLARE
  desk record;
BEGIN
  SELECT last_changed_at, last_ticket_number INTO desk FROM desks WHERE id = locked_desk_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;

  RETURN json_build_object(
    'lastChangedAtMs', (extract(epoch FROM desk.last_changed_at) * 1000)::bigint,
    'lastTicketNumber', desk.last_ticket_number,
    'storedResponse', (
      SELECT json_build_object('requestLine', request_line, 'body', response_body) FROM idempotency_keys
      WHERE key = idempotency_key AND user_id = caller_id AND desk_id = locked_desk_id
    )
  );
END;
$$;

-- Down Migration

DROP FUNCTION lock_desk;
