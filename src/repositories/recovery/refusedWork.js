import { getOperationVisitId } from '@sync/operation';
import { listHeldOperations } from '@sync/operationDependencies';
import { buildCompletionTimeEntry, calculateCostTotal } from '@waydesk/domain';
import { getChangeSubject } from '../changeSubjectRepository';

/**
 * A refused change that the totals of time, costs or mileage leave out. An edit or deletion has no figure.
 * @typedef {object} RefusedWorkItem
 * @property {string} occurredAt
 * @property {string} userId whose work it is
 * @property {string} [visitId]
 * @property {string} [ticketId]
 * @property {string} [customerId]
 * @property {number} [minutes]
 * @property {string} [total]
 * @property {number} [distanceKm]
 */

/** @returns {Promise<RefusedWorkItem[]>} */
export async function listRefusedWork(workspace) {
  const items = [];
  for (const operation of listHeldOperations(workspace.queue.listOperations())) {
    const figures = getFigures(operation);
    if (!figures) continue;
    const { visit, ticket, customer } = await getChangeSubject(workspace, operation);
    const visitId = getOperationVisitId(operation);
    items.push({ ...figures, visitId, ticketId: visit?.ticketId ?? ticket?.id, customerId: customer?.id });
  }
  return items;
}

function getFigures({ kind, resource, payload, baseRecord, userId }) {
  const isCreation = kind === 'create';
  const record = isCreation ? { ...payload, userId } : baseRecord;
  if (resource === 'time-entries') {
    return { occurredAt: record.start, userId: record.userId, ...(isCreation && { minutes: record.minutes }) };
  }
  if (resource === 'costs') {
    return {
      occurredAt: record.createdAt,
      userId: record.userId,
      ...(isCreation && { total: calculateCostTotal(record) }),
    };
  }
  if (kind === 'complete') {
    const { minutes } = buildCompletionTimeEntry(record, payload);
    return { occurredAt: record.arrivedAt, userId: record.technicianId, minutes };
  }
  const distanceKm = payload?.mileageKm ?? payload?.returnMileageKm;
  if (resource !== 'visits' || !distanceKm) return null;
  return {
    occurredAt: record.travelStartedAt ?? payload.occurredAt ?? record.plannedStart,
    userId: record.technicianId,
    distanceKm,
  };
}
