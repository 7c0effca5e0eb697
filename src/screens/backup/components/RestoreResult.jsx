import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { OutcomeTotals } from './OutcomeTotals';

export function RestoreResult({ counts }) {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center">
      <EmptyState
        icon={faCircleCheck}
        title={t('backup.restore.restored.title')}
        message={t('backup.restore.restored.message')}
      >
        <OutcomeTotals counts={counts.total} />
      </EmptyState>
    </View>
  );
}
