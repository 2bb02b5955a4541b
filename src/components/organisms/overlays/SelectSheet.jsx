import { OptionsSheet } from './OptionsSheet';
import { PickerSheet } from './PickerSheet';

export const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;

/** A single choice: PickerSheet when the list is long or `hasSearch` is set, and otherwise OptionsSheet. */
export function SelectSheet({ hasSearch = false, ...sheetProps }) {
  const Sheet = hasSearch || sheetProps.options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH ? PickerSheet : OptionsSheet;
  return <Sheet {...sheetProps} />;
}
