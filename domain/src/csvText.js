import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
// What a spreadsheet would not keep as text: a formula, digits with a leading zero, and digits that it would round.
// Leading apostrophes are included so that `unescapeCsvCell` can tell a typed one from the escape.
const ESCAPED_CELL = /^'*(?:\s*[=+\-@]|[\t\r]|0\d+$|\d{12,}$)/;

/**
 * Returns a file for spreadsheets. A string that they would evaluate or convert gets a leading apostrophe.
 * @param {{ fields: string[], data: unknown[][] }} table
 * @param {'.'|','} decimalSeparator where it is a comma, Excel splits columns at semicolons
 */
export function formatCsv(table, decimalSeparator) {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: ESCAPED_CELL });
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeCsvCell(cell) {
  return cell.startsWith("'") && ESCAPED_CELL.test(cell) ? cell.slice(1) : cell;
}
