const APPEARANCES = ['system', 'light', 'dark'];

export function createAppearance() {
  let currentAppearance = 'system';

  return {
    setAppearance(appearance) {
      if (!APPEARANCES.includes(appearance)) {
        throw new Error(
          `appearance must be one of ${APPEARANCES.join(', ')}, received ${appearance}`,
        );
      }
      currentAppearance = appearance;
    },

    getAppearance() {
      return currentAppearance;
    },
  };
}
