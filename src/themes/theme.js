import { darkColors, darkTones, lightColors, lightTones } from './colors';
import { fontFamilies, typography } from './typography';

const sharedTokens = {
  fontFamilies,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { small: 6, input: 10, card: 12, large: 16, sheet: 20, pill: 999 },
  sizes: { touchTarget: 44, button: 52, floatingButton: 56 },
  shadows: {
    card: { boxShadow: '0 1px 2px rgba(16, 24, 40, 0.05)' },
    floating: { boxShadow: '0 6px 16px rgba(6, 16, 32, 0.24)' },
  },
};

export const lightTheme = { ...sharedTokens, isDark: false, colors: lightColors, tones: lightTones };

export const darkTheme = { ...sharedTokens, isDark: true, colors: darkColors, tones: darkTones };

/** Resolves a key of `theme.colors`, or a tone name, to a foreground color. */
export function getThemeColor(theme, colorName) {
  return theme.colors[colorName] ?? theme.tones[colorName].text;
}
