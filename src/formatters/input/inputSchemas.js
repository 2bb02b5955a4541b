import { mixed, string } from 'yup';
import {
  findTextProblem,
  parseDecimal,
  parseEmailAddress,
  readTypedDecimal,
  removeControlCharacters,
  removeUnit,
} from '@waydesk/domain';

const EMAIL_MESSAGE_KEYS = {
  invalid: 'validation.email',
  severalAddresses: 'input:email.severalAddresses',
  space: 'input:email.space',
};

/** Returns a Yup message that the field translates when it renders. */
export function createMessage(key, values) {
  return { key, values };
}

/**
 * Takes an entry of `LIMITS`, casts to trimmed text without control characters, and is required when `min` is above 0.
 */
export function createTextSchema({ min = 0, max, isRequired = min > 0, requiredKey = 'validation.required' }) {
  return string()
    .transform((text) => (typeof text === 'string' ? removeControlCharacters(text).trim() : text))
    .test('text', (text, { createError }) => {
      if (!text) return !isRequired || createError({ message: createMessage(requiredKey) });
      const problem = findTextProblem(text, { min, max });
      return problem === null || createError({ message: createMessage(`validation.${problem}`, { min, max }) });
    });
}

/** Casts to the bare address. `options` are those of `createTextSchema`. */
export function createEmailSchema(options) {
  return createTextSchema(options)
    .transform((text) => (text ? (parseEmailAddress(text).address ?? text) : text))
    .test('email', (text, { createError }) => {
      const problem = text && parseEmailAddress(text).problem;
      return !problem || createError({ message: createMessage(EMAIL_MESSAGE_KEYS[problem]) });
    });
}

/** For a select, date or time field that must have a value. */
export function createRequiredSchema(requiredKey = 'validation.choose') {
  return mixed().required(createMessage(requiredKey));
}

function findDecimalError(text, decimalSeparator, limits) {
  const { problem, values } = readTypedDecimal(text, limits, decimalSeparator);
  if (problem === 'otherDistanceUnit') return createMessage(`input:distanceUnit.${limits.unit}`);
  return problem ? createMessage(`validation.${problem}`, values) : null;
}

/**
 * Validates typed text and casts it to a decimal string, or to null when it is empty and optional.
 * @param {{isRequired?: boolean, min?: number, max?: number, decimals?: number, unit?: string}} limits
 */
export function createDecimalSchema(limits = {}) {
  return string()
    .nullable()
    .transform((text) => parseDecimal(removeUnit(text ?? '', limits.unit)))
    .test('decimal', (decimal, { originalValue, options, createError }) => {
      const text = String(originalValue ?? '').trim();
      const message = findDecimalError(text, options.context?.decimalSeparator ?? '.', limits);
      return message === null || createError({ message });
    });
}
