import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Icon } from '@components/atoms/Icon';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { hideToast } from '@hooks/toast';
import { useStyles } from '@hooks/useStyles';

const TOAST_TYPES = {
  success: { tone: 'green', icon: faCircleCheck },
  info: { tone: 'primary', icon: faCircleInfo },
  error: { tone: 'red', icon: faCircleExclamation },
};

// Clears the footer button and the tab bar.
const BOTTOM_CLEARANCE = 88;

export function ToastHost({ isPressable }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  function renderToast({ props, isVisible }) {
    return isVisible && <ToastCard {...props} onPress={isPressable ? props.onPress : undefined} />;
  }

  // The library avoids the keyboard only on iOS, and there it would cover the footer button above the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.host}>
      <View style={styles.area}>
        <Toast
          config={{ message: renderToast }}
          position="bottom"
          bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
          avoidKeyboard={false}
          swipeable={false}
        />
      </View>
    </KeyboardAvoidingView>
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
    host: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    area: { flex: 1, pointerEvents: 'box-none' },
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
