import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const HEADER_OFFSET = 8;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

/**
 * Returns the List props that scroll to each `jump`, and report the topmost day while the user scrolls.
 * @param {import('./visitListRows').VisitListRow[]} rows
 * @param {ReturnType<import('../DayPicker/useDaySelection').useDaySelection>} daySelection
 */
export function useDayScrolling(rows, { today, jump, selectDay, followDay }) {
  const listRef = useRef(null);
  // FlashList has no layouts to scroll to before its `onLoad`.
  const isLoadedRef = useRef(false);
  // The last days cannot reach the top, so the rows that a jump shows must not change the selection.
  const isUserScrollingRef = useRef(false);
  const tabPressTargetRef = useRef(null);
  useScrollToTop(tabPressTargetRef);

  function scrollToJumpDay({ animated }) {
    isUserScrollingRef.current = false;
    if (!jump.day || jump.day === today) {
      listRef.current?.scrollToOffset({ offset: 0, animated });
      return;
    }
    const index = rows.findIndex(({ type, day }) => type === 'header' && day === jump.day);
    listRef.current?.scrollToIndex({ index, animated, viewOffset: -HEADER_OFFSET });
  }

  const handleJump = useEffectEvent(() => {
    if (isLoadedRef.current) scrollToJumpDay({ animated: true });
  });
  useEffect(() => handleJump(), [jump]);

  useEffect(() => {
    tabPressTargetRef.current = { scrollToTop: () => selectDay(today) };
  });

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onLoad() {
      isLoadedRef.current = true;
      if (jump.day) scrollToJumpDay({ animated: false });
    },
    onScrollBeginDrag() {
      isUserScrollingRef.current = true;
    },
    onViewableItemsChanged({ viewableItems }) {
      if (isUserScrollingRef.current) followDay(viewableItems[0]?.item.day ?? today);
    },
  };
}
