import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStartRow } from './useStartRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/**
 * Returns the List props that start at the day of `jump`, and report the topmost day while the user scrolls. The List
 * needs `jump.id` as its key: a new list renders one screen of rows, whereas `scrollToIndex` renders up to three.
 * @param {import('./visitListRows').VisitListRow[]} rows
 * @param {ReturnType<import('../DayPicker/useDaySelection').useDaySelection>} daySelection
 */
export function useDayScrolling(rows, { today, jump, followDay }) {
  const listRef = useRef(null);
  // The last days cannot reach the top, so the rows that a jump shows must not change the selection.
  const draggedJumpRef = useRef(null);
  const tabPressTargetRef = useRef(null);
  useScrollToTop(tabPressTargetRef);
  const startIndex = jump.day && jump.day !== today ? findHeaderIndex(rows, jump.day) : undefined;
  const startRowProps = useStartRow(listRef, startIndex, jump.id);

  function scrollToTop() {
    draggedJumpRef.current = null;
    followDay(today);
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }

  useEffect(() => {
    tabPressTargetRef.current = { scrollToTop };
  });

  return {
    ref: listRef,
    ...startRowProps,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onScrollBeginDrag() {
      draggedJumpRef.current = jump;
    },
    onViewableItemsChanged({ viewableItems }) {
      if (draggedJumpRef.current === jump) followDay(viewableItems[0]?.item.day ?? today);
    },
  };
}

function findHeaderIndex(rows, headerDay) {
  return rows.findIndex(({ type, day }) => type === 'header' && day === headerDay);
}
