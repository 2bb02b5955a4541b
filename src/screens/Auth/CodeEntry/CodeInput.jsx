import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { useAutoFocus } from '@hooks/forms/useAutoFocus';
import { useStyles } from '@hooks/layout/useStyles';
import { LONG_SIGN_IN_CODE } from '@waydesk/domain';

/**
 * One box for each digit, or for each group of a long code. They lie under a single text input, so that autofill, paste
 * and screen readers see one field.
 * The input has no `maxLength`, which would cut a pasted sentence before its code.
 */
export function CodeInput({ label, code, codeLength, isInvalid, onChangeText }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const inputRef = useRef(null);
  const shouldFocusOnMount = useAutoFocus(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const isLongCode = codeLength === LONG_SIGN_IN_CODE.length;
  const digitsPerBox = isLongCode ? LONG_SIGN_IN_CODE.groupLength : 1;
  const boxOffsets = Array.from({ length: codeLength / digitsPerBox }, (_, index) => index * digitsPerBox);
  const nextBoxOffset = code.length - (code.length % digitsPerBox);

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isLongCode && styles.longCodeBoxes]}>
        {boxOffsets.map((offset) => (
          <View
            key={offset}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              isFocused && offset === nextBoxOffset && styles.nextBox,
            ]}
          >
            <Text
              variant={isLongCode ? 'body' : 'title'}
              weight="semibold"
              isTabular
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {code.slice(offset, offset + digitsPerBox)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={isInvalid}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={shouldFocusOnMount}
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
    longCodeBoxes: { gap: spacing.xs },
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
