import { getCrewChanges } from '@calculations/visitCrew';
import { findLastSiteVisit } from '@calculations/visitLocation';
import { sortUnfinishedFirst } from '@calculations/visitOrder';
import { assertCanCreateVisit, assertCanDeleteVisit, assertCanUpdateVisit, indexById } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { hasVisitEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { deleteRecord, updateRecord } from './recordCommands';
import { buildCreateOperation, buildUpdateOperation, getChangedFields } from './recordOperations';
import { findRecord, listCustomerRecords, requireRecord } from './recordQueries';
import { findVisitSite } from './siteRepository';

/** @import { Values, Visit } from '@services/api/recordTypes' */
/** @typedef {Values<'VisitCreate'>} VisitPlan */
/** @typedef {{ newSite?: { name: string, accessNotes: string }|null }} SiteOptions saves the address as a new site */

function listVisits(workspace) {
  return workspace.records.listRecords('visits');
}

/** @returns {Promise<Visit[]>} */
export async function listTicketVisits(workspace, ticketId) {
  return sortUnfinishedFirst(await workspace.records.listRecordsBy('visits', 'ticketId', [ticketId]));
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

/**
 * Reads the records that Visit Edit starts from. `site` is that of the visit to edit or copy, or else the ticket's last.
 * Resolves to null when the visit to edit or copy is gone.
 */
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
  const siteVisit = visit ?? copiedVisit ?? findLastSiteVisit(visits, ticket?.id);
  const site = siteVisit ? await findVisitSite(workspace, siteVisit) : null;
  return { visit, copiedVisit, ticket, customer, site, visits, members, member };
}

/** @returns {{ linkedPlan: VisitPlan, siteOperations: object[] }} `siteOperations` is stored in one step with the visit */
function planNewSite(workspace, plan, newSite) {
  if (!newSite) return { linkedPlan: plan, siteOperations: [] };
  const { customerId, address, lat, lng } = plan;
  const creation = buildCreateOperation(workspace, 'sites', { customerId, address, lat, lng, ...newSite });
  return { linkedPlan: { ...plan, siteId: creation.recordId }, siteOperations: [creation] };
}

/**
 * @param {VisitPlan} plan
 * @param {SiteOptions & { ticket?: object }} options `ticket` is the record that `plan.ticketId` names
 * @returns {Promise<object[]>} the creation of any new site, then that of the visit
 */
export async function buildNewVisitOperations(workspace, plan, { ticket, newSite }) {
  assertCanCreateVisit({ member: await getCurrentMember(workspace), visit: plan, ticket });
  const { linkedPlan, siteOperations } = planNewSite(workspace, plan, newSite);
  return [...siteOperations, buildCreateOperation(workspace, 'visits', linkedPlan)];
}

/**
 * @param {VisitPlan} plan
 * @param {SiteOptions} [options]
 * @returns {Promise<string>} the new visit's id
 */
export const createVisit = defineCommand(async (workspace, plan, { newSite } = {}) => {
  const ticket = await findRecord(workspace, 'tickets', plan.ticketId);
  const operations = await buildNewVisitOperations(workspace, plan, { ticket, newSite });
  await enqueueOperations(workspace, operations);
  return operations.at(-1).recordId;
});

/**
 * Sends the fields of `values` that differ from `originalVisit`, the record that the user began to edit.
 * The rules are checked against the current record, which may have started or gained entries since.
 * @param {Visit} originalVisit
 * @param {Partial<VisitPlan>} values
 * @param {SiteOptions & { crewVisits?: Visit[] }} [options] `crewVisits` follow a change of time or location, in the
 *   same atomic step
 */
export const updateVisit = defineCommand(
  async (workspace, originalVisit, values, { newSite, crewVisits = [] } = {}) => {
    const member = await getCurrentMember(workspace);
    const visit = await requireRecord(workspace, 'visits', originalVisit.id);
    const { linkedPlan, siteOperations } = planNewSite(
      workspace,
      { customerId: originalVisit.customerId, ...values },
      newSite,
    );
    const changes = getChangedFields('visits', originalVisit, linkedPlan);
    assertCanUpdateVisit({
      member,
      visit,
      changes,
      ticket: await findRecord(workspace, 'tickets', { ...visit, ...changes }.ticketId),
      hasEntries: await hasVisitEntries(workspace, visit.id),
    });
    const crewOperations = crewVisits.flatMap((crewVisit) => {
      const crewChanges = getChangedFields('visits', crewVisit, getCrewChanges(crewVisit, originalVisit, changes));
      assertCanUpdateVisit({ member, visit: crewVisit, changes: crewChanges });
      return Object.keys(crewChanges).length > 0
        ? buildUpdateOperation(workspace, 'visits', crewVisit, crewChanges)
        : [];
    });
    await updateRecord(workspace, 'visits', originalVisit, changes, [...siteOperations, ...crewOperations]);
  },
);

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
