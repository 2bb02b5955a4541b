import { describe, expect } from 'vitest';
import { omitFields } from '@waydesk/domain';
import { previewImport, saveImport } from '../../src/imports/runImport.js';
import { readTestUpload } from '../imports/files.js';
import { listRecords } from '../support/client.js';
import { createRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

const CUSTOMERS = [
  {
    name: '=HYPERLINK("x")',
    address: 'Rivera 3020; "B"',
    phone: '+598 2622 0180',
    notes: '- Gate 4471\n- Dog',
    contacts: [
      { name: 'Ana Ruiz', role: '@office', phone: '099123456', email: 'info@example.com' },
      { name: 'Ana Ruiz', role: '', phone: '099 000 111', email: 'ana@example.com' },
      { name: 'Jon Mar', role: '', phone: null, email: 'info@example.com' },
    ],
    sites: [
      { name: 'Annex', address: 'Rivera 3020; "B"', lat: -34.9097, lng: -56.2072, accessNotes: "'=code" },
      { name: 'Depot', address: 'Garzón 415', lat: null, lng: null, accessNotes: '' },
    ],
  },
  {
    name: 'Jon Mar',
    address: 'Colonia 1',
    phone: '555;556',
    notes: 'N/A',
    contacts: [{ name: 'Jon Mar', role: '', phone: null, email: null }],
  },
  { name: 'Jon Mar', address: '', phone: null, notes: '', sites: [{ name: 'Home', address: 'Colonia 2' }] },
  { name: 'Jon Mar:Annex', address: 'Colonia 3\nFloor 2', phone: 'Mobile: 555-0100', notes: '' },
  { name: 'Total', address: '', phone: null, notes: '' },
];

async function createCustomers(client) {
  for (const { contacts = [], sites = [], ...fields } of CUSTOMERS) {
    const { id: customerId } = await createRecord(client, 'customers', fields);
    for (const contact of contacts) await createRecord(client, 'contacts', { ...contact, customerId });
    for (const site of sites) await createRecord(client, 'sites', { ...site, customerId });
  }
}

async function downloadCustomers(manager, language) {
  const browser = await openDashboard(server, manager, { language });
  return browser.get('/import/customers.csv');
}

/** One sorted line for each record, without what differs between desks. */
async function describeRecords(client) {
  const customers = await listRecords(client, 'customers');
  const records = [...customers, ...(await listRecords(client, 'contacts')), ...(await listRecords(client, 'sites'))];
  const describeRecord = (record) =>
    omitFields(record, ['id', 'deskId', 'customerId', 'createdAt', 'updatedAt', 'changedAt']);
  return records
    .map((record) => [record, ...customers.filter(({ id }) => id === record.customerId)].map(describeRecord))
    .map((line) => JSON.stringify(line))
    .sort();
}

it('keeps text that a spreadsheet would evaluate as text', async ({ manager }) => {
  const { id } = await createRecord(manager, 'customers', {
    name: '=1+1',
    address: '',
    phone: '099123456',
    notes: '@x',
  });

  const { text, headers } = await downloadCustomers(manager);

  expect(headers['content-disposition']).toMatch(/^attachment; filename=customers_.+\.csv$/);
  expect(text.split('\r\n')[1]).toBe(`"'=1+1",,"'099123456","'@x",,,,,,,,,${id}`);
});

describe.each(['en', 'es'])('the export in %s', (language) => {
  async function exportCustomers(manager) {
    await createCustomers(manager);
    return readTestUpload(Buffer.from((await downloadCustomers(manager, language)).text));
  }

  it('adds nothing to its own desk', async ({ desk, manager }) => {
    const { summary } = await previewImport(server, desk.id, await exportCustomers(manager));

    expect(summary).toMatchObject({ rowCount: 8, existingCount: 8, problemCount: 0 });
  });

  it('gives another desk the same records', async ({ manager }) => {
    const otherTeam = await createTeam(server);

    await saveImport(server, { deskId: otherTeam.desk.id }, await exportCustomers(manager));

    expect(await describeRecords(otherTeam.manager)).toEqual(await describeRecords(manager));
  });
});
