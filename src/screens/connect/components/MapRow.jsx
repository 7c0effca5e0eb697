import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { Overline } from '../../../components/Overline';
import { sanitizeText } from '../../../domain/text';
import { formatShortDate } from '../../../localization/formatDate';
import { MapThumbnail } from './MapThumbnail';

export function MapRow({ map, onPress }) {
  const { t } = useTranslation();
  const linkCount = t('connect.linkCount', { count: map.links.length });
  return (
    <Card className="flex-row items-center gap-3.5 p-2 pr-4" onPress={onPress}>
      <MapThumbnail map={map} />
      <View className="flex-1 gap-1 py-1">
        {map.isUnsaved && <Overline>{t('connect.list.unsaved')}</Overline>}
        <AppText variant="title" numberOfLines={4} maxFontSizeMultiplier={1.6}>
          {sanitizeText(map.title) || t('connect.list.untitled')}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" maxFontSizeMultiplier={1.4}>
          {map.isUnsaved
            ? linkCount
            : t('connect.list.details', { date: formatShortDate(map.updatedAt), linkCount })}
        </AppText>
      </View>
      <Chevron />
    </Card>
  );
}
