import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useApp } from '../../../context/AppContext';
import { formatTimeOfDay } from '../../../localization/formatTimeOfDay';

/** Takes the preferences that the restore changes. Renders nothing when there are none. */
export function PreferenceChanges({ appearance, reminders }) {
  const { t } = useTranslation();
  const { services } = useApp();
  if (!appearance && !reminders) {
    return null;
  }
  return (
    <>
      <SectionHeading
        variant="subtle"
        title={t('backup.restore.preferences.title')}
        className="-mb-1 mt-1"
      />
      <ListGroup>
        {reminders && (
          <ListRow
            accessible
            leading={<IconBadge size={36} icon={faBell} />}
            label={t('backup.restore.preferences.reminders')}
            description={t(
              `backup.restore.preferences.${reminders.enabled ? reminders.frequency : 'off'}`,
              {
                time: formatTimeOfDay(reminders.timeOfDay, services.locale),
              },
            )}
          />
        )}
        {appearance && (
          <ListRow
            accessible
            leading={<IconBadge size={36} icon={faCircleHalfStroke} />}
            label={t('settings.appearance.label')}
            description={t(`settings.appearance.${appearance}`)}
          />
        )}
      </ListGroup>
    </>
  );
}
