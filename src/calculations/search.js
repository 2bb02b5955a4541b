import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { foldWords, normalizeTypedText } from '@waydesk/domain';

/**
 * @typedef {{ text: string, pattern: RegExp }} SearchWord `pattern` finds the word in the result of `foldWords`
 * @typedef {{ text: string, words: SearchWord[] }} SearchQuery without words, it matches everything
 * @typedef {{ texts: (string|null|undefined)[], key: { spaced: string, compact: string }|null }} SearchEntry
 */

const LONG_NUMBER = /^[+( ]*(?:\d[ ()./-]*){6,}$/;
// A shorter number is more likely a serial number, or part of a phone number, and is searched as typed.
const MIN_COMPLETE_PHONE_LENGTH = 9;
// No word contains it, so no match spans two texts.
const TEXT_SEPARATOR = '\n';

const latestMatchesByRows = new WeakMap();

/**
 * @param {string|null} [regionCode] the country whose phone numbers are written without a country code
 * @returns {SearchQuery}
 */
export function createSearchQuery(searchText, regionCode) {
  const text = normalizeTypedText(searchText);
  const words = isLongNumber(text) ? [getSignificantDigits(text, regionCode)] : foldWords(text).split(' ');
  return { text, words: words.filter(Boolean).map(createSearchWord) };
}

/** Whether `searchText` is six or more digits, written as a phone number can be. */
export function isLongNumber(searchText) {
  return LONG_NUMBER.test(normalizeTypedText(searchText));
}

/**
 * The first of `texts` is the record's name. The key is computed once, when it is first needed.
 * @returns {SearchEntry}
 */
export function createSearchEntry(texts) {
  return { texts, key: null };
}

export function computeSearchKey(entry) {
  const spaced = entry.texts.map((text) => foldWords(text ?? '') + TEXT_SEPARATOR).join('');
  // V8 returns a rope from a replacement by string, which the first search would have to flatten.
  entry.key = { spaced, compact: spaced.replace(/ /g, '') };
  return entry.key;
}

/** True when every word of `query` occurs in one of the entry's texts. */
export function matchesSearch(entry, { words }) {
  // On Hermes, an index loop is faster than an iterator, and the substring tests are faster than the pattern.
  for (let index = 0; index < words.length; index += 1) {
    const { text, pattern } = words[index];
    const { spaced, compact } = entry.key ?? computeSearchKey(entry);
    if (!compact.includes(text) || !(spaced.includes(text) || pattern.test(spaced))) return false;
  }
  return true;
}

/**
 * Returns the matching rows in their order. The latest result for `rows` is kept, so a repeated call scans nothing.
 * @param {{ searchEntry: SearchEntry }[]} rows never mutated
 */
export function findMatchingRows(rows, query) {
  if (query.words.length === 0) return rows;
  const wordsKey = query.words.map(({ text }) => text).join(' ');
  if (latestMatchesByRows.get(rows)?.wordsKey !== wordsKey) {
    latestMatchesByRows.set(rows, {
      wordsKey,
      matchingRows: rows.filter((row) => matchesSearch(row.searchEntry, query)),
    });
  }
  return latestMatchesByRows.get(rows).matchingRows;
}

/**
 * Returns the matching rows in their order, except that those whose name alone matches come first.
 * @param {{ searchEntry: SearchEntry }[]} rows
 */
export function searchRows(rows, query) {
  if (query.words.length === 0) return rows;

  function isNameMatch({ searchEntry: { key } }) {
    return query.words.every(({ text }) => key.compact.indexOf(text) < key.compact.indexOf(TEXT_SEPARATOR));
  }
  const matchingRows = findMatchingRows(rows, query);
  return [...matchingRows.filter(isNameMatch), ...matchingRows.filter((row) => !isNameMatch(row))];
}

/** A phone number is found with or without its country code and trunk prefix, also one of another country. */
function getSignificantDigits(text, regionCode) {
  const digits = text.replace(/\D/g, '');
  const asTyped = parsePhoneNumberFromString(text, regionCode ?? undefined);
  const isComplete = digits.length >= MIN_COMPLETE_PHONE_LENGTH;
  // People leave out the plus sign, or type 00 for it.
  const asInternational = isComplete ? parsePhoneNumberFromString(`+${digits.replace(/^00/, '')}`) : undefined;
  const phoneNumber = !asTyped?.isValid() && asInternational?.isValid() ? asInternational : asTyped;
  const isParsed = phoneNumber?.isPossible() && digits.endsWith(phoneNumber.nationalNumber);
  const nationalDigits = isParsed ? phoneNumber.nationalNumber : digits;
  return isComplete ? nationalDigits.replace(/^0/, '') : nationalDigits;
}

/** Spaces inside a number never count. Letters span only whole words: "wifi" finds "Wi Fi", "one" not "on each". */
function createSearchWord(text) {
  const spacedSource = [...text].join(' *');
  return { text, pattern: new RegExp(/\d/.test(text) ? spacedSource : `${text}|\\b${spacedSource}\\b`) };
}
