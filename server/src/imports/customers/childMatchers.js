import { getAddressKey } from '@waydesk/domain';
import { CONTACTS } from '../../contacts/sql.js';
import { SITES } from '../../sites/sql.js';
import { createRecordIndex } from '../recordIndex.js';
import { listPhoneKeys } from './contactDetails.js';
import { getMatchKey } from './entries.js';

export function createSiteMatcher(deskId) {
  const index = createRecordIndex(deskId, SITES, ({ customerId, address, name }) => [
    `${customerId}/${getAddressKey(address)}`,
    `${customerId}/${getAddressKey(address)}/${getMatchKey(name)}`,
  ]);

  /** Returns the stored `site`, or the `id` for a new one. A location without a name is any site at its address. */
  function matchSite(customerId, { address, name }) {
    const key = [customerId, getAddressKey(address), ...(name ? [getMatchKey(name)] : [])].join('/');
    const id = index.deriveId(key);
    if (index.findRecord(id)) index.addAlias({ ...index.findRecord(id), address });
    return { id, site: index.findRecord(id) ?? index.listRecords(key)[0] };
  }

  return { index, matchSite, hasSiteAt: (customerId, addressKey) => index.hasKey(`${customerId}/${addressKey}`) };
}

export function createContactMatcher(deskId) {
  const index = createRecordIndex(deskId, CONTACTS, (contact) =>
    [`name:${getMatchKey(contact.name)}`, ...listDetailKeys(contact)].map((key) => `${contact.customerId}/${key}`),
  );

  /** Whether the customer or any of its contacts has each of the contact's phone numbers and its email address. */
  function hasDetails(customer, contact) {
    const customerKeys = listDetailKeys(customer);
    return listDetailKeys(contact).every((key) => customerKeys.includes(key) || index.hasKey(`${customer.id}/${key}`));
  }

  /** Returns the `id` for a new contact. `isKnown`: the desk has it. `isComplete`: it has its phone and email too. */
  function matchContact(customer, contact) {
    const nameKey = getMatchKey(contact.name);
    const id = index.deriveId(customer.id, nameKey, listDetailKeys(contact));
    if (index.findRecord(id)) {
      index.addAlias({ ...contact, id, customerId: customer.id });
      return { id, isKnown: true, isComplete: true };
    }

    const isComplete = hasDetails(customer, contact);
    if (contact.name === '') return { id, isComplete, isKnown: isComplete };
    // Contacts that have only their customer's name differ in nothing but their details.
    const isSame = nameKey === getMatchKey(customer.name) ? hasDetailsOf : canBeSame;
    const isKnown = index.listRecords(`${customer.id}/name:${nameKey}`).some((stored) => isSame(stored, contact));
    return { id, isComplete, isKnown };
  }

  return { index, matchContact };
}

function listDetailKeys({ phone, email }) {
  return [...listPhoneKeys(phone), ...(email ? [email.toLowerCase()] : [])];
}

function hasDetailsOf(stored, contact) {
  return listDetailKeys(contact).every((key) => listDetailKeys(stored).includes(key));
}

/** Two contacts of one name are different people if their email addresses, or else their phones, contradict. */
function canBeSame(first, second) {
  if (first.email && second.email) return first.email.toLowerCase() === second.email.toLowerCase();
  const [firstKeys, secondKeys] = [first, second].map(({ phone }) => listPhoneKeys(phone));
  return firstKeys.length === 0 || secondKeys.length === 0 || firstKeys.some((key) => secondKeys.includes(key));
}
