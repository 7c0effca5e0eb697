import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StackActions } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { hasEqualLabels, hasValidLengths, TOPIC_FIELD_LIMITS } from '../../domain/sortTopicRules';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useEditor } from '../../hooks/useEditor';
import { createRecordId } from '../../storage/rows';
import { countSortSessions } from '../../storage/sortSessions';
import { deleteSortTopic, getSortTopic, saveSortTopic } from '../../storage/sortTopics';

export function SortTopicEditorScreen({ route }) {
  const topicId = route.params?.topicId;
  const { t } = useTranslation();
  const { database } = useApp();
  const { showToast } = useOverlay();
  const confirmDelete = useConfirmedDelete();
  const leftInputRef = useRef(null);
  const rightInputRef = useRef(null);

  const editor = useEditor({
    draftId: `sortTopic:${topicId ?? 'new'}`,
    initialValue: () =>
      topicId
        ? getSortTopic(database, topicId)
        : { id: createRecordId(), title: '', leftLabel: '', rightLabel: '' },
    getValidationMessage(topic) {
      if (!hasValidLengths(topic)) {
        return t('sort.editor.invalid');
      }
      return hasEqualLabels(topic) ? t('sort.editor.sameLabels') : null;
    },
    writeValue: topic => saveSortTopic(database, topic),
  });

  function handleSave() {
    if (editor.saveValue()) {
      showToast(t('sort.editor.saved'));
      editor.closeEditor(
        topicId
          ? StackActions.pop()
          : StackActions.replace('SortBoard', { topicId: editor.value.id }),
      );
    }
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('sort.editor.deleteTitle'),
      message: t('sort.editor.deleteMessage', { count: countSortSessions(database, topicId) }),
      successMessage: t('sort.editor.deleted'),
      performDelete: () => deleteSortTopic(database, topicId),
    });
    if (isDeleted) {
      editor.closeEditor();
    }
  }

  function getFieldProps(fieldName, nextInputRef) {
    return {
      label: t(`sort.editor.fields.${fieldName}.label`),
      placeholder: t(`sort.editor.fields.${fieldName}.placeholder`),
      limit: TOPIC_FIELD_LIMITS[fieldName],
      value: editor.value[fieldName],
      enterKeyHint: nextInputRef ? 'next' : 'done',
      submitBehavior: nextInputRef ? 'submit' : 'blurAndSubmit',
      onChangeText: text => editor.updateValue({ [fieldName]: text }),
      onSubmitEditing: () => nextInputRef?.current.focus(),
    };
  }

  return (
    <Screen
      title={topicId ? t('sort.editor.editTitle') : t('sort.newTopic')}
      actions={
        topicId ? [{ label: t('sort.editor.delete'), icon: faTrashCan, onPress: handleDelete }] : []
      }
      footer={<SaveFooter editor={editor} onSave={handleSave} />}
    >
      <TextField autoFocus={!topicId} {...getFieldProps('title', leftInputRef)} />
      <TextField ref={leftInputRef} {...getFieldProps('leftLabel', rightInputRef)} />
      <TextField
        ref={rightInputRef}
        errorMessage={hasEqualLabels(editor.value) ? t('sort.editor.sameLabels') : null}
        {...getFieldProps('rightLabel')}
      />
      {topicId && (
        <AppText variant="secondary" color="foreground-secondary" className="px-1">
          {t('sort.editor.editNote')}
        </AppText>
      )}
    </Screen>
  );
}
