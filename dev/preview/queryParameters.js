export function readPreviewOptions() {
  const parameters = new URLSearchParams(window.location.search);
  return {
    contentUrl: parameters.get('contentUrl'),
    fixtureName: parameters.get('fixture'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    isOffline: parameters.get('offline') === '1',
    isPermissionDenied: parameters.get('permission') === 'denied',
    isPersistent: parameters.get('persist') !== '0',
  };
}

export function reloadWithQueryParameter(name, value) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.location.replace(url);
}

export function removeQueryParameter(targetWindow, name) {
  const url = new URL(targetWindow.location.href);
  url.searchParams.delete(name);
  targetWindow.history.replaceState(null, '', url);
}
