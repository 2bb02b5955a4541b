import { CUSTOMERS } from '../customers/sql.js';
import {
  deleteRecord,
  findRecordToDelete,
  getReferencedRecord,
  insertRecord,
  mergePatch,
  savePatch,
} from '../sync/records.js';
import { CONTACTS } from './sql.js';

export async function createContact(write, body) {
  await getReferencedRecord(write, CUSTOMERS, 'customerId', body.customerId);
  return insertRecord(write, CONTACTS, { role: '', ...body });
}

export async function updateContact(write, id, body) {
  return savePatch(write, await mergePatch(write, CONTACTS, id, body));
}

export async function deleteContact(write, id) {
  const contact = await findRecordToDelete(write, CONTACTS, id);
  if (!contact) return;
  await deleteRecord(write, CONTACTS, id);
}
