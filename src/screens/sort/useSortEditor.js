import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { EMPTY_PLACEMENT, moveHabits } from '../../domain/sortPlacement';
import { REMINDERS_TOPIC_ID } from '../../domain/sortTopicIds';
import { useEditor } from '../../hooks/useEditor';
import { useQuery } from '../../hooks/useQuery';
import { useReminderOffer } from '../../hooks/useReminderOffer';
import { createRecordId } from '../../storage/rows';
import { getLatestSortSession, saveSortPlacement } from '../../storage/sortSessions';

function createEditorValue(session) {
  const { leftHabitIds, rightHabitIds } = session ?? EMPTY_PLACEMENT;
  return { leftHabitIds, rightHabitIds, newSessionId: null };
}

/** A useEditor whose value is a placement, starting from the topic's latest session. */
export function useSortEditor(topic, suggestedRightHabitIds) {
  const { t } = useTranslation();
  const { database } = useApp();
  const { showToast } = useOverlay();
  const offerReminders = useReminderOffer();
  const latestSession = useQuery(getLatestSortSession, topic.id);

  const editor = useEditor({
    draftId: `sort:${topic.id}`,
    initialValue: createEditorValue(latestSession),
    writeValue: value => saveSortPlacement(database, topic, value),
    onSaved() {
      showToast(t('sort.board.saved'));
      if (topic.id === REMINDERS_TOPIC_ID) {
        offerReminders();
      }
    },
  });
  const { setValue } = editor;

  // The latest session can be deleted from the history while the board is mounted below it.
  const handleLatestSessionChange = useEffectEvent(() => {
    if (!editor.isDirty) {
      editor.resetValue(createEditorValue(latestSession));
    }
  });
  useEffect(() => {
    handleLatestSessionChange();
  }, [latestSession?.id]);

  useEffect(() => {
    if (suggestedRightHabitIds) {
      setValue(value => moveHabits(value, suggestedRightHabitIds, 'right'));
    }
  }, [setValue, suggestedRightHabitIds]);

  async function startNewSession() {
    if (await editor.resolveUnsavedChanges()) {
      setValue({ ...EMPTY_PLACEMENT, newSessionId: createRecordId() });
    }
  }

  return { ...editor, startNewSession };
}
