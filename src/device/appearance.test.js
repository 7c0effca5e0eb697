import { Appearance } from 'react-native';
import { createAppearance } from './appearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes %s to React Native as %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearance().setAppearance(appearance);

  expect(setColorScheme.mock.calls).toEqual([[expectedColorScheme]]);
});
