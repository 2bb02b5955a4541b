import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@context/ThemeContext';

/** @param {(theme: object) => object} createStyles A module-level function that returns named styles. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
