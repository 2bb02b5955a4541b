import { defineCommand } from './defineCommand';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Contact, Values } from '@services/api/recordTypes' */
/** @typedef {Omit<Values<'ContactCreate'>, 'customerId'>} ContactValues */

/**
 * Lists a customer's contacts by name.
 * @returns {Promise<Contact[]>}
 */
export async function listContacts(workspace, customerId) {
  const contacts = await listCustomerRecords(workspace, 'contacts', customerId);
  return contacts.sort((first, second) => first.name.localeCompare(second.name));
}

/**
 * @param {ContactValues} values
 * @returns {Promise<string>} the new contact's id
 */
export const createContact = defineCommand(
  async (workspace, customerId, { name, role = '', phone = null, email = null }) => {
    await requireRecord(workspace, 'customers', customerId);
    return createRecord(workspace, 'contacts', { customerId, name, role, phone, email });
  },
);

/**
 * @param {Contact} contact the contact as the user saw it
 * @param {Partial<ContactValues>} values
 */
export const updateContact = defineCommand(async (workspace, contact, values) => {
  await requireRecord(workspace, 'contacts', contact.id);
  await updateRecord(workspace, 'contacts', contact, values);
});

/** @param {Contact} contact */
export const deleteContact = defineCommand(async (workspace, contact) => {
  await deleteRecord(workspace, 'contacts', contact);
});
