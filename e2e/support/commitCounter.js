/** Counts React commits through the DevTools hook, from the page's next load. */
export function installCommitCounter(page) {
  return page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commitCount += 1),
    };
  });
}

export function getCommitCount(page) {
  return page.evaluate(() => window.commitCount);
}
