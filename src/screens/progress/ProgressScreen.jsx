import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faTableColumns } from '@fortawesome/free-solid-svg-icons/faTableColumns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { suggestNextHabit } from '../../domain/progress';
import { REMINDERS_TOPIC_ID, SELF_ASSESSMENT_TOPIC_ID } from '../../domain/sortTopicIds';
import { useLayout } from '../../hooks/useLayout';
import { useQuery } from '../../hooks/useQuery';
import { countPracticeByHabit, listAssessmentScores } from '../../storage/practice';
import { listSortSessions } from '../../storage/sortSessions';
import { AssessmentCard } from './components/AssessmentCard';
import { PracticeByHabit } from './components/PracticeByHabit';
import { SuggestionCard } from './components/SuggestionCard';

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const { habits } = useApp().content;
  const { isWide } = useLayout();
  const practiceCounts = useQuery(countPracticeByHabit);
  const scores = useQuery(listAssessmentScores);
  const [latestAssessment, previousAssessment] = useQuery(listSortSessions, {
    topicId: SELF_ASSESSMENT_TOPIC_ID,
    limit: 2,
  });
  const notYetHabitIds = latestAssessment?.rightHabitIds ?? [];
  const suggestion = suggestNextHabit({
    habitIds: habits.map(habit => habit.id),
    notYetHabitIds,
    practiceCounts,
  });
  const columnClassName = isWide ? 'flex-1 gap-3' : 'gap-3';

  const openPractice = habitId => navigation.navigate('Practice', { habitId });
  const openAssessment = () =>
    navigation.navigate('SortBoard', { topicId: SELF_ASSESSMENT_TOPIC_ID });
  const openRemindersSort = () =>
    navigation.navigate('SortBoard', {
      topicId: REMINDERS_TOPIC_ID,
      suggestedRightHabitIds: notYetHabitIds,
    });

  return (
    <Screen title={t('progress.title')} width={isWide ? 'wide' : 'text'}>
      <View className={isWide ? 'flex-row gap-6' : 'gap-5'}>
        <View className={columnClassName}>
          {latestAssessment ? (
            <AssessmentCard
              latest={latestAssessment}
              previous={previousAssessment}
              scores={scores}
            />
          ) : (
            <EmptyState
              habitIds={['iteration', 'change-over-time', 'accumulations']}
              title={t('progress.assessment.emptyTitle')}
              message={t('progress.assessment.emptyMessage')}
            >
              <Button label={t('progress.assessment.take')} onPress={openAssessment} />
            </EmptyState>
          )}
          <SuggestionCard
            suggestion={suggestion}
            onPress={() => openPractice(suggestion.habitId)}
          />
          {latestAssessment && (
            <ListGroup>
              {notYetHabitIds.length > 0 && (
                <ListRow
                  icon={faBell}
                  label={t('progress.remind', { count: notYetHabitIds.length })}
                  onPress={openRemindersSort}
                />
              )}
              <ListRow
                icon={faTableColumns}
                label={t('progress.assessment.retake')}
                onPress={openAssessment}
              />
            </ListGroup>
          )}
        </View>
        <View className={columnClassName}>
          <PracticeByHabit practiceCounts={practiceCounts} onPressHabit={openPractice} />
        </View>
      </View>
    </Screen>
  );
}
