import { RuleError } from '@waydesk/domain';
import { prepareStatement } from '../database/statement.js';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;
// After days without a running instance, one statement for all expired keys would time out.
const DELETION_BATCH_SIZE = 10_000;

const selectResponse = prepareStatement(`
  SELECT request_line AS "requestLine", response_body AS body
  FROM idempotency_keys WHERE key = $1 AND user_id = $2 AND desk_id = $3`);

const insertResponse = prepareStatement(`
  INSERT INTO idempotency_keys (key, user_id, desk_id, request_line, response_body, created_at)
  VALUES ($1, $2, $3, $4, $5, $6)`);

export async function findStoredResponse(client, { deskId, member, idempotency }) {
  const { rows } = await client.query(selectResponse([idempotency.key, member.userId, deskId]));
  const [storedResponse] = rows;
  if (storedResponse && storedResponse.requestLine !== idempotency.requestLine) {
    const message = `Idempotency-Key ${idempotency.key} was used for ${storedResponse.requestLine}`;
    throw new RuleError('idempotency_key_reused', message);
  }
  return storedResponse;
}

export async function storeResponse(client, { deskId, member, idempotency }, body, nowMs) {
  await client.query(
    insertResponse([idempotency.key, member.userId, deskId, idempotency.requestLine, body, new Date(nowMs)]),
  );
}

export async function deleteExpiredIdempotencyKeys(pool, nowMs) {
  let rowCount;
  do {
    ({ rowCount } = await pool.query(
      'DELETE FROM idempotency_keys WHERE ctid = ANY (ARRAY(SELECT ctid FROM idempotency_keys WHERE created_at < $1 LIMIT $2))',
      [new Date(nowMs - RETENTION_MS), DELETION_BATCH_SIZE],
    ));
  } while (rowCount === DELETION_BATCH_SIZE);
}
