import { compareStrings } from './compareStrings.js';
import { isTicketOpen } from './tickets.js';
import { groupBy } from './work/groupBy.js';

/** How long a notification can stay unseen before it is mailed. */
export const NOTIFICATION_GRACE_MS = 2 * 60 * 1000;

const REMOVAL_KINDS = ['visit_reassigned', 'visit_cancelled'];
const OPEN_VISIT_STATUSES = ['scheduled', 'travelling', 'on_site'];

/**
 * What several notifications about one record amount to. It has the fields of the latest one, with the `kind`,
 * `previousStart` and `previousEnd` of all of them together.
 * @typedef {object} NetNotification
 * @property {object[]} sources the notifications that it stands for, oldest first
 */

/** Whether the notification says that its recipient no longer has the visit. */
export function isVisitRemoval({ kind }) {
  return REMOVAL_KINDS.includes(kind);
}

/**
 * Derives the notifications of one write to a visit. An absent or deleted visit is null.
 * @returns {object[]} their fields, with `customerId` in place of the customer's name
 */
export function listVisitNotifications(previousVisit, visit) {
  const before = isVisitOpen(previousVisit) ? previousVisit : null;
  const after = isVisitOpen(visit) ? visit : null;
  if (before && after && before.technicianId === after.technicianId && before.customerId === after.customerId) {
    if (before.plannedStart === after.plannedStart && before.plannedEnd === after.plannedEnd) return [];
    const previousTimes = { previousStart: before.plannedStart, previousEnd: before.plannedEnd };
    return [{ ...describeVisit('visit_moved', after), ...previousTimes }];
  }
  return [before && describeRemoval(before, after), after && describeVisit('visit_assigned', after)].filter(Boolean);
}

/** As `listVisitNotifications`, for a ticket. */
export function listTicketNotifications(previousTicket, ticket) {
  if (!ticket.assigneeId || ticket.assigneeId === previousTicket?.assigneeId) return [];
  const { id: ticketId, assigneeId: recipientId, customerId } = ticket;
  return [{ kind: 'ticket_assigned', recipientId, ticketId, customerId }];
}

/**
 * Reduces unseen notifications to one for each recipient and record, without those that cancel out or that the
 * current records contradict. A ticket that comes with its visit is a source of the visit's.
 * @param {{ visitsById: Map<string, object>, ticketsById: Map<string, object> }} records
 * @returns {NetNotification[]} tickets first, then visits by their earliest start, old or new
 */
export function listNetNotifications(notifications, records) {
  const oldestFirst = [...notifications].sort((first, second) => compareStrings(first.changedAt, second.changedAt));
  const netNotifications = [...groupBy(excludeKnown(oldestFirst, records), getRecordKey).values()]
    .map(combineNotifications)
    .filter((notification) => notification && isStillTrue(notification, records))
    .sort((first, second) => compareStrings(getEarliestStart(first), getEarliestStart(second)));
  return attachTicketsToVisits(netNotifications);
}

function getRecordKey({ recipientId, visitId, ticketId }) {
  return `${recipientId}/${visitId ?? ticketId}`;
}

/** Travel can start without opening the visit. From then on its technician knows of it and of its ticket. */
function excludeKnown(notifications, { visitsById }) {
  const knownUntilByKey = new Map();
  for (const { kind, recipientId, visitId, createdAt } of notifications) {
    const { technicianId, ticketId, travelStartedAt } = visitsById.get(visitId) ?? {};
    if (kind !== 'visit_assigned' || technicianId !== recipientId || !travelStartedAt) continue;
    // travelStartedAt is the phone's time, which can be behind the server's.
    const knownUntil = travelStartedAt > createdAt ? travelStartedAt : createdAt;
    knownUntilByKey.set(getRecordKey({ recipientId, visitId }), knownUntil);
    knownUntilByKey.set(getRecordKey({ recipientId, ticketId }), knownUntil);
  }
  return notifications.filter(
    (notification) => notification.createdAt > (knownUntilByKey.get(getRecordKey(notification)) ?? ''),
  );
}

function isVisitOpen(visit) {
  return OPEN_VISIT_STATUSES.includes(visit?.status);
}

function getEarliestStart({ plannedStart, previousStart }) {
  return previousStart && previousStart < plannedStart ? previousStart : (plannedStart ?? '');
}

function describeVisit(kind, { id, technicianId, ticketId, customerId, plannedStart, plannedEnd }) {
  return { kind, recipientId: technicianId, visitId: id, ticketId, customerId, plannedStart, plannedEnd };
}

function describeRemoval(before, after) {
  if (!after || after.technicianId === before.technicianId) return describeVisit('visit_cancelled', before);
  return { ...describeVisit('visit_reassigned', before), newTechnicianId: after.technicianId };
}

function combineNotifications(sources) {
  const [first] = sources;
  const latest = { ...sources.at(-1), previousStart: null, previousEnd: null, sources };
  if (latest.kind === 'ticket_assigned') return latest;

  if (first.kind === 'visit_assigned') {
    if (!isVisitRemoval(latest)) return { ...latest, kind: 'visit_assigned' };
    // A visit that stayed for longer may have been noticed in the list, so its removal is news.
    const wasBrief = Date.parse(latest.createdAt) - Date.parse(first.createdAt) < NOTIFICATION_GRACE_MS;
    return wasBrief ? null : latest;
  }

  const knownStart = first.previousStart ?? first.plannedStart;
  const knownEnd = first.previousEnd ?? first.plannedEnd;
  if (isVisitRemoval(latest)) return { ...latest, plannedStart: knownStart, plannedEnd: knownEnd };
  if (sources.some(isVisitRemoval) && latest.customerName !== first.customerName) {
    return { ...latest, kind: 'visit_assigned' };
  }
  if (latest.plannedStart === knownStart && latest.plannedEnd === knownEnd) return null;
  return { ...latest, kind: 'visit_moved', previousStart: knownStart, previousEnd: knownEnd };
}

/** Nobody is notified of their own writes, or of a ticket that is taken from them. */
function isStillTrue(notification, { visitsById, ticketsById }) {
  const { recipientId, visitId, ticketId } = notification;
  if (!visitId) {
    const ticket = ticketsById.get(ticketId);
    return ticket?.assigneeId === recipientId && isTicketOpen(ticket);
  }
  const visit = visitsById.get(visitId);
  const hasVisit = isVisitOpen(visit) && visit.technicianId === recipientId;
  return hasVisit !== isVisitRemoval(notification);
}

function attachTicketsToVisits(netNotifications) {
  const getTicketKey = ({ recipientId, ticketId }) => getRecordKey({ recipientId, ticketId });
  const newVisits = groupBy(
    netNotifications.filter(({ kind }) => kind === 'visit_assigned'),
    getTicketKey,
  );
  const remaining = [];
  for (const notification of netNotifications) {
    const newVisit = !notification.visitId && newVisits.get(getTicketKey(notification))?.[0];
    if (newVisit) newVisit.sources.push(...notification.sources);
    else remaining.push(notification);
  }
  return remaining;
}
