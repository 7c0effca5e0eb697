import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { HabitFilter } from '../../components/HabitFilter';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { listIdeas } from '../../domain/ideas';
import { useLayout } from '../../hooks/useLayout';
import { IdeaCard } from './components/IdeaCard';
import { NoIdeas } from './components/NoIdeas';

const MIN_CARD_WIDTH = 300;

/** The `habitId` parameter is the filter. It is null for all habits. */
export function IdeasScreen({ navigation, route }) {
  const { habitId } = route.params;
  const { t } = useTranslation();
  const { habits, ideas } = useApp().content;
  const { getColumnCount } = useLayout('wide');

  function handleFilterChange(selectedHabitId) {
    navigation.setParams({ habitId: selectedHabitId });
    AccessibilityInfo.announceForAccessibility(
      t('ideas.filter.resultCount', { count: listIdeas(ideas, selectedHabitId).length }),
    );
  }

  return (
    <Screen title={t('ideas.title')} layout="fixed" width="wide">
      <HabitFilter habits={habits} selectedHabitId={habitId} onChange={handleFilterChange} />
      {/* FlashList has no column gap, so cells are padded and this margin cancels the outer padding. */}
      <View className="-mx-1.5 mt-1 flex-1">
        <RecordList
          data={listIdeas(ideas, habitId)}
          numColumns={getColumnCount(MIN_CARD_WIDTH)}
          scrollResetKey={habitId}
          ListEmptyComponent={
            <NoIdeas habitId={habitId} onShowAll={() => handleFilterChange(null)} />
          }
          renderItem={({ item: idea }) => (
            <View className="grow px-1.5">
              <IdeaCard
                idea={idea}
                onPress={() => navigation.navigate('IdeaDetail', { ideaId: idea.id })}
              />
            </View>
          )}
        />
      </View>
    </Screen>
  );
}
