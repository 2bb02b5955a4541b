import { findTextProblem, getFieldRules, getNameKey } from '@waydesk/domain';

/**
 * What is wrong with a row. `code` names its text under `problems`, and the other properties fill that text.
 * @typedef {{ code: string, field?: string, value?: string, max?: number }} Problem
 */

const TRUE_KEYS = ['true', 'yes', 'y', 'x', '1', 'si', 'verdadero'];
// What spreadsheets, databases and people write in place of a value.
const PLACEHOLDER = /^(?:-+|[–—]|n\/[ad]|null|#(?:n\/[ad]|ref!|value!|name\?|div\/0!))$/i;

/** @returns {(field: string) => { value: string|number, index: number }[]} lists the row's filled cells of a field */
export function createCellReader({ cells }, fields) {
  const cellsByField = new Map();
  for (const [index, value] of cells.entries()) {
    if (!fields[index] || value === '' || PLACEHOLDER.test(value)) continue;
    cellsByField.set(fields[index], [...(cellsByField.get(fields[index]) ?? []), { value, index }]);
  }
  return (field) => cellsByField.get(field) ?? [];
}

export function joinCells(cells, separator) {
  return [...new Set(cells.map(({ value }) => String(value)))].join(separator);
}

/** The first cell's text, on one line. */
export function getFirstLine(cells) {
  return convertToLine(cells[0]?.value ?? '');
}

export function convertToLine(value) {
  return String(value).replace(/\s+/g, ' ').trim();
}

export function isChecked(cells) {
  return TRUE_KEYS.includes(getNameKey(getFirstLine(cells)));
}

/**
 * @param {Record<string, string>} columnFields for each field of `record` to check, the name that the preview gives it
 * @returns {Problem[]}
 */
export function listLengthProblems(resource, record, columnFields) {
  const rules = getFieldRules(resource);
  return Object.entries(columnFields)
    .filter(([field]) => findTextProblem(record[field] ?? '', rules[field]) === 'maxLength')
    .map(([field, columnField]) => ({ code: 'tooLong', field: columnField, max: rules[field].max }));
}
