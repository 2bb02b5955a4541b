import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { BUTTON_COLORS } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, variant = 'plain', onPress, style, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, content } = BUTTON_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={variant === 'appBar' ? 19 : 16} color={content} />
    </Touchable>
  );
}

function createStyles({ radii, sizes }) {
  return {
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
    },
  };
}
