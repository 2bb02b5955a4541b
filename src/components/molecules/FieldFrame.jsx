import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

function getAccentColor({ isInvalid, isFocused }) {
  if (isInvalid) {
    return 'error';
  }
  return isFocused ? 'primary' : 'onSurfaceVariant';
}

/** The outline, label, and error or hint line that every field shares. `children` is the control. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  isInvalid = Boolean(error),
  isFocused = false,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      <View style={styles.box}>
        <View style={[styles.outline, isFocused && styles.focusedOutline, isInvalid && styles.errorOutline]} />
        {children}
        {Boolean(label) && (
          <View aria-hidden style={styles.label}>
            <View style={styles.notch} />
            <Text
              variant="caption"
              weight="medium"
              color={getAccentColor({ isInvalid, isFocused })}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          </View>
        )}
      </View>
      {Boolean(message || counter) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="secondary"
            color={error ? 'error' : 'onSurfaceSubtle'}
            style={styles.message}
          >
            {message}
          </Text>
          {Boolean(counter) && (
            <Text variant="caption" color="onSurfaceSubtle" isTabular>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  const labelHeight = 24;
  return {
    field: { paddingTop: spacing.sm },
    box: { flexDirection: 'row', alignItems: 'center', minHeight: 54 },
    outline: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focusedOutline: { borderWidth: 2, borderColor: colors.primary },
    errorOutline: { borderWidth: 2, borderColor: colors.error },
    label: {
      position: 'absolute',
      top: -labelHeight / 2,
      left: 11,
      height: labelHeight,
      maxWidth: '88%',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      pointerEvents: 'none',
    },
    // Covers only the outline behind the label, so the field works on any background.
    notch: {
      position: 'absolute',
      top: labelHeight / 2 - 0.5,
      left: 0,
      right: 0,
      height: 3,
      backgroundColor: colors.surface,
    },
    footer: { flexDirection: 'row', gap: spacing.sm, paddingTop: 6, paddingLeft: 15 },
    message: { flex: 1 },
  };
}
