import BootSplash from 'react-native-bootsplash';

export function createSplash() {
  return {
    hide() {
      return BootSplash.hide({ fade: true });
    },
  };
}
