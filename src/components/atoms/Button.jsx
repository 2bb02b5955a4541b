import { ActivityIndicator } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  text: { fill: 'transparent', content: 'primary' },
  destructive: { fill: 'errorContainer', content: 'error' },
  plain: { fill: 'transparent', content: 'onSurfaceVariant' },
  appBar: { fill: 'transparent', content: 'onAppBar' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, content } = BUTTON_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} size={isLarge ? 16 : 14} color={content} />}
      <Text variant={isLarge ? 'cardTitle' : 'label'} color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles({ radii, sizes, spacing }) {
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
    },
    large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, gap: spacing.sm },
    small: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
    label: { flexShrink: 1 },
  };
}
