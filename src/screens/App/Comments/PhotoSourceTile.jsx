import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { PHOTO_TILE_SIZE } from '@components/organisms/comments/PhotoTile';
import { useStyles } from '@hooks/layout/useStyles';

export function PhotoSourceTile({ icon, label, isDisabled, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} isDisabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} size={19} color="primary" />
      <Text variant="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    tile: {
      minWidth: PHOTO_TILE_SIZE,
      minHeight: PHOTO_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
  };
}
