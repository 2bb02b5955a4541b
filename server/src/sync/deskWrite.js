import { RuleError } from '@waydesk/domain';
import { prepareStatement } from '../database/statement.js';
import { runWithClient } from '../database/transaction.js';
import { buildNotifySql } from '../events/sql.js';
import { insertNotifications } from '../notifications/sql.js';
import { assertIsSameRequest } from './idempotency.js';
import { prefetchRows } from './records.js';

const lockDesk = prepareStatement('SELECT lock_desk($1, $2, $3) AS desk');

const updateDeskAndInsertResponse = prepareStatement(`
  WITH counters AS (UPDATE desks SET last_changed_at = $2, last_ticket_number = $3 WHERE id = $1)
  INSERT INTO idempotency_keys (desk_id, created_at, key, user_id, request_line, response_body)
  SELECT $1, $4, $5, $6, $7, $8 WHERE $5::text IS NOT NULL`);

/**
 * Runs `work(write)` in one transaction that holds the desk's row lock. The lock serialises the desk's writes, so rule
 * checks are free of races and changes commit in the order of their `changedAt`.
 * @param {object} request
 * @param {string} request.deskId
 * @param {object} [request.member]
 * @param {{ key: string, requestLine: string }} [request.idempotency] with it, `work` returns the response body, and a
 *   repeat returns that body without running `work`
 * @param {{ table: object, id: string }[]} [request.expectedRows] rows that `work` will read; they are fetched in the
 *   round trip that takes the lock
 */
export function runDeskWrite({ pool, clock }, request, work) {
  const { deskId, member, idempotency, expectedRows = [] } = request;
  return runWithClient(pool, async (client) => {
    // Both batches in this function rely on the pool's pipelining, which sends statements in the order of the calls and
    // in one round trip. So the rows are read under the lock.
    const [, { rows }, prefetchedRows] = await Promise.all([
      client.query('BEGIN'),
      client.query(lockDesk([deskId, member?.userId, idempotency?.key])),
      prefetchRows(client, deskId, expectedRows),
    ]);
    const [{ desk }] = rows;
    if (!desk) throw new RuleError('desk_not_found', `desk ${deskId} does not exist`);
    const { storedResponse, ...counters } = desk;
    if (storedResponse) {
      assertIsSameRequest(storedResponse, idempotency);
      await client.query('ROLLBACK');
      return storedResponse.body;
    }

    const write = createWrite({ client, request, counters, prefetchedRows, nowMs: clock.now() });
    const result = await work(write);

    await Promise.all([
      saveCountersAndResponse(write, counters, idempotency && { ...idempotency, body: result }),
      insertNotifications(write),
      // A statement that fails above turns this COMMIT into a rollback. NOTIFY comes after it, because inside the
      // transaction it would hold a database-wide lock during the disk flush, and serialise the commits of all desks.
      client.query(`COMMIT; ${buildNotifySql(deskId, write.events)}`),
    ]);
    return result;
  });
}

function saveCountersAndResponse({ client, deskId, member, now }, { lastChangedAtMs, lastTicketNumber }, response) {
  const deskValues = [deskId, new Date(lastChangedAtMs).toISOString(), lastTicketNumber];
  const responseValues = [now, response?.key, member?.userId, response?.requestLine, response?.body];
  return client.query(updateDeskAndInsertResponse([...deskValues, ...responseValues]));
}

function createWrite({ client, request, counters, prefetchedRows, nowMs }) {
  const changedRecords = new Map();
  return {
    client,
    deskId: request.deskId,
    member: request.member,
    nowMs,
    now: new Date(nowMs).toISOString(),
    changedRecords,
    prefetchedRows,
    // NOTIFY takes at most 8,000 bytes, so there is never an event for each record. Those travel as notifications.
    events: [{ type: 'changed' }],
    notifications: [],

    issueChangedAt() {
      // Every change of a record begins here.
      prefetchedRows.clear();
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
