import { CheckboxMark } from '@components/atoms/CheckboxMark';
import { ListRow } from './ListRow';

/** With `isSaving`, `isChecked` is not stored yet, and the box is faded. */
export function CheckboxRow({ label, isChecked, isSaving, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-busy={isSaving}
      aria-label={label}
      title={label}
      leading={<CheckboxMark isChecked={isChecked} isFaded={isSaving} />}
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
