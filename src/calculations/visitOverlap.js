import { compareByPlannedStart } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Lists the technician's other visits whose planned times overlap `plan`, earliest first.
 * Cancelled visits, and visits that only touch it end to start, do not overlap.
 * @param {Visit[]} visits
 * @param {{ id?: string, technicianId: string, plannedStart: string, plannedEnd: string }} plan
 */
export function findOverlappingVisits(visits, { id, technicianId, plannedStart, plannedEnd }) {
  if (plannedEnd <= plannedStart) return [];
  return visits
    .filter((visit) => visit.technicianId === technicianId && visit.id !== id && visit.status !== 'cancelled')
    .filter((visit) => visit.plannedStart < plannedEnd && visit.plannedEnd > plannedStart)
    .sort(compareByPlannedStart);
}
