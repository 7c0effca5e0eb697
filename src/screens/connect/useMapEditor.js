import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { pushUndoEntry, undoEdit } from '../../domain/mapEdits';
import { createCirclePositions } from '../../domain/mapGeometry';
import { computeMapLayout } from '../../domain/mapLayout';
import { useEditor } from '../../hooks/useEditor';
import { getMap, getMapDraftId, saveMap } from '../../storage/maps';
import { describeMapProblem } from './mapText';

/** Extends useEditor with the map's layout and undo. `habitIds` starts a new map. */
export function useMapEditor({ mapId, habitIds }) {
  const { t } = useTranslation();
  const { content, database } = useApp();
  const [undoStack, setUndoStack] = useState([]);
  const editor = useEditor({
    draftId: getMapDraftId(mapId),
    initialValue: () =>
      getMap(database, mapId) ?? { id: mapId, title: '', positions: [], links: [] },
    getValidationMessage: value => describeMapProblem(value, content.habitsById),
    getWarningMessage: value =>
      value.links.length === 0 ? t('connect.canvas.noLinksMessage') : null,
    writeValue: value => saveMap(database, value),
  });
  const { value: map, setValue } = editor;
  const { positions, links } = map;
  const isBlank = positions.length === 0;
  const layout = useMemo(() => computeMapLayout({ positions, links }), [positions, links]);

  // The picked cards are a new map's first unsaved change, so the draft includes them.
  useEffect(() => {
    if (isBlank) {
      setValue(blankMap => ({ ...blankMap, positions: createCirclePositions(habitIds) }));
    }
  }, [habitIds, isBlank, setValue]);

  /** `editedMap` comes from a function of mapEdits. Returns false if that refused the edit. */
  function applyEdit(editedMap, undoGroupId) {
    if (editedMap === map) {
      return false;
    }
    setUndoStack(pushUndoEntry(undoStack, map, undoGroupId));
    setValue(editedMap);
    return true;
  }

  function undoLatestEdit() {
    const previousState = undoEdit(map, undoStack);
    setUndoStack(previousState.undoStack);
    setValue(previousState.map);
  }

  return { ...editor, isBlank, layout, canUndo: undoStack.length > 0, applyEdit, undoLatestEdit };
}
