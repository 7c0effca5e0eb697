import { Linking } from 'react-native';

export function createLinking() {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
