import { useWindowDimensions } from 'react-native';

// In points at the default text size. A 390 pt screen falls below it from a font scale of 1.4.
const MIN_TWO_COLUMN_WIDTH = 280;

/** Whether text is too large for a row to hold a title beside a chip or a time, so that the row must stack them. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
