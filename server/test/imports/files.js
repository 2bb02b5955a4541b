import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';
import { readTable } from '../../src/imports/files/table.js';
import { IMPORT_KINDS } from '../../src/imports/kinds.js';

const RELATIONSHIP_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function buildCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

/** A customer, a contact and a site in each row. */
export function listCustomerRows(rowCount) {
  return [
    ['Customer', 'Address', 'Phone', 'Contact', 'Email', 'Site address'],
    ...Array.from({ length: rowCount }, (_, index) => [
      `Müller Bakery ${index}`,
      `${index} Main Street`,
      `555 ${100000 + index}`,
      'Ana Ruiz',
      `ana${index}@example.com`,
      `${index} Dock Road`,
    ]),
  ];
}

export function buildCustomerCsv(rowCount) {
  return Buffer.from(listCustomerRows(rowCount).join('\n'));
}

/** @param {Record<string, (string|number)[][]|string>} sheetsByName the rows of each sheet, or their XML */
export function buildWorkbook(sheetsByName) {
  const sheets = Object.entries(sheetsByName).map(([name, rows], index) => ({ name, rows, id: index + 1 }));
  const sheetTags = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationshipTags = sheets.map(
    ({ id }) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const entries = [
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIP_URL}"><sheets>${sheetTags.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipTags.join('')}</Relationships>`],
    ...sheets.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, buildSheetXml(rows)]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 }));
}

/** Reads a file in this thread. */
export async function readTestUpload(bytes, kind = IMPORT_KINDS.customers) {
  const table = await readTable(bytes, kind);
  return { kind, table, fields: kind.recognizeColumns(table.headers) };
}

export async function readEntries(bytes, kind = IMPORT_KINDS.customers) {
  const { table, fields } = await readTestUpload(bytes, kind);
  return table.rows.map(kind.createEntryReader(table, fields));
}

function buildSheetXml(rows) {
  const rowsXml = typeof rows === 'string' ? rows : rows.map(buildRowXml).join('');
  return `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
}

function buildRowXml(cells, rowIndex) {
  const cellTags = cells.map((value, columnIndex) => {
    const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    return typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
}
