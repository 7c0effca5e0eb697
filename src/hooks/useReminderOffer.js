import { useTranslation } from 'react-i18next';
import { useApp } from '../context/AppContext';
import { useOverlay } from '../context/OverlayContext';
import { formatTimeOfDay } from '../localization/formatTimeOfDay';
import { getChosenHabitIds, updateReminderSettings } from '../storage/reminders';

/**
 * Returns a function that offers to turn reminders on, if they are off and habits are chosen.
 * The calling screen may unmount while the dialog is open.
 */
export function useReminderOffer() {
  const { t } = useTranslation();
  const { database, services, settings } = useApp();
  const { showDialog } = useOverlay();

  return async function offerReminders() {
    const { enabled, frequency, timeOfDay } = settings.get('reminders');
    if (enabled || getChosenHabitIds(database).length === 0) {
      return;
    }
    const actionId = await showDialog({
      title: t('reminders.offer.title'),
      message: t(`reminders.offer.message.${frequency}`, {
        time: formatTimeOfDay(timeOfDay, services.locale),
      }),
      actions: [{ id: 'enable', label: t('reminders.offer.accept') }],
      cancelLabel: t('reminders.notNow'),
    });
    if (actionId === 'enable') {
      updateReminderSettings(settings, { enabled: true });
    }
  };
}
