import { groupBy, isTicketOpen, isVisitActive } from '@waydesk/domain';
import { listBookings } from './availability';
import { createInterval } from './timeIntervals';

/** @import { Ticket, Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} MemberWork
 * @property {string} memberId
 * @property {Visit[]} visits the member's unfinished visits, earliest first
 * @property {Ticket[]} tickets the member's open tickets, highest priority first
 * @property {Map<string, Ticket>} ticketsById the tickets of `visits`
 *
 * @typedef {object} MovableItem
 * @property {string} id
 * @property {Visit} [visit] absent for a ticket that is listed on its own
 * @property {Ticket} [ticket]
 * @property {boolean} isPreselected
 */

/**
 * A ticket stays if it is finished, if it is assigned to someone else, or if the member is working on it right now.
 * @param {MemberWork} work
 * @returns {Set<string>} the ids of the tickets that move with a visit
 */
export function findFollowingTicketIds({ memberId, visits, ticketsById }) {
  const activeTicketIds = visits.filter(isVisitActive).map(({ ticketId }) => ticketId);
  const followingTickets = [...ticketsById.values()].filter(
    (ticket) =>
      isTicketOpen(ticket) && (ticket.assigneeId ?? memberId) === memberId && !activeTicketIds.includes(ticket.id),
  );
  return new Set(followingTickets.map(({ id }) => id));
}

/**
 * Lists what can move in `range`. Overdue visits come last. They and the other tickets are preselected only without
 * `range`.
 * @param {MemberWork} work
 * @param {{ start: string, end: string }|null} range ISO instants, from the start of today; null for everything
 * @returns {{ visitItems: MovableItem[], ticketItems: MovableItem[] }}
 */
export function listMovableItems(work, range) {
  const visits = work.visits.filter(
    ({ status, plannedStart }) => status === 'scheduled' && (!range || plannedStart < range.end),
  );
  const visitItems = visits.map((visit) => ({
    id: visit.id,
    visit,
    ticket: work.ticketsById.get(visit.ticketId),
    isPreselected: !range || visit.plannedEnd > range.start,
  }));
  const followingTicketIds = findFollowingTicketIds(work);
  const listedTicketIds = new Set(visits.map(({ ticketId }) => ticketId));
  const otherTickets = work.tickets.filter(({ id }) => !(listedTicketIds.has(id) && followingTicketIds.has(id)));
  return {
    visitItems: [
      ...visitItems.filter((item) => item.isPreselected),
      ...visitItems.filter((item) => !item.isPreselected),
    ],
    ticketItems: otherTickets.map((ticket) => ({ id: ticket.id, ticket, isPreselected: !range })),
  };
}

/**
 * Finds the first booking that each moved visit would overlap, among its new technician's visits and the other moved
 * ones.
 * @param {Map<string, Visit[]>} visitsByTechnicianId the desk's unfinished visits before the move
 * @param {Visit[]} movedVisits each with its new `technicianId`
 * @returns {Map<string, import('./availability').Booking>} by the id of the moved visit
 */
export function findMoveConflicts(visitsByTechnicianId, movedVisits, nowMs) {
  const conflictsByVisitId = new Map();
  for (const [technicianId, addedVisits] of groupBy(movedVisits, (visit) => visit.technicianId)) {
    const visits = [...(visitsByTechnicianId.get(technicianId) ?? []), ...addedVisits];
    const bookings = listBookings(visits, getPlannedRange(addedVisits), nowMs);
    for (const visit of addedVisits) {
      const conflict = findOverlappingBooking(bookings, visit);
      if (conflict) conflictsByVisitId.set(visit.id, conflict);
    }
  }
  return conflictsByVisitId;
}

/** Counts the `visits` that overlap one of `colleagueVisits`, which are one technician's. */
export function countOverlaps(visits, colleagueVisits, nowMs) {
  if (visits.length === 0) return 0;
  const bookings = listBookings(colleagueVisits, getPlannedRange(visits), nowMs);
  return visits.filter((visit) => findOverlappingBooking(bookings, visit)).length;
}

function getPlannedRange(visits) {
  return {
    start: visits.reduce(
      (start, { plannedStart }) => (plannedStart < start ? plannedStart : start),
      visits[0].plannedStart,
    ),
    end: visits.reduce((end, { plannedEnd }) => (plannedEnd > end ? plannedEnd : end), visits[0].plannedEnd),
  };
}

function findOverlappingBooking(bookings, { id, plannedStart, plannedEnd }) {
  const { startMs, endMs } = createInterval(plannedStart, plannedEnd);
  return bookings.find((booking) => booking.startMs < endMs && booking.endMs > startMs && booking.visit.id !== id);
}
