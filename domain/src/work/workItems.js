import Big from 'big.js';
import { compareStrings } from '../compareStrings.js';
import { getLocalDay } from '../dayRange.js';
import { getVisitEndTime } from '../visitTimes.js';

/**
 * A time entry, cost or trip, in the one shape that insights, the work log and its export share.
 * @typedef {object} WorkItem
 * @property {string} id
 * @property {'time'|'cost'|'trip'|'returnTrip'} kind
 * @property {string} occurredAt the ISO instant that decides the item's day
 * @property {string} userId
 * @property {string} text the note, the cost's description or the trip's site address
 * @property {string|null} visitId
 * @property {string|null} ticketId
 * @property {object} [ticket] absent without a ticket, or until it is downloaded
 * @property {string} [customerId] absent until the ticket or visit is downloaded
 * @property {'pending'|'failed'} [syncState]
 * @property {number} [minutes] time only
 * @property {boolean} [billable] time only
 * @property {string} [total] costs only
 * @property {number} [distanceKm] trips only
 * @property {boolean} [isUnconfirmed] trips only: GPS missed part of the drive, and nobody has checked the distance
 *
 * @typedef {{ ticketsById: Map<string, object>, visitsById: Map<string, object> }} ParentIndex
 * @typedef {{ visit: object, kind: 'trip'|'returnTrip', occurredAt: string, distanceKm: number }} Trip
 */

/** @param {ParentIndex} parents */
export function buildTimeItem(timeEntry, parents) {
  const { start, note, minutes, billable } = timeEntry;
  return { ...resolveEntry(timeEntry, parents), kind: 'time', occurredAt: start, text: note, minutes, billable };
}

/** @param {ParentIndex} parents */
export function buildCostItem(cost, parents) {
  const { createdAt, description, total } = cost;
  return { ...resolveEntry(cost, parents), kind: 'cost', occurredAt: createdAt, text: description, total };
}

/**
 * Returns the visit's outbound and return trips that have a distance. A cancelled visit's trips count.
 * @returns {Trip[]}
 */
export function listTrips(visit) {
  const { plannedStart, travelStartedAt } = visit;
  const departedAt = travelStartedAt ?? plannedStart;
  const returnedAt = (travelStartedAt && getVisitEndTime(visit)) ?? departedAt;
  const trips = [
    { visit, kind: 'trip', occurredAt: departedAt, distanceKm: visit.mileageKm },
    { visit, kind: 'returnTrip', occurredAt: returnedAt, distanceKm: visit.returnMileageKm },
  ];
  return trips.filter(({ distanceKm }) => distanceKm > 0);
}

/**
 * @param {Trip} trip
 * @param {ParentIndex} parents
 */
export function buildTripItem({ visit, ...trip }, parents) {
  const { id, technicianId, address, syncState } = visit;
  const entry = { id: `${id}:${trip.kind}`, userId: technicianId, visitId: id, syncState };
  const isUnconfirmed = trip.kind === 'trip' && visit.mileageSource === 'gps_incomplete';
  return { ...resolveEntry(entry, parents), ...trip, text: address, isUnconfirmed };
}

// An entry takes its visit's current ticket, so that it follows a link that is still unsent.
function resolveEntry({ id, userId, visitId, ticketId: ownTicketId, syncState }, { ticketsById, visitsById }) {
  const visit = visitsById.get(visitId);
  const ticketId = visit ? visit.ticketId : ownTicketId;
  const ticket = ticketsById.get(ticketId);
  return { id, userId, visitId, ticketId, ticket, customerId: (visit ?? ticket)?.customerId, syncState };
}

/** Items of the same instant are ordered by what they hold. The id only keeps the order of equal ones stable. */
export function compareByLatestOccurrence(first, second) {
  return (
    compareStrings(second.occurredAt, first.occurredAt) ||
    compareStrings(first.kind, second.kind) ||
    (second.ticket?.number ?? 0) - (first.ticket?.number ?? 0) ||
    compareStrings(second.text, first.text) ||
    getItemFigure(second) - getItemFigure(first) ||
    compareStrings(first.id, second.id)
  );
}

function getItemFigure({ minutes, total, distanceKm }) {
  return Number(minutes ?? total ?? distanceKm);
}

/** @returns {Map<string, WorkItem[]>} by local day (YYYY-MM-DD), in the order of `items` */
export function groupItemsByDay(items, timeZone) {
  const itemsByDay = new Map();
  for (const item of items) {
    const day = getLocalDay(item.occurredAt, timeZone);
    if (!itemsByDay.has(day)) itemsByDay.set(day, []);
    itemsByDay.get(day).push(item);
  }
  return itemsByDay;
}

/** Items other than time count as 0. */
export function sumMinutes(items) {
  return items.reduce((sum, { minutes = 0 }) => sum + minutes, 0);
}

/**
 * Each trip is converted before it is added, so that the result equals the sum of the rows shown and exported.
 * @param {(distanceKm: number) => number} convertFromKm to the user's unit
 */
export function sumDistances(items, convertFromKm) {
  const distance = items.reduce((sum, { distanceKm = 0 }) => sum + convertFromKm(distanceKm), 0);
  return Math.round(distance * 10) / 10;
}

/** @returns {number} hours, rounded half up to 2 decimals */
export function convertMinutesToHours(minutes) {
  return new Big(minutes).div(60).round(2, Big.roundHalfUp).toNumber();
}
