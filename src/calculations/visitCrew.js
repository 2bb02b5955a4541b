import { getAddressKey, groupBy } from '@waydesk/domain';
import { compareByPlannedStart } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Lists the visits of other technicians who do the same job at the same time: one for each technician, earliest first.
 * No link is stored, so a visit leaves its crew when it is cancelled or moved to another time or address.
 * @param {Visit} visit
 * @param {Visit[]} visits any superset of the customer's visits
 * @returns {Visit[]}
 */
export function listCrewVisits(visit, visits) {
  if (visit.status === 'cancelled') return [];
  const crewVisits = visits.filter((other) => isCrewVisit(visit, other)).sort(compareByPlannedStart);
  return [...groupBy(crewVisits, ({ technicianId }) => technicianId).values()].map(([firstVisit]) => firstVisit);
}

/**
 * Indexes `visits` once, for a list that needs the crew of every row.
 * @returns {(visit: Visit) => Visit[]} `listCrewVisits` for one visit
 */
export function createCrewFinder(visits) {
  const visitsByCustomerId = groupBy(visits, ({ customerId }) => customerId);
  return (visit) => listCrewVisits(visit, visitsByCustomerId.get(visit.customerId) ?? []);
}

/** A visit without a ticket matches any ticket, because one of a crew's visits can gain its ticket before the others. */
function isCrewVisit(visit, other) {
  return (
    other.customerId === visit.customerId &&
    other.id !== visit.id &&
    other.technicianId !== visit.technicianId &&
    other.status !== 'cancelled' &&
    !other.isRefused &&
    other.plannedStart < visit.plannedEnd &&
    other.plannedEnd > visit.plannedStart &&
    (!other.ticketId || !visit.ticketId || other.ticketId === visit.ticketId) &&
    getAddressKey(other.address) === getAddressKey(visit.address)
  );
}
