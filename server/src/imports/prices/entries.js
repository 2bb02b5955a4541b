import { LIMITS, readTypedDecimal } from '@waydesk/domain';
import { convertToLine, createCellReader, isChecked, joinCells, listLengthProblems } from '../cellValues.js';

const MAX_PRICE_LENGTH = 50;
const PRICE_PROBLEM_CODES = {
  number: 'priceInvalid',
  ambiguousNumber: 'priceAmbiguous',
  min: 'priceNegative',
  max: 'priceTooLarge',
  maxDecimals: 'priceTooPrecise',
};

/** @returns {(row: import('../files/table.js').Row) => { description: string, unitPrice?: string }} with its problems */
export function createPriceEntryReader({ rows }, fields) {
  const priceIndex = fields.indexOf('unitPrice');
  const decimalSeparator = findDecimalSeparator(rows.map(({ cells }) => cells[priceIndex]));

  return (row) => {
    const listCells = createCellReader(row, fields);
    const description = convertToLine(joinCells(listCells('description'), ' - '));
    const { unitPrice, problem } = readPrice(listCells('unitPrice')[0]?.value, decimalSeparator);
    const errors = [
      isChecked(listCells('archived')) && { code: 'archived' },
      description === '' && { code: 'descriptionMissing' },
      ...listLengthProblems('price-items', { description }, { description: 'description' }),
      problem,
    ];
    return { description, unitPrice, errors: errors.filter(Boolean).slice(0, 1), warnings: [] };
  };
}

/** The separator that all unambiguous prices agree on, which then decides whether "1,250" is 1250 or 1.25. */
function findDecimalSeparator(cells) {
  const separators = new Set(
    cells
      .filter((cell) => typeof cell === 'string' && cell.length <= MAX_PRICE_LENGTH)
      .map((cell) => /([.,])(?:\d\d?|\d{4})\D*$/.exec(cell)?.[1])
      .filter(Boolean),
  );
  return separators.size === 1 ? [...separators][0] : null;
}

function readPrice(cell, decimalSeparator) {
  if (cell === undefined) return { problem: { code: 'priceMissing' } };
  const value = String(cell);
  if (value.length > MAX_PRICE_LENGTH) return { problem: { code: 'priceInvalid', value } };

  // A workbook's number is unambiguous, but a formula can give it more decimals than its cell shows.
  const text = typeof cell === 'number' ? cell.toFixed(LIMITS.unitPrice.decimals) : cell;
  const { decimal, problem, values } = readTypedDecimal(text, LIMITS.unitPrice, decimalSeparator);
  if (problem === 'ambiguousNumber' && decimalSeparator) return readPrice(values.whole, decimalSeparator);
  return problem ? { problem: { code: PRICE_PROBLEM_CODES[problem], value } } : { unitPrice: decimal };
}
