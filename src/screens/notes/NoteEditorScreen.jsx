import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyScreen } from '../../components/EmptyScreen';
import { useApp } from '../../context/AppContext';
import { getLatestNoteVersion } from '../../storage/notes';
import { createRecordId } from '../../storage/rows';
import { NoteEditor } from './components/NoteEditor';
import { useExternalChangeCount } from './useExternalChangeCount';

function NoteLoader({ noteId, habitId, isExercise }) {
  const { t } = useTranslation();
  const { database } = useApp();
  const [storedNote] = useState(() => getLatestNoteVersion(database, noteId));

  if (!storedNote && !habitId) {
    return (
      <EmptyScreen
        screenTitle={t('notes.editor.title')}
        icon={faTrashCan}
        title={t('notes.editor.missingTitle')}
        message={t('notes.editor.missingMessage')}
      />
    );
  }
  const initialNote = storedNote ?? { id: noteId, habitId, title: '', body: '' };
  return <NoteEditor initialNote={initialNote} isExercise={isExercise} />;
}

/** Takes `{ noteId }` for a stored note, or `{ habitId, isExercise }` for a new one. */
export function NoteEditorScreen({ route: { params } }) {
  // Navigating to the focused route only replaces its params, which must still start a new note.
  const noteId = useMemo(() => params.noteId ?? createRecordId(), [params]);
  const externalChangeCount = useExternalChangeCount(noteId);
  return <NoteLoader key={`${noteId}:${externalChangeCount}`} {...params} noteId={noteId} />;
}
