import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { BulletList } from '../../../components/BulletList';
import { Button } from '../../../components/Button';
import { HabitHeading } from '../../../components/HabitHeading';
import { TextField } from '../../../components/TextField';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';

export function TeamAnswerSheet({ team, habit, onChangeAnswer, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={team.name}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <HabitHeading habit={habit} overline={t('game.spin.thinkWith')} />
      {/* Above the questions, so that it stays in view when the keyboard shortens the sheet. */}
      <TextField
        multiline
        isCompact
        label={t('groupPlay.team.answerLabel')}
        placeholder={t('groupPlay.team.answerPlaceholder')}
        limit={FIELD_LIMITS.answer}
        value={team.answer}
        onChangeText={onChangeAnswer}
      />
      <BulletList items={habit.questions} />
    </BottomSheet>
  );
}
