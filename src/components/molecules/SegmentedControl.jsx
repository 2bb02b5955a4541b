import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';

const SEGMENT_COLORS = {
  surface: { selected: 'onSurface', unselected: 'onSurfaceVariant' },
  appBar: { selected: 'brand', unselected: 'onAppBar' },
};

/**
 * It fills the available width. Pass `isCompact` inside a row: on phones, a view with growing children takes the whole
 * row, although a browser sizes it to its content.
 * @param {{options: {value: string, label: string, icon?: object}[]}} props
 */
export function SegmentedControl({ label, options, value, onChange, variant = 'surface', isCompact = false, style }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[`${variant}Track`], style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = SEGMENT_COLORS[variant][isSelected ? 'selected' : 'unselected'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles[`${variant}Selected`]]}>
              {option.icon && <Icon icon={option.icon} size={13} color={color} />}
              <Text variant="label" color={color} align="center" maxFontSizeMultiplier={1.4} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, radii, shadows, sizes, spacing }) {
  return {
    track: { flexDirection: 'row', borderRadius: radii.card },
    surfaceTrack: { backgroundColor: colors.surfaceVariant },
    appBarTrack: { backgroundColor: colors.appBarField },
    target: { flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
    growingTarget: { flexGrow: 1 },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.card - 3,
    },
    surfaceSelected: { ...shadows.card, backgroundColor: colors.surfaceRaised },
    appBarSelected: { backgroundColor: colors.onAppBar },
    label: { flexShrink: 1 },
  };
}
