import { Appearance } from 'react-native';

const COLOR_SCHEMES = { system: 'unspecified', light: 'light', dark: 'dark' };

export function createAppearance() {
  return {
    setAppearance(appearance) {
      Appearance.setColorScheme(COLOR_SCHEMES[appearance]);
    },
  };
}
