import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { useLayout } from '../../../hooks/useLayout';
import { formatNumber } from '../../../localization/formatNumber';

export function HomeTile({ tile, count, onPress }) {
  const { t } = useTranslation();
  const { isNarrow, isWide, hasLargeText } = useLayout();
  const isStacked = (isNarrow || isWide) && !hasLargeText;
  const caption =
    count === null
      ? t(`home.${tile.id}.caption`)
      : t(`home.${tile.id}.count`, { count, formattedCount: formatNumber(count) });

  return (
    <Card
      className={`grow gap-2.5 ${isStacked ? 'p-3.5' : 'flex-row items-center p-2.5'}`}
      onPress={onPress}
    >
      <IconBadge icon={tile.icon} accent={tile.accent} />
      <View className="shrink">
        <AppText variant="title">{t(`home.${tile.id}.title`)}</AppText>
        <AppText variant="caption" color="foreground-muted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
