import { sortUnfinishedFirst } from '@calculations/visitOrder';
import { assertCanCreateVisit, assertCanDeleteVisit, assertCanUpdateVisit, indexById } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { hasVisitEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { getChangedFields } from './recordOperations';
import { findRecord, listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Values, Visit } from '@services/api/recordTypes' */
/** @typedef {Values<'VisitCreate'>} VisitPlan */

function listVisits(workspace) {
  return workspace.records.listRecords('visits');
}

/** @returns {Promise<Visit[]>} */
export async function listTicketVisits(workspace, ticketId) {
  const visits = await listVisits(workspace);
  return sortUnfinishedFirst(visits.filter((visit) => visit.ticketId === ticketId));
}

/** @returns {Promise<Visit[]>} */
export async function listCustomerVisits(workspace, customerId) {
  return sortUnfinishedFirst(await listCustomerRecords(workspace, 'visits', customerId));
}

/** @returns {Promise<{ visits: Visit[], customersById: Map<string, object> }>} */
export async function getVisitSchedule(workspace) {
  const [visits, customers] = await Promise.all([listVisits(workspace), workspace.records.listRecords('customers')]);
  return { visits, customersById: indexById(customers) };
}

/** Reads the records that Visit Edit starts from. Resolves to null when the visit to edit or copy is gone. */
export async function getVisitFormRecords(workspace, { visitId, copyFromVisitId, ticketId, customerId }) {
  const [visit, copiedVisit, ticket, visits, members, member] = await Promise.all([
    findRecord(workspace, 'visits', visitId),
    findRecord(workspace, 'visits', copyFromVisitId),
    findRecord(workspace, 'tickets', ticketId),
    listVisits(workspace),
    workspace.records.listRecords('members'),
    getCurrentMember(workspace),
  ]);
  if ((visitId && !visit) || (copyFromVisitId && !copiedVisit)) return null;
  const customer = await findRecord(workspace, 'customers', ticket?.customerId ?? customerId);
  return { visit, copiedVisit, ticket, customer, visits, members, member };
}

/**
 * @param {VisitPlan} plan
 * @returns {Promise<string>} the new visit's id
 */
export const createVisit = defineCommand(async (workspace, plan) => {
  const member = await getCurrentMember(workspace);
  assertCanCreateVisit({ member, visit: plan, ticket: await findRecord(workspace, 'tickets', plan.ticketId) });
  return createRecord(workspace, 'visits', plan);
});

/**
 * Sends the fields of `values` that differ from `originalVisit`, the record that the user began to edit.
 * The rules are checked against the current record, which may have started or gained entries since.
 * @param {Visit} originalVisit
 * @param {Partial<VisitPlan>} values
 */
export const updateVisit = defineCommand(async (workspace, originalVisit, values) => {
  const visit = await requireRecord(workspace, 'visits', originalVisit.id);
  const changes = getChangedFields('visits', originalVisit, values);
  assertCanUpdateVisit({
    member: await getCurrentMember(workspace),
    visit,
    changes,
    ticket: await findRecord(workspace, 'tickets', { ...visit, ...changes }.ticketId),
    hasEntries: await hasVisitEntries(workspace, visit.id),
    technician: await findRecord(workspace, 'members', visit.technicianId),
  });
  await updateRecord(workspace, 'visits', originalVisit, changes);
});

/** Links a ticket to a visit that has none, in any status. The visit's entries follow. */
export const linkVisitTicket = defineCommand(async (workspace, visitId, ticketId) => {
  await updateVisit(workspace, await requireRecord(workspace, 'visits', visitId), { ticketId });
});

export const deleteVisit = defineCommand(async (workspace, visitId) => {
  const visit = await requireRecord(workspace, 'visits', visitId);
  const member = await getCurrentMember(workspace);
  assertCanDeleteVisit({ member, visit, hasEntries: await hasVisitEntries(workspace, visitId) });
  await deleteRecord(workspace, 'visits', visit);
});
