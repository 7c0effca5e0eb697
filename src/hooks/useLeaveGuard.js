import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * While `isGuarded`, every way of leaving the screen first awaits `confirmLeave()`, and proceeds
 * if it resolves to true. Returns `leaveScreen(action)`, which skips the guard and acts only once.
 */
export function useLeaveGuard(isGuarded, confirmLeave) {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState(null);

  function leaveScreen(action = CommonActions.goBack()) {
    setExitAction(previousAction => previousAction ?? action);
  }

  usePreventRemove(isGuarded && !exitAction, async ({ data }) => {
    if (await confirmLeave()) {
      leaveScreen(data.action);
    }
  });

  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return leaveScreen;
}
