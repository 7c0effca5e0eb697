import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` when the app becomes active, and `onBackground` when it stops being so. */
export function useAppStateChange({ onForeground, onBackground }) {
  const handleChange = useEffectEvent(appState =>
    appState === 'active' ? onForeground?.() : onBackground?.(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
