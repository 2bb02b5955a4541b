import { Text as NativeText } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { getThemeColor } from '@themes/theme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of `theme.typography`; `color` is a key of `theme.colors` or a tone name. */
export function Text({ variant = 'body', color = 'onSurface', weight, align, isTabular = false, style, ...textProps }) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        theme.typography[variant],
        { color: getThemeColor(theme, color), textAlign: align },
        weight && { fontFamily: theme.fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
