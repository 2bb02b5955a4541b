import { useRef } from 'react';

// Scroll offsets are rounded to pixels.
const OFFSET_TOLERANCE = 2;

/**
 * Returns the List props that start a new list at `rowIndex`. The rows above it have estimated heights until they
 * mount, and each measurement moves it, so it is held at the top until something else scrolls the list.
 * @param {number|undefined} rowIndex
 * @param {number} listKey changes whenever the list mounts anew
 */
export function useStartRow(listRef, rowIndex, listKey) {
  const holdRef = useRef(null);

  function getHold() {
    if (holdRef.current?.listKey !== listKey) holdRef.current = { listKey, offsets: [], isReleased: false };
    return holdRef.current;
  }

  function scrollToRow() {
    const { offsets, isReleased } = getHold();
    const layout = !isReleased && listRef.current?.getLayout(rowIndex);
    if (!layout) return;
    const offset = listRef.current.getFirstItemOffset() + layout.y;
    if (offset === offsets.at(-1)) return;
    offsets.push(offset);
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  // Scroll events arrive late, so one can report any of the earlier offsets.
  function releaseOnOtherScroll({ nativeEvent: { contentOffset } }) {
    const hold = getHold();
    if (hold.offsets.every((offset) => Math.abs(offset - contentOffset.y) > OFFSET_TOLERANCE)) hold.isReleased = true;
  }

  if (rowIndex === undefined) return {};
  return { initialScrollIndex: rowIndex, onCommitLayoutEffect: scrollToRow, onScroll: releaseOnOtherScroll };
}
