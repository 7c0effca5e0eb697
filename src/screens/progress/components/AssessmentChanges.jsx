import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { useApp } from '../../../context/AppContext';
import { compareAssessments } from '../../../domain/progress';
import { formatFullDate } from '../../../localization/formatDate';

function MovedHabits({ label, habitIds }) {
  const { habitsById } = useApp().content;
  if (habitIds.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <AppText variant="caption" color="foreground-secondary" className="w-full">
        {label}
      </AppText>
      {habitIds.map(habitId => (
        <View
          key={habitId}
          className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface-subtle py-1 pl-1 pr-2.5"
        >
          <HabitThumbnail habit={habitsById[habitId]} size={22} isRound />
          <AppText variant="caption" weight="medium" className="shrink">
            {habitsById[habitId].title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function AssessmentChanges({ latest, previous }) {
  const { t } = useTranslation();
  const { gainedHabitIds, lostHabitIds } = compareAssessments(previous, latest);
  return (
    <View className="gap-2 border-t border-outline pt-3">
      <AppText variant="secondary" weight="bold">
        {t('progress.assessment.changesHeading', { date: formatFullDate(previous.updatedAt) })}
      </AppText>
      <MovedHabits label={t('progress.assessment.gained')} habitIds={gainedHabitIds} />
      <MovedHabits label={t('progress.assessment.lost')} habitIds={lostHabitIds} />
      {gainedHabitIds.length + lostHabitIds.length === 0 && (
        <AppText variant="caption" color="foreground-secondary">
          {t('progress.assessment.unchanged')}
        </AppText>
      )}
    </View>
  );
}
