import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';

// Below this width per unit of text scale, four labels do not fit side by side, so a row holds two tiles.
const MIN_FOUR_COLUMN_WIDTH = 320;

/** A tonal button with its icon above its label, for a wrapping row of four. */
export function ActionTile({ icon, label, isLoading = false, onPress, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.tile, width / fontScale < MIN_FOUR_COLUMN_WIDTH && styles.wideTile]}
      {...touchableProps}
    >
      <View style={styles.icon}>
        {isLoading ? (
          <ActivityIndicator aria-hidden size="small" color={colors.primary} />
        ) : (
          <Icon icon={icon} color="primary" />
        )}
      </View>
      <Text variant="secondary" weight="semibold" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    tile: {
      flexGrow: 1,
      flexBasis: '20%',
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.primaryContainer,
    },
    wideTile: { flexBasis: '45%' },
    icon: { height: 20, justifyContent: 'center' },
  };
}
