import { countCharacters, LIMITS, normalizeTypedText, parseEmailAddress } from '@waydesk/domain';
import { convertToLine } from '../cellValues.js';

const PHONE_JOINER = ' / ';
const PHONE_SEPARATOR = /:::|\n|(?=\b(?:Phone|Mobile|Fax):)/;
const LOST_DIGITS = /^\+?\d(?:[.,]\d+)?e\+?\d+$/i;

/**
 * Keeps each number as it was typed, and joins as many as fit in a phone field.
 * @returns {{ phones: string[], problems: import('../cellValues.js').Problem[] }}
 */
export function readPhones(cells) {
  const numbersByDigits = new Map();
  const problems = [];
  for (const number of cells.flatMap(({ value }) => splitPhoneCell(String(value)))) {
    const problem = findPhoneProblem(number);
    if (problem) problems.push(problem);
    else if (!numbersByDigits.has(getPhoneDigits(number))) numbersByDigits.set(getPhoneDigits(number), number);
  }

  const phones = [];
  for (const number of numbersByDigits.values()) {
    const canJoin = phones.length > 0 && fitsPhoneField(phones.at(-1) + PHONE_JOINER + number);
    phones.push(canJoin ? phones.pop() + PHONE_JOINER + number : number);
  }
  return { phones, problems };
}

export function findPhoneProblem(number) {
  if (LOST_DIGITS.test(number)) return { code: 'phoneLostDigits', value: number };
  return getPhoneDigits(number) !== '' && fitsPhoneField(number) ? null : { code: 'phoneInvalid', value: number };
}

/** The digits of each number in a phone field. */
export function listPhoneKeys(phone) {
  return (phone ?? '')
    .split(/;| \/ /)
    .map(getPhoneDigits)
    .filter(Boolean);
}

/** @returns {{ emails: string[], problems: import('../cellValues.js').Problem[] }} */
export function readEmails(cells) {
  const emails = new Set();
  const problems = [];
  for (const text of cells.flatMap(({ value }) => splitEmailCell(String(value)))) {
    const { address } = parseEmailAddress(text);
    if (address) emails.add(address);
    else problems.push({ code: 'emailInvalid', value: text });
  }
  return { emails: [...emails], problems };
}

function splitPhoneCell(text) {
  return text
    .split(PHONE_SEPARATOR)
    .filter((part) => !part.startsWith('Fax:'))
    .flatMap((part) => (fitsPhoneField(part) ? [part] : part.split(/[;,]| \/ /)))
    .map((part) => convertToLine(part.replace(/^(?:Phone:|Mobile:|')/, '')))
    .filter(Boolean);
}

function splitEmailCell(text) {
  if (text.split('@').length <= 2) return [text];
  return text.split(/:::|[\s,;/|]/).filter((part) => part.includes('@'));
}

function getPhoneDigits(number) {
  return normalizeTypedText(number).replace(/\D/g, '');
}

function fitsPhoneField(text) {
  return countCharacters(text) <= LIMITS.phone.max;
}
