import { normalizeTypedText } from './typedText.js';

const UNGROUPED_PATTERN = /^(?=.*\d)(-?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERN = /^(-?)([1-9]\d{0,2}([., '])\d{3}(?:\3\d{3})*)(?:(?!\3)[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

// Cents and multipliers ("50¢", "1.5k", "12 MIL") are absent: dropping one would change the amount.
const CURRENCY = /(?:US|U|R|A|AU|C|CA|MX|NZ|AR|CL|RD)?\$[US]?|[£¥€₡₩₪₱₲₴₹₺₽]|S\/\.?|(?!MIL|CTS)[A-Z]{3}/;
const CURRENCY_NAME = /u\$s|us\$|usd|eur|gbp|dollars?|d[oó]lar(?:es)?|euros?|pesos?|pounds?/i;
const HOURS = /h|hrs?|hs|hours?|horas?/i;
const UNIT_NAMES = {
  money: [CURRENCY, CURRENCY_NAME],
  count: [/x|×|pcs?|pieces?|units?|uds?|unidad(?:es)?/i],
  hours: [HOURS],
  km: [/kms?|kilomet(?:er|re)s?|kil[oó]metros?/i],
  mi: [/mi|miles?|millas?/i],
};
const RATE_SUFFIX = new RegExp(` ?(?:/ ?|per |por )(?:${HOURS.source})\\.?$`, 'i');
const OTHER_DISTANCE_UNITS = { km: 'mi', mi: 'km' };

/**
 * Returns the number in `text`, without a name of `unit` before or after it: "12,50" for "12,50 €".
 * @param {'money'|'count'|'hours'|'km'|'mi'} [unit]
 */
export function removeUnit(text, unit) {
  const input = normalizeTypedText(text);
  let numberText = unit === 'money' ? input.replace(RATE_SUFFIX, '') : input;
  for (const { source, flags } of UNIT_NAMES[unit] ?? []) {
    const unitAtEitherEnd = new RegExp(`^(?:${source}) ?(?=[\\d.,-])| ?(?:${source})\\.?$`, `g${flags}`);
    numberText = numberText.replace(unitAtEitherEnd, '');
  }
  // Dictation ends with a full stop, and a whole price can end with ".-".
  return numberText.replace(/(\d)(?:\.|[.,]-+)$/, '$1');
}

/** True for a distance in miles where `unit` is 'km', and the reverse. */
export function isInOtherDistanceUnit(text, unit) {
  return unit in OTHER_DISTANCE_UNITS && removeUnit(text, OTHER_DISTANCE_UNITS[unit]) !== removeUnit(text);
}

function buildDecimalString(sign, integerDigits, fractionDigits = '') {
  const integerPart = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
  return magnitude === '0' ? magnitude : `${sign}${magnitude}`;
}

/** Converts typed text with a decimal point or comma to a decimal string such as "12.5", or null if invalid. */
export function parseDecimal(text) {
  const input = normalizeTypedText(text);
  const ungroupedMatch = UNGROUPED_PATTERN.exec(input);
  if (ungroupedMatch) {
    return buildDecimalString(ungroupedMatch[1], ungroupedMatch[2], ungroupedMatch[3]);
  }
  const groupedMatch = GROUPED_PATTERN.exec(input);
  return groupedMatch && buildDecimalString(groupedMatch[1], groupedMatch[2], groupedMatch[4]);
}

/** True when the only separator in `text` could group thousands, as in "1,234" where `decimalSeparator` is ".". */
export function isAmbiguousDecimal(text, decimalSeparator) {
  const match = AMBIGUOUS_PATTERN.exec(text.trim());
  return match !== null && match[1] !== decimalSeparator;
}
