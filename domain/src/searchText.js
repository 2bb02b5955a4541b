import ASCIIFolder from 'fold-to-ascii';
import { normalizeTypedText } from './typedText.js';

// Surrogates stay as they are: half of a pair cannot be normalized.
const FOLDABLE_CHARACTER = /[^a-z0-9 \ud800-\udfff]/g;
const PUNCTUATION = /[^a-z0-9 \u00c0-\u1fff\u2070-\u2fff\u3005-\uffff]/g;

// `normalize` is slow on Hermes, and a desk's texts use few distinct characters.
const foldCharacter = memoize((character) => {
  if (/\s/.test(character)) return ' ';
  const baseLetters = normalizeTypedText(character)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');
  // The detour through upper case unifies letters that have two lower-case forms, such as σ and ς.
  return ASCIIFolder.foldMaintaining(baseLetters).toUpperCase().toLowerCase();
});
const foldLetter = memoize((character) => foldCharacter(character).replace(PUNCTUATION, ''));

/** Returns `text` in lower case, with plain letters and punctuation and single spaces: "o'brien" for "O’Brién". */
export function normalizeSearchText(text) {
  return text.toLowerCase().replace(FOLDABLE_CHARACTER, foldCharacter).replace(/ +/g, ' ').trim();
}

/** Returns the plain lower-case letters, digits and spaces of `text`: "wifi strasse" for "Wi-Fi Straße". */
export function foldWords(text) {
  return text.toLowerCase().replace(FOLDABLE_CHARACTER, foldLetter);
}

/** The length of one character in the result of `foldWords`: 2 for "ß", and 0 for "-". */
export const getFoldedLength = memoize((character) => foldWords(character).length);

/** Equal for two names that differ only in case, accents, punctuation or spaces. */
export function getNameKey(name) {
  return foldWords(name).replaceAll(' ', '');
}

/** Ignores case, accents, spacing, commas and full stops. */
export function getAddressKey(address) {
  return normalizeSearchText(address.replace(/[.,]/g, ' '));
}

function memoize(convert) {
  const results = new Map();
  return (character) => {
    if (!results.has(character)) results.set(character, convert(character));
    return results.get(character);
  };
}
