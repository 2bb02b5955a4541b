import { DISTANCE_UNITS, LIMITS, normalizeTypedText, readTypedDecimal, removeUnit } from '@waydesk/domain';

// "S/" is the Peruvian sol.
const RATE_SEPARATOR = /(?<!^S)\/|\b(?:per|por)\b/i;

/** @returns {import('./input.js').ParsedSetting} */
export function parseHourlyRate(text) {
  // An hourly rate never has three decimals, so "1,200" is ambiguous in every locale.
  return parseAmount(text, LIMITS.hourlyRate, null);
}

/**
 * The unit is the one typed after the amount ("0.67/mile") or `chosenUnit`, which must agree, or else `deskUnit`.
 * @returns {import('./input.js').ParsedSetting}
 */
export function parseMileageRate(text, { decimalSeparator, chosenUnit, deskUnit }) {
  const [amountText, ...unitTexts] = normalizeTypedText(text).split(RATE_SEPARATOR);
  const typedUnit = findDistanceUnit(unitTexts.join('/').trim());
  if (unitTexts.length > 0 && !typedUnit) return { problem: 'number' };
  if (typedUnit && chosenUnit && typedUnit !== chosenUnit) return { problem: 'unitMismatch' };

  const { value: amount, problem } = parseAmount(amountText, LIMITS.mileageRate, decimalSeparator);
  if (problem) return { problem };
  const unit = typedUnit || chosenUnit || deskUnit;
  return DISTANCE_UNITS.includes(unit) ? { value: { amount, unit } } : { problem: 'unitRequired' };
}

function findDistanceUnit(unitName) {
  return DISTANCE_UNITS.find((unit) => unitName !== '' && removeUnit(`1 ${unitName}`, unit) === '1');
}

function parseAmount(text, limit, decimalSeparator) {
  const { decimal, problem } = readTypedDecimal(text, limit, decimalSeparator);
  return problem ? { problem } : { value: decimal };
}
