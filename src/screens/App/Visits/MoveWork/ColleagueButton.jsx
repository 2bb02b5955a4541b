import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';

// At font scale 1. It leaves the row's texts half of a 320 pt screen.
const MAX_WIDTH = 112;

/** Shows who takes over the row `itemTitle`. `name` is null until someone is chosen. */
export function ColleagueButton({ itemTitle, name, onPress }) {
  const { t } = useTranslation('dispatch');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const text = name ?? t('move.choose');
  const color = name ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      aria-label={`${t('move.colleagueFor', { title: itemTitle })}: ${text}`}
      onPress={() => onPress()}
      style={[styles.target, { maxWidth: MAX_WIDTH * fontScale }]}
    >
      <View style={[styles.pill, Boolean(name) && styles.chosenPill]}>
        <Text variant="secondary" weight="semibold" color={color} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <Icon icon={faChevronDown} size={11} color={color} />
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    target: { justifyContent: 'center', minHeight: sizes.touchTarget },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radii.pill,
    },
    chosenPill: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
    text: { flexShrink: 1 },
  };
}
