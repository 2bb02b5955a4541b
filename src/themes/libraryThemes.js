import { DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

// Paper draws only the backdrop. Its Babel plugin has no path for MD3DarkTheme, whose import would load the index.
export function createPaperTheme({ isDark, colors }) {
  return { ...PaperDefaultTheme, dark: isDark, colors: { ...PaperDefaultTheme.colors, ...colors } };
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
