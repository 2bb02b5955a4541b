import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeTypedText } from '@waydesk/domain';

// Fewer digits beside other text are a room number or opening hours.
const MIN_DIGIT_COUNT = 6;
// The longest number of E.164, after a three-digit international prefix.
const MAX_DIGIT_COUNT = 18;

const OPENING_HOURS =
  /\(\d{4} ?- ?\d{4}\)|\b(?:\d\d?-)?\d\d?(?:[.:]\d\d)? ?(?:[ap]\.?m|hs?)\b|\b\d\d?:\d\d\b|\b24\/7$/gi;
const DIGIT_RUN = '\\(?\\+? ?\\(?\\d(?:(?:[ ./-]{0,3}|\\)[ ./-]?|[ .-]?\\((?=\\d+\\)))\\d)*';
const EXTENSION_LABEL = '[ ,;(-]*(?:ext(?:n|ensi[oó]n)?|x|int(?:erno)?|anexo|ramal|poste|#)[.:=]? ?';
// Commas are a dialler's pauses, and "local" is an extension in Canada. Both can also start a second number.
const AMBIGUOUS_LABEL = '(?:,+|[ ,;(-]*loc(?:al)?[.:]? ?)(?!\\d+[ .-]\\d)';
const NUMBER_PATTERN = new RegExp(
  `(${DIGIT_RUN})(?:(?:${EXTENSION_LABEL}|${AMBIGUOUS_LABEL})(\\d{1,6})(?!\\d))?`,
  'gi',
);
const SHORT_CODE = /^[*#]?\d{2,5}#?$/;

/**
 * Lists the numbers in a phone field, which can also hold labels, extensions and opening hours.
 * A national number keeps its typed digits, so a wrong `regionCode` never dials another country.
 * @param {string|null} regionCode the country whose numbers are written without a country code
 * @returns {{ number: string, extension?: string, dialString: string }[]} `number` is as typed
 */
export function listPhoneNumbers(text, regionCode) {
  const input = normalizeTypedText(text);
  if (SHORT_CODE.test(input)) return [{ number: input, dialString: input }];

  return [...input.replace(OPENING_HOURS, ';').matchAll(NUMBER_PATTERN)].flatMap(([, digitRun, extension]) => {
    const numbers = splitDigitRun(digitRun.trim(), regionCode).filter(hasPossibleLength);
    return numbers.map((number, index) =>
      buildPhoneNumber(number, index === numbers.length - 1 ? extension : undefined),
    );
  });
}

function splitDigitRun(digitRun, regionCode) {
  // A slash or a spaced dash separates two numbers, unless it ends an area code, as in "+49 30 / 1234567".
  const parts = digitRun.split(/ ?\/ ?| - /);
  const maxPrefixDigitCount = parts[0].includes('+') ? 8 : 6;
  if (parts.length > 1 && countDigits(parts[0]) > maxPrefixDigitCount) return parts;

  // The library knows where a valid number ends. It can also match a fragment of a number from another region.
  const matches = findPhoneNumbersInText(digitRun, { defaultCountry: regionCode ?? undefined });
  const numbers = matches.map(({ startsAt, endsAt }) => digitRun.slice(startsAt, endsAt));
  return matches[0]?.startsAt === 0 && numbers.every(hasPossibleLength) ? numbers : [digitRun];
}

function hasPossibleLength(number) {
  return countDigits(number) >= MIN_DIGIT_COUNT && countDigits(number) <= MAX_DIGIT_COUNT;
}

function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

function buildPhoneNumber(number, extension) {
  // Only an international number parses without a region. That drops the trunk prefix of "+44 (0)20…".
  const digits = parsePhoneNumberFromString(number)?.number ?? number.replace(/[^\d+]/g, '');
  return { number, extension, dialString: extension ? `${digits},${extension}` : digits };
}
