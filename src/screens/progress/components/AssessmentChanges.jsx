import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitTags } from '../../../components/HabitTags';
import { compareAssessments } from '../../../domain/progress';
import { formatFullDate } from '../../../localization/formatDate';

function MovedHabits({ label, habitIds }) {
  return (
    habitIds.length > 0 && (
      <View className="gap-1.5">
        <AppText variant="caption" color="foreground-secondary">
          {label}
        </AppText>
        <HabitTags habitIds={habitIds} />
      </View>
    )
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
