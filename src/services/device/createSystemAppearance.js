import { Appearance } from 'react-native';

/** @returns {import('./interfaces').SystemAppearance} */
export function createSystemAppearance() {
  return {
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
