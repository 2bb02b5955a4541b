import { listDeleterLosses } from '@waydesk/domain';
import { storeConflicts } from '../conflicts/rules.js';
import { CUSTOMERS, listCustomerChildren } from '../customers/sql.js';
import { VISITS } from '../visits/sql.js';
import { createReferenceError, findRow, getReferencedRecord, setDeletedAt, updateRecord } from './records.js';

/** Checks a record's `customerId`. A customer that was deleted while that work was queued offline comes back. */
export async function ensureCustomerExists(write, customerId) {
  const row = await findRow(write, CUSTOMERS, customerId);
  if (!row) throw createReferenceError('customerId', customerId);
  if (row.deletedAt) await restoreRow(write, CUSTOMERS, row, write.now);
}

/** Restores the deleted `row` for an edit that was made after the deletion. */
export async function restoreEditedRecord(write, table, row, updatedAt) {
  const { customerId, visitId } = row.record;
  const visit = await getReferencedRecord(write, VISITS, 'visitId', visitId);
  const record = await restoreRow(write, table, row, updatedAt);
  if (customerId) await ensureCustomerExists(write, customerId);

  // A deleted entry does not follow its visit to another ticket.
  const hasMoved = visit && visit.ticketId !== record.ticketId;
  return hasMoved ? updateRecord(write, table, record, { changes: { ticketId: visit.ticketId } }) : record;
}

async function restoreRow(write, table, row, updatedAt) {
  const { userId } = write.member;
  // To a deletion that arrives later, the record is as new as the write that restored it.
  const fieldEdits = { creation: { updatedAt, authorIds: [userId] } };
  const record = await markRestored(write, table, row, fieldEdits);
  await storeConflicts(write, table, record, listDeleterLosses(row, { userId, updatedAt }));

  const children = table === CUSTOMERS ? await listCustomerChildren(write, record.id, row.deletedAt) : [];
  for (const child of children) await markRestored(write, child.table, child.row);
  return record;
}

async function markRestored(write, table, row, fieldEdits) {
  return write.trackRecord(table, await setDeletedAt(write, table, row.record.id, { deletedAt: null, fieldEdits }));
}
