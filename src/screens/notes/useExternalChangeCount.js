import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApp } from '../../context/AppContext';
import { getLatestNoteVersion } from '../../storage/notes';

/**
 * Counts the times that the stored note changed while this screen was covered. A reminder can open
 * a card above the editor, and the same note can be edited or deleted from there.
 */
export function useExternalChangeCount(noteId) {
  const { database } = useApp();
  const isFocused = useIsFocused();
  const [changeCount, setChangeCount] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      const readNoteJson = () => JSON.stringify(getLatestNoteVersion(database, noteId));
      const noteJsonOnBlur = readNoteJson();
      return () => {
        if (readNoteJson() !== noteJsonOnBlur) {
          setChangeCount(count => count + 1);
        }
      };
    }
  }, [database, isFocused, noteId]);

  return changeCount;
}
