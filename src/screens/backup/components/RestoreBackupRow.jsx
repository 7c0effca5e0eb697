import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';

export function RestoreBackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={faFileImport}
      label={t('backup.restore.title')}
      onPress={() => navigation.navigate('RestoreBackup')}
    />
  );
}
