import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { insertRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { CONTACTS } from './sql.js';

export async function createContact(write, body) {
  await ensureCustomerExists(write, body.customerId);
  return insertRecord(write, CONTACTS, body);
}

export async function updateContact(write, id, body) {
  return savePatch(write, await mergePatch(write, CONTACTS, id, body));
}

export function deleteContact(write, id, query) {
  return deleteRecord(write, CONTACTS, id, query);
}
