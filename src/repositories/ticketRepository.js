import { buildTicketIndex, compareByLatestUpdate, updateTicketIndex } from '@calculations/ticketIndex';
import { diffRecordLists } from '@sync/recordLists';
import { assertCanUpdateTicket, assertCanUpdateVisit, isTicketOpen, pickFields } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { hasVisitEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { updateRecord } from './recordCommands';
import { buildCreateOperation, buildUpdateOperation, getChangedFields } from './recordOperations';
import { listCustomerRecords, requireRecord } from './recordQueries';
import { buildNewVisitOperations } from './visitRepository';

/** @import { Ticket, Values } from '@services/api/recordTypes' */

const FIRST_VISIT_FIELDS = ['technicianId', 'siteId', 'address', 'lat', 'lng', 'plannedStart', 'plannedEnd'];

const latestIndexesByStore = new WeakMap();

export async function getTicketIndex(workspace) {
  const [tickets, customers] = await Promise.all([
    workspace.records.listRecords('tickets'),
    workspace.records.listRecords('customers'),
  ]);
  const previous = latestIndexesByStore.get(workspace.records);
  const index = previous
    ? updateTicketIndex(previous.index, {
        tickets,
        customers,
        ticketChanges: diffRecordLists(previous.tickets, tickets),
        customerChanges: diffRecordLists(previous.customers, customers),
      })
    : buildTicketIndex(tickets, customers);
  latestIndexesByStore.set(workspace.records, { tickets, customers, index });
  return index;
}

/**
 * Open tickets come first; within each group, the latest update.
 * @returns {Promise<Ticket[]>}
 */
export async function listCustomerTickets(workspace, customerId) {
  const tickets = await listCustomerRecords(workspace, 'tickets', customerId);
  return tickets.sort(
    (first, second) => isTicketOpen(second) - isTicketOpen(first) || compareByLatestUpdate(first, second),
  );
}

/**
 * With `visitId`, the ticket is created for that visit's customer and linked to the visit, both or neither.
 * @param {Values<'TicketCreate'> & { visitId?: string }} values
 * @returns {Promise<string>} the ticket's id
 */
export const createTicket = defineCommand(async (workspace, { visitId, ...values }) => {
  const visit = visitId ? await requireRecord(workspace, 'visits', visitId) : null;
  const creation = await buildTicketCreation(workspace, {
    ...values,
    customerId: visit?.customerId ?? values.customerId,
  });
  const linkOperations = visit ? [await buildVisitLinkOperation(workspace, visit, creation.payload)] : [];
  await enqueueOperations(workspace, [creation, ...linkOperations]);
  return creation.recordId;
});

/**
 * Creates a ticket and its first visit, both or neither. The ticket is assigned to the visit's technician.
 * @param {Values<'TicketCreate'>} values
 * @param {object} visitValues has the FIRST_VISIT_FIELDS
 * @param {import('./visitRepository').SiteOptions} [options]
 * @returns {Promise<string>} the ticket's id
 */
export const createTicketWithVisit = defineCommand(async (workspace, values, visitValues, { newSite } = {}) => {
  const creation = await buildTicketCreation(workspace, { ...values, assigneeId: visitValues.technicianId });
  const ticket = creation.payload;
  const plan = {
    ...pickFields(visitValues, FIRST_VISIT_FIELDS),
    customerId: ticket.customerId,
    ticketId: ticket.id,
    notes: '',
  };
  const visitOperations = await buildNewVisitOperations(workspace, plan, { ticket, newSite });
  await enqueueOperations(workspace, [creation, ...visitOperations]);
  return ticket.id;
});

/**
 * @param {Ticket} ticket the ticket as the user saw it
 * @param {Values<'TicketPatch'>} values
 */
export const updateTicket = defineCommand(async (workspace, ticket, values) => {
  const currentTicket = await requireRecord(workspace, 'tickets', ticket.id);
  const changes = getChangedFields('tickets', ticket, values);
  assertCanUpdateTicket({ ticket: currentTicket, changes });
  await updateRecord(workspace, 'tickets', ticket, changes);
});

/** @param {Ticket} ticket */
export function reopenTicket(workspace, ticket) {
  return updateTicket(workspace, ticket, { status: 'open' });
}

async function buildTicketCreation(workspace, values) {
  const { customerId, title, description = '', priority = 'normal', assigneeId = null } = values;
  await requireRecord(workspace, 'customers', customerId);
  return buildCreateOperation(workspace, 'tickets', { customerId, title, description, priority, assigneeId });
}

async function buildVisitLinkOperation(workspace, visit, ticket) {
  const changes = { ticketId: ticket.id };
  const [member, hasEntries] = await Promise.all([getCurrentMember(workspace), hasVisitEntries(workspace, visit.id)]);
  assertCanUpdateVisit({ member, visit, changes, ticket, hasEntries });
  return buildUpdateOperation(workspace, 'visits', visit, changes);
}
