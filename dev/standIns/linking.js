export function createLinking({ onChange } = {}) {
  const openedUrls = [];
  let isMailAppInstalled = true;

  function canOpenUrl(url) {
    return /^mailto:/i.test(url) ? isMailAppInstalled : /^https?:\/\//i.test(url);
  }

  return {
    openedUrls,

    async openUrl(url) {
      if (!canOpenUrl(url)) {
        throw new Error(`No installed app handles the url ${url}`);
      }
      openedUrls.push(url);
      onChange?.();
    },

    setMailAppInstalled(isInstalled) {
      isMailAppInstalled = isInstalled;
    },
  };
}
