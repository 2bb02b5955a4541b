import { formatCsv } from '@waydesk/domain';
import { CONTACTS } from '../../contacts/sql.js';
import { CUSTOMERS } from '../../customers/sql.js';
import { SITES } from '../../sites/sql.js';
import { createRecordIndex } from '../recordIndex.js';
import { EXPORT_FIELDS } from './columns.js';

/**
 * Returns the desk's customers with their contacts and sites, in columns that the import recognises.
 * @param {{ language: string, getHeader: (field: string) => string, decimalSeparator: '.'|',' }} format
 */
export async function buildCustomerCsv(pool, deskId, { language, getHeader, decimalSeparator }) {
  const customers = createRecordIndex(deskId, CUSTOMERS, () => [deskId]);
  const contacts = createRecordIndex(deskId, CONTACTS, ({ customerId }) => [customerId]);
  const sites = createRecordIndex(deskId, SITES, ({ customerId }) => [customerId]);
  for (const index of [customers, contacts, sites]) await index.loadChanges(pool);

  const { compare } = new Intl.Collator(language);
  const listByName = (index, key) => index.listRecords(key).sort((first, second) => compare(first.name, second.name));
  const data = listByName(customers, deskId)
    .flatMap((customer) => listRows(customer, listByName(contacts, customer.id), listByName(sites, customer.id)))
    .map((row) => EXPORT_FIELDS.map((field) => row[field]));
  return formatCsv({ fields: EXPORT_FIELDS.map(getHeader), data }, decimalSeparator);
}

/** The first row holds the customer's own address, so its sites start on the second. Its contacts share those rows. */
function listRows(customer, contacts, sites) {
  const locations = [
    { street: customer.address, phone: customer.phone, notes: customer.notes },
    ...sites.map(({ name, address, lat, lng, accessNotes }) => ({
      siteName: name,
      siteStreet: address,
      pin: lat === null ? null : `${lat}, ${lng}`,
      accessNotes,
    })),
  ];
  return Array.from({ length: Math.max(locations.length, contacts.length) }, (_, index) => {
    const { name: contactName, role: contactRole, phone: contactPhone, email } = contacts[index] ?? {};
    const contact = { contactName, contactRole, contactPhone, email };
    return { name: customer.name, reference: customer.id, ...locations[index], ...contact };
  });
}
