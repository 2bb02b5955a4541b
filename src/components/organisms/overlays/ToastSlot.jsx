import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useSlotToast } from '@context/ToastContext';
import { hideToast } from '@hooks/actions/toast';
import { useStyles } from '@hooks/layout/useStyles';

const TOAST_TYPES = {
  success: { tone: 'green', icon: faCircleCheck },
  info: { tone: 'primary', icon: faCircleInfo },
  error: { tone: 'red', icon: faCircleExclamation },
};

/** Shows the current toast as a row of its parent's layout, so that it covers no control. */
export function ToastSlot({ isActive = false, isFallback = false, isPressable = true, bottomInset = 0, style }) {
  const styles = useStyles(createStyles);
  const toast = useSlotToast({ isActive, isFallback });
  if (!toast) return null;

  const { type, title, message } = toast;
  const { tone, icon } = TOAST_TYPES[type];
  const hasAction = isPressable && Boolean(toast.onPress);
  const Container = hasAction ? Touchable : View;

  function handlePress() {
    hideToast();
    toast.onPress();
  }

  return (
    <View style={[styles.toast, { paddingBottom: bottomInset }, style]}>
      <Container
        role={hasAction ? 'button' : 'status'}
        onPress={hasAction ? handlePress : undefined}
        style={styles.row}
      >
        <IconTile icon={icon} tone={tone} size={28} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text variant="label" color="inverseOnSurface">
              {title}
            </Text>
          )}
          <Text variant="label" weight={title ? 'regular' : 'medium'} color="inverseOnSurface" numberOfLines={4}>
            {message}
          </Text>
        </View>
        {hasAction && <Icon icon={faChevronRight} size={12} color="inverseOnSurface" />}
      </Container>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    toast: { backgroundColor: colors.inverseSurface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
    texts: { flex: 1 },
  };
}
