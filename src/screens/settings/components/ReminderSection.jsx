import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useTranslation } from 'react-i18next';
import { refreshReminders } from '../../../actions/refreshReminders';
import { useApp } from '../../../context/AppContext';
import { useSetting } from '../../../hooks/useSetting';
import { updateReminderSettings } from '../../../storage/reminders';
import { ChosenHabits } from './ChosenHabits';
import { FrequencyRow } from './FrequencyRow';
import { ReminderProblem } from './ReminderProblem';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';
import { TimeRow } from './TimeRow';

export function ReminderSection() {
  const { t } = useTranslation();
  const app = useApp();
  const reminders = useSetting('reminders');
  const updateReminders = changes => updateReminderSettings(app.settings, changes);

  function retryScheduling() {
    updateReminders({ hasSchedulingFailed: false });
    refreshReminders(app, { shouldPrompt: reminders.enabled });
  }

  return (
    <SettingsSection title={t('settings.sections.reminders')}>
      <SwitchRow
        icon={faBell}
        label={t('settings.reminders')}
        isOn={reminders.enabled}
        onChange={enabled => updateReminders({ enabled, isPermissionDenied: false })}
      />
      {reminders.isPermissionDenied && (
        <ReminderProblem
          problem="permissionDenied"
          onAction={() => app.services.notifications.openSettings()}
        />
      )}
      {reminders.hasSchedulingFailed && (
        <ReminderProblem problem="schedulingFailed" onAction={retryScheduling} />
      )}
      <FrequencyRow
        frequency={reminders.frequency}
        onChange={frequency => updateReminders({ frequency })}
      />
      <TimeRow
        timeOfDay={reminders.timeOfDay}
        onChange={timeOfDay => updateReminders({ timeOfDay })}
      />
      <ChosenHabits reminders={reminders} />
    </SettingsSection>
  );
}
