import { faBagShopping } from '@fortawesome/free-solid-svg-icons/faBagShopping';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyScreen } from '../../components/EmptyScreen';
import { Grid } from '../../components/Grid';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../hooks/useLayout';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { ProductCard } from './components/ProductCard';

const MIN_CARD_WIDTH = 300;

export function ShopScreen() {
  const { t } = useTranslation();
  const { products } = useApp().content;
  const { getColumnCount } = useLayout('wide');
  const openWebPage = useOpenWebPage({
    offlineMessage: t('shop.offline'),
    failureMessage: t('shop.openFailed'),
  });

  if (products.length === 0) {
    return (
      <EmptyScreen
        screenTitle={t('shop.title')}
        icon={faBagShopping}
        title={t('shop.empty.title')}
        message={t('shop.empty.message')}
      />
    );
  }

  return (
    <Screen title={t('shop.title')} width="wide">
      <ScreenIntro title={t('shop.heading')} subtitle={t('shop.subtitle')} />
      <Grid columnCount={getColumnCount(MIN_CARD_WIDTH)}>
        {products.map(product => (
          <ProductCard
            key={product.id}
            product={product}
            onPress={() => openWebPage(product.externalUrl)}
          />
        ))}
      </Grid>
      <AppText variant="caption" color="foreground-muted" className="px-4 pt-1 text-center">
        {t('shop.footnote')}
      </AppText>
    </Screen>
  );
}
