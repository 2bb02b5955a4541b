import { CheckboxMark } from '@components/atoms/CheckboxMark';
import { ListRow } from './ListRow';

export function CheckboxRow({ label, isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      title={label}
      leading={<CheckboxMark isChecked={isChecked} />}
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
