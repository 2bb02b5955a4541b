import { ImportError } from '../importError.js';

export const HEADER_SEARCH_ROW_COUNT = 30;

const DATA_CELL = /@|\d{3}|\d[.,]\d/;
const TOTAL_CELL = /^(?:grand |sub)?total(?:s|es| general)?(?::.*| \d+(?: \p{L}+)?)?$/iu;
const TIMESTAMP_CELL = /\d{4}.{0,30}\b\d\d?:\d\d/;
// A report's last line, or the fence that ends a table copied from a chat.
const CLOSING_CELL = /^(?:exported|generated|printed|exportado|generado|impreso)\b.*\d|^```$/i;

/**
 * Finds the row with the most known headers, in any of the ways to read a file: its sheets, or its possible delimiters.
 * @param {{ rows: import('./table.js').Row[] }[]} candidates
 * @returns {object} that candidate with its `header` row, which is blank in a file that starts with data
 */
export function findBestHeader(candidates, kind) {
  const [best] = candidates
    .flatMap((candidate) =>
      candidate.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({ candidate, row, ...rateRow(row, kind) })),
    )
    .sort((first, second) => second.fieldCount - first.fieldCount || second.cellCount - first.cellCount);
  if (!best) throw new ImportError('noRows');
  if (best.fieldCount > 0) return { ...best.candidate, header: best.row };

  const { rows } = best.candidate;
  const firstRow = rows.find((row) => listFilledCells(row).length > best.cellCount / 2);
  const blankHeader = { number: firstRow.number - 1, cells: best.row.cells.map(() => '') };
  return { ...best.candidate, header: hasDataCell(firstRow) ? blankHeader : firstRow };
}

/** The rows below `header`, without its repetitions and without a report's footer. */
export function listDataRows(rows, header) {
  const dataRows = rows.filter(
    ({ number, cells }) => number > header.number && !header.cells.every((cell, index) => cell === cells[index]),
  );
  return dataRows.slice(0, dataRows.findLastIndex((row) => !isFooter(row)) + 1);
}

function rateRow(row, kind) {
  const cells = listFilledCells(row);
  const fieldCount = new Set(kind.recognizeColumns(cells).filter(Boolean)).size;
  // A single match among data is a value such as the role "Contact".
  return { fieldCount: fieldCount === 1 && hasDataCell(row) ? 0 : fieldCount, cellCount: cells.length };
}

function hasDataCell(row) {
  return listFilledCells(row).some((cell) => DATA_CELL.test(cell));
}

function isFooter(row) {
  const [firstCell = '', ...otherCells] = listFilledCells(row);
  if (TOTAL_CELL.test(firstCell)) return otherCells.every((cell) => !/\p{L}/u.test(cell));
  return otherCells.length === 0 && (TIMESTAMP_CELL.test(firstCell) || CLOSING_CELL.test(firstCell));
}

function listFilledCells({ cells }) {
  return cells.map((cell) => String(cell).trim()).filter(Boolean);
}
