import { formatInstant, prepareStatement } from '../database/statement.js';
import { TASKS } from '../tasks/sql.js';
import { TICKETS } from '../tickets/sql.js';
import { VISITS } from '../visits/sql.js';

/**
 * One date of a plan, with the records that were created for it.
 * @typedef {object} Occurrence
 * @property {string} start the plan's date that it stands for, wherever a user has moved its visit
 * @property {object} visit deleted or not
 * @property {object} ticket
 * @property {object[]} tasks those that the plan created
 * @property {boolean} isWithdrawn the plan has deleted its visit and closed its ticket
 * @property {boolean} isVisitTouched a user has changed, started, cancelled or deleted the visit
 * @property {boolean} isTicketTouched a user has changed the ticket, or added a task, entry or visit to it
 */

// Writing a task or an entry advances its ticket's changed_at.
const OCCURRENCES_SQL = `
  SELECT ${formatInstant('start')} AS start, visit.record AS visit, ticket.record AS ticket,
    (SELECT coalesce(json_agg(${TASKS.recordSql}), '[]') FROM tasks
     WHERE id = ANY (task_ids) AND desk_id = occurrence.desk_id) AS tasks,
    is_withdrawn AS "isWithdrawn",
    visit.changed_at > written_at AS "isVisitTouched",
    ticket.changed_at > written_at OR EXISTS (
      SELECT FROM visits WHERE customer_id = ticket.customer_id AND ticket_id = occurrence.ticket_id
        AND desk_id = occurrence.desk_id AND id <> occurrence.visit_id AND deleted_at IS NULL
    ) AS "isTicketTouched"
  FROM plan_occurrences occurrence,
    LATERAL (SELECT ${VISITS.recordSql} AS record, changed_at FROM visits
             WHERE id = occurrence.visit_id AND desk_id = occurrence.desk_id) visit,
    LATERAL (SELECT ${TICKETS.recordSql} AS record, changed_at, customer_id FROM tickets
             WHERE id = occurrence.ticket_id AND desk_id = occurrence.desk_id) ticket
  WHERE occurrence.desk_id = $1`;

const selectPlanOccurrences = prepareStatement(
  `${OCCURRENCES_SQL} AND plan_id = $2 AND start >= $3 ORDER BY occurrence.start`,
);

const selectWithdrawnOccurrence = prepareStatement(
  `${OCCURRENCES_SQL} AND is_withdrawn AND (visit_id = $2 OR ticket_id = $3)`,
);

const upsertOccurrence = prepareStatement(`
  INSERT INTO plan_occurrences (visit_id, desk_id, plan_id, ticket_id, task_ids, start, is_withdrawn, written_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
  ON CONFLICT (visit_id, desk_id) DO UPDATE SET task_ids = $5, start = $6, is_withdrawn = $7, written_at = $8`);

const updateOccurrenceState = prepareStatement(`
  UPDATE plan_occurrences SET start = $3, is_withdrawn = $4 WHERE visit_id = $1 AND desk_id = $2`);

/** @returns {Promise<Occurrence[]>} by start */
export async function listOccurrences(write, planId, fromMs) {
  const { rows } = await write.client.query(selectPlanOccurrences([write.deskId, planId, new Date(fromMs)]));
  return rows;
}

/** @returns {Promise<Occurrence|undefined>} */
export async function findWithdrawnOccurrence(write, { visitId, ticketId }) {
  const { rows } = await write.client.query(selectWithdrawnOccurrence([write.deskId, visitId, ticketId]));
  return rows[0];
}

/** Stores an occurrence whose records the plan has just written. Any later change of them counts as a user's. */
export async function saveUntouchedOccurrence(write, { start, visit, ticket, tasks, isWithdrawn }) {
  const taskIds = tasks.map(({ id }) => id);
  await write.client.query(
    upsertOccurrence([
      visit.id,
      write.deskId,
      visit.planId,
      ticket.id,
      taskIds,
      start,
      isWithdrawn,
      write.issueChangedAt(),
    ]),
  );
}

/** Stores `start` and `isWithdrawn` only, so an occurrence that was touched stays so. */
export async function saveOccurrenceState(write, { visit, start, isWithdrawn }) {
  await write.client.query(updateOccurrenceState([visit.id, write.deskId, start, isWithdrawn]));
}
