import { useEffect, useMemo, useState } from 'react';
import { computeSearchKey, createSearchQuery } from '@calculations/search';
import { waitForIdle } from '@services/waitForIdle';
import { useRegionCode } from '../device/useRegionCode';

// Input, frames and sync run between two slices.
const SLICE_DURATION_MS = 3;
// How many rows that already have a key a slice skips at most.
const MAX_SLICE_ROW_COUNT = 5000;

/**
 * Holds the search of a list, and computes the search keys of `rows` in the background, ahead of the first search.
 * @param {{ searchEntry: import('@calculations/search').SearchEntry }[]|undefined} rows
 */
export function useSearch(rows) {
  const regionCode = useRegionCode();
  const [searchText, setSearchText] = useState('');
  const query = useMemo(() => createSearchQuery(searchText, regionCode), [searchText, regionCode]);

  useEffect(() => {
    const controller = new AbortController();
    if (rows) computeKeysWhenIdle(rows, controller.signal);
    return () => controller.abort();
  }, [rows]);

  return { query, searchText, setSearchText };
}

async function computeKeysWhenIdle(rows, signal) {
  let startIndex = 0;
  while (startIndex < rows.length && (await waitForIdle(signal))) startIndex = computeKeySlice(rows, startIndex);
}

/** @returns {number} the index at which the next slice starts */
function computeKeySlice(rows, startIndex) {
  const deadlineMs = performance.now() + SLICE_DURATION_MS;
  const endIndex = Math.min(startIndex + MAX_SLICE_ROW_COUNT, rows.length);
  for (let index = startIndex; index < endIndex; index += 1) {
    const { searchEntry } = rows[index];
    if (searchEntry.key) continue;
    computeSearchKey(searchEntry);
    if (performance.now() >= deadlineMs) return index + 1;
  }
  return endIndex;
}
