import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Chevron } from '../../../components/Chevron';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { useSetting } from '../../../hooks/useSetting';
import { formatShortDate } from '../../../localization/formatDate';
import { useSaveBackup } from '../useSaveBackup';

export function SaveBackupRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lastBackupAt = useSetting('lastBackupAt');
  const saveBackup = useSaveBackup();
  const [isSaving, setIsSaving] = useState(false);

  async function handlePress() {
    setIsSaving(true);
    await saveBackup();
    setIsSaving(false);
  }

  const lastBackupLabel =
    lastBackupAt && t('backup.save.last', { date: formatShortDate(lastBackupAt) });

  return (
    <ListRow
      icon={faFileExport}
      label={t('backup.save.title')}
      value={isSaving ? t('backup.save.busy') : lastBackupLabel}
      trailing={isSaving ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Chevron />}
      disabled={isSaving}
      onPress={handlePress}
    />
  );
}
