import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Excerpt } from '../../../components/Excerpt';
import { formatShortDate } from '../../../localization/formatDate';

export function PracticeRecordRow({ record, onPress }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-0.5 px-4 py-3" onPress={onPress}>
      <View className="flex-row items-baseline gap-3">
        <AppText variant="label" weight="semibold" numberOfLines={2} className="flex-1">
          {record.title || t('practice.untitledNote')}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {formatShortDate(record.date)}
        </AppText>
      </View>
      {record.preview !== '' && (
        <Excerpt text={record.preview} variant="secondary" color="foreground-secondary" />
      )}
    </Card>
  );
}
