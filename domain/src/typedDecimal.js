import { isAmbiguousDecimal, isInOtherDistanceUnit, parseDecimal, removeUnit } from './decimalInput.js';
import { findDecimalProblem } from './fieldRules.js';

/**
 * Reads a form's number field.
 * @param {{ isRequired?: boolean, min?: number, max?: number, decimals?: number, unit?: string }} limits
 * @param {'.'|','} decimalSeparator of the user's locale
 * @returns {{ decimal?: ?string, problem?: string, values?: object }} a decimal string, null for an empty optional
 *   field, or the name of a problem with the `values` that its message shows
 */
export function readTypedDecimal(text, limits, decimalSeparator) {
  const { isRequired = true, min = 0, max = Infinity, decimals = 0, unit } = limits;
  if (text === '') return isRequired ? { problem: 'required' } : { decimal: null };
  if (isInOtherDistanceUnit(text, unit)) return { problem: 'otherDistanceUnit' };

  const numberText = removeUnit(text, unit);
  const decimal = parseDecimal(numberText);
  if (decimal === null) return { problem: 'number' };
  if (isAmbiguousDecimal(numberText, decimalSeparator)) {
    const values = { whole: numberText.replace(/[.,]/, ''), fraction: numberText.replace(/[.,]/, decimalSeparator) };
    return { problem: 'ambiguousNumber', values };
  }

  const problem = findDecimalProblem(decimal, { min, max, decimals });
  if (problem === 'maxDecimals')
    return { problem: decimals === 0 ? 'wholeNumber' : problem, values: { count: decimals } };
  if (problem === 'min' && min > 0 && Number(decimal) <= 0) return { problem: 'positive' };
  return problem ? { problem, values: { min, max } } : { decimal };
}
