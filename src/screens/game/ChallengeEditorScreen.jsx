import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { CUSTOM_CONTEXT } from '../../domain/challengeContexts';
import { isWithinLimit } from '../../domain/text';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useEditor } from '../../hooks/useEditor';
import { deleteChallenge, getChallenge, saveChallenge } from '../../storage/challenges';
import { countChallengeRounds } from '../../storage/gameRounds';
import { createRecordId } from '../../storage/rows';
import { SubjectPicker } from './components/SubjectPicker';

export function ChallengeEditorScreen({ route }) {
  const challengeId = route.params?.challengeId;
  const { t } = useTranslation();
  const { database } = useApp();
  const { showToast } = useOverlay();
  const confirmDelete = useConfirmedDelete();

  const editor = useEditor({
    draftId: `challenge:${challengeId ?? 'new'}`,
    initialValue: () =>
      challengeId
        ? getChallenge(database, challengeId)
        : { id: createRecordId(), context: CUSTOM_CONTEXT, text: '' },
    getValidationMessage: ({ text }) =>
      isWithinLimit(text, FIELD_LIMITS.challengeText) ? null : t('game.editor.invalid'),
    writeValue: challenge => saveChallenge(database, challenge),
  });

  function handleSave() {
    if (editor.saveValue()) {
      showToast(t('game.editor.saved'));
      editor.closeEditor(
        StackActions.popTo('GameSetup', { context: CUSTOM_CONTEXT }, { merge: true }),
      );
    }
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('game.editor.deleteTitle'),
      message: t('game.editor.deleteMessage', {
        count: countChallengeRounds(database, challengeId),
      }),
      successMessage: t('game.editor.deleted'),
      performDelete: () => deleteChallenge(database, challengeId),
    });
    if (isDeleted) {
      editor.closeEditor();
    }
  }

  return (
    <Screen
      title={challengeId ? t('game.editor.editTitle') : t('game.newChallenge')}
      actions={
        challengeId
          ? [{ label: t('game.editor.delete'), icon: faTrashCan, onPress: handleDelete }]
          : []
      }
      footer={<SaveFooter editor={editor} onSave={handleSave} />}
    >
      <TextField
        multiline
        autoFocus={!challengeId}
        label={t('game.editor.textLabel')}
        placeholder={t('game.editor.textPlaceholder')}
        limit={FIELD_LIMITS.challengeText}
        value={editor.value.text}
        onChangeText={text => editor.updateValue({ text })}
      />
      <SubjectPicker
        value={editor.value.context}
        onChange={context => editor.updateValue({ context })}
      />
    </Screen>
  );
}
