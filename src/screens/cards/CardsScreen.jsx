import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Grid } from '../../components/Grid';
import { Overline } from '../../components/Overline';
import { PictureCard } from '../../components/PictureCard';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../hooks/useLayout';

const MIN_CARD_WIDTHS = { phone: 136, tablet: 200 };
const MIN_TABLET_CONTENT_WIDTH = 560;

export function CardsScreen({ navigation }) {
  const { t } = useTranslation();
  const { content } = useApp();
  const { contentWidth, getColumnCount } = useLayout('wide');
  const deviceClass = contentWidth < MIN_TABLET_CONTENT_WIDTH ? 'phone' : 'tablet';

  return (
    <Screen title={t('cards.title')} width="wide">
      <Grid columnCount={getColumnCount(MIN_CARD_WIDTHS[deviceClass])}>
        {content.habits.map(habit => (
          <PictureCard
            imageKey={habit.imageKey}
            key={habit.id}
            onPress={() => navigation.navigate('CardDetail', { habitId: habit.id })}
          >
            <View className="px-3 pb-3 pt-2">
              <Overline habit={habit}>{t('common.habitNumber', { order: habit.order })}</Overline>
              <AppText variant="title" style={{ fontSize: 15 }}>
                {habit.title}
              </AppText>
            </View>
          </PictureCard>
        ))}
      </Grid>
    </Screen>
  );
}
