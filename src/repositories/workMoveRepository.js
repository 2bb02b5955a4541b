import { excludeRefused } from '@calculations/refusedRecords';
import { compareByLatestUpdate } from '@calculations/ticketIndex';
import { compareByPlannedStart, isVisitFinished } from '@calculations/visitOrder';
import { findFollowingTicketIds } from '@calculations/workMove';
import { assertCanUpdateVisit, compareByPriority, groupBy, indexById, isTicketOpen } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { buildUpdateOperation } from './recordOperations';
import { assertResourcesAreDownloaded, findRecord, requireRecord } from './recordQueries';
import { getVisitSchedule } from './visitRepository';

/**
 * Resolves to a `MemberWork` with `member`, `customersById` and the desk's unfinished `visitsByTechnicianId`, or to null
 * for an unknown member.
 */
export async function getMemberWork(workspace, memberId) {
  const [member, schedule, allTickets] = await Promise.all([
    findRecord(workspace, 'members', memberId),
    getVisitSchedule(workspace),
    workspace.records.listRecords('tickets'),
  ]);
  if (!member) return null;

  const unfinishedVisits = excludeRefused(schedule.visits).filter((visit) => !isVisitFinished(visit));
  const visitsByTechnicianId = groupBy(unfinishedVisits, ({ technicianId }) => technicianId);
  const visits = [...(visitsByTechnicianId.get(memberId) ?? [])].sort(compareByPlannedStart);
  const visitTicketIds = new Set(visits.map(({ ticketId }) => ticketId));
  const tickets = excludeRefused(allTickets);
  return {
    memberId,
    member,
    visits,
    tickets: tickets
      .filter((ticket) => ticket.assigneeId === memberId && isTicketOpen(ticket))
      .sort((first, second) => compareByPriority(first, second) || compareByLatestUpdate(first, second)),
    ticketsById: indexById(tickets.filter(({ id }) => visitTicketIds.has(id))),
    customersById: schedule.customersById,
    visitsByTechnicianId,
  };
}

/**
 * Reassigns visits and tickets of `memberId` in one atomic step. A visit's ticket goes to the new technician of its
 * earliest moved visit. A record that has started, finished or been reassigned since the user chose it is skipped.
 * @param {Record<string, string>} userIdsByRecordId the new owner of each chosen visit and ticket
 * @returns {Promise<{ visitCount: number, ticketCount: number, skippedCount: number }>}
 */
export const moveWork = defineCommand(async (workspace, memberId, userIdsByRecordId) => {
  assertResourcesAreDownloaded(workspace, ['visits', 'tickets']);
  await requireRecord(workspace, 'members', memberId);
  const [member, work] = await Promise.all([getCurrentMember(workspace), getMemberWork(workspace, memberId)]);
  const visits = work.visits.filter(({ id, status }) => userIdsByRecordId[id] && status === 'scheduled');
  const tickets = work.tickets.filter(({ id }) => userIdsByRecordId[id]);
  const followingTicketIds = findFollowingTicketIds(work);
  tickets.forEach(({ id }) => followingTicketIds.delete(id));

  const operations = [];
  for (const visit of visits) {
    const technicianId = userIdsByRecordId[visit.id];
    assertCanUpdateVisit({ member, visit, changes: { technicianId } });
    operations.push(buildUpdateOperation(workspace, 'visits', visit, { technicianId }));
    if (!followingTicketIds.delete(visit.ticketId)) continue;
    // If the server refuses the visit, as when its technician has started it meanwhile, the ticket is held with it.
    const ticket = work.ticketsById.get(visit.ticketId);
    operations.push({ ...buildAssignment(workspace, ticket, technicianId), leadingVisitId: visit.id });
  }
  operations.push(...tickets.map((ticket) => buildAssignment(workspace, ticket, userIdsByRecordId[ticket.id])));
  if (operations.length > 0) await enqueueOperations(workspace, operations);

  return {
    visitCount: visits.length,
    ticketCount: operations.length - visits.length,
    skippedCount: Object.keys(userIdsByRecordId).length - visits.length - tickets.length,
  };
});

function buildAssignment(workspace, ticket, assigneeId) {
  return buildUpdateOperation(workspace, 'tickets', ticket, { assigneeId });
}
