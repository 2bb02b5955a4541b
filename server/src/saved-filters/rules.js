import { assertCanChangeOwnRecord } from '@waydesk/domain';
import { CUSTOMERS } from '../customers/sql.js';
import { MEMBERS } from '../members/sql.js';
import { createReferenceError, findRow, getReferencedRecord, insertRecord, updateRecord } from '../sync/records.js';
import { SAVED_FILTERS } from './sql.js';

const OPTIONAL_CRITERIA = { assigneeId: null, isUnassigned: false, customerId: null, from: null, to: null };

/** The later filter wins as a whole. It may name a customer that has been deleted, or a former member. */
export async function saveFilter(write, body) {
  const filter = { id: write.member.userId, ...OPTIONAL_CRITERIA, ...body };
  assertCanChangeOwnRecord({ member: write.member, userId: filter.id });
  if (filter.customerId && !(await findRow(write, CUSTOMERS, filter.customerId))) {
    throw createReferenceError('customerId', filter.customerId);
  }
  await getReferencedRecord(write, MEMBERS, 'assigneeId', filter.assigneeId);

  const row = await findRow(write, SAVED_FILTERS, filter.id);
  if (!row) return insertRecord(write, SAVED_FILTERS, filter);
  // Not clamped: once the server's clock has been set back, the stored filter is dated after the present.
  if (Date.parse(row.record.updatedAt) > Date.parse(filter.updatedAt)) return row.record;
  return updateRecord(write, SAVED_FILTERS, row.record, { changes: filter, updatedAt: filter.updatedAt });
}
