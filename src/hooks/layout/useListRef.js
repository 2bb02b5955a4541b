import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns the ref for a List that scrolls to its first row when `queryId` changes or its tab is pressed again. */
export function useListRef(queryId) {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryId]);

  return listRef;
}
