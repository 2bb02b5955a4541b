import { groupBy } from '@waydesk/domain';
import { diffRecordLists } from './recordLists';

/** Groups one resource's records by `getKey(record)`. After the first lookup, it regroups only what has changed. */
export function createRecordIndex(getKey) {
  let indexedList = null;
  let groups = null;

  function applyChanges({ removed, added }) {
    const removedSet = new Set(removed);
    for (const key of new Set(removed.map(getKey))) {
      const remainingRecords = groups.get(key).filter((record) => !removedSet.has(record));
      groups.set(key, remainingRecords);
    }
    for (const [key, records] of groupBy(added, getKey)) groups.set(key, (groups.get(key) ?? []).concat(records));
  }

  /** @param {object[]} currentList the result of `listRecords` */
  function findRecords(currentList, keys) {
    if (!indexedList) groups = groupBy(currentList, getKey);
    else if (indexedList !== currentList) applyChanges(diffRecordLists(indexedList, currentList));
    indexedList = currentList;
    return [...new Set(keys)].flatMap((key) => groups.get(key) ?? []);
  }

  return { findRecords };
}
