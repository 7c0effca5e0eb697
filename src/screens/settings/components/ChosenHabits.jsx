import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { ListRow } from '../../../components/ListRow';
import { useApp } from '../../../context/AppContext';
import { listUpcomingReminders } from '../../../domain/reminderRotation';
import { REMINDERS_TOPIC_ID } from '../../../domain/sortTopicIds';
import { useQuery } from '../../../hooks/useQuery';
import { useToday } from '../../../hooks/useToday';
import { getChosenHabitIds } from '../../../storage/reminders';

const RELATIVE_DAY_KEYS = ['today', 'tomorrow'];

function NextReminderDay({ timestamp }) {
  const { t } = useTranslation();
  const today = useToday();
  const dayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(timestamp, today)] ?? 'later';
  return (
    <AppText variant="caption" color="foreground-muted">
      {t(`settings.habits.next.${dayKey}`, { weekday: format(timestamp, 'EEEE') })}
    </AppText>
  );
}

function HabitList({ habitIds, nextReminder }) {
  const { habitsById } = useApp().content;
  return (
    <View role="list" className="gap-2 pb-3.5 pl-[47px] pr-4">
      {habitIds.map(habitId => (
        <View key={habitId} accessible role="listitem" className="flex-row items-center gap-2.5">
          <HabitThumbnail habit={habitsById[habitId]} size={28} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="secondary" className="shrink">
              {habitsById[habitId].title}
            </AppText>
            {habitId === nextReminder?.habitId && (
              <NextReminderDay timestamp={nextReminder.timestamp} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** `reminders` is the setting of that name. */
export function ChosenHabits({ reminders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const habitIds = useQuery(getChosenHabitIds);
  const hasHabits = habitIds.length > 0;
  const [nextReminder] = reminders.hasSchedulingFailed
    ? []
    : listUpcomingReminders(reminders.rotation, new Date(), 1);
  const openSort = () => navigation.navigate('SortBoard', { topicId: REMINDERS_TOPIC_ID });

  return (
    <>
      <ListRow
        icon={faLayerGroup}
        label={t('settings.habits.label')}
        value={t(hasHabits ? 'settings.habits.change' : 'settings.habits.choose')}
        onPress={openSort}
      />
      {hasHabits && <HabitList habitIds={habitIds} nextReminder={nextReminder} />}
      {!hasHabits && reminders.enabled && (
        <Card variant="tinted" className="mx-3 mb-3 px-4 py-3" onPress={openSort}>
          <AppText variant="secondary" weight="bold" color="primary">
            {t('settings.habits.emptyTitle')}
          </AppText>
          <AppText variant="secondary" color="foreground-secondary">
            {t('settings.habits.emptyMessage')}
          </AppText>
        </Card>
      )}
    </>
  );
}
