import { createSearchEntry } from './search';

/** @import { Contact, Customer } from '@services/api/recordTypes' */

/**
 * @typedef {object} CustomerSearchRow
 * @property {string} id
 * @property {Customer} customer
 * @property {import('./searchMatches').SearchDetail[]} details
 * @property {import('./search').SearchEntry} searchEntry
 */

/**
 * A customer is found by name, address, phone and notes, and by each contact's name, role, phone and email.
 * @param {Customer[]} customers
 * @param {Contact[]} contacts
 * @returns {CustomerSearchRow[]} in the order of `customers`
 */
export function buildCustomerSearchRows(customers, contacts) {
  const contactsByCustomerId = new Map(customers.map(({ id }) => [id, []]));
  contacts.forEach((contact) => contactsByCustomerId.get(contact.customerId)?.push(contact));

  return customers.map((customer) => {
    const details = [
      { type: 'phone', text: customer.phone },
      ...contactsByCustomerId.get(customer.id).flatMap(listContactDetails),
      { type: 'text', text: customer.notes },
    ].filter(({ text }) => text);
    const searchEntry = createSearchEntry([customer.name, customer.address, ...details.map(({ text }) => text)]);
    return { id: customer.id, customer, details, searchEntry };
  });
}

function listContactDetails({ name, role, phone, email }) {
  return [
    { type: 'contact', text: [name, role].filter(Boolean).join(' · ') },
    { type: 'phone', text: phone, label: name },
    { type: 'email', text: email, label: name },
  ];
}
