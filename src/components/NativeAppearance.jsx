import { useEffect } from 'react';
import { useApp } from '../context/AppContext';
import { useSetting } from '../hooks/useSetting';

/** Applies the `appearance` setting to native views, such as pickers and the share sheet. */
export function NativeAppearance() {
  const { services } = useApp();
  const appearance = useSetting('appearance');

  useEffect(() => {
    services.appearance.setAppearance(appearance);
  }, [appearance, services]);

  return null;
}
