import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled feedback. */
export function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
