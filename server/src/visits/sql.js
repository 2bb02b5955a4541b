import { prepareStatement } from '../database/statement.js';
import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const VISITS = defineRecordTable({
  resource: 'visits',
  fields: {
    customerId: PLAIN,
    ticketId: PLAIN,
    technicianId: PLAIN,
    siteId: PLAIN,
    planId: PLAIN,
    address: TEXT,
    lat: PLAIN,
    lng: PLAIN,
    plannedStart: INSTANT,
    plannedEnd: INSTANT,
    notes: TEXT,
    status: PLAIN,
    mileageKm: PLAIN,
    mileageSource: PLAIN,
    returnMileageKm: PLAIN,
    travelStartedAt: INSTANT,
    arrivedAt: INSTANT,
    completedAt: INSTANT,
    cancelledAt: INSTANT,
    stoppedAt: INSTANT,
  },
});

const selectActiveVisit = prepareStatement(`
  SELECT id FROM visits WHERE technician_id = $1 AND desk_id = $2 AND status IN ('travelling', 'on_site')`);

const selectHasEntries = prepareStatement(`
  SELECT EXISTS (SELECT FROM comments WHERE visit_id = $1 AND desk_id = $2)
    OR EXISTS (SELECT FROM time_entries WHERE visit_id = $1 AND desk_id = $2 AND deleted_at IS NULL)
    OR EXISTS (SELECT FROM costs WHERE visit_id = $1 AND desk_id = $2 AND deleted_at IS NULL) AS "hasEntries"`);

/** @returns {Promise<{ id: string } | undefined>} */
export async function findActiveVisit(write, technicianId) {
  const { rows } = await write.client.query(selectActiveVisit([technicianId, write.deskId]));
  return rows[0];
}

export async function hasVisitEntries(write, visitId) {
  const { rows } = await write.client.query(selectHasEntries([visitId, write.deskId]));
  return rows[0].hasEntries;
}

/** Lists a visit's comments, time entries or costs, by `table`. */
export async function listVisitEntries(write, table, visitId) {
  const { rows } = await write.client.query(
    `SELECT ${table.recordSql} AS record FROM ${table.name}
     WHERE visit_id = $1 AND desk_id = $2 AND ${table.deletedAtSql} IS NULL`,
    [visitId, write.deskId],
  );
  return rows.map((row) => row.record);
}
