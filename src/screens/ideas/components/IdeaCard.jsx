import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitTags } from '../../../components/HabitTags';
import { Overline } from '../../../components/Overline';
import { PictureCard } from '../../../components/PictureCard';
import { useApp } from '../../../context/AppContext';
import { getIdeaImageKey } from '../../../domain/ideas';

export function IdeaCard({ idea, onPress }) {
  const { t } = useTranslation();
  const { habitsById } = useApp().content;
  return (
    <PictureCard imageKey={getIdeaImageKey(idea, habitsById)} variant="large" onPress={onPress}>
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
    </PictureCard>
  );
}
