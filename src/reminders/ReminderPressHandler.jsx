import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useApp } from '../context/AppContext';
import { useOverlayState } from '../context/OverlayContext';
import { useSetting } from '../hooks/useSetting';
import { navigationRef } from '../navigation/navigationRef';

/** Opens the card of a pressed reminder above the current screen, once navigation is ready. */
export function ReminderPressHandler() {
  const { settings } = useApp();
  const { dialog } = useOverlayState();
  const habitId = useSetting('pressedHabitId');

  const openCard = useEffectEvent(() => {
    settings.set('pressedHabitId', null);
    const { name, params } = navigationRef.getCurrentRoute();
    // One press can arrive both as an event and as the initial press.
    if (name === 'CardDetail' && params.habitId === habitId) {
      return;
    }
    dialog?.onClose(null);
    Keyboard.dismiss();
    navigationRef.dispatch(StackActions.push('CardDetail', { habitId }));
  });

  useEffect(() => {
    if (habitId === null) {
      return;
    }
    if (!navigationRef.isReady()) {
      return navigationRef.addListener('ready', () => openCard());
    }
    openCard();
  }, [habitId]);

  return null;
}
