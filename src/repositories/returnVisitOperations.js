import { planReturnTimes } from '@calculations/returnVisit';
import { assertCanCreateVisit, isTicketOpen } from '@waydesk/domain';
import { buildCreateOperation } from './recordOperations';
import { findRecord } from './recordQueries';
import { buildReopenOperation } from './recovery/reopenAndSend';
import { readNextVisitLocation } from './siteRepository';

/** @import { Member, Visit } from '@services/api/recordTypes' */
/** @typedef {{ plannedStart: string, notes: string }} ReturnVisit */

/**
 * Builds the next visit on the same ticket, if there is one, and at the same site. A finished ticket is reopened.
 * It is booked for the same technician, or for `member` if that technician was removed.
 * @param {{ member: Member, visit: Visit, returnVisit?: ReturnVisit }} booking
 * @returns {Promise<object[]>} empty without `returnVisit`
 */
export async function buildReturnVisitOperations(workspace, { member, visit, returnVisit }) {
  if (!returnVisit) return [];
  const { customerId, ticketId = null } = visit;
  const ticket = await findRecord(workspace, 'tickets', ticketId);
  const technician = await findRecord(workspace, 'members', visit.technicianId);
  const plan = {
    customerId,
    ticketId,
    technicianId: technician?.removedAt ? member.userId : visit.technicianId,
    ...(await readNextVisitLocation(workspace, visit)),
    ...planReturnTimes(visit, returnVisit.plannedStart),
    notes: returnVisit.notes,
  };
  assertCanCreateVisit({ member, visit: plan, ticket });
  const reopenOperations = ticket && !isTicketOpen(ticket) ? [buildReopenOperation(workspace, ticket)] : [];
  return [...reopenOperations, buildCreateOperation(workspace, 'visits', plan)];
}
