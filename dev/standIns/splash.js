export function createSplash() {
  const splash = {
    isHidden: false,

    async hide() {
      splash.isHidden = true;
    },
  };
  return splash;
}
