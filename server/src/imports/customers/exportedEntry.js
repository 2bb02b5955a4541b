import { readPin } from './addresses.js';
import { EXPORT_FIELDS } from './columns.js';
import { findPhoneProblem, readEmails } from './contactDetails.js';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isExportedRow({ cells }, fields) {
  return fields.join() === EXPORT_FIELDS.join() && UUID.test(cells[fields.indexOf('reference')]);
}

/**
 * Reads a row of Waydesk's own export. Its texts are checked, but not tidied as another product's are.
 * @returns {import('./entries.js').CustomerEntry} without `errors`
 */
export function readExportedEntry({ cells }, listCells) {
  const values = Object.fromEntries(EXPORT_FIELDS.map((field, index) => [field, String(cells[index] ?? '')]));
  const { emails, problems: emailProblems } = readEmails(listCells('email'));
  const { pin, problems: pinProblems } = readPin(listCells);
  const warnings = [...emailProblems, ...pinProblems];

  function readPhone(field) {
    const problem = values[field] === '' ? null : findPhoneProblem(values[field]);
    if (problem) warnings.push(problem);
    return problem ? null : values[field] || null;
  }

  const { name, reference, notes, street, siteStreet, siteName, accessNotes, contactName, contactRole } = values;
  const contact = { name: contactName, role: contactRole, phone: readPhone('contactPhone'), email: emails[0] ?? null };
  const locations = [{ address: street }, { address: siteStreet, name: siteName || undefined, accessNotes, ...pin }];
  return {
    name,
    reference,
    phone: readPhone('phone'),
    notes,
    locations: locations.filter(({ address }) => address !== ''),
    contacts: contact.name || contact.phone || contact.email ? [contact] : [],
    warnings,
  };
}
