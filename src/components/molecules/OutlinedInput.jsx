import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';
import { countCharacters } from '@waydesk/domain';
import { FieldFrame } from './FieldFrame';

/** A controlled text input. `characterLimit` shows a counter and never truncates pasted text. */
export function OutlinedInput({
  label,
  value,
  error,
  hint,
  suffix,
  characterLimit,
  lineCount = 1,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark, spacing, typography } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = lineCount > 1;
  const minHeight = lineCount * typography.input.lineHeight + (isMultiline ? spacing.sm : spacing.lg) * 2;
  const counter = characterLimit && `${countCharacters(value)} / ${characterLimit}`;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} counter={counter} isFocused={isFocused} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        value={value}
        multiline={isMultiline}
        onFocus={() => setIsFocused(true)}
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
      // FieldFrame draws the focus outline.
      outlineWidth: 0,
      outlineStyle: 'solid',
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
