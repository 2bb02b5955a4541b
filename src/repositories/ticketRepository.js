import { buildTicketIndex, compareByLatestUpdate } from '@calculations/ticketIndex';
import { assertCanUpdateTicket, assertCanUpdateVisit, isTicketOpen } from '@waydesk/domain';
import { hasVisitEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { updateRecord } from './recordCommands';
import { buildCreateOperation, buildUpdateOperation, getChangedFields } from './recordOperations';
import { listCustomerRecords, requireRecord } from './recordQueries';

export async function getTicketIndex(workspace) {
  const [tickets, customers] = await Promise.all([
    workspace.records.listRecords('tickets'),
    workspace.records.listRecords('customers'),
  ]);
  return buildTicketIndex(tickets, customers);
}

/** Open tickets come first; within each group, the latest update. */
export async function listCustomerTickets(workspace, customerId) {
  const tickets = await listCustomerRecords(workspace, 'tickets', customerId);
  return tickets.sort(
    (first, second) => isTicketOpen(second) - isTicketOpen(first) || compareByLatestUpdate(first, second),
  );
}

/**
 * With `visitId`, the ticket is created for that visit's customer and linked to the visit, both or neither.
 * @param {{ customerId?: string, visitId?: string, title: string, description?: string, priority?: string,
 *   assigneeId?: string|null }} values
 * @returns {Promise<string>} the ticket's id
 */
export function createTicket(workspace, { visitId, ...values }) {
  return workspace.runExclusive(async () => {
    const visit = visitId ? await requireRecord(workspace, 'visits', visitId) : null;
    const customer = await requireRecord(workspace, 'customers', visit?.customerId ?? values.customerId);
    const { title, description = '', priority = 'normal', assigneeId = null } = values;
    const fields = { customerId: customer.id, title, description, priority, assigneeId };
    const creation = buildCreateOperation(workspace, 'tickets', fields);
    const linkOperations = visit ? [await buildVisitLinkOperation(workspace, visit, creation.payload)] : [];
    await enqueueOperations(workspace, [creation, ...linkOperations]);
    return creation.recordId;
  });
}

/**
 * @param {object} ticket the ticket as the user saw it
 * @param {{ title?: string, description?: string, status?: string, priority?: string, assigneeId?: string|null }} values
 */
export function updateTicket(workspace, ticket, values) {
  return workspace.runExclusive(async () => {
    const currentTicket = await requireRecord(workspace, 'tickets', ticket.id);
    const changes = getChangedFields('tickets', ticket, values);
    assertCanUpdateTicket({ ticket: currentTicket, changes });
    await updateRecord(workspace, 'tickets', ticket, changes);
  });
}

export function reopenTicket(workspace, ticket) {
  return updateTicket(workspace, ticket, { status: 'open' });
}

async function buildVisitLinkOperation(workspace, visit, ticket) {
  const changes = { ticketId: ticket.id };
  const [member, hasEntries] = await Promise.all([getCurrentMember(workspace), hasVisitEntries(workspace, visit.id)]);
  assertCanUpdateVisit({ member, visit, changes, ticket, hasEntries });
  return buildUpdateOperation(workspace, 'visits', visit, changes);
}
