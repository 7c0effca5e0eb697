import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '../../components/AnswerForm';
import { Card } from '../../components/Card';
import { ChallengeCard } from '../../components/ChallengeCard';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useShareText } from '../../hooks/useShareText';
import { formatFullDate } from '../../localization/formatDate';
import { deleteGameRound, getGameRound } from '../../storage/gameRounds';
import { useRoundEditor } from './useRoundEditor';

export function AnswerScreen({ route }) {
  const { roundId } = route.params;
  const { t } = useTranslation();
  const { content, database } = useApp();
  const { showToast } = useOverlay();
  const confirmDelete = useConfirmedDelete();
  const shareText = useShareText();
  const editor = useRoundEditor({
    draftId: `answer:${roundId}`,
    initialValue: () => getGameRound(database, roundId),
  });
  const round = editor.value;

  function handleSave() {
    if (editor.saveValue()) {
      showToast(t('game.answer.saved'));
      editor.closeEditor();
    }
  }

  function handleShare() {
    const paragraphs = [
      t('game.answer.shareChallenge', { text: round.challengeText }),
      t('game.answer.shareHabit', { title: content.habitsById[round.habitId].title }),
      round.answer,
    ];
    shareText(paragraphs.join('\n\n').trim());
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('game.answer.deleteTitle'),
      message: t('game.answer.deleteMessage'),
      successMessage: t('game.answer.deleted'),
      performDelete: () => deleteGameRound(database, roundId),
    });
    if (isDeleted) {
      editor.closeEditor();
    }
  }

  return (
    <Screen
      title={t('game.answer.title')}
      actions={[
        { label: t('game.answer.share'), icon: faShareNodes, onPress: handleShare },
        { label: t('game.answer.delete'), icon: faTrashCan, onPress: handleDelete },
      ]}
      footer={<SaveFooter editor={editor} onSave={handleSave} />}
    >
      <ChallengeCard overline={formatFullDate(round.createdAt)} text={round.challengeText} />
      <Card variant="large" className="p-4">
        <AnswerForm
          isFieldFirst
          habitId={round.habitId}
          value={round.answer}
          onChangeText={answer => editor.updateValue({ answer })}
        />
      </Card>
    </Screen>
  );
}
