import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { IMPORT_KINDS } from '../../src/imports/kinds.js';
import { readUpload } from '../../src/imports/readUpload.js';
import { buildCsv, buildCustomerCsv, buildWorkbook, listCustomerRows, readEntries, readTestUpload } from './files.js';

const HEADER = ['Customer name', 'Address', 'Phone', 'Notes'];
const ROWS = [
  ['O’Brien & Müller', 'Rivera 3020, Pocitos', '2622 0180', 'Gate "B"\nParking costs 2 €'],
  ['Peña Hermanos', 'Colonia 900', '099 123 456', ''],
];
const EXPECTED_ENTRIES = [
  {
    name: 'O’Brien & Müller',
    locations: [{ address: 'Rivera 3020, Pocitos' }],
    phone: '2622 0180',
    notes: 'Gate "B"\nParking costs 2 €',
  },
  { name: 'Peña Hermanos', locations: [{ address: 'Colonia 900' }], phone: '099 123 456', notes: '' },
];

function saveCsv({ rows = [HEADER, ...ROWS], delimiter = ',', newline = '\n', encoding = 'utf8', addBOM = false }) {
  return iconv.encode(Papa.unparse(rows, { delimiter, newline }), encoding, { addBOM });
}

async function listRowProblems(bytes) {
  const { table } = await readTestUpload(bytes);
  return table.rows.map(({ number, problem }) => [number, problem]);
}

describe('a file', () => {
  it.each([
    ['that is clean', {}],
    ['with semicolons', { delimiter: ';' }],
    ['with tabs', { delimiter: '\t' }],
    ['with vertical bars', { delimiter: '|' }],
    ['with a byte order mark', { addBOM: true }],
    ['in Windows-1252', { encoding: 'windows-1252' }],
    ['in UTF-16LE', { encoding: 'utf16le', addBOM: true, delimiter: '\t' }],
    ['in UTF-16BE', { encoding: 'utf16be', addBOM: true }],
    ['with CRLF', { newline: '\r\n' }],
    ['with CR', { newline: '\r' }],
    ['with headers in upper case', { rows: [HEADER.map((header) => header.toUpperCase()), ...ROWS] }],
    ['with headers in snake case', { rows: [['customer_name', 'address', 'phone', 'notes'], ...ROWS] }],
    ['with Spanish headers', { rows: [['Cliente', 'Dirección', 'Teléfono', 'Observaciones'], ...ROWS] }],
    ['with title rows', { rows: [['Northside, IT'], ['Customer'], [], HEADER, ...ROWS], delimiter: ';' }],
    ['with a separator line', { rows: [['sep=', ''], HEADER, ...ROWS], delimiter: ';' }],
    ['with empty rows', { rows: [[], HEADER, ['', '', '', ''], ROWS[0], [' '], ROWS[1], [], []] }],
    ['with empty columns', { rows: [HEADER, ...ROWS].map((cells) => ['', ...cells, '']) }],
    ['with a repeated header', { rows: [HEADER, ROWS[0], HEADER, ROWS[1]] }],
    ['with a footer', { rows: [HEADER, ...ROWS, ['Total', '2'], ['Monday, January 11, 2027 09:15 AM']] }],
    ['with a space after each separator', { delimiter: ', ' }],
    ['in a code fence', { rows: [['```csv'], HEADER, ...ROWS, ['```']] }],
    ['with padded cells', { rows: [HEADER, ...ROWS].map((cells) => cells.map((cell) => ` ${cell}\u00a0`)) }],
    ['with decomposed accents', { rows: [HEADER, ...ROWS].map((cells) => cells.map((cell) => cell.normalize('NFD'))) }],
  ])('%s gives the same entries', async (description, format) => {
    expect(await readEntries(saveCsv(format))).toMatchObject(EXPECTED_ENTRIES);
  });

  it('is read from the sheet of a workbook that has the headers', async () => {
    const workbook = buildWorkbook({ Cover: [['Report'], ['2027']], List: [['Customers'], [], HEADER, ...ROWS] });

    expect(await readEntries(workbook)).toMatchObject(EXPECTED_ENTRIES);
    expect((await readTestUpload(workbook)).table.sheetName).toBe('List');
  });

  it('in Windows-1252 is recognised by an accent after its first 200 KB', async () => {
    const rows = [HEADER, ...Array(100).fill(['Alder', '', '', 'Gate 4471. '.repeat(300)]), ...ROWS];

    expect((await readEntries(saveCsv({ rows, encoding: 'windows-1252' }))).slice(-2)).toMatchObject(EXPECTED_ENTRIES);
  });

  it('keeps its first row if that holds data', async () => {
    const { table } = await readTestUpload(buildCsv('Alder Legal,2400 0117', 'Costa Hotel,2900 0142'));

    expect(table).toMatchObject({ headers: ['', ''], rows: [{ number: 1 }, { number: 2 }] });
  });

  it('keeps a last customer whose name starts with "Total"', async () => {
    expect(await readEntries(buildCsv('Name', 'Total Security'))).toMatchObject([{ name: 'Total Security' }]);
  });
});

describe('a row', () => {
  it('has the number that a spreadsheet shows', async () => {
    const file = buildCsv('Title', '', 'Name,Notes', 'Alder,"two', 'lines"', '', 'Costa,');

    expect(await listRowProblems(file)).toEqual([
      [4, undefined],
      [6, undefined],
    ]);
  });

  it('with an unmatched quote does not absorb the rows after it', async () => {
    const file = buildCsv(
      'Name,Address',
      '"Alder,Colonia 1',
      'Costa,"Rambla 2, Pocitos"',
      'Kiln,"Rivera',
      'Peña,Garzón',
    );

    expect(await listRowProblems(file)).toEqual([
      [2, 'unmatchedQuote'],
      [3, undefined],
      [4, 'unmatchedQuote'],
      [5, undefined],
    ]);
  });

  it('with more cells than headers has a problem', async () => {
    const file = buildCsv('Name,Phone', 'Alder, Inc.,2400 0117', 'Costa,2900 0142,');

    expect(await listRowProblems(file)).toEqual([
      [2, 'extraCells'],
      [3, undefined],
    ]);
  });
});

describe('the reader thread', () => {
  it('accepts 20,000 rows', async () => {
    const { table } = await readUpload(buildCustomerCsv(20_000), IMPORT_KINDS.customers);

    expect(table.rows).toHaveLength(20_000);
  });

  it.each([
    ['an empty file', 'noRows', () => Buffer.alloc(0)],
    ['a header alone', 'noRows', () => buildCsv('Name,Phone')],
    ['20,001 rows of CSV', 'tooManyRows', () => buildCustomerCsv(20_001)],
    [
      '20,001 rows of XLSX',
      'tooManyRows',
      () => buildWorkbook({ A: listCustomerRows(20_001).map(([name]) => [name]) }),
    ],
    ['501 columns', 'tooManyColumns', () => buildCsv(`Name${',Tag'.repeat(500)}`, 'Alder')],
    ['a workbook that unpacks to 51 MB', 'unpackedTooLarge', () => buildWorkbook({ A: ' '.repeat(51 * 2 ** 20) })],
    ['a legacy workbook', 'legacyWorkbook', () => Buffer.from('d0cf11e0a1b11ae100000000', 'hex')],
    ['an HTML table', 'unreadable', () => buildCsv('<html>', '<table><tr><td>Name</td></tr></table>')],
    ['a truncated workbook', 'unreadable', () => buildWorkbook({ A: [HEADER, ...ROWS] }).subarray(0, 200)],
    [
      'an image',
      'unreadable',
      () => Buffer.from('89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c489', 'hex'),
    ],
    [
      'a workbook with a value in its very last cell',
      'tooComplex',
      () => buildWorkbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    ],
  ])('refuses %s with %s', async (description, code, buildFile) => {
    await expect(readUpload(buildFile(), IMPORT_KINDS.customers)).rejects.toMatchObject({ code });
  });
});
