import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { BulletList } from '../../../components/BulletList';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { HabitHeading } from '../../../components/HabitHeading';
import { getMoveLabel, getZoneLabels } from '../sortText';

export function QuestionsSheet({ habit, topic, onMove, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      {['left', 'right'].map(zone => (
        <Button
          key={zone}
          label={getZoneLabels(topic)[zone]}
          aria-label={getMoveLabel(topic, zone)}
          variant="secondary"
          onPress={() => onMove(zone)}
        />
      ))}
    </ButtonRow>
  );
  return (
    <BottomSheet title={t('sort.board.questionsTitle')} footer={footer} onClose={onClose}>
      <HabitHeading habit={habit} overline={t('common.habitNumber', { order: habit.order })} />
      <AppText variant="label" weight="regular" color="foreground-secondary">
        {habit.summary}
      </AppText>
      <BulletList items={habit.questions} />
    </BottomSheet>
  );
}
