import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ContentImage } from '../../../components/ContentImage';
import { Icon } from '../../../components/Icon';

export function ProductCard({ product, onPress }) {
  const { t } = useTranslation();
  return (
    <Card role="link" className="grow" onPress={onPress}>
      <View className="overflow-hidden rounded-t-card">
        <ContentImage imageKey={product.imageKey} />
      </View>
      <View className="grow gap-1 px-3 py-2.5">
        <AppText variant="title">{product.name}</AppText>
        <AppText variant="caption" weight="semibold" color="foreground-secondary">
          {product.maker}
        </AppText>
        <AppText variant="caption" color="foreground-muted">
          {product.description}
        </AppText>
      </View>
      <View className="flex-row items-center justify-between gap-2 border-t border-outline px-3 py-2.5">
        <AppText variant="secondary" weight="semibold" color="primary" className="shrink">
          {t('shop.visitStore')}
        </AppText>
        <Icon icon={faArrowUpRightFromSquare} size={13} color="primary" />
      </View>
    </Card>
  );
}
