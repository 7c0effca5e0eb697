import { useApp } from '../context/AppContext';
import { useOverlay } from '../context/OverlayContext';

/** Returns a function that opens a URL in the browser, or shows one of the messages as a toast. */
export function useOpenWebPage({ offlineMessage, failureMessage }) {
  const { network, linking } = useApp().services;
  const { showToast } = useOverlay();

  return async function openWebPage(url) {
    try {
      if (await network.isOnline()) {
        await linking.openUrl(url);
      } else {
        showToast(offlineMessage, 'info');
      }
    } catch {
      showToast(failureMessage, 'error');
    }
  };
}
