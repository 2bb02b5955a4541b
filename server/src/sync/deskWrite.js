import { RuleError } from '@waydesk/domain';
import { prepareStatement } from '../database/statement.js';
import { runWithClient } from '../database/transaction.js';
import { buildNotifySql } from '../events/sql.js';
import { insertNotifications } from '../notifications/sql.js';
import { findStoredResponse, storeResponse } from './idempotency.js';

const lockDesk = prepareStatement(`
  SELECT last_changed_at AS "lastChangedAt", last_ticket_number AS "lastTicketNumber"
  FROM desks WHERE id = $1 FOR NO KEY UPDATE`);

const updateDeskCounters = prepareStatement(`
  UPDATE desks SET last_changed_at = $2, last_ticket_number = $3 WHERE id = $1`);

/**
 * Runs `work(write)` in one transaction that holds the desk's row lock. The lock serialises the desk's writes, so rule
 * checks are free of races and changes commit in the order of their `changedAt`.
 * @param {{ deskId: string, member?: object, idempotency?: { key: string, requestLine: string } }} request
 *   With `idempotency`, `work` returns the response body, and a repeat returns that body without running `work`.
 */
export function runDeskWrite({ pool, clock }, request, work) {
  return runWithClient(pool, async (client) => {
    // Both batches in this function rely on the pool's pipelining, which sends statements in the order of the calls and
    // in one round trip. So the key is looked up under the lock, after a concurrent first attempt has committed.
    const [, { rows }, storedResponse] = await Promise.all([
      client.query('BEGIN'),
      client.query(lockDesk([request.deskId])),
      request.idempotency && findStoredResponse(client, request),
    ]);
    if (rows.length === 0) throw new RuleError('desk_not_found', `desk ${request.deskId} does not exist`);
    if (storedResponse) {
      await client.query('ROLLBACK');
      return storedResponse.body;
    }

    const counters = { lastChangedAtMs: rows[0].lastChangedAt.getTime(), lastTicketNumber: rows[0].lastTicketNumber };
    const write = createWrite({ client, request, counters, nowMs: clock.now() });
    const result = await work(write);

    await Promise.all([
      client.query(updateDeskCounters([request.deskId, new Date(counters.lastChangedAtMs), counters.lastTicketNumber])),
      insertNotifications(write),
      request.idempotency && storeResponse(client, request, result, write.nowMs),
      // A statement that fails above turns this COMMIT into a rollback. NOTIFY comes after it, because inside the
      // transaction it would hold a database-wide lock during the disk flush, and serialise the commits of all desks.
      client.query(`COMMIT; ${buildNotifySql(request.deskId, write.events)}`),
    ]);
    return result;
  });
}

function createWrite({ client, request, counters, nowMs }) {
  const changedRecords = new Map();
  return {
    client,
    deskId: request.deskId,
    member: request.member,
    nowMs,
    now: new Date(nowMs).toISOString(),
    changedRecords,
    // NOTIFY takes at most 8,000 bytes, so there is never an event for each record. Those travel as notifications.
    events: [{ type: 'changed' }],
    notifications: [],

    issueChangedAt() {
      counters.lastChangedAtMs = Math.max(nowMs, counters.lastChangedAtMs + 1);
      return new Date(counters.lastChangedAtMs).toISOString();
    },
    issueTicketNumber() {
      counters.lastTicketNumber += 1;
      return counters.lastTicketNumber;
    },
    trackRecord(table, record) {
      changedRecords.set(`${table.resource}/${record.id}`, { resource: table.resource, record });
      return record;
    },
  };
}
