import { compareByPriority, compareStrings, indexById, isTicketOpen } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';

/** @import { Member, Ticket, Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} BacklogSummary
 * @property {{ count: number, urgentCount: number, oldestCreatedAt: string|null }} unscheduled
 * @property {{ member: Member, visitCount: number, ticketCount: number }[]} formerMemberWork
 * @property {Set<string>} urgentTicketIds of open tickets, with or without a visit
 */

/**
 * Lists the open tickets that have no visit, by descending priority and then the oldest first.
 * @param {{ tickets: Ticket[], visits: Visit[] }} records
 */
export function listTicketsToSchedule({ tickets, visits }) {
  return selectUnscheduled(tickets.filter(isTicketOpen), visits).sort(
    (first, second) => compareByPriority(first, second) || compareStrings(first.createdAt, second.createdAt),
  );
}

/**
 * Sums up the work that needs a dispatcher. It does not sort, because the board reads it after every change.
 * @param {{ tickets: Ticket[], visits: Visit[], members: Member[] }} records
 * @returns {BacklogSummary}
 */
export function summarizeBacklog({ tickets, visits, members }) {
  const openTickets = tickets.filter(isTicketOpen);
  const unscheduledTickets = selectUnscheduled(openTickets, visits);
  return {
    unscheduled: {
      count: unscheduledTickets.length,
      urgentCount: unscheduledTickets.filter(isUrgent).length,
      oldestCreatedAt: unscheduledTickets.reduce(
        (oldest, { createdAt }) => (oldest && oldest < createdAt ? oldest : createdAt),
        null,
      ),
    },
    formerMemberWork: listFormerMemberWork(members, openTickets, visits),
    urgentTicketIds: new Set(openTickets.filter(isUrgent).map(({ id }) => id)),
  };
}

// Nobody goes to a visit that is cancelled, or that the server has refused.
function selectUnscheduled(openTickets, visits) {
  const ticketsById = indexById(openTickets);
  for (const { ticketId, status } of excludeRefused(visits)) {
    if (status !== 'cancelled') ticketsById.delete(ticketId);
  }
  return [...ticketsById.values()];
}

function listFormerMemberWork(members, openTickets, visits) {
  const formerMembers = members.filter(({ removedAt }) => removedAt);
  if (formerMembers.length === 0) return [];
  const workByUserId = new Map(
    formerMembers.map((member) => [member.userId, { member, visitCount: 0, ticketCount: 0 }]),
  );
  for (const { technicianId, status } of visits) {
    if (status === 'scheduled' && workByUserId.has(technicianId)) workByUserId.get(technicianId).visitCount += 1;
  }
  for (const { assigneeId } of openTickets) {
    if (workByUserId.has(assigneeId)) workByUserId.get(assigneeId).ticketCount += 1;
  }
  return [...workByUserId.values()].filter(({ visitCount, ticketCount }) => visitCount + ticketCount > 0);
}

function isUrgent({ priority }) {
  return priority === 'urgent';
}
