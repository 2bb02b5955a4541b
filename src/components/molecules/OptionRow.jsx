import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { findMatchingDetails } from '@calculations/searchMatches';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from './ListRow';
import { highlightMatches, MatchingDetails } from './SearchMatches';

/**
 * @typedef {object} Option
 * @property {string | null} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('@calculations/searchMatches').SearchDetail[]} [details] further texts for a picker's search
 * @property {object} [icon]
 * @property {import('react').ReactNode} [leading]
 */

/** @param {{option: Option, query?: object, isSelected: boolean, onSelect: (value: string | null) => void}} props */
export function OptionRow({ option, query, isSelected, onSelect }) {
  const { label, description, details = [] } = option;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={option.icon}
      leading={option.leading}
      title={highlightMatches(label, query)}
      titleColor={isSelected ? 'primary' : undefined}
      subtitle={highlightMatches(description, query)}
      numberOfLines={2}
      trailing={isSelected && <Icon icon={faCheck} color="primary" />}
      hasChevron={false}
      onPress={() => onSelect(option.value)}
    >
      {query && <MatchingDetails details={findMatchingDetails(details, [label, description], query)} query={query} />}
    </ListRow>
  );
}
