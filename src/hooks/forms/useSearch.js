import { useEffect, useMemo, useState } from 'react';
import { computeSearchKey, createSearchQuery } from '@calculations/search';
import { useRegionCode } from '../device/useRegionCode';

// A batch takes a few milliseconds, so the list stays responsive.
const KEY_BATCH_SIZE = 200;

/**
 * Holds the search of a list, and computes the search keys of `rows` in the background, ahead of the first search.
 * @param {{ searchEntry: import('@calculations/search').SearchEntry }[]|undefined} rows
 */
export function useSearch(rows) {
  const regionCode = useRegionCode();
  const [searchText, setSearchText] = useState('');
  const query = useMemo(() => createSearchQuery(searchText, regionCode), [searchText, regionCode]);

  useEffect(() => {
    const pendingRows = rows?.filter(({ searchEntry }) => !searchEntry.key) ?? [];
    let timeoutId;

    function scheduleBatch() {
      if (pendingRows.length === 0) return;
      timeoutId = setTimeout(() => {
        const entries = pendingRows.splice(0, KEY_BATCH_SIZE).map(({ searchEntry }) => searchEntry);
        entries.filter(({ key }) => !key).forEach(computeSearchKey);
        scheduleBatch();
      }, 0);
    }
    scheduleBatch();
    return () => clearTimeout(timeoutId);
  }, [rows]);

  return { query, searchText, setSearchText };
}
