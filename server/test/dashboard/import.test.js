import { describe, expect } from 'vitest';
import { insertImport } from '../../src/imports/sql.js';
import { pruneExpiredRows } from '../../src/maintenance/pruning.js';
import { buildCsv, buildCustomerCsv, buildWorkbook, readTestUpload } from '../imports/files.js';
import { listRecords } from '../support/client.js';
import { createTeamTest } from '../support/teamTest.js';
import { createTeam, setUpTestServer, startLimitedInstance } from '../support/testServer.js';
import { openDashboard } from './browser.js';

const server = setUpTestServer();
const it = createTeamTest(server);

const FILE = buildCsv('Name,Phone,Tags', 'Alder <b>Legal</b>,2400 0117,vip', ',2900 0142,');

async function uploadFile(manager, file = FILE, { path = '/import', language } = {}) {
  const browser = await openDashboard(server, manager, { language });
  const preview = await browser.upload(path, { file, fileName: 'año.csv' });
  return { browser, preview, submit: (fields) => browser.post(preview.path, { action: 'import', ...fields }) };
}

async function countStoredImports(desk) {
  return (await server.pool.query('SELECT FROM imports WHERE desk_id = $1', [desk.id])).rowCount;
}

describe('the preview', () => {
  it('lists the rows to check first, and saves nothing', async ({ manager }) => {
    const { preview } = await uploadFile(manager);

    expect(preview.pageText).toContain('año.csv · 2 rows · nothing is saved yet');
    expect(preview.pageText).toContain('3 No name 2900 0142 Skipped Needs a name. 2 Alder <b>Legal</b> 2400 0117 New');
    expect(await listRecords(manager, 'customers')).toEqual([]);
  });

  it('shows every row, 100 on a page', async ({ manager }) => {
    const { browser, preview } = await uploadFile(manager, buildCustomerCsv(101));

    const secondPage = await browser.get(`${preview.path}?page=2`);

    expect(preview.pageText).not.toContain('Müller Bakery 100');
    expect(secondPage.pageText).toContain('102 Müller Bakery 100');
  });

  it('is shown in Spanish', async ({ manager }) => {
    const { preview } = await uploadFile(manager, FILE, { language: 'es' });

    expect(preview.pageText).toContain('Omitida Falta el nombre.');
  });

  it('asks for the name column if none is recognised', async ({ manager }) => {
    const { preview } = await uploadFile(manager, buildCsv('Kunde,Ort', 'Alder,Bonn'));

    expect(preview.pageText).toContain('Choose the column that holds “Customer name”');
  });

  it('is shown again, instead of importing, after a column has changed', async ({ manager }) => {
    const { submit } = await uploadFile(manager);

    const response = await submit({ column3: 'notes' });

    expect(response.pageText).toContain('The preview now uses your columns.');
    expect(await listRecords(manager, 'customers')).toEqual([]);
  });
});

describe('confirming', () => {
  it('saves the rows with the corrected columns', async ({ manager, technician }) => {
    const { submit } = await uploadFile(manager);
    await submit({ action: '', column2: 'ignored', column3: 'notes' });

    const result = await submit();

    expect(result.pageText).toMatch(/Import finished.* 1 new customer .*Needs a name/);
    expect(await listRecords(technician, 'customers')).toMatchObject([{ phone: null, notes: 'vip' }]);
  });

  it('twice shows the first result', async ({ manager }) => {
    const { submit } = await uploadFile(manager);

    const results = await Promise.all([submit(), submit()]);

    for (const { pageText } of results) expect(pageText).toContain('1 new customer');
  });

  it('works on another instance', async ({ manager }) => {
    const { preview } = await uploadFile(manager);
    const browser = await openDashboard({ ...server, ...(await startLimitedInstance(server, {})) }, manager);

    await browser.post(preview.path, { action: 'import' });

    expect(await listRecords(manager, 'customers')).toHaveLength(1);
  });

  it('saves a price list from a workbook', async ({ manager }) => {
    const workbook = buildWorkbook({
      A: [
        ['Item', 'Price'],
        ['Patch cable', 4.5],
      ],
    });
    const { preview, submit } = await uploadFile(manager, workbook, { path: '/import/prices' });

    await submit();

    expect(preview.pageText).toContain('Patch cable $4.50 New');
    expect(await listRecords(manager, 'price-items')).toMatchObject([{ description: 'Patch cable', unitPrice: '4.5' }]);
  });
});

describe('a stored upload', () => {
  it("is not found by another desk's manager", async ({ manager }) => {
    const { preview } = await uploadFile(manager);
    const browser = await openDashboard(server, (await createTeam(server)).manager);

    const responses = [
      await browser.get(preview.path),
      await browser.post(preview.path, { action: 'import' }),
      await browser.post(`${preview.path}/cancel`),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('is deleted by Cancel', async ({ desk, manager }) => {
    const { browser, preview } = await uploadFile(manager);

    await browser.post(`${preview.path}/cancel`);

    expect(await countStoredImports(desk)).toBe(0);
  });

  it('is pruned after a day', async ({ desk, manager }) => {
    await uploadFile(manager);
    server.clock.advance({ days: 1 });

    await pruneExpiredRows(server);

    expect(await countStoredImports(desk)).toBe(0);
  });

  it('is deleted by the tenth upload after it', async ({ desk, manager }) => {
    const { browser, preview } = await uploadFile(manager);
    const upload = { ...(await readTestUpload(FILE)), fileName: 'later.csv' };
    for (let count = 0; count < 10; count += 1) await insertImport(server, desk.id, upload);

    expect((await browser.get(preview.path)).pageText).toContain('That import is no longer available.');
  });
});

it.for([
  ['This file is larger than 10 MB.', Buffer.alloc(10 * 2 ** 20 + 1)],
  ['This file has more than 20,000 rows.', buildCustomerCsv(20_001)],
  ['This is an old .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('answers 422 with "%s"', async ([expectedMessage, file], { manager }) => {
  const { preview } = await uploadFile(manager, file);

  expect(preview).toMatchObject({ status: 422, pageText: expect.stringContaining(expectedMessage) });
});
