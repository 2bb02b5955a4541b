import { StyleSheet } from 'react-native';
import { useTheme } from '@context/ThemeContext';

// All instances of a component share one style sheet per theme.
const styleSheetsByFactory = new WeakMap();

/** @param {(theme: object) => object} createStyles A module-level function that returns named styles. */
export function useStyles(createStyles) {
  return getStyleSheet(createStyles, useTheme());
}

function getStyleSheet(createStyles, theme) {
  if (!styleSheetsByFactory.has(createStyles)) styleSheetsByFactory.set(createStyles, new WeakMap());
  const styleSheets = styleSheetsByFactory.get(createStyles);
  if (!styleSheets.has(theme)) styleSheets.set(theme, StyleSheet.create(createStyles(theme)));
  return styleSheets.get(theme);
}
