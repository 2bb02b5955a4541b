import { formatInstant, prepareStatement } from '../database/statement.js';
import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const MAINTENANCE_PLANS = defineRecordTable({
  resource: 'maintenance-plans',
  fields: {
    customerId: PLAIN,
    title: TEXT,
    siteId: PLAIN,
    technicianId: PLAIN,
    checklistId: PLAIN,
    firstStart: INSTANT,
    durationMinutes: PLAIN,
    intervalCount: PLAIN,
    intervalUnit: PLAIN,
    endDate: PLAIN,
    paused: PLAIN,
  },
});

const selectPlanRow = prepareStatement(`
  SELECT ${MAINTENANCE_PLANS.rowSql}, ${formatInstant('scheduled_until')} AS "scheduledUntil"
  FROM maintenance_plans WHERE id = $1 AND desk_id = $2`);

const updateScheduledUntil = prepareStatement(`
  UPDATE maintenance_plans SET scheduled_until = $3 WHERE id = $1 AND desk_id = $2`);

// A plan that has become inactive is selected until a run has cleared its scheduled_until. $1 is the current time, and
// the extra day covers every time zone.
const PLANS_TO_SCHEDULE_SQL = `maintenance_plans WHERE (scheduled_until IS NOT NULL
  OR (deleted_at IS NULL AND NOT paused AND (end_date IS NULL OR end_date >= $1::timestamptz::date - 1)))`;

/** @returns {Promise<import('../sync/records.js').Row & { scheduledUntil: ?string } | undefined>} */
export async function findPlanRow(write, planId) {
  const { rows } = await write.client.query(selectPlanRow([planId, write.deskId]));
  return rows[0];
}

export async function saveScheduledUntil(write, planId, scheduledUntil) {
  await write.client.query(updateScheduledUntil([planId, write.deskId, scheduledUntil]));
}

export async function listDeskIdsToSchedule(pool, nowMs) {
  const { rows } = await pool.query(`SELECT DISTINCT desk_id AS id FROM ${PLANS_TO_SCHEDULE_SQL}`, [new Date(nowMs)]);
  return rows.map(({ id }) => id);
}

export async function listPlanIdsToSchedule(pool, deskId, nowMs) {
  const { rows } = await pool.query(`SELECT id FROM ${PLANS_TO_SCHEDULE_SQL} AND desk_id = $2 ORDER BY changed_at`, [
    new Date(nowMs),
    deskId,
  ]);
  return rows.map(({ id }) => id);
}
