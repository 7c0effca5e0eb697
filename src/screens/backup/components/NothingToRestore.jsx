import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatFullDate } from '../../../localization/formatDate';
import { FileName } from './FileName';

export function NothingToRestore({ fileName, backup, counts, isBusy, onChooseFile }) {
  const { t } = useTranslation();
  const messageName = counts.total.kept > 0 ? 'message' : 'noRecordsMessage';
  return (
    <View className="grow justify-center">
      <EmptyState
        habitIds={['feedback-loops', 'big-picture', 'iteration']}
        title={t('backup.restore.upToDate.title')}
        message={t(`backup.restore.upToDate.${messageName}`, {
          date: formatFullDate(backup.createdAt),
        })}
      >
        <Button
          label={t('backup.restore.chooseAnotherFile')}
          variant="secondary"
          disabled={isBusy}
          onPress={onChooseFile}
        />
        <FileName name={fileName} />
      </EmptyState>
    </View>
  );
}
