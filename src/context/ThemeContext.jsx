import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '@themes/theme';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }) {
  const { systemAppearance } = useServices();
  const { appearance } = usePreferences();
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return <ThemeContext.Provider value={theme}>{children}</ThemeContext.Provider>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
