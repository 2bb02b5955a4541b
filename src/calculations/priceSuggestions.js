import { compareStrings } from '@waydesk/domain';
import { createSearchEntry, matchesSearch } from './search';

/** @import { PriceItem } from '@services/api/recordTypes' */
/** @typedef {{ priceItem: PriceItem, searchEntry: import('./search').SearchEntry }} PriceRow */

const MAX_SUGGESTION_COUNT = 4;

/**
 * @param {PriceItem[]} priceItems
 * @returns {PriceRow[]} by description, ignoring case
 */
export function buildPriceRows(priceItems) {
  return priceItems
    .map((priceItem) => ({ priceItem, sortKey: priceItem.description.toLowerCase() }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ priceItem }) => ({ priceItem, searchEntry: createSearchEntry([priceItem.description]) }));
}

/**
 * Suggests the best matches: descriptions that start with the query's first word, then those with a word that does.
 * An empty query suggests the whole price list if it is short enough, and otherwise nothing.
 * @param {PriceRow[]} rows
 * @param {import('./search').SearchQuery} query
 * @returns {{ priceItems: PriceItem[], omittedCount: number }} `omittedCount` is the number of further matches
 */
export function suggestPriceItems(rows, query) {
  if (query.words.length === 0) {
    const priceItems = rows.length <= MAX_SUGGESTION_COUNT ? rows.map(({ priceItem }) => priceItem) : [];
    return { priceItems, omittedCount: 0 };
  }
  const matchesByRank = [[], [], []];
  for (const { priceItem, searchEntry } of rows) {
    if (matchesSearch(searchEntry, query)) matchesByRank[getRank(searchEntry, query)].push(priceItem);
  }
  const matches = matchesByRank.flat();
  const priceItems = matches.slice(0, MAX_SUGGESTION_COUNT);
  return { priceItems, omittedCount: matches.length - priceItems.length };
}

function getRank({ key }, { words: [{ text }] }) {
  if (key.compact.startsWith(text)) return 0;
  return key.spaced.includes(` ${text}`) ? 1 : 2;
}
