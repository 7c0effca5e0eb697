import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HabitHeading } from '../../../components/HabitHeading';
import { IconBadge } from '../../../components/IconBadge';
import { SectionHeading } from '../../../components/SectionHeading';

function GuideCard({ title, icon, accent, text, children }) {
  return (
    <Card variant="large" className="gap-2.5 p-4">
      <View className="flex-row items-center gap-1.5">
        <IconBadge icon={icon} accent={accent} size={32} />
        <SectionHeading title={title} className="flex-1" />
      </View>
      <AppText variant="label" weight="regular" color="foreground-secondary">
        {text}
      </AppText>
      {children}
    </Card>
  );
}

export function HabitGuide({ habit, onStartExercise }) {
  const { t } = useTranslation();
  return (
    <>
      <HabitHeading habit={habit} overline={t('common.habitNumber', { order: habit.order })} />
      <GuideCard title={t('practice.example')} icon={faEye} accent="cyan" text={habit.example} />
      <GuideCard
        title={t('practice.exercise')}
        icon={faStopwatch}
        accent="amber"
        text={habit.exercise}
      >
        <Button
          label={t('practice.startExercise')}
          icon={faPenToSquare}
          variant="secondary"
          onPress={onStartExercise}
        />
      </GuideCard>
    </>
  );
}
