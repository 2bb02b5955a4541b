import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { useAutoFocus } from '@hooks/forms/useAutoFocus';
import { useStyles } from '@hooks/layout/useStyles';
import { countCharacters } from '@waydesk/domain';
import { FieldFrame } from './FieldFrame';

// Android applies `selectTextOnFocus` again at the next layout, which a suffix or an error icon causes during typing.
// The next key would then replace what was typed.
const CAN_SELECT_NATIVELY = Platform.OS !== 'android';

/** A controlled text input. `characterLimit` shows a counter and never truncates pasted text. */
export function OutlinedInput({
  ref,
  label,
  value,
  error,
  hint,
  suffix,
  characterLimit,
  lineCount = 1,
  autoFocus = false,
  selectTextOnFocus = false,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark, spacing, typography } = useTheme();
  const styles = useStyles(createStyles);
  const inputRef = useRef(null);
  const shouldFocusOnMount = useAutoFocus(inputRef, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  const minHeight = lineCount * typography.input.lineHeight + (isMultiline ? spacing.sm : spacing.lg) * 2;
  const counter = characterLimit && `${countCharacters(value)} / ${characterLimit}`;

  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus() {
    setIsFocused(true);
    if (selectTextOnFocus && !CAN_SELECT_NATIVELY) inputRef.current.setSelection(0, value.length);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} counter={counter} isFocused={isFocused} style={style}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        value={value}
        multiline={isMultiline}
        autoFocus={shouldFocusOnMount}
        selectTextOnFocus={selectTextOnFocus && CAN_SELECT_NATIVELY}
        onFocus={handleFocus}
        onBlur={handleBlur}
        placeholderTextColor={colors.onSurfaceSubtle}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        style={[styles.input, { minHeight }, isMultiline && styles.multiline]}
        {...inputProps}
      />
      {Boolean(suffix) && (
        <Text color="onSurfaceSubtle" style={styles.accessory}>
          {suffix}
        </Text>
      )}
      {Boolean(error) && !isMultiline && <Icon icon={faCircleExclamation} color="error" style={styles.accessory} />}
    </FieldFrame>
  );
}

function createStyles({ colors, spacing, typography }) {
  return {
    input: {
      position: 'relative',
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 15,
      color: colors.onSurface,
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
    },
    multiline: {
      maxHeight: 260,
      // Padding scrolls with the text, so only a margin keeps long text clear of the label and the border.
      marginVertical: spacing.sm,
      paddingTop: spacing.sm,
      paddingBottom: spacing.sm,
      lineHeight: typography.input.lineHeight,
      textAlignVertical: 'top',
    },
    accessory: { marginRight: 15 },
  };
}
