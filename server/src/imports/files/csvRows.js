import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ImportError } from '../importError.js';
import { IMPORT_LIMITS } from '../limits.js';

export const DELIMITERS = [',', ';', '\t', '|'];

const ENCODINGS = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];

/** @returns {string} with line feeds as its only line ends */
export function decodeText(bytes) {
  // By default only the first 200 KB are examined, which misreads a list whose first accent comes later.
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: IMPORT_LIMITS.fileBytes });
  if (!encoding) throw new ImportError('unreadable');
  return iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

/**
 * Lists the rows that are not blank, numbered as a spreadsheet numbers them.
 * @returns {import('./table.js').Row[]} at most `maxRowCount`
 */
export function listCsvRows(text, delimiter, maxRowCount) {
  const rows = parseRows(text, delimiter, maxRowCount);
  // Papa reads a quote as text if a space precedes it, as in: Alder, "1 Elm St, Trenton"
  const hasSpacedQuotes = rows.some(({ cells }) => cells.some((cell) => cell.startsWith(' "')));
  return hasSpacedQuotes ? parseRows(text.replaceAll(`${delimiter} "`, `${delimiter}"`), delimiter, maxRowCount) : rows;
}

function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let number = 0;

  function addRow(cells, problem) {
    number += 1;
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells, problem });
  }

  let remainingText = text;
  while (remainingText !== '' && rows.length < maxRowCount) {
    const input = remainingText;
    let rowOffset = 0;
    remainingText = '';
    Papa.parse(input, {
      delimiter,
      newline: '\n',
      step({ data, errors, meta }, parser) {
        if (errors.length > 0) {
          // An unmatched quote makes one cell of the rows after it, so parsing restarts on the next line.
          const [line] = input.slice(rowOffset).split('\n', 1);
          addRow(line.split(delimiter), 'unmatchedQuote');
          remainingText = input.slice(rowOffset + line.length + 1);
        } else {
          addRow(data);
        }
        rowOffset = meta.cursor;
        if (errors.length > 0 || rows.length === maxRowCount) parser.abort();
      },
    });
  }
  return rows;
}
