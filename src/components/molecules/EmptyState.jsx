import { useWindowDimensions, View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

// On a shorter screen the illustration would push the action out of view.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

export function EmptyState({ icon, title, message, actionLabel, actionIcon, actionVariant, onAction, style }) {
  const styles = useStyles(createStyles);
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <View style={[styles.container, style]}>
      {hasIllustration && (
        <View style={styles.circle}>
          <View style={styles.tile}>
            <Icon icon={icon} size={32} color="primary" />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="onSurfaceVariant" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={actionVariant}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

function createStyles({ colors, radii, shadows, spacing }) {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return {
    container: { ...centered, flexGrow: 1, gap: spacing.sm, padding: spacing.xl },
    circle: {
      ...centered,
      width: 132,
      height: 132,
      marginBottom: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    tile: {
      ...centered,
      ...shadows.card,
      width: 76,
      height: 76,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    message: { maxWidth: 310 },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  };
}
