/**
 * @typedef {object} VisitPlan the fields that Visit Edit sets
 * @property {string} customerId
 * @property {string|null} ticketId
 * @property {string} technicianId
 * @property {string} address
 * @property {number|null} lat
 * @property {number|null} lng
 * @property {string} plannedStart
 * @property {string} plannedEnd
 * @property {string} notes
 */

import { assertCanCreateVisit, assertCanDeleteVisit, assertCanUpdateVisit, isTicketOpen } from '@waydesk/domain';

import { sortUnfinishedFirst } from '@calculations/visitOrder';

import { hasVisitEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, getChangedFields, requireRecord, updateRecord } from './recordOperations';

export function listVisits(workspace) {
  return workspace.records.listRecords('visits');
}

export async function listTicketVisits(workspace, ticketId) {
  const visits = await listVisits(workspace);
  return sortUnfinishedFirst(visits.filter((visit) => visit.ticketId === ticketId));
}

export async function listCustomerVisits(workspace, customerId) {
  const visits = await listVisits(workspace);
  return sortUnfinishedFirst(visits.filter((visit) => visit.customerId === customerId));
}

/** Lists the tickets that a visit to `customerId` can link: open ones first, each part latest first. */
export async function listLinkableTickets(workspace, customerId) {
  if (!customerId) return [];
  const allTickets = await workspace.records.listRecords('tickets');
  const tickets = allTickets
    .filter((ticket) => ticket.customerId === customerId)
    .sort((first, second) => (first.updatedAt > second.updatedAt ? -1 : 1));
  return [...tickets.filter(isTicketOpen), ...tickets.filter((ticket) => !isTicketOpen(ticket))];
}

/**
 * @param {VisitPlan} plan
 * @returns {Promise<string>} the new visit's id
 */
export async function createVisit(workspace, plan) {
  const member = await getCurrentMember(workspace);
  assertCanCreateVisit({ member, visit: plan, ticket: await findTicket(workspace, plan.ticketId) });
  return createRecord(workspace, 'visits', plan);
}

/**
 * Sends the fields of `values` that differ from `originalVisit`, the record that the user began to edit.
 * The rules are checked against the current record, which may have started or gained entries since.
 * @param {Partial<VisitPlan>} values
 */
export async function updateVisit(workspace, originalVisit, values) {
  const visit = await requireRecord(workspace, 'visits', originalVisit.id);
  const changes = getChangedFields('visits', originalVisit, values);
  assertCanUpdateVisit({
    member: await getCurrentMember(workspace),
    visit,
    changes,
    ticket: await findTicket(workspace, { ...visit, ...changes }.ticketId),
    hasEntries: await hasVisitEntries(workspace, visit.id),
  });
  await updateRecord(workspace, 'visits', visit, changes);
}

/** Links a ticket to a visit that has none, in any status. The visit's entries follow. */
export async function linkVisitTicket(workspace, visitId, ticketId) {
  await updateVisit(workspace, await requireRecord(workspace, 'visits', visitId), { ticketId });
}

export async function deleteVisit(workspace, visitId) {
  const visit = await requireRecord(workspace, 'visits', visitId);
  const member = await getCurrentMember(workspace);
  assertCanDeleteVisit({ member, visit, hasEntries: await hasVisitEntries(workspace, visitId) });
  await deleteRecord(workspace, 'visits', visit);
}

// During the first sync a visit's ticket may not be on the phone yet; the server then makes the check.
async function findTicket(workspace, ticketId) {
  return ticketId ? workspace.records.getRecord('tickets', ticketId) : null;
}
