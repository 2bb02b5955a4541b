import { createSearchEntry } from './search';

/** @import { Contact, Customer, Site } from '@services/api/recordTypes' */

/**
 * @typedef {object} CustomerSearchRow
 * @property {string} id
 * @property {Customer} customer
 * @property {import('./searchMatches').SearchDetail[]} details
 * @property {import('./search').SearchEntry} searchEntry
 */

/**
 * A customer is found by name, address, phone and notes, by each contact's name, role, phone and email, and by each
 * site's name and address.
 * @param {Customer[]} customers
 * @param {Contact[]} contacts
 * @param {Site[]} sites
 * @returns {CustomerSearchRow[]} in the order of `customers`
 */
export function buildCustomerSearchRows(customers, contacts, sites) {
  const childDetailsByCustomerId = new Map(customers.map(({ id }) => [id, []]));
  contacts.forEach((contact) => childDetailsByCustomerId.get(contact.customerId)?.push(...listContactDetails(contact)));
  sites.forEach((site) => childDetailsByCustomerId.get(site.customerId)?.push(buildSiteDetail(site)));

  return customers.map((customer) => {
    const details = [
      { type: 'phone', text: customer.phone },
      ...childDetailsByCustomerId.get(customer.id),
      { type: 'text', text: customer.notes },
    ].filter(({ text }) => text);
    const searchEntry = createSearchEntry([customer.name, customer.address, ...details.map(({ text }) => text)]);
    return { id: customer.id, customer, details, searchEntry };
  });
}

function buildSiteDetail({ name, address }) {
  return { type: 'site', text: [name, address].filter(Boolean).join(' · ') };
}

function listContactDetails({ name, role, phone, email }) {
  return [
    { type: 'contact', text: [name, role].filter(Boolean).join(' · ') },
    { type: 'phone', text: phone, label: name },
    { type: 'email', text: email, label: name },
  ];
}
