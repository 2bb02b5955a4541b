import { expect } from 'vitest';
import { IMPORT_KINDS } from '../../src/imports/kinds.js';
import { saveImport } from '../../src/imports/runImport.js';
import { listRecords } from '../support/client.js';
import { createTeamTest } from '../support/teamTest.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildCsv, buildWorkbook, readEntries, readTestUpload } from './files.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function readPrices(...texts) {
  const file = buildCsv('Description;Price', ...texts.map((text) => `Cable;${text}`));
  const entries = await readEntries(file, IMPORT_KINDS.prices);
  return entries.map(({ unitPrice, errors }) => errors[0]?.code ?? unitPrice);
}

async function importPrices(desk, ...lines) {
  const upload = await readTestUpload(buildCsv('Description,Price', ...lines), IMPORT_KINDS.prices);
  return saveImport(server, { deskId: desk.id }, upload);
}

it.each([
  ['12.50', '12.5'],
  ['12,50 €', '12.5'],
  ['$1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['0', '0'],
  ['', 'priceMissing'],
  ['on request', 'priceInvalid'],
  ['-3', 'priceNegative'],
  ['0.12345', 'priceTooPrecise'],
  ['1000000000', 'priceTooLarge'],
  ['1,250', 'priceAmbiguous'],
])('reads the price %j as %s', async (text, expectedResult) => {
  expect(await readPrices(text)).toEqual([expectedResult]);
});

it.each([
  ['9.99', '1250'],
  ['9,99', '1.25'],
])('beside the price %s reads "1,250" as %s', async (otherText, expectedPrice) => {
  expect(await readPrices(otherText, '1,250')).toEqual(['9.99', expectedPrice]);
});

it("reads a workbook's numbers without ambiguity, to four decimals", async () => {
  const workbook = buildWorkbook({
    A: [
      ['Artículo', 'Precio'],
      ['Cable', 1.125],
      ['Plug', 10 / 3],
    ],
  });

  expect(await readEntries(workbook, IMPORT_KINDS.prices)).toMatchObject([
    { unitPrice: '1.125' },
    { unitPrice: '3.3333' },
  ]);
});

it('prefers the selling price to the cost', () => {
  const fields = IMPORT_KINDS.prices.recognizeColumns(['SKU', 'Name', 'Description', 'Cost', 'Sales Price']);

  expect(fields).toEqual([null, 'description', null, null, 'unitPrice']);
});

it('saves items that differ only in punctuation', async ({ desk, technician }) => {
  await importPrices(desk, 'Cable 1.5 m,4', 'Cable 15 m,19.90');

  expect(await listRecords(technician, 'price-items')).toMatchObject([
    { description: 'Cable 1.5 m', unitPrice: '4' },
    { description: 'Cable 15 m', unitPrice: '19.9' },
  ]);
});

it("keeps an item's price, and reports that the file has another", async ({ desk, technician }) => {
  await importPrices(desk, 'Cable,4');

  const { rows } = await importPrices(desk, 'CABLE,5');

  expect(rows).toMatchObject([{ status: 'existing', problems: [{ code: 'notOverwritten', field: 'unitPrice' }] }]);
  expect(await listRecords(technician, 'price-items')).toMatchObject([{ description: 'Cable', unitPrice: '4' }]);
});
