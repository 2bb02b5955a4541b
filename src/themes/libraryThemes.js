import { DefaultTheme } from '@react-navigation/native';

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
