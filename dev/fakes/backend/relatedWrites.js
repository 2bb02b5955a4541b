import { ENTRY_RESOURCES } from '@repositories/entryRepository';
import {
  findCorrectedSitePin,
  findPinForSite,
  findTimeEntryCorrection,
  listChildResources,
  listDeleterLosses,
} from '@waydesk/domain';
import { storeConflicts } from './conflictWrites';

// The changes to other records that only the server makes. `saveRelatedRecord` also reports a record in the response.

/** @returns {{ resource: string, record: object }[]} */
export function listCustomerChildren(tables, customerId) {
  return listChildResources('customerId').flatMap((resource) =>
    tables
      .listRecords(resource)
      .filter((record) => record.customerId === customerId)
      .map((record) => ({ resource, record })),
  );
}

/** Does nothing unless the record is deleted. */
export function restoreRecord(write, resource, id) {
  const { tables, member, updatedAt, saveRelatedRecord } = write;
  const row = tables.findRow(resource, id);
  if (!row?.isDeleted) return;
  saveRelatedRecord(resource, row.record);
  storeConflicts(write, resource, row.record, listDeleterLosses(row, { userId: member.userId, updatedAt }));
  row.deletedChildren?.forEach((child) => saveRelatedRecord(child.resource, child.record));
  restoreRecord(write, 'customers', row.record.customerId);
}

export function moveEntriesToTicket(tables, { id, ticketId }, saveRelatedRecord) {
  for (const resource of ENTRY_RESOURCES) {
    const entries = tables.listRecords(resource).filter((entry) => entry.visitId === id && entry.ticketId !== ticketId);
    entries.forEach((entry) => saveRelatedRecord(resource, { ...entry, ticketId }));
  }
}

export function keepArrivalPin(write, visit) {
  saveSitePin(write, visit.siteId, (row) => findPinForSite(row.record, visit));
}

export function correctArrivalPin(write, visit, editedVisit) {
  saveSitePin(write, editedVisit.siteId, (row) => findCorrectedSitePin(row, visit, editedVisit));
}

function saveSitePin({ tables, saveRelatedRecord }, siteId, findPin) {
  const row = tables.findRow('sites', siteId);
  const pin = row && !row.isDeleted && findPin(row);
  if (pin) saveRelatedRecord('sites', { ...row.record, ...pin }, { lat: { authorIds: [] }, lng: { authorIds: [] } });
}

export function correctCompletionEntry({ tables, saveRelatedRecord }, visit, changes) {
  const timeEntries = tables.listRecords('time-entries').filter(({ visitId }) => visitId === visit.id);
  const correction = findTimeEntryCorrection(visit, changes, timeEntries);
  if (correction) saveRelatedRecord('time-entries', { ...correction.timeEntry, ...correction.changes });
}
