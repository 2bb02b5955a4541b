import { formatInstant } from '../database/statement.js';

/**
 * How a record's field maps to SQL.
 * @typedef {object} FieldType
 * @property {(column: string) => string} [select] SQL for its JSON value; by default the column itself
 * @property {(value: unknown) => unknown} [serialize] converts a value other than null to a query parameter
 * @property {(column: string) => string} [measure] SQL for its size in bytes, where that can be large
 * @property {boolean} [isReadOnly] PostgreSQL computes it
 */

/** Ids, numbers, booleans, dates, enums and short arrays. */
export const PLAIN = {};

export const TEXT = { measure: (column) => `coalesce(octet_length(${column}), 0)` };

export const TEXT_ARRAY = { measure: (column) => `octet_length(${column}::text)` };

export const INSTANT = { select: formatInstant, serialize: (value) => new Date(value).toISOString() };

export const DECIMAL = { select: (column) => `${column}::text` };

export const JSON_DOCUMENT = { serialize: JSON.stringify, measure: (column) => `octet_length(${column}::text)` };

export function createComputedType(expression) {
  return { select: () => expression, isReadOnly: true };
}
