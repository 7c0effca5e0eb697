import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DEBOUNCE_MS = 1000;
const AUTOSAVE_MAX_WAIT_MS = 2000;

/**
 * Returns a debounced `saveValue` with `flush` and `cancel` methods. A pending call runs at once
 * when the screen loses focus or unmounts, and when the app goes to the background.
 */
export function useAutosave(saveValue) {
  const scheduleSave = useDebouncedCallback(saveValue, AUTOSAVE_DEBOUNCE_MS, {
    maxWait: AUTOSAVE_MAX_WAIT_MS,
  });
  useAppStateChange({ onBackground: scheduleSave.flush });
  useFocusEffect(
    useCallback(() => {
      return () => scheduleSave.flush();
    }, [scheduleSave]),
  );
  return scheduleSave;
}
