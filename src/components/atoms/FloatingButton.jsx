import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useBottomInset } from '@hooks/layout/useBottomInset';
import { useStyles } from '@hooks/layout/useStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FloatingButton({ label, onPress }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { marginBottom: bottomInset }]}>
      <Icon icon={faPlus} size={20} color="onPrimary" />
    </Touchable>
  );
}

function createStyles({ colors, radii, shadows, sizes, spacing }) {
  return {
    button: {
      ...shadows.floating,
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.large,
      backgroundColor: colors.primary,
    },
  };
}
