import { parseEmailAddress } from './emailAddress.js';
import { removeControlCharacters } from './fieldRules.js';
import { LIMITS } from './limits.js';

/** Returns the bare address in lower case. Text that is no address is kept, so that its failed delivery can name it. */
export function normalizeReportRecipient(text) {
  const { address } = parseEmailAddress(text);
  return address ?? [...removeControlCharacters(text).trim()].slice(0, LIMITS.email.max).join('');
}

/** @returns {string[]} in the order given, without blanks and repeats */
export function normalizeReportRecipients(texts) {
  return [...new Set(texts.map(normalizeReportRecipient))].filter(Boolean);
}
