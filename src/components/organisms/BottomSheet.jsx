import { Portal } from 'react-native-paper';
import { SheetFrame } from './SheetFrame';

/** Open while it is mounted. Its children do not see the screen's route or form context. Use FormSheet for text input. */
export function BottomSheet(props) {
  return (
    <Portal>
      <SheetFrame {...props} />
    </Portal>
  );
}
