import { removeControlCharacters, unescapeCsvCell } from '@waydesk/domain';
import { ImportError } from '../importError.js';
import { IMPORT_LIMITS } from '../limits.js';
import { decodeText, DELIMITERS, listCsvRows } from './csvRows.js';
import { findBestHeader, HEADER_SEARCH_ROW_COUNT, listDataRows } from './headerRow.js';
import { isWorkbook, listWorkbookSheets } from './workbookSheets.js';

/**
 * @typedef {object} Row
 * @property {number} number as a spreadsheet shows it
 * @property {(string|number)[]} cells only a workbook has numbers
 * @property {'unmatchedQuote'|'extraCells'} [problem] why the cells cannot be trusted
 *
 * @typedef {object} Table
 * @property {string[]} headers one for each column; empty where it has none
 * @property {Row[]} rows
 * @property {string} [sheetName] if the workbook has other sheets with content
 */

// Some products export an HTML or XML document under the extension .xls.
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html|table)/i;
// Leaves room for titles, footers and a header that is repeated on every printed page.
const MAX_PARSED_ROW_COUNT = IMPORT_LIMITS.rowCount * 2;

/**
 * Reads a CSV or XLSX file. This can take seconds of CPU time, so `readUpload` runs it in a thread.
 * @param {Buffer} bytes
 * @param {import('../kinds.js').ImportKind} kind
 * @returns {Promise<Table>}
 */
export async function readTable(bytes, kind) {
  const { rows, header, sheetName } = isWorkbook(bytes) ? await readBestSheet(bytes, kind) : readCsv(bytes, kind);
  const dataRows = listDataRows(rows, header);
  if (rows.length >= MAX_PARSED_ROW_COUNT || dataRows.length > IMPORT_LIMITS.rowCount) {
    throw new ImportError('tooManyRows', { max: IMPORT_LIMITS.rowCount });
  }
  if (dataRows.length === 0) throw new ImportError('noRows');

  const headers = header.cells.slice(0, countColumns(dataRows, header)).map((cell) => String(cleanCell(cell)));
  if (headers.length > IMPORT_LIMITS.columnCount) {
    throw new ImportError('tooManyColumns', { max: IMPORT_LIMITS.columnCount });
  }
  return { headers, rows: dataRows.map((row) => cleanRow(row, headers.length)), sheetName };
}

async function readBestSheet(bytes, kind) {
  const sheets = (await listWorkbookSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const { rows, header, sheetName } = findBestHeader(sheets, kind);
  return { rows, header, sheetName: sheets.length > 1 ? sheetName : undefined };
}

/** Papa's own choice of a delimiter is misled by title rows, and by commas in the cells of a file with semicolons. */
function readCsv(bytes, kind) {
  const text = decodeText(bytes);
  if (MARKUP_START.test(text)) throw new ImportError('unreadable');
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: listCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT),
  }));
  const { delimiter, header } = findBestHeader(candidates, kind);
  return { header, rows: listCsvRows(text, delimiter, MAX_PARSED_ROW_COUNT) };
}

/** Without the blank columns at the end. */
function countColumns(rows, header) {
  return 1 + Math.max(...[header, ...rows].map(({ cells }) => cells.findLastIndex((cell) => cell !== '')));
}

function cleanRow({ number, cells, problem }, columnCount) {
  // A separator that was typed inside a cell has shifted the cells after it.
  const hasExtraCells = cells.slice(columnCount).some((cell) => cleanCell(cell) !== '');
  return {
    number,
    cells: cells.slice(0, columnCount).map(cleanCell),
    problem: problem ?? (hasExtraCells ? 'extraCells' : undefined),
  };
}

function cleanCell(cell) {
  if (typeof cell === 'number' || cell === '') return cell;
  const text = removeControlCharacters(cell.trim().slice(0, IMPORT_LIMITS.cellLength));
  // Some products write ="07601" to keep a leading zero.
  return unescapeCsvCell(text.replace(/^="([^"]*)"$/, '$1'))
    .normalize('NFC')
    .trim();
}
