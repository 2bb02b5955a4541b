import { getNameKey, normalizeSearchText } from '@waydesk/domain';
import { createCellReader, getFirstLine, isChecked, joinCells, listLengthProblems } from '../cellValues.js';
import { listAddresses, readPin } from './addresses.js';
import { getColumnGroup } from './columns.js';
import { readEmails, readPhones } from './contactDetails.js';
import { isExportedRow, readExportedEntry } from './exportedEntry.js';

/**
 * What one row says about a customer.
 * @typedef {object} CustomerEntry
 * @property {string} name
 * @property {string} reference tells customers of the same name apart
 * @property {string|null} phone
 * @property {string} notes
 * @property {{ address: string, name?: string, accessNotes?: string, lat?: number, lng?: number }[]} locations
 * @property {{ name: string, role: string, phone: ?string, email: ?string }[]} contacts `name` can be empty
 * @property {import('../cellValues.js').Problem[]} errors the row is skipped
 * @property {import('../cellValues.js').Problem[]} warnings the row is imported without these values
 */

/** A name of symbols alone has an empty name key. */
export function getMatchKey(name) {
  return getNameKey(name) || normalizeSearchText(name);
}

/** @returns {(row: import('../files/table.js').Row) => CustomerEntry} */
export function createCustomerEntryReader({ headers, rows }, fields) {
  const groups = headers.map(getColumnGroup);
  const groupNumbers = [...new Set(groups)].sort((first, second) => first - second);
  const nameIndex = fields.indexOf('name');
  const names = new Set(rows.map(({ cells }) => cells[nameIndex]));

  function readEntry(listCells) {
    const groupReaders = groupNumbers.map(
      (group) => (field) => listCells(field).filter(({ index }) => groups[index] === group),
    );
    const people = groupReaders.map(readPerson);
    const { name, subName } = splitSubCustomer(chooseCustomerName(listCells, people[0].name), names);
    const { phones, problems: phoneProblems } = readPhones(listCells('phone'));
    const { locations, problems: locationProblems } = readLocations(listCells, groupReaders, subName);
    const furtherPhones = { name: '', role: '', phones: phones.slice(1), emails: [] };
    return {
      name,
      reference: getFirstLine(listCells('reference')),
      phone: phones[0] ?? null,
      notes: joinCells(listCells('notes'), '\n'),
      locations,
      contacts: [...people, furtherPhones].flatMap((person) => listContacts(person, name)),
      warnings: [...phoneProblems, ...people.flatMap(({ problems }) => problems), ...locationProblems],
    };
  }

  return (row) => {
    const listCells = createCellReader(row, fields);
    const entry = isExportedRow(row, fields) ? readExportedEntry(row, listCells) : readEntry(listCells);
    return { ...entry, errors: isChecked(listCells('archived')) ? [{ code: 'archived' }] : listErrors(entry) };
  };
}

function chooseCustomerName(listCells, personName) {
  const name = getFirstLine(listCells('name'));
  const company = getFirstLine(listCells('company'));
  // A display name that only repeats the person's name gives way to their company.
  return (name === personName ? company : name) || company || personName;
}

/** QuickBooks writes "Parent:Sub", and lists the parent too. A colon in any other name is part of it. */
function splitSubCustomer(fullName, names) {
  const [, parentName, subName] = /^([^:]+):(\S.*)$/.exec(fullName) ?? [];
  return parentName && names.has(parentName) ? { name: parentName, subName } : { name: fullName };
}

function readPerson(listCells) {
  const nameParts = [getFirstLine(listCells('firstName')), getFirstLine(listCells('lastName'))];
  const { phones, problems: phoneProblems } = readPhones(listCells('contactPhone'));
  const { emails, problems: emailProblems } = readEmails(listCells('email'));
  return {
    name: getFirstLine(listCells('contactName')) || nameParts.join(' ').trim(),
    role: getFirstLine(listCells('contactRole')),
    phones,
    emails,
    problems: [...phoneProblems, ...emailProblems],
  };
}

/** A contact holds one email address, so each further one becomes a contact without a name of its own. */
function listContacts({ name, role, phones, emails }, customerName) {
  const isSeparatePerson = name !== '' && (name !== customerName || role !== '');
  const contactCount = Math.max(phones.length, emails.length, isSeparatePerson ? 1 : 0);
  return Array.from({ length: contactCount }, (_, index) => ({
    name: index === 0 && isSeparatePerson ? name : '',
    role: index === 0 ? role : '',
    phone: phones[index] ?? null,
    email: emails[index] ?? null,
  }));
}

function readLocations(listCells, groupReaders, subName) {
  const mainAddresses = listAddresses('main', groupReaders);
  const siteAddresses = listAddresses('site', groupReaders);
  const serviceAddresses = [...mainAddresses, ...siteAddresses];
  const addresses = serviceAddresses.length > 0 ? serviceAddresses : listAddresses('billing', groupReaders).slice(0, 1);

  const { pin, problems } = readPin(listCells);
  const name = getFirstLine(listCells('siteName')) || subName;
  const accessNotes = joinCells(listCells('accessNotes'), '\n');
  if (addresses.length === 0 && (name || accessNotes || pin)) problems.push({ code: 'siteWithoutAddress' });

  const describedIndex = siteAddresses.length > 0 ? mainAddresses.length : 0;
  const locations = addresses.map((address, index) =>
    index === describedIndex ? { address, name, accessNotes, ...pin } : { address },
  );
  return { locations, problems };
}

function listErrors(entry) {
  if (entry.name === '') return [{ code: 'nameMissing' }];
  return [
    ...listLengthProblems('customers', entry, { name: 'name', notes: 'notes' }),
    ...entry.locations.flatMap((location) =>
      listLengthProblems('sites', location, { name: 'siteName', address: 'street', accessNotes: 'accessNotes' }),
    ),
    ...entry.contacts.flatMap((contact) =>
      listLengthProblems('contacts', contact, { name: 'contactName', role: 'contactRole' }),
    ),
  ];
}
