/** @typedef {{ name: string, role?: string, phone?: string|null, email?: string|null }} ContactValues */

import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { listCustomerRecords, requireRecord } from './recordQueries';

/** Lists a customer's contacts by name. */
export async function listContacts(workspace, customerId) {
  const contacts = await listCustomerRecords(workspace, 'contacts', customerId);
  return contacts.sort((first, second) => first.name.localeCompare(second.name));
}

/**
 * @param {ContactValues} values
 * @returns {Promise<string>} the new contact's id
 */
export async function createContact(workspace, customerId, { name, role = '', phone = null, email = null }) {
  await requireRecord(workspace, 'customers', customerId);
  return createRecord(workspace, 'contacts', { customerId, name, role, phone, email });
}

/**
 * @param {object} contact the contact as the user saw it
 * @param {Partial<ContactValues>} values
 */
export async function updateContact(workspace, contact, values) {
  await requireRecord(workspace, 'contacts', contact.id);
  await updateRecord(workspace, 'contacts', contact, values);
}

export async function deleteContact(workspace, contact) {
  await deleteRecord(workspace, 'contacts', contact);
}
