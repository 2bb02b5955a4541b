import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { getThemeColor } from '@themes/theme';

const MAX_FONT_SCALE = 2;

// Texts that look alike share one style object, so a render creates and compares none.
const stylesByKey = new Map();

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors` or a tone name. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const textStyle = getTextStyle(useTheme(), variant, color, weight, align, isTabular);
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={style ? [textStyle, style] : textStyle} {...textProps} />
  );
});

function getTextStyle(theme, variant, color, weight, align, isTabular) {
  const key = `${theme.isDark} ${variant} ${color} ${weight} ${align} ${isTabular}`;
  if (!stylesByKey.has(key)) {
    const text = {
      ...theme.typography[variant],
      color: getThemeColor(theme, color),
      ...(align && { textAlign: align }),
      ...(weight && { fontFamily: theme.fontFamilies[weight] }),
      ...(isTabular && { fontVariant: ['tabular-nums'] }),
    };
    stylesByKey.set(key, StyleSheet.create({ text }).text);
  }
  return stylesByKey.get(key);
}
