import { useSyncExternalStore } from 'react';
import { useApp } from '../context/AppContext';

export function useSetting(name) {
  const { settings } = useApp();
  return useSyncExternalStore(settings.subscribe, () => settings.get(name));
}
