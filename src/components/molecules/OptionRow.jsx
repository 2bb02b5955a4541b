import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from './ListRow';

/**
 * @typedef {object} Option
 * @property {string | null} value
 * @property {string} label
 * @property {string} [description]
 * @property {object} [icon]
 * @property {import('react').ReactNode} [leading]
 */

/** @param {{option: Option, isSelected: boolean, onSelect: (value: string | null) => void}} props */
export function OptionRow({ option, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={option.icon}
      leading={option.leading}
      title={option.label}
      titleColor={isSelected ? 'primary' : undefined}
      subtitle={option.description}
      numberOfLines={2}
      trailing={isSelected && <Icon icon={faCheck} color="primary" />}
      hasChevron={false}
      onPress={() => onSelect(option.value)}
    />
  );
}
