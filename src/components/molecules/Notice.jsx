import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';

const NOTICE_TYPES = {
  info: { tone: 'teal', icon: faCircleInfo },
  warning: { tone: 'amber', icon: faTriangleExclamation },
  error: { tone: 'red', icon: faCircleExclamation },
  success: { tone: 'green', icon: faCircleCheck },
  neutral: { tone: 'gray', icon: faCircleInfo },
};

export function Notice({ type = 'info', icon, title, message, actionLabel, onAction, style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const { tone, icon: defaultIcon } = NOTICE_TYPES[type];

  return (
    <View
      role={type === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].fill }, style]}
    >
      <Icon icon={icon ?? defaultIcon} size={14} color={tone} style={styles.icon} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="secondary" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
        {onAction && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

function createStyles({ radii, sizes, spacing }) {
  return {
    notice: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radii.input,
    },
    icon: { marginTop: 2 },
    texts: { flex: 1, gap: 2 },
    action: {
      alignSelf: 'flex-start',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      marginTop: -6,
      marginBottom: -10,
    },
    actionLabel: { textDecorationLine: 'underline' },
  };
}
