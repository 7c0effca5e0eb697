import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HabitStrip } from '../../../components/HabitStrip';
import { Overline } from '../../../components/Overline';
import { formatFullDate } from '../../../localization/formatDate';
import { AssessmentChanges } from './AssessmentChanges';
import { AssessmentChart } from './AssessmentChart';

const TRENDS_BY_SIGN = { [-1]: 'fewer', 0: 'same', 1: 'more' };

export function AssessmentCard({ latest, previous, scores }) {
  const { t } = useTranslation();
  const difference = scores.at(-1).usedCount - scores[0].usedCount;
  const trend = previous ? TRENDS_BY_SIGN[Math.sign(difference)] : 'first';

  return (
    <Card variant="large" className="gap-3 p-4">
      <View>
        <Overline>{t('progress.assessment.overline')}</Overline>
        <AppText role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.6}>
          {t('progress.assessment.headline', { count: latest.leftHabitIds.length })}
        </AppText>
        <AppText variant="secondary" color="foreground-secondary">
          {t(`progress.assessment.${trend}`, {
            count: Math.abs(difference),
            date: formatFullDate(scores[0].date),
          })}
        </AppText>
      </View>
      {previous ? (
        <>
          <AssessmentChart scores={scores} />
          <AssessmentChanges latest={latest} previous={previous} />
        </>
      ) : (
        <HabitStrip habitIds={latest.leftHabitIds} size={32} />
      )}
    </Card>
  );
}
