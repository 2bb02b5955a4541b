import { RuleError } from '@waydesk/domain';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;
// After days without a running instance, one statement for all expired keys would time out.
const DELETION_BATCH_SIZE = 10_000;

/** @param {{ requestLine: string }} storedResponse what `lock_desk` found under the key of `idempotency` */
export function assertIsSameRequest(storedResponse, { key, requestLine }) {
  if (storedResponse.requestLine !== requestLine) {
    throw new RuleError('idempotency_key_reused', `Idempotency-Key ${key} was used for ${storedResponse.requestLine}`);
  }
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
