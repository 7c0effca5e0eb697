import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshReminders } from '../actions/refreshReminders';
import { useApp } from '../context/AppContext';
import { useOverlay } from '../context/OverlayContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useSetting } from '../hooks/useSetting';
import { navigationRef } from '../navigation/navigationRef';
import { getChosenHabitIds } from '../storage/reminders';

function isSettingsOpen() {
  return navigationRef.isReady() && navigationRef.getCurrentRoute().name === 'Settings';
}

/**
 * Refreshes reminders at launch, on foreground, and when their settings or habits change.
 * Whatever sets `enabled`, this is what asks for the permission.
 */
export function ReminderScheduler() {
  const { t } = useTranslation();
  const app = useApp();
  const { showDialog, showToast } = useOverlay();
  const { enabled, frequency, timeOfDay } = useSetting('reminders');
  const habitIdsKey = useSyncExternalStore(app.database.subscribe, () =>
    getChosenHabitIds(app.database).join(),
  );
  const wasEnabledRef = useRef(enabled);

  async function offerSystemSettings() {
    const actionId = await showDialog({
      title: t('reminders.permissionDenied.title'),
      message: t('reminders.permissionDenied.message'),
      actions: [{ id: 'open', label: t('reminders.permissionDenied.action') }],
      cancelLabel: t('reminders.notNow'),
    });
    if (actionId === 'open') {
      await app.services.notifications.openSettings();
    }
  }

  async function refreshAndReport({ shouldPrompt }) {
    const problem = await refreshReminders(app, { shouldPrompt });
    // Settings shows both problems beside its controls.
    if (problem === null || isSettingsOpen()) {
      return;
    }
    if (problem === 'permissionDenied') {
      await offerSystemSettings();
    } else {
      showToast(t('reminders.schedulingFailed.toast'), 'error');
    }
  }

  const handleChange = useEffectEvent(() => {
    refreshAndReport({ shouldPrompt: enabled && !wasEnabledRef.current });
    wasEnabledRef.current = enabled;
  });

  useEffect(() => handleChange(), [enabled, frequency, timeOfDay, habitIdsKey]);
  useAppStateChange({ onForeground: () => refreshAndReport({ shouldPrompt: false }) });

  return null;
}
