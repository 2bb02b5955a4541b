/** Returns `text` in lower case, without accents and with single spaces, for substring matching. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a function that tells whether a normalized search key contains every word of `searchText`. */
export function createSearchPredicate(searchText) {
  const words = normalizeSearchText(searchText).split(' ');
  return (searchKey) => words.every((word) => searchKey.includes(word));
}
