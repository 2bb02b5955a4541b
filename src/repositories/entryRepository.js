import { excludeRefused } from '@calculations/refusedRecords';
import { assertCanChangeEntry, compareStrings, listChildResources } from '@waydesk/domain';
import { requireRecord } from './recordQueries';

/**
 * Comments, time entries and costs are entries: each belongs to a visit, or directly to a ticket.
 * @typedef {{ ticketId?: string|null, visitId?: string|null }} EntryParent a visit if `visitId` is set, else a ticket
 */

export const ENTRY_RESOURCES = listChildResources('visitId');

/**
 * Lists the entries of the given tickets and visits, each once and in no particular order.
 * A visit's entry gets the visit's current `ticketId`, so it follows a link that is still unsent.
 */
export async function listEntriesOf(workspace, resource, { tickets = [], visits = [] }) {
  const ticketIdsByVisitId = new Map(visits.map((visit) => [visit.id, visit.ticketId]));
  const parentIds = [...tickets, ...visits].map(({ id }) => id);
  const entries = await workspace.records.listChildRecords(resource, parentIds);
  return entries.map((entry) => {
    const ticketId = entry.visitId ? ticketIdsByVisitId.get(entry.visitId) : entry.ticketId;
    return ticketId === entry.ticketId ? entry : { ...entry, ticketId };
  });
}

/**
 * Lists a visit's entries, or a ticket's together with those of its visits, oldest first.
 * @param {EntryParent} parent
 */
export async function listEntries(workspace, resource, { ticketId, visitId }) {
  const visits = await listParentVisits(workspace, { ticketId, visitId });
  const entries = await listEntriesOf(workspace, resource, { tickets: visitId ? [] : [{ id: ticketId }], visits });
  return entries.sort((first, second) => compareStrings(getEntryTime(first), getEntryTime(second)));
}

export async function hasVisitEntries(workspace, visitId) {
  const entryLists = await Promise.all(
    ENTRY_RESOURCES.map((resource) => workspace.records.listChildRecords(resource, [visitId])),
  );
  return entryLists.some((entries) => excludeRefused(entries).length > 0);
}

/**
 * Checks that `parent` accepts a new entry.
 * @param {EntryParent} parent
 * @returns {Promise<{ ticketId: string|null, visitId: string|null }>} the new entry's parent fields
 */
export async function resolveEntryParent(workspace, { ticketId, visitId }) {
  if (visitId) {
    const visit = await requireRecord(workspace, 'visits', visitId);
    return { ticketId: visit.ticketId, visitId };
  }
  const ticket = await requireRecord(workspace, 'tickets', ticketId);
  assertCanChangeEntry({ entry: { ticketId }, ticket });
  return { ticketId, visitId: null };
}

async function listParentVisits(workspace, { ticketId, visitId }) {
  if (visitId) return [await workspace.records.getRecord('visits', visitId)].filter(Boolean);
  return workspace.records.listRecordsBy('visits', 'ticketId', [ticketId]);
}

function getEntryTime(entry) {
  return entry.start ?? entry.createdAt;
}
