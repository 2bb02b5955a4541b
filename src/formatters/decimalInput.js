const UNGROUPED_PATTERN = /^(?=.*\d)(-?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERN = /^(-?)([1-9]\d{0,2}([., '’])\d{3}(?:\3\d{3})*)(?:(?!\3)[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

function buildDecimalString(sign, integerDigits, fractionDigits = '') {
  const integerPart = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
  return magnitude === '0' ? magnitude : `${sign}${magnitude}`;
}

/** Converts typed text with a decimal point or comma to a decimal string such as "12.5", or null if invalid. */
export function parseDecimal(text) {
  const trimmedText = text.trim().replace(/\s+/g, ' ');
  const ungroupedMatch = UNGROUPED_PATTERN.exec(trimmedText);
  if (ungroupedMatch) {
    return buildDecimalString(ungroupedMatch[1], ungroupedMatch[2], ungroupedMatch[3]);
  }
  const groupedMatch = GROUPED_PATTERN.exec(trimmedText);
  return groupedMatch && buildDecimalString(groupedMatch[1], groupedMatch[2], groupedMatch[4]);
}

/** True when the only separator in `text` could group thousands, as in "1,234" where `decimalSeparator` is ".". */
export function isAmbiguousDecimal(text, decimalSeparator) {
  const match = AMBIGUOUS_PATTERN.exec(text.trim());
  return match !== null && match[1] !== decimalSeparator;
}
