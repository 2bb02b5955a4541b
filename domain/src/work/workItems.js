import Big from 'big.js';
import { getLocalDay } from '../dayRange.js';
import { getBreakMinutes, getEntryInterval } from '../entries.js';
import { indexById } from '../indexById.js';
import { getTravelEndTime, getVisitEndTime } from '../visitTimes.js';
import { calculateWorkMinutes } from '../visitTransitions.js';
import { groupBy } from './groupBy.js';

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
 * @property {object} [customer]
 * @property {object} [member]
 * @property {'pending'|'failed'} [syncState]
 * @property {{ startMs: number, endMs: number }} [interval] time, with its break, and trips that were timed
 * @property {number} [overlapMinutes] of an item with an `interval`, in the work log
 * @property {number} [minutes] time only
 * @property {number} [breakMinutes] time only
 * @property {boolean} [billable] time only
 * @property {string} [quantity] costs only
 * @property {string} [unitPrice] costs only
 * @property {string} [total] costs only
 * @property {number} [distanceKm] trips only; 0 for a drive without mileage
 * @property {number} [travelMinutes] trips that were timed only
 * @property {boolean} [isUnconfirmed] trips only: GPS missed part of the drive, and nobody has checked the distance
 *
 * @typedef {Record<'ticketsById'|'visitsById'|'membersById'|'customersById', Map<string, object>>} ParentIndex
 *
 * @typedef {object} Trip
 * @property {object} visit
 * @property {'trip'|'returnTrip'} kind
 * @property {string} occurredAt
 * @property {?string} endedAt null for a trip that is under way or was not timed, as a return trip never is
 * @property {number} distanceKm
 */

/** @returns {ParentIndex} */
export function indexParents({ tickets, visits, members = [], customers = [] }) {
  return {
    ticketsById: indexById(tickets),
    visitsById: indexById(visits),
    membersById: indexById(members),
    customersById: indexById(customers),
  };
}

/** @param {ParentIndex} parents */
export function buildTimeItem(timeEntry, parents) {
  const { start, note, minutes, billable } = timeEntry;
  const times = { interval: getEntryInterval(timeEntry), minutes, breakMinutes: getBreakMinutes(timeEntry) };
  return { kind: 'time', occurredAt: start, text: note, billable, ...times, ...resolveEntry(timeEntry, parents) };
}

/** @param {ParentIndex} parents */
export function buildCostItem(cost, parents) {
  const { createdAt: occurredAt, description: text, quantity, unitPrice, total } = cost;
  return { kind: 'cost', occurredAt, text, quantity, unitPrice, total, ...resolveEntry(cost, parents) };
}

/**
 * Returns the visit's outbound and return trips that have a distance or a travel time. A cancelled visit's trips count.
 * @returns {Trip[]}
 */
export function listTrips(visit) {
  const { plannedStart, travelStartedAt } = visit;
  const departedAt = travelStartedAt ?? plannedStart;
  const returnedAt = (travelStartedAt && getVisitEndTime(visit)) ?? departedAt;
  const endedAt = travelStartedAt && getTravelEndTime(visit);
  const trips = [
    { visit, kind: 'trip', occurredAt: departedAt, endedAt, distanceKm: visit.mileageKm },
    { visit, kind: 'returnTrip', occurredAt: returnedAt, endedAt: null, distanceKm: visit.returnMileageKm },
  ];
  return trips.filter(
    (trip) => trip.distanceKm > 0 || (trip.endedAt && calculateWorkMinutes(trip.occurredAt, trip.endedAt) > 0),
  );
}

/**
 * @param {Trip} trip
 * @param {ParentIndex} parents
 */
export function buildTripItem({ visit, endedAt, ...trip }, parents) {
  const { id, technicianId, address, syncState } = visit;
  const entry = { id: `${id}:${trip.kind}`, userId: technicianId, visitId: id, syncState };
  const isUnconfirmed = trip.kind === 'trip' && visit.mileageSource === 'gps_incomplete';
  const item = { ...resolveEntry(entry, parents), ...trip, text: address, isUnconfirmed };
  if (!endedAt) return item;
  const travelMinutes = calculateWorkMinutes(trip.occurredAt, endedAt);
  return { ...item, travelMinutes, interval: getEntryInterval({ start: trip.occurredAt, minutes: travelMinutes }) };
}

/** @param {ParentIndex} parents */
export function getEntryCustomerId({ visitId, ticketId }, { ticketsById, visitsById }) {
  return (visitsById.get(visitId) ?? ticketsById.get(ticketId))?.customerId;
}

/**
 * An entry takes its visit's current ticket, so that it follows a link that is still unsent.
 * @param {ParentIndex} parents
 */
export function getEntryTicketId(entry, { visitsById }) {
  return (visitsById.get(entry.visitId) ?? entry).ticketId;
}

function resolveEntry(entry, parents) {
  const { id, userId, visitId, syncState } = entry;
  const ticketId = getEntryTicketId(entry, parents);
  const customerId = getEntryCustomerId(entry, parents);
  const ticket = parents.ticketsById.get(ticketId);
  const member = parents.membersById.get(userId);
  const customer = parents.customersById.get(customerId);
  return { id, userId, member, visitId, ticketId, ticket, customerId, customer, syncState };
}

/** @returns {Map<string, WorkItem[]>} by local day (YYYY-MM-DD), in the order of `items` */
export function groupItemsByDay(items, timeZone) {
  return groupBy(items, ({ occurredAt }) => getLocalDay(occurredAt, timeZone));
}

/** Items without `field` count as 0. */
export function sumMinutes(items, field = 'minutes') {
  return items.reduce((sum, item) => sum + (item[field] ?? 0), 0);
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
