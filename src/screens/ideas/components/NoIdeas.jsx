import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useApp } from '../../../context/AppContext';

const FAN_HABIT_IDS = ['change-over-time', 'perspectives', 'connections'];

/** `habitId` is the filter that matched nothing. It is null if the content has no ideas at all. */
export function NoIdeas({ habitId, onShowAll }) {
  const { t } = useTranslation();
  const { habitTitlesById } = useApp().content;
  const [leftHabitId, rightHabitId] = FAN_HABIT_IDS.filter(id => id !== habitId);

  return (
    <View className="w-full max-w-xl self-center px-1.5">
      {habitId ? (
        <EmptyState
          habitIds={[leftHabitId, habitId, rightHabitId]}
          title={t('ideas.empty.title')}
          message={t('ideas.empty.habitMessage', { title: habitTitlesById[habitId] })}
        >
          <Button label={t('ideas.empty.showAll')} onPress={onShowAll} />
        </EmptyState>
      ) : (
        <EmptyState
          habitIds={FAN_HABIT_IDS}
          title={t('ideas.empty.title')}
          message={t('ideas.empty.message')}
        />
      )}
    </View>
  );
}
