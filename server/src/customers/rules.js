import { assertCanDeleteCustomer } from '@waydesk/domain';
import { CONTACTS } from '../contacts/sql.js';
import { CONTRACTS } from '../contracts/sql.js';
import {
  createReferenceError,
  deleteRecord,
  findRecordToDelete,
  findRow,
  insertRecord,
  mergePatch,
  restoreRecord,
  savePatch,
} from '../sync/records.js';
import { countCustomerReferences, CUSTOMERS, listCustomerChildIds } from './sql.js';

export function createCustomer(write, body) {
  return insertRecord(write, CUSTOMERS, { address: '', notes: '', ...body });
}

export async function updateCustomer(write, id, body) {
  return savePatch(write, await mergePatch(write, CUSTOMERS, id, body));
}

export async function deleteCustomer(write, id) {
  const customer = await findRecordToDelete(write, CUSTOMERS, id);
  if (!customer) return;
  assertCanDeleteCustomer({ customer, ...(await countCustomerReferences(write, id)) });

  // The shared, unique deletedAt tells a restore which contacts and contracts went with the customer.
  const deletedAt = write.issueChangedAt();
  await deleteRecord(write, CUSTOMERS, id, deletedAt);
  for (const table of [CONTACTS, CONTRACTS]) {
    const childIds = await listCustomerChildIds(write, table, id, null);
    for (const childId of childIds) await deleteRecord(write, table, childId, deletedAt);
  }
}

/** Checks a ticket's or visit's `customerId`. A customer deleted while that work was queued offline comes back. */
export async function ensureCustomerExists(write, customerId) {
  const row = await findRow(write, CUSTOMERS, customerId);
  if (!row) throw createReferenceError('customerId', customerId);
  if (!row.deletedAt) return;

  await restoreRecord(write, CUSTOMERS, customerId);
  for (const table of [CONTACTS, CONTRACTS]) {
    const childIds = await listCustomerChildIds(write, table, customerId, row.deletedAt);
    for (const childId of childIds) await restoreRecord(write, table, childId);
  }
}
