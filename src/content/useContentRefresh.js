import { useEffect } from 'react';
import { useApp } from '../context/AppContext';
import { refreshContent } from './refreshContent';

// Android can recreate its activity, and so remount the root, without restarting the runtime.
const refreshedApps = new WeakSet();

/** Starts the refresh once for each launch, after the first screen has rendered. */
export function useContentRefresh() {
  const app = useApp();
  useEffect(() => {
    if (!refreshedApps.has(app)) {
      refreshedApps.add(app);
      refreshContent(app).catch(() => {
        // The user has complete content and nothing to act on. The next launch tries again.
      });
    }
  }, [app]);
}
