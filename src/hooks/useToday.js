import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

/** Returns the start of the local day, and updates at midnight and on foreground. */
export function useToday() {
  const [today, setToday] = useState(() => startOfToday());

  useAppStateChange({ onForeground: () => setToday(startOfToday()) });

  useEffect(() => {
    const timer = setTimeout(() => setToday(startOfToday()), startOfTomorrow() - Date.now());
    return () => clearTimeout(timer);
  }, [today]);

  return today;
}
