import { useTranslation } from 'react-i18next';
import { AnswerForm } from '../../../components/AnswerForm';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';

export function TeamAnswerSheet({ team, onChangeAnswer, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={team.name}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {/* The field comes first so that it stays in view when the keyboard shortens the sheet. */}
      <AnswerForm
        isFieldFirst
        habitId={team.habitId}
        label={t('groupPlay.team.answerLabel')}
        placeholder={t('groupPlay.team.answerPlaceholder')}
        value={team.answer}
        onChangeText={onChangeAnswer}
      />
    </BottomSheet>
  );
}
