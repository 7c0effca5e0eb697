import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Overline } from '../../../components/Overline';
import { PictureCard } from '../../../components/PictureCard';

export function ProductCard({ product, onPress }) {
  const { t } = useTranslation();
  return (
    <PictureCard role="link" variant="large" imageKey={product.imageKey} onPress={onPress}>
      <View className="grow px-4 py-3">
        <Overline>{product.maker}</Overline>
        <AppText variant="header" weight="bold">
          {product.name}
        </AppText>
        <AppText variant="secondary" color="foreground-secondary" className="pt-0.5">
          {product.description}
        </AppText>
      </View>
      <View className="flex-row items-center justify-between gap-2 border-t border-outline px-4 py-3">
        <AppText variant="secondary" weight="semibold" color="primary" className="shrink">
          {t('shop.visitStore')}
        </AppText>
        <Icon icon={faArrowUpRightFromSquare} size={14} color="primary" />
      </View>
    </PictureCard>
  );
}
