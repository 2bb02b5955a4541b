import { foldWords, getFoldedLength } from '@waydesk/domain';

/**
 * A searchable text that a row shows only when the search matches it. `label` says whose it is.
 * @typedef {{ type: 'phone'|'contact'|'email'|'site'|'text', text: string, label?: string }} SearchDetail
 */

// About a third of a line on a narrow phone.
const MAX_LEADING_LENGTH = 12;
// More than a line on a wide phone.
const MAX_EXCERPT_LENGTH = 70;

/**
 * Splits `text` around the first occurrence of each word of `query`.
 * @param {import('./search').SearchQuery} query
 * @returns {{ text: string, isMatch: boolean }[]}
 */
export function splitByMatches(text, query) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, query)) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isMatch: true });
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns `text` on one line, starting a few words before its first match so that truncation leaves it in view. */
export function buildExcerpt(text, query) {
  const line = text.replace(/\s+/g, ' ');
  const matchStart = findMatchRanges(line, query)[0]?.start ?? 0;
  const start = findExcerptStart(line, matchStart);
  const end = line.indexOf(' ', start + MAX_EXCERPT_LENGTH);
  return (start > 0 ? '…' : '') + (end === -1 ? line.slice(start) : `${line.slice(start, end)}…`);
}

/**
 * Returns the fewest `details` that explain the words of `query` that are in none of `shownTexts`.
 * @param {SearchDetail[]} details
 */
export function findMatchingDetails(details, shownTexts, query) {
  const matchingDetails = [];
  let missingWords = shownTexts.reduce((words, text) => excludeFoundWords(words, text ?? ''), query.words);
  while (missingWords.length > 0) {
    const [best] = details
      .map((detail) => ({ detail, remainingWords: excludeFoundWords(missingWords, detail.text) }))
      .sort((first, second) => first.remainingWords.length - second.remainingWords.length);
    if (!best || best.remainingWords.length === missingWords.length) break;
    matchingDetails.push(best.detail);
    missingWords = best.remainingWords;
  }
  return matchingDetails;
}

function findExcerptStart(line, matchStart) {
  if (matchStart <= MAX_LEADING_LENGTH) return 0;
  const wordStart = line.indexOf(' ', matchStart - MAX_LEADING_LENGTH) + 1;
  return wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart;
}

function excludeFoundWords(words, text) {
  if (words.length === 0) return words;
  const foldedText = foldWords(text);
  return words.filter(({ pattern }) => !pattern.test(foldedText));
}

/** @returns {{ start: number, end: number }[]} offsets in `text`, by `start` */
function findMatchRanges(text, { words }) {
  if (words.length === 0) return [];
  const foldedText = foldWords(text);
  return words
    .map(({ pattern }) => pattern.exec(foldedText))
    .filter(Boolean)
    .map((match) => locateMatch(text, match))
    .sort((first, second) => first.start - second.start);
}

/** Folding changes lengths, as from "ß" to "ss", so the offsets of `match` are counted back into `text`. */
function locateMatch(text, match) {
  const range = { start: 0, end: 0 };
  let foldedLength = 0;
  for (const character of text) {
    // A combining accent stays with its letter.
    if (foldedLength >= match.index + match[0].length && !/[\u0300-\u036f]/.test(character)) break;
    foldedLength += getFoldedLength(character);
    range.end += character.length;
    if (foldedLength <= match.index) range.start = range.end;
  }
  return range;
}
