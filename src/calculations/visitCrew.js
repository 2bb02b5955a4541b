import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isSameDay } from 'date-fns/isSameDay';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { canEditVisit, getAddressKey, groupBy, isVisitActive, pickFields } from '@waydesk/domain';
import { compareByPlannedStart } from './visitOrder';

/** @import { Visit } from '@services/api/recordTypes' */

const LOCATION_FIELDS = ['siteId', 'address', 'lat', 'lng'];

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

/** Lists the `crewVisits` that `member` can move or cancel along with another: those that have not started. */
export function listChangeableCrewVisits(member, crewVisits) {
  return crewVisits.filter((visit) => visit.status === 'scheduled' && canEditVisit(member, visit));
}

/**
 * Plans a second technician's visit, without `technicianId`. Help for a visit that has overrun today's plan is planned
 * until an hour from now, so that it is not over before it begins.
 */
export function planCrewVisit(visit, nowMs) {
  const { customerId, ticketId, siteId = null, address, lat, lng, plannedStart, notes } = visit;
  const hasOverrun =
    isVisitActive(visit) && Date.parse(visit.plannedEnd) <= nowMs && isSameDay(visit.plannedEnd, nowMs);
  const extendedEnd = roundToNearestMinutes(addHours(nowMs, 1), { nearestTo: 15, roundingMethod: 'ceil' });
  const plannedEnd = hasOverrun ? extendedEnd.toISOString() : visit.plannedEnd;
  return { customerId, ticketId, siteId, address, lat, lng, plannedStart, plannedEnd, notes };
}

/**
 * Returns the values with which `crewVisit` follows the `changes` of `visit`. A visit with the same times takes the new
 * ones; any other keeps its duration and its offset from the start.
 */
export function getCrewChanges(crewVisit, visit, changes) {
  const location = pickFields(changes, LOCATION_FIELDS);
  if (!changes.plannedStart) return location;
  const hasSameTimes = crewVisit.plannedStart === visit.plannedStart && crewVisit.plannedEnd === visit.plannedEnd;
  if (hasSameTimes) return { ...location, plannedStart: changes.plannedStart, plannedEnd: changes.plannedEnd };

  const shiftMs = Date.parse(changes.plannedStart) - Date.parse(visit.plannedStart);
  const [plannedStart, plannedEnd] = [crewVisit.plannedStart, crewVisit.plannedEnd].map((instant) =>
    addMilliseconds(instant, shiftMs).toISOString(),
  );
  return { ...location, plannedStart, plannedEnd };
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
