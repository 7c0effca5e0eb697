import { useCallback, useEffect, useState } from 'react';
import { initializeApp } from '../actions/initializeApp';
import { FailureScreen } from '../components/FailureScreen';
import { useContentRefresh } from '../content/useContentRefresh';
import { useSetting } from '../hooks/useSetting';
import { NewerDatabaseError } from '../storage/migrateDatabase';
import { AppContext } from './AppContext';
import { ThemeProvider } from './ThemeContext';

function StoredThemeProvider({ children }) {
  return <ThemeProvider appearance={useSetting('appearance')}>{children}</ThemeProvider>;
}

function ContentRefresh() {
  useContentRefresh();
  return null;
}

/** Renders `children` once storage and content are open. The native splash covers the wait. */
export function AppProvider({ services, children }) {
  const [{ app, error }, setStartup] = useState({});

  const startApp = useCallback(async () => {
    try {
      setStartup({ app: await initializeApp(services) });
    } catch (startupError) {
      setStartup({ error: startupError });
    }
  }, [services]);

  useEffect(() => {
    startApp();
  }, [startApp]);

  if (error) {
    const kind = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableData';
    return (
      <ThemeProvider appearance="system">
        <FailureScreen kind={kind} error={error} splash={services.splash} onRetry={startApp} />
      </ThemeProvider>
    );
  }

  return (
    app && (
      <AppContext value={app}>
        <StoredThemeProvider>{children}</StoredThemeProvider>
        <ContentRefresh />
      </AppContext>
    )
  );
}
