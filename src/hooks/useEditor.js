import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../context/AppContext';
import { useOverlay } from '../context/OverlayContext';
import { deleteDraft, getDraftValue, saveDraft } from '../storage/drafts';
import { useAutosave } from './useAutosave';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * Holds the state of a screen with a Save button. Unsaved changes are kept in the drafts table,
 * restored on return, and confirmed before the screen is left.
 *
 * - `draftId`: `<editor>:<recordId>`, or `<editor>:new`. Constant while the screen is mounted.
 * - `initialValue`: a JSON object, or a function that returns one. Read once.
 * - `getValidationMessage(value)`: why `value` cannot be saved, or null.
 * - `getWarningMessage(value)`: what the leave dialog should say before a save, or null.
 * - `writeValue(value)`: stores `value` synchronously. Runs inside a transaction.
 * - `onSaved()`: runs after each committed save, including one from the leave dialog.
 */
export function useEditor({
  draftId,
  initialValue,
  getValidationMessage,
  getWarningMessage,
  writeValue,
  onSaved,
}) {
  const { t } = useTranslation();
  const { database } = useApp();
  const { showDialog, showToast } = useOverlay();
  const [restoredDraft] = useState(() => getDraftValue(database, draftId));
  const [savedValue, setSavedValue] = useState(initialValue);
  const [value, setValue] = useState(restoredDraft ?? savedValue);
  const [saveError, setSaveError] = useState(null);

  const isDirty = JSON.stringify(value) !== JSON.stringify(savedValue);
  const validationMessage = getValidationMessage?.(value) ?? null;

  function attemptWrite(operation) {
    try {
      operation();
      return true;
    } catch (error) {
      setSaveError(error);
      return false;
    }
  }

  const scheduleDraftWrite = useAutosave(draftValue =>
    attemptWrite(() =>
      draftValue
        ? saveDraft(database, { id: draftId, value: draftValue })
        : deleteDraft(database, draftId),
    ),
  );

  useEffect(() => {
    scheduleDraftWrite(isDirty ? value : null);
  }, [isDirty, scheduleDraftWrite, value]);

  useEffect(() => {
    if (restoredDraft) {
      showToast(t('common.unsaved.restored'), 'info');
    }
  }, [restoredDraft, showToast, t]);

  /** Merges `changes` into the value. */
  function updateValue(changes) {
    setValue(previousValue => ({ ...previousValue, ...changes }));
  }

  /** Drops any unsaved changes and continues from `newValue`. */
  function resetValue(newValue) {
    scheduleDraftWrite.cancel();
    setSaveError(null);
    attemptWrite(() => deleteDraft(database, draftId));
    setSavedValue(newValue);
    setValue(newValue);
  }

  /** Returns whether the write succeeded. A failure keeps the value and sets `saveError`. */
  function saveValue() {
    const isSaved = attemptWrite(() =>
      database.runTransaction(() => {
        writeValue(value);
        deleteDraft(database, draftId);
      }),
    );
    if (isSaved) {
      resetValue(value);
      onSaved?.();
    }
    return isSaved;
  }

  /** Offers Save, Discard and Keep editing. Resolves to true once nothing is unsaved. */
  async function resolveUnsavedChanges() {
    if (!isDirty) {
      return true;
    }
    const actionId = await showDialog({
      title: t('common.unsaved.title'),
      message: validationMessage ?? getWarningMessage?.(value) ?? t('common.unsaved.message'),
      actions: [
        { id: 'save', label: t('common.save'), disabled: validationMessage !== null },
        { id: 'discard', label: t('common.unsaved.discard'), variant: 'destructive' },
      ],
      cancelLabel: t('common.unsaved.keepEditing'),
    });
    if (actionId === 'discard') {
      resetValue(savedValue);
      return true;
    }
    return actionId === 'save' && saveValue();
  }

  const leaveScreen = useLeaveGuard(isDirty, resolveUnsavedChanges);

  /** Leaves without asking, after a save or a delete. The default `action` goes back. */
  function closeEditor(action) {
    resetValue(value);
    leaveScreen(action);
  }

  return {
    value,
    isDirty,
    validationMessage,
    saveError,
    setValue,
    updateValue,
    resetValue,
    saveValue,
    resolveUnsavedChanges,
    closeEditor,
  };
}
