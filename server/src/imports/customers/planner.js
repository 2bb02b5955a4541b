import { countCharacters, getAddressKey, LIMITS } from '@waydesk/domain';
import { createContactMatcher, createSiteMatcher } from './childMatchers.js';
import { createCustomerMatcher } from './customerMatcher.js';

/** @returns {import('../kinds.js').Planner} */
export function createCustomerPlanner(deskId) {
  const sites = createSiteMatcher(deskId);
  const contacts = createContactMatcher(deskId);
  const customers = createCustomerMatcher(deskId, sites.hasSiteAt);
  // Rows are compared with a customer as this file once created it too, so that a later edit adds nothing.
  const importedCustomersById = new Map();

  /** @param {import('./entries.js').CustomerEntry} entry */
  function planEntry(entry, addRecord) {
    const { id, customer: storedCustomer, isOrigin } = customers.matchCustomer(entry);
    if (isOrigin && !importedCustomersById.has(id)) importedCustomersById.set(id, buildCustomer(id, entry));
    const customer = storedCustomer ?? addRecord(customers.index, buildCustomer(id, entry));
    const row = {
      entry,
      customer,
      versions: [customer, importedCustomersById.get(id) ?? customer],
      addRecord,
      keptFields: new Set(),
    };

    const newSite = entry.locations.map((location, index) => planSite(row, location, index)).find(Boolean);
    for (const contact of entry.contacts) planContact(row, contact);
    planPhone(row, newSite);
    if (entry.locations.length === 0 && !hasNotes(row, entry.notes)) row.keptFields.add('notes');
    return { recordId: id, keptFields: [...row.keptFields] };
  }

  /** @returns {object|undefined} the site, if the row adds it */
  function planSite(row, location, locationIndex) {
    const { entry, customer, versions, addRecord, keptFields } = row;
    // The notes in a later row of a customer are about that row's address.
    const accessNotes = location.accessNotes || (locationIndex === 0 && !hasNotes(row, entry.notes) ? entry.notes : '');
    const isMainAddress = versions.some(({ address }) => getAddressKey(address) === getAddressKey(location.address));

    if (isMainAddress && !needsSite(entry, location)) {
      if (!hasNotes(row, accessNotes)) keptFields.add('notes');
      return undefined;
    }
    const { id, site } = sites.matchSite(customer.id, location);
    if (site) {
      if (site.id !== id && !site.accessNotes.includes(accessNotes)) keptFields.add('accessNotes');
      return undefined;
    }
    const { address, name = getDefaultSiteName(address), lat = null, lng = null } = location;
    return addRecord(sites.index, { id, customerId: customer.id, name, address, lat, lng, accessNotes });
  }

  function planContact({ customer, addRecord, keptFields }, contact) {
    const { id, isKnown, isComplete } = contacts.matchContact(customer, contact);
    if (!isKnown)
      addRecord(contacts.index, { ...contact, id, customerId: customer.id, name: contact.name || customer.name });
    else if (!isComplete) keptFields.add('contact');
  }

  /** The customer's own phone is never replaced, so another one is saved as a contact or reported. */
  function planPhone(row, newSite) {
    const { entry, customer, versions, keptFields } = row;
    const contact = { name: '', role: '', phone: entry.phone, email: null };
    if (versions.some((version) => contacts.matchContact(version, contact).isKnown)) return;
    if (newSite || !customer.phone) planContact(row, { ...contact, name: newSite?.name ?? '' });
    else keptFields.add('phone');
  }

  return { indexes: [customers.index, contacts.index, sites.index], planEntry };
}

function buildCustomer(id, entry) {
  const [location = { address: '' }] = entry.locations;
  const notes = needsSite(entry, location) ? entry.notes : joinNotes(entry, location);
  return { id, name: entry.name, address: location.address, phone: entry.phone, notes };
}

/** A customer holds an address, and its notes serve as access notes there. Anything more takes a site. */
function needsSite(entry, location) {
  return Boolean(location.name) || 'lat' in location || countCharacters(joinNotes(entry, location)) > LIMITS.notes.max;
}

function hasNotes({ versions }, text) {
  return versions.some(({ notes }) => notes.includes(text));
}

function joinNotes({ notes }, { accessNotes }) {
  return [notes, accessNotes].filter(Boolean).join('\n');
}

/** The street, which is the first part of the address unless that is only a number. */
function getDefaultSiteName(address) {
  const [street] = /^[^\p{L}]*[^,]*(?:, ?\d{1,4}\b)?/u.exec(address);
  return [...street].slice(0, LIMITS.siteName.max).join('').trim();
}
