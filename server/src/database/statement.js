import { createHash } from 'node:crypto';

/**
 * A named statement, which each connection parses and plans once.
 * @returns {(values: unknown[]) => object} builds the argument of `client.query`
 */
export function prepareStatement(text) {
  const name = createHash('sha256').update(text).digest('base64url');
  return (values) => ({ name, text, values });
}

/** @returns {string} SQL that formats a timestamptz `expression` as ISO UTC with milliseconds */
export function formatInstant(expression) {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
