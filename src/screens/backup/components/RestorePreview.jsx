import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Overline } from '../../../components/Overline';
import { formatFullDate } from '../../../localization/formatDate';
import { FileName } from './FileName';
import { OutcomeTotals } from './OutcomeTotals';
import { PreferenceChanges } from './PreferenceChanges';
import { RecordCounts } from './RecordCounts';

export function RestorePreview({
  fileName,
  backup,
  counts,
  changedPreferences,
  isBusy,
  onChooseFile,
}) {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="large" className="gap-3 p-4">
        <View className="gap-0.5">
          <Overline>
            {t('backup.restore.savedOn', { date: formatFullDate(backup.createdAt) })}
          </Overline>
          <AppText role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.6}>
            {t('backup.restore.preview.title')}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {t('backup.restore.preview.message')}
          </AppText>
        </View>
        <OutcomeTotals counts={counts.total} />
      </Card>
      <PreferenceChanges {...changedPreferences} />
      <RecordCounts countsByType={counts.byType} />
      <View className="pt-1">
        <FileName name={fileName} />
        {!isBusy && (
          <Button
            label={t('backup.restore.chooseAnotherFile')}
            variant="plain"
            onPress={onChooseFile}
          />
        )}
      </View>
    </>
  );
}
