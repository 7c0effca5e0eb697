export function createLinking() {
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
    },

    setMailAppInstalled(isInstalled) {
      isMailAppInstalled = isInstalled;
    },
  };
}
