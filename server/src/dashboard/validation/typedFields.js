import { findTextProblem, readTypedDecimal, removeControlCharacters } from '@waydesk/domain';

// Each function reads one field by the rules of the app's forms, and returns its `value` or a translated `error`.

/** @param {{ min?: number, max: number }} limits an entry of `LIMITS` */
export function readTextField(t, text, limits) {
  const value = removeControlCharacters(text).trim();
  const problem = findTextProblem(value, limits);
  return problem ? { error: t(`validation.${problem}`, limits) } : { value };
}

export function readDecimalField(t, text, limits, decimalSeparator) {
  const { decimal, problem, values } = readTypedDecimal(text, limits, decimalSeparator);
  return problem ? { error: t(`validation.${problem}`, values) } : { value: decimal };
}
