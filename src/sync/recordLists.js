// A list is the concatenation of immutable segments, so two lists are compared without reading what they share.
const segmentsByList = new WeakMap();

/** @param {object[][]} segments a segment whose records are unchanged must be the same array as before */
export function joinSegments(segments) {
  const records = [].concat(...segments);
  segmentsByList.set(records, segments);
  return records;
}

/**
 * Compares two results of `listRecords` in time proportional to the changed partitions. The previous version of an
 * edited record is in `removed`, and the current one in `added`.
 * @returns {{ removed: object[], added: object[] }}
 */
export function diffRecordLists(previousList, currentList) {
  const previousSegments = segmentsByList.get(previousList);
  const currentSegments = segmentsByList.get(currentList);
  const previousRecords = [].concat(...subtractItems(previousSegments, currentSegments));
  const currentRecords = [].concat(...subtractItems(currentSegments, previousSegments));
  return {
    removed: subtractItems(previousRecords, currentRecords),
    added: subtractItems(currentRecords, previousRecords),
  };
}

function subtractItems(items, excludedItems) {
  const excludedSet = new Set(excludedItems);
  return items.filter((item) => !excludedSet.has(item));
}
