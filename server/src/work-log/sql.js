import { CONTRACTS } from '../contracts/sql.js';
import { COSTS } from '../costs/sql.js';
import { CUSTOMERS } from '../customers/sql.js';
import { MEMBERS } from '../members/sql.js';
import { TICKETS } from '../tickets/sql.js';
import { TIME_ENTRIES } from '../time-entries/sql.js';
import { VISITS } from '../visits/sql.js';

// One statement, so that all records are of one snapshot. It only narrows them down: `buildWorkLog` has the rules.
// Parameters: $1 desk id, $2 and $3 the start and end of the range, $4 limit.
const WORK_RECORDS_SQL = `
  WITH desk_members AS (
    SELECT * FROM members WHERE desk_id = $1
  ), desk_contracts AS (
    SELECT * FROM contracts WHERE desk_id = $1 AND deleted_at IS NULL
  ), included_terms AS (
    -- The margins cover every difference between the desk's time zone and the database's.
    SELECT customer_id, min(start_date) - 2 AS start_date FROM desk_contracts
    WHERE included_hours > 0 AND coalesce(end_date + 3 >= $2::timestamptz, true)
    GROUP BY customer_id
  ), work_entries AS (
    SELECT entry.* FROM time_entries entry
    LEFT JOIN tickets ON tickets.id = entry.ticket_id AND tickets.desk_id = $1
    LEFT JOIN included_terms USING (customer_id)
    WHERE entry.desk_id = $1 AND entry.deleted_at IS NULL AND start < $3::timestamptz
      AND (start + make_interval(mins => minutes + break_minutes) >= $2 OR (billable AND start >= start_date))
  ), work_costs AS (
    SELECT * FROM costs WHERE desk_id = $1 AND deleted_at IS NULL AND created_at >= $2 AND created_at < $3
  ), work_visits AS (
    SELECT * FROM visits WHERE desk_id = $1 AND deleted_at IS NULL AND id IN (
      SELECT visit_id FROM work_entries UNION SELECT visit_id FROM work_costs UNION
      SELECT id FROM visits WHERE desk_id = $1 AND least(planned_start, travel_started_at) < $3
        AND greatest(planned_start, travel_started_at, arrived_at, completed_at, cancelled_at, stopped_at) >= $2
    )
  ), work_tickets AS (
    SELECT * FROM tickets WHERE desk_id = $1 AND id IN (
      SELECT ticket_id FROM work_entries UNION SELECT ticket_id FROM work_costs UNION SELECT ticket_id FROM work_visits
    )
  ), desk_customers AS (
    SELECT * FROM customers WHERE desk_id = $1 AND deleted_at IS NULL
  )
  ${[
    buildRecordSelect('members', MEMBERS, 'desk_members'),
    buildRecordSelect('customers', CUSTOMERS, 'desk_customers'),
    buildRecordSelect('contracts', CONTRACTS, 'desk_contracts'),
    buildRecordSelect('tickets', TICKETS, 'work_tickets'),
    buildRecordSelect('visits', VISITS, 'work_visits'),
    buildRecordSelect('timeEntries', TIME_ENTRIES, 'work_entries'),
    buildRecordSelect('costs', COSTS, 'work_costs'),
  ].join(' UNION ALL ')}
  LIMIT $4`;

/**
 * Lists the records behind the work log of `range`. They stay JSON text, which is cheap to hand to another thread.
 * @param {import('@waydesk/domain').DayRange} range
 * @returns {Promise<[string, string][]>} each record's list in `WorkRecords`, and its JSON
 */
export async function listWorkRecordRows(client, deskId, { start, end }, limit) {
  const { rows } = await client.query({
    text: WORK_RECORDS_SQL,
    values: [deskId, start, end, limit],
    rowMode: 'array',
  });
  return rows;
}

/** Former members are included, since their last work still has to be paid. */
export async function listMemberNames(client, deskId) {
  const { rows } = await client.query(
    `SELECT user_id AS id, display_name AS name, removed_at IS NOT NULL AS "isFormer"
     FROM members WHERE desk_id = $1 ORDER BY "isFormer", lower(display_name)`,
    [deskId],
  );
  return rows;
}

/** Only a customer with a ticket or a visit can have work. */
export async function listServedCustomerNames(client, deskId) {
  const { rows } = await client.query(
    `SELECT id, name FROM customers WHERE desk_id = $1 AND deleted_at IS NULL AND id IN (
       SELECT customer_id FROM tickets WHERE desk_id = $1 UNION SELECT customer_id FROM visits WHERE desk_id = $1
     ) ORDER BY lower(name)`,
    [deskId],
  );
  return rows;
}

function buildRecordSelect(listName, table, source) {
  return `SELECT '${listName}', ${table.recordSql}::text FROM ${source}`;
}
