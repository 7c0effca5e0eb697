import Share from 'react-native-share';

export function createShare() {
  return {
    async shareText({ message }) {
      await Share.open({ message, failOnCancel: false });
    },

    /** `url` must be the URI of a file in `cacheDirectory`, which Android's FileProvider exposes. */
    async shareImage({ url, message }) {
      await Share.open({ url, message, type: 'image/png', failOnCancel: false });
    },
  };
}
