/** An ascending comparator for ids and ISO dates. It compares code units, which is much faster than `localeCompare`. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
