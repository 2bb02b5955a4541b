import { describe, expect, onTestFinished } from 'vitest';
import { previewImport, saveImport } from '../../src/imports/runImport.js';
import { listRecords } from '../support/client.js';
import { holdDeskLock } from '../support/deskLock.js';
import { createRecord, updateRecord } from '../support/factories.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildCsv, buildCustomerCsv, readTestUpload } from './files.js';

const server = setUpTestServer();
const it = createTeamTest(server);

const HEADER = 'Customer,Address,Phone,Contact,Email,Notes';
const FILE = buildCsv(
  HEADER,
  'O’Brien & Müller,Rivera 3020,2622 0180,Ana Ruiz,ana@example.com,Gate 4471',
  "o'brien muller,Garzón 415,2622 0199,,,Use the side door",
  'O’Brien & Müller,"RIVERA, 3020",,Jon Mar,,',
  'O’Brien & Müller,Rivera 3020,2622-0180,Ana Ruiz,,',
  ',Colonia 900,,,,',
  'Costa Hotel,Rambla 2200,5.98E+10,,,',
);

async function importFile(desk, file) {
  return saveImport(server, { deskId: desk.id }, await readTestUpload(file));
}

function listAllRecords(client) {
  return Promise.all(['customers', 'contacts', 'sites'].map((resource) => listRecords(client, resource)));
}

async function countAllRecords(client) {
  return (await listAllRecords(client)).map((records) => records.length);
}

it("gives each row's result", async ({ desk }) => {
  const { rows } = await importFile(desk, FILE);

  expect(rows).toMatchObject([
    { rowNumber: 2, status: 'new', addedResources: ['customers', 'contacts'], problems: [] },
    { rowNumber: 3, status: 'extended', addedResources: ['sites', 'contacts'], problems: [] },
    { rowNumber: 4, status: 'extended', addedResources: ['contacts'], problems: [] },
    { rowNumber: 5, status: 'repeated', addedResources: [], problems: [] },
    { rowNumber: 6, status: 'skipped', addedResources: [], problems: [{ code: 'nameMissing' }] },
    { rowNumber: 7, status: 'new', addedResources: ['customers'], problems: [{ code: 'phoneLostDigits' }] },
  ]);
});

it('saves customers, contacts and sites that a phone can list', async ({ desk, technician }) => {
  await importFile(desk, FILE);

  expect(await listAllRecords(technician)).toMatchObject([
    [
      { name: 'O’Brien & Müller', address: 'Rivera 3020', phone: '2622 0180', notes: 'Gate 4471' },
      { name: 'Costa Hotel', address: 'Rambla 2200', phone: null },
    ],
    [{ name: 'Ana Ruiz', email: 'ana@example.com' }, { name: 'Garzón 415', phone: '2622 0199' }, { name: 'Jon Mar' }],
    [{ name: 'Garzón 415', address: 'Garzón 415', accessNotes: 'Use the side door', lat: null }],
  ]);
});

it('previews the same report, and saves nothing', async ({ desk, technician }) => {
  const preview = await previewImport(server, desk.id, await readTestUpload(FILE));

  expect(await countAllRecords(technician)).toEqual([0, 0, 0]);
  expect(await importFile(desk, FILE)).toEqual(preview);
});

it('keeps customers of one name apart by their Customer ID', async ({ desk, technician }) => {
  await importFile(
    desk,
    buildCsv('Customer ID,Name,Address', '1,Jon Mar,Colonia 1', '2,Jon Mar,Rivera 2', '1,Jon Mar,Garzón 3'),
  );

  const [customers, , sites] = await listAllRecords(technician);
  expect(customers).toMatchObject([{ address: 'Colonia 1' }, { address: 'Rivera 2' }]);
  expect(sites).toMatchObject([{ address: 'Garzón 3', customerId: customers[0].id }]);
});

it('changes nothing in a customer that the desk has, and names what differs', async ({ desk, technician }) => {
  const customer = await createRecord(technician, 'customers', {
    name: 'Alder Legal',
    address: 'Colonia 1815',
    phone: '2400 0117',
  });

  const { rows } = await importFile(desk, buildCsv(HEADER, 'ALDER LEGAL,Colonia 1815,2400 9999,,,Closed on Mondays'));

  expect(rows).toMatchObject([{ status: 'existing', problems: [{ field: 'notes' }, { field: 'phone' }] }]);
  expect(await listAllRecords(technician)).toEqual([[customer], [], []]);
});

describe('a repeated import', () => {
  it('changes nothing', async ({ desk, technician }) => {
    await importFile(desk, FILE);
    const records = await listAllRecords(technician);

    const { summary } = await importFile(desk, FILE);

    expect(summary).toMatchObject({ newCount: 0, existingCount: 5, problemCount: 2 });
    expect(await listAllRecords(technician)).toEqual(records);
  });

  it('recognises records that have been edited since', async ({ desk, technician }) => {
    await importFile(desk, FILE);
    const [[customer], [contact], [site]] = await listAllRecords(technician);
    await updateRecord(technician, 'customers', customer.id, {
      name: 'OBM',
      address: 'Av. Rivera 3020',
      phone: '1234',
    });
    await updateRecord(technician, 'contacts', contact.id, { name: 'Ana R.', email: 'ar@example.com' });
    await updateRecord(technician, 'sites', site.id, { address: 'Av. Garzón 415', lat: null, lng: null });

    await importFile(desk, FILE);

    expect(await countAllRecords(technician)).toEqual([2, 3, 1]);
  });

  it('adds a customer that has been deleted since', async ({ desk, technician }) => {
    await importFile(desk, FILE);
    const [customer] = await listRecords(technician, 'customers');
    await technician.delete(`customers/${customer.id}`);

    await importFile(desk, FILE);

    expect(await countAllRecords(technician)).toEqual([2, 3, 1]);
  });

  it('adds a corrected phone as a contact', async ({ desk, technician }) => {
    await importFile(desk, buildCsv('Name,Phone', 'Costa Hotel,5.98E+10'));

    await importFile(desk, buildCsv('Name,Phone', 'Costa Hotel,+598 2900 0142'));

    expect(await listAllRecords(technician)).toMatchObject([[{ phone: null }], [{ phone: '+598 2900 0142' }], []]);
  });

  it('adds nothing twice when both run at once', async ({ desk, technician }) => {
    const lock = await holdDeskLock(server, desk.id);
    const imports = [importFile(desk, buildCustomerCsv(300)), importFile(desk, buildCustomerCsv(300))];
    await lock.waitForBlockedWrites(2);
    await lock.release();

    const [first, second] = await Promise.all(imports);

    expect(first.summary.newCount + second.summary.newCount).toBe(300);
    expect(await countAllRecords(technician)).toEqual([300, 300, 300]);
  });

  it('completes one that failed part of the way', async ({ desk, technician }) => {
    const dropConstraint = () => server.pool.query('ALTER TABLE sites DROP CONSTRAINT IF EXISTS failure');
    onTestFinished(dropConstraint);
    await server.pool.query("ALTER TABLE sites ADD CONSTRAINT failure CHECK (address <> '200 Dock Road') NOT VALID");
    await expect(importFile(desk, buildCustomerCsv(300))).rejects.toThrow('failure');
    await dropConstraint();

    const { summary } = await importFile(desk, buildCustomerCsv(300));

    expect(summary.existingCount).toBeGreaterThan(0);
    expect(await countAllRecords(technician)).toEqual([300, 300, 300]);
  });
});

it('finds a customer that a phone created while the import waited for the lock', async ({ desk, technician }) => {
  const lock = await holdDeskLock(server, desk.id);
  const creation = createRecord(technician, 'customers', { name: 'Alder Legal' });
  await lock.waitForBlockedWrites(1);
  const report = importFile(desk, buildCsv('Name', 'Alder Legal'));
  await lock.waitForBlockedWrites(2);

  await Promise.all([lock.release(), creation]);

  expect((await report).rows).toMatchObject([{ status: 'existing' }]);
});
