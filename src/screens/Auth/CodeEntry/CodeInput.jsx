import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { SIGN_IN_CODE_LENGTH } from '@formatters/signInCodeInput';
import { useStyles } from '@hooks/useStyles';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/**
 * One box for each digit, under a single text input, so that autofill, paste and screen readers see one field.
 * The input has no `maxLength`, which would cut a pasted sentence before its code.
 */
export function CodeInput({ label, code, isInvalid, onChangeText }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.box, isInvalid && styles.invalidBox, isFocused && index === code.length && styles.nextBox]}
          >
            <Text variant="title" weight="semibold" isTabular maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
      />
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: 60,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    invalidBox: { borderColor: colors.error },
    nextBox: { borderWidth: 2, borderColor: colors.primary },
    // iOS sends no touches to a view with an opacity of 0.01 or less. Tiny text keeps the cursor at the end.
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.02,
      fontSize: 1,
      color: colors.transparent,
    },
  };
}
