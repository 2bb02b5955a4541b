import { isEmailAddress } from './emailAddress.js';
import { RESOURCE_DEFINITIONS } from './resources.js';
import { RuleError } from './ruleError.js';

/**
 * @typedef {{ type: 'text'|'decimal'|'number', min?: number, max: number, decimals?: number, unit?: string,
 *   isEmail?: boolean }} FieldRule `text` and `decimal` fields are strings
 */

// With the u flag, the surrogate range matches only an unpaired half.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/gu;
const LINE_BREAKS = /\r\n?|[\v\f\u0085]/g;
const DECIMAL_PATTERN = /^\d+(?:\.(\d+))?$/;

/** @returns {Record<string, FieldRule>} */
export function getFieldRules(resource) {
  return RESOURCE_DEFINITIONS[resource].fieldRules ?? {};
}

/** Counts code points, as PostgreSQL and JSON Schema do. `length` counts an emoji twice. */
export function countCharacters(text) {
  return [...text].length;
}

/** Removes what a paste can bring along and nobody can see: control characters and halves of surrogate pairs. */
export function removeControlCharacters(text) {
  return text.replace(LINE_BREAKS, '\n').replace(CONTROL_CHARACTERS, '');
}

/** @returns {'required'|'minLength'|'maxLength'|'nulCharacter'|null} */
export function findTextProblem(text, { min = 0, max }) {
  if (hasNulCharacter(text)) return 'nulCharacter';
  if (min > 0 && text.trim() === '') return 'required';
  const characterCount = countCharacters(text);
  if (characterCount < min) return 'minLength';
  return characterCount > max ? 'maxLength' : null;
}

/** PostgreSQL cannot store U+0000 in text. */
export function hasNulCharacter(text) {
  return text.includes('\0');
}

/**
 * @returns {'min'|'max'|'number'|'maxDecimals'|null} `decimal` is a string such as "12.5"; "-0" is below any minimum
 */
export function findDecimalProblem(decimal, { min = 0, max = Infinity, decimals = 0 }) {
  if (decimal.startsWith('-')) return 'min';
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) return 'number';
  if ((match[1] ?? '').length > decimals) return 'maxDecimals';
  return findRangeProblem(Number(decimal), { min, max });
}

/** @returns {{ field: string, message: string }[]} one entry for each of `values` that breaks its rule */
export function listFieldErrors(resource, values) {
  return Object.entries(getFieldRules(resource)).flatMap(([field, rule]) => {
    const value = values[field] ?? null;
    const problem = value === null ? null : findProblem(value, rule);
    return problem ? [{ field, message: describeProblem(problem, rule) }] : [];
  });
}

export function assertValidFields(resource, values) {
  const errors = listFieldErrors(resource, values);
  if (errors.length > 0) {
    throw new RuleError('validation_failed', `${errors[0].field} ${errors[0].message}`, { errors });
  }
}

function findProblem(value, rule) {
  if (rule.isEmail && value !== '' && !isEmailAddress(value)) return 'email';
  if (rule.type === 'text') return findTextProblem(value, rule);
  return rule.type === 'decimal' ? findDecimalProblem(value, rule) : findRangeProblem(value, rule);
}

function describeProblem(problem, { min = 0, max }) {
  if (problem === 'email') return 'must be one email address with a top-level domain';
  return `breaks the rule ${problem} (min ${min}, max ${max})`;
}

function findRangeProblem(number, { min, max }) {
  if (number < min) return 'min';
  return number > max ? 'max' : null;
}
