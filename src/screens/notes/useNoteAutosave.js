import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { useApp } from '../../context/AppContext';
import { validateNote } from '../../domain/note';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useAutosave } from '../../hooks/useAutosave';
import { getLatestNoteVersion, saveNoteOrDraft } from '../../storage/notes';

const MAX_LENGTHS = { title: FIELD_LIMITS.noteTitle.max, body: FIELD_LIMITS.noteBody.max };

/**
 * Holds a note's text in a ref, so that a keystroke neither renders nor scans it.
 * `validation`, `isStored` and `saveError` describe the text as of the last save attempt.
 */
export function useNoteAutosave(initialNote) {
  const { database, settings } = useApp();
  const noteRef = useRef(initialNote);
  const [isSavePending, setIsSavePending] = useState(false);
  const [saveResult, setSaveResult] = useState(() => ({
    validation: validateNote(initialNote),
    isStored: getLatestNoteVersion(database, initialNote.id) !== null,
    saveError: null,
  }));

  function attemptSave(note) {
    const validation = validateNote(note);
    try {
      saveNoteOrDraft(database, note);
    } catch (saveError) {
      return { validation, isStored: saveResult.isStored, saveError };
    }
    const isStored = saveResult.isStored || validation.problem !== 'blank';
    return { validation, isStored, saveError: null };
  }

  const scheduleSave = useAutosave(() => {
    const result = attemptSave(noteRef.current);
    setSaveResult(result);
    setIsSavePending(false);
    return result;
  });

  /** `field` is 'title' or 'body'. */
  function changeText(field, text) {
    const wasOverLimit = noteRef.current[field].length > MAX_LENGTHS[field];
    const isOverLimit = text.length > MAX_LENGTHS[field];
    noteRef.current = { ...noteRef.current, [field]: text };
    setIsSavePending(true);
    scheduleSave();
    // The counter updates with each save, and crossing the limit should show at once.
    if (isOverLimit !== wasOverLimit) {
      scheduleSave.flush();
    }
  }

  /** Runs a pending save or retries a failed one. Returns `{ validation, isStored, saveError }`. */
  function flushSave() {
    if (saveResult.saveError) {
      scheduleSave();
    }
    return scheduleSave.isPending() ? scheduleSave.flush() : saveResult;
  }

  /** Drops a pending or failed save, so that no later flush writes it. */
  function discardChanges() {
    scheduleSave.cancel();
    setIsSavePending(false);
    setSaveResult(result => ({ ...result, saveError: null }));
  }

  const handleSettingsChange = useEffectEvent(() => {
    if (settings.get('pendingResetStep') === 'records') {
      discardChanges();
    }
  });
  useEffect(() => settings.subscribe(() => handleSettingsChange()), [settings]);

  // Storage is freed in another app, so a failed save is retried on return.
  useAppStateChange({ onForeground: flushSave });

  return {
    ...saveResult,
    isSavePending,
    getCurrentNote: () => noteRef.current,
    changeText,
    flushSave,
    discardChanges,
  };
}
