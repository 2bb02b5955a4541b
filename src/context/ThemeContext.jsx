import { createContext, useContext, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '@themes/libraryThemes';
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
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [appearance, systemAppearance]);

  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
