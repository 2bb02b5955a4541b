import { OPEN_TICKET_STATUSES } from '../team/sql.js';

/**
 * Counts the visits that are planned to start in `range`, and those under way from another day.
 * @returns {Promise<Record<string, number>>} only the statuses that occur
 */
export async function countVisitsByStatus(pool, deskId, range) {
  const { rows } = await pool.query(
    `SELECT status, count(*)::int FROM visits WHERE desk_id = $1 AND deleted_at IS NULL
       AND (planned_start >= $2 AND planned_start < $3 OR status IN ('travelling', 'on_site'))
     GROUP BY status`,
    [deskId, range.start, range.end],
  );
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

/** A ticket of a removed member counts as unassigned, since nobody is working on it. */
export async function countOpenTickets(pool, deskId) {
  const { rows } = await pool.query(
    `SELECT count(*)::int AS "openCount",
       count(*) FILTER (WHERE assignee_id IS NULL OR removed_at IS NOT NULL)::int AS "unassignedCount"
     FROM tickets LEFT JOIN members ON (user_id, members.desk_id) = (assignee_id, tickets.desk_id)
     WHERE tickets.desk_id = $1 AND status = ANY($2)`,
    [deskId, OPEN_TICKET_STATUSES],
  );
  return rows[0];
}

/** @returns {Promise<{ hasCustomers: boolean, hasChecklists: boolean, hasPriceItems: boolean }>} */
export async function checkDeskContent(pool, deskId) {
  const { rows } = await pool.query(
    `SELECT EXISTS (SELECT FROM customers WHERE desk_id = $1 AND deleted_at IS NULL) AS "hasCustomers",
       EXISTS (SELECT FROM checklists WHERE desk_id = $1 AND deleted_at IS NULL) AS "hasChecklists",
       EXISTS (SELECT FROM price_items WHERE desk_id = $1 AND deleted_at IS NULL) AS "hasPriceItems"`,
    [deskId],
  );
  return rows[0];
}
