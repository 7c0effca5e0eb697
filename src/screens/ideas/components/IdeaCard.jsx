import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ContentImage } from '../../../components/ContentImage';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Overline } from '../../../components/Overline';
import { useApp } from '../../../context/AppContext';
import { getIdeaImageKey } from '../../../domain/ideas';

function HabitTag({ habit }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface-subtle py-1 pl-1 pr-2.5">
      <HabitThumbnail habit={habit} size={22} isRound />
      <AppText variant="caption" weight="medium" color="foreground-secondary" className="shrink">
        {habit.title}
      </AppText>
    </View>
  );
}

export function IdeaCard({ idea, onPress }) {
  const { t } = useTranslation();
  const { habitsById } = useApp().content;
  return (
    <Card variant="large" className="grow" onPress={onPress}>
      <View className="overflow-hidden rounded-t-large">
        <ContentImage imageKey={getIdeaImageKey(idea, habitsById)} />
      </View>
      <View className="px-4 pb-4 pt-3">
        <Overline>
          {t('ideas.overline', { setting: idea.setting, durationMinutes: idea.durationMinutes })}
        </Overline>
        <AppText variant="header" weight="bold">
          {idea.title}
        </AppText>
        <AppText variant="secondary" color="foreground-secondary">
          {idea.audience}
        </AppText>
        <View className="mt-2.5 flex-row flex-wrap gap-1.5">
          {idea.habitIds.map(habitId => (
            <HabitTag key={habitId} habit={habitsById[habitId]} />
          ))}
        </View>
      </View>
    </Card>
  );
}
