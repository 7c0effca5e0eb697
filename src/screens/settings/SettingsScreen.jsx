import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useTranslation } from 'react-i18next';
import { version as appVersion } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { RestoreBackupRow } from '../backup/components/RestoreBackupRow';
import { SaveBackupRow } from '../backup/components/SaveBackupRow';
import { AppearanceRow } from './components/AppearanceRow';
import { ReminderSection } from './components/ReminderSection';
import { ResetRow } from './components/ResetRow';
import { SettingsSection } from './components/SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { content } = useApp();
  return (
    <Screen title={t('settings.title')}>
      <ReminderSection />
      <SettingsSection title={t('settings.sections.app')}>
        <AppearanceRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.data')}>
        <SaveBackupRow />
        <RestoreBackupRow />
        <ResetRow />
      </SettingsSection>
      <SettingsSection title={t('settings.sections.about')}>
        <ListRow
          accessible
          icon={faCircleInfo}
          label={t('settings.appVersion')}
          value={appVersion}
        />
        <ListRow
          accessible
          icon={faBookOpen}
          label={t('settings.contentVersion')}
          value={String(content.version)}
        />
      </SettingsSection>
    </Screen>
  );
}
