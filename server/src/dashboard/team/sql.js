import { isTicketOpen, TICKET_STATUSES } from '@waydesk/domain';

export const OPEN_TICKET_STATUSES = TICKET_STATUSES.filter((status) => isTicketOpen({ status }));

const LISTED_RECORD_COUNT = 20;
const UNFINISHED_VISIT_SQL = "visits.status IN ('scheduled', 'travelling', 'on_site') AND visits.deleted_at IS NULL";

/** @returns {Promise<{ userId: string, visitCount: number, ticketCount: number }[]>} one row per member */
export async function countHeldWork(pool, deskId) {
  const { rows } = await pool.query(
    `SELECT user_id AS "userId", coalesce(held_visits.count, 0)::int AS "visitCount",
       coalesce(held_tickets.count, 0)::int AS "ticketCount"
     FROM members
     LEFT JOIN (SELECT technician_id, count(*) FROM visits WHERE desk_id = $1 AND ${UNFINISHED_VISIT_SQL} GROUP BY 1)
       held_visits ON technician_id = user_id
     LEFT JOIN (SELECT assignee_id, count(*) FROM tickets WHERE desk_id = $1 AND status = ANY($2) GROUP BY 1)
       held_tickets ON assignee_id = user_id
     WHERE desk_id = $1`,
    [deskId, OPEN_TICKET_STATUSES],
  );
  return rows;
}

/** Lists the first of a member's unfinished visits, of their open tickets and of their plans that have not ended. */
export async function listHeldWork(pool, { deskId, userId }, nowMs) {
  const { rows: visits } = await pool.query(
    `SELECT customers.name AS "customerName", planned_start AS "plannedStart", visits.status
     FROM visits JOIN customers ON (customers.id, customers.desk_id) = (customer_id, visits.desk_id)
     WHERE visits.desk_id = $1 AND technician_id = $2 AND ${UNFINISHED_VISIT_SQL} ORDER BY planned_start LIMIT $3`,
    [deskId, userId, LISTED_RECORD_COUNT],
  );
  const { rows: tickets } = await pool.query(
    `SELECT number, title, customers.name AS "customerName"
     FROM tickets JOIN customers ON (customers.id, customers.desk_id) = (customer_id, tickets.desk_id)
     WHERE tickets.desk_id = $1 AND assignee_id = $2 AND status = ANY($4) ORDER BY number LIMIT $3`,
    [deskId, userId, LISTED_RECORD_COUNT, OPEN_TICKET_STATUSES],
  );
  const { rows: plans } = await pool.query(
    `SELECT title, customers.name AS "customerName"
     FROM maintenance_plans plans JOIN customers ON (customers.id, customers.desk_id) = (customer_id, plans.desk_id)
     WHERE plans.desk_id = $1 AND technician_id = $2 AND plans.deleted_at IS NULL
       AND (end_date IS NULL OR end_date >= $4::timestamptz::date) ORDER BY customers.name, title LIMIT $3`,
    [deskId, userId, LISTED_RECORD_COUNT, new Date(nowMs)],
  );
  return { visits, tickets, plans };
}
