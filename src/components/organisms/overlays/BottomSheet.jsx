import { OverlayPortal } from './OverlayPortal';
import { SheetFrame } from './SheetFrame';

/** Open while it is mounted. Its children do not see the screen's route or form context. Use FormSheet for text input. */
export function BottomSheet(props) {
  return (
    <OverlayPortal>
      <SheetFrame {...props} />
    </OverlayPortal>
  );
}
