import { FlashList } from '@shopify/flash-list';
import { useIsPainted } from '@hooks/layout/useIsPainted';
import { ListCell } from './ListCell';

// How far beyond the screen rows stay mounted, in points: about two cards.
const DRAW_DISTANCE = 250;
// FlashList otherwise mounts the visible rows two at a time, with a layout pass for each pair.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };
// Otherwise a record inserted at the top stays scrolled out of view.
const CONTENT_POSITION = { disabled: true };

/** FlashList as every list and picker uses it. The rows beyond the screen mount after the first paint. */
export function VirtualList({ drawDistance = DRAW_DISTANCE, ...listProps }) {
  const isPainted = useIsPainted();

  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={isPainted ? drawDistance : 0}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...listProps}
    />
  );
}
