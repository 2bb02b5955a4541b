import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/useStyles';
import { hideToast } from '@hooks/toast';

const TOAST_TYPES = {
  success: { tone: 'green', icon: faCircleCheck },
  info: { tone: 'primary', icon: faCircleInfo },
  error: { tone: 'red', icon: faCircleExclamation },
};

// Clears the footer button and the tab bar.
const BOTTOM_CLEARANCE = 88;

const toastConfig = { message: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_CLEARANCE} swipeable={false} />
  );
}

function ToastCard({ type, title, message, onPress }) {
  const styles = useStyles(createStyles);
  const { tone, icon } = TOAST_TYPES[type];
  const Container = onPress ? Touchable : View;

  function handlePress() {
    hideToast();
    onPress();
  }

  return (
    <Container
      role={onPress ? 'button' : 'status'}
      onPress={onPress && handlePress}
      style={[styles.toast, !onPress && styles.passive]}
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
      {onPress && <Icon icon={faChevronRight} size={12} color="inverseOnSurface" />}
    </Container>
  );
}

function createStyles({ colors, radii, shadows, spacing }) {
  return {
    toast: {
      ...shadows.floating,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.lg,
      padding: 10,
      paddingRight: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.inverseSurface,
    },
    passive: { pointerEvents: 'none' },
    texts: { flexShrink: 1 },
  };
}
