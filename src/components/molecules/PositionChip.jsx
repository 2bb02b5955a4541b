import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFilterCircleXmark } from '@fortawesome/free-solid-svg-icons/faFilterCircleXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@components/atoms/Chip';
import { useTheme } from '@context/ThemeContext';

const MARK_ICONS = { justAdded: faCheck, outsideFilters: faFilterCircleXmark };

/** Says why a card is at the top of its list. */
export function PositionChip({ mark }) {
  const { t } = useTranslation('input');
  const { spacing } = useTheme();

  return (
    <View style={{ flexDirection: 'row', marginBottom: spacing.xs }}>
      <Chip tone="primary" icon={MARK_ICONS[mark]} label={t(`search.${mark}`)} />
    </View>
  );
}
