import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useDelete } from '../../hooks/useDelete';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { describeWriteError } from '../../localization/describeWriteError';
import { deleteNote } from '../../storage/notes';

function isEmptied({ isStored, validation }) {
  return isStored && validation.problem === 'blank';
}

/**
 * Asks before the editor is left with a failed save or an emptied note. Returns a function that
 * asks, deletes the note and leaves. `autosave` comes from useNoteAutosave.
 */
export function useNoteExit(noteId, autosave) {
  const { t } = useTranslation();
  const { database } = useApp();
  const { showDialog } = useOverlay();
  const attemptDelete = useDelete();
  const confirmDelete = useConfirmedDelete();
  const deletion = {
    successMessage: t('notes.editor.deleted'),
    performDelete: () => deleteNote(database, noteId),
  };

  async function confirmDiscard(saveError) {
    const actionId = await showDialog({
      title: t('notes.editor.notSavedTitle'),
      message: describeWriteError(saveError),
      actions: [{ id: 'discard', label: t('common.unsaved.discard'), variant: 'destructive' }],
      cancelLabel: t('common.unsaved.keepEditing'),
    });
    if (actionId === 'discard') {
      autosave.discardChanges();
    }
    return actionId === 'discard';
  }

  /** Resolves to false if the user keeps editing, or if the delete fails. */
  async function resolveEmptiedNote() {
    const actionId = await showDialog({
      title: t('notes.editor.emptiedTitle'),
      message: t('notes.editor.emptiedMessage'),
      actions: [
        { id: 'keep', label: t('notes.editor.keepLastText') },
        { id: 'delete', label: t('common.delete'), variant: 'destructive' },
      ],
      cancelLabel: t('common.unsaved.keepEditing'),
    });
    return actionId === 'delete' ? attemptDelete(deletion) : actionId === 'keep';
  }

  function confirmLeave() {
    const saveResult = autosave.flushSave();
    if (saveResult.saveError) {
      return confirmDiscard(saveResult.saveError);
    }
    return isEmptied(saveResult) ? resolveEmptiedNote() : true;
  }

  // A pending save is guarded too, because it may fail.
  const isGuarded = autosave.isSavePending || autosave.saveError !== null || isEmptied(autosave);
  const leaveScreen = useLeaveGuard(isGuarded, confirmLeave);

  return async function deleteAndLeave() {
    const isDeleted = await confirmDelete({
      title: t('notes.editor.deleteTitle'),
      message: t('notes.editor.deleteMessage'),
      ...deletion,
    });
    if (isDeleted) {
      autosave.discardChanges();
      leaveScreen();
    }
  };
}
