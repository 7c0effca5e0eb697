import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chevron } from '../../../components/Chevron';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Overline } from '../../../components/Overline';
import { useApp } from '../../../context/AppContext';

export function SuggestionCard({ suggestion, onPress }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[suggestion.habitId];
  const reasonKey = suggestion.isNotYet ? 'progress.suggestion.notYet' : 'progress.suggestion.any';
  return (
    <Card variant="tinted" className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <HabitThumbnail habit={habit} size={56} />
      <View className="flex-1">
        <Overline>{t('progress.suggestion.overline')}</Overline>
        <AppText variant="title">{habit.title}</AppText>
        <AppText variant="caption" color="foreground-secondary">
          {t(reasonKey, { count: suggestion.practiceCount })}
        </AppText>
      </View>
      <Chevron color="primary" />
    </Card>
  );
}
