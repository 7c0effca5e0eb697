import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ContentImage } from '../../../components/ContentImage';
import { HabitTags } from '../../../components/HabitTags';
import { Overline } from '../../../components/Overline';
import { useApp } from '../../../context/AppContext';
import { getIdeaImageKey } from '../../../domain/ideas';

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
        <HabitTags habitIds={idea.habitIds} className="mt-2.5" />
      </View>
    </Card>
  );
}
