import { Appearance } from 'react-native';
import { createSystemAppearance } from './createSystemAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the appearance %s as the native color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createSystemAppearance().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
