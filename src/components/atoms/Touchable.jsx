import { Pressable, StyleSheet } from 'react-native';
import { useGuardedPress } from './SecondTapGuard';

/**
 * A Pressable with the app's pressed and disabled feedback. It ignores the second tap of a double tap, unless
 * `isRepeatable` marks it as a control that is tapped in quick succession, such as a stepper.
 */
export function Touchable({
  role = 'button',
  isDisabled = false,
  isRepeatable = false,
  onPress,
  style,
  ...pressableProps
}) {
  const handleGuardedPress = useGuardedPress(onPress);

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={isRepeatable ? onPress : handleGuardedPress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
