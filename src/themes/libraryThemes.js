import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function createPaperTheme({ isDark, colors, fontFamilies }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
    colors: { ...baseTheme.colors, ...colors, onPrimaryContainer: colors.primary },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
