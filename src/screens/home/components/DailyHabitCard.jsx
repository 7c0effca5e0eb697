import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chevron } from '../../../components/Chevron';
import { Overline } from '../../../components/Overline';
import { PictureCard } from '../../../components/PictureCard';

export function DailyHabitCard({ habit, onPress }) {
  const { t } = useTranslation();
  return (
    <PictureCard imageKey={habit.imageKey} variant="large" onPress={onPress}>
      <View className="flex-row items-center gap-2 px-4 py-3">
        <View className="flex-1">
          <Overline>{t('home.todaysHabit')}</Overline>
          <AppText variant="heading" maxFontSizeMultiplier={1.6}>
            {habit.title}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {habit.questions[0]}
          </AppText>
        </View>
        <Chevron />
      </View>
    </PictureCard>
  );
}
