import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { addLink, moveCard, swapCards } from '../../domain/mapEdits';
import { convertToPosition } from '../../domain/mapGeometry';
import { findLinkByPair } from '../../domain/mapLinks';
import { createRecordId } from '../../storage/rows';
import { describePair } from './mapText';

/**
 * Holds the canvas selection, and turns taps and drops into edits. `editor` comes from
 * useMapEditor. `mode` is 'link', 'move' or 'list'.
 */
export function useCanvasController(editor, mode) {
  const { t } = useTranslation();
  const { content, services } = useApp();
  const { showToast } = useOverlay();
  const [selection, setSelection] = useState({});
  const map = editor.value;

  function clearSelection() {
    setSelection({});
  }

  function selectLink(linkId) {
    Keyboard.dismiss();
    setSelection({ linkId });
  }

  function selectCard(habitId) {
    Keyboard.dismiss();
    setSelection({ habitId });
    services.haptics.trigger('selection');
    AccessibilityInfo.announceForAccessibility(t(`connect.canvas.selectionHints.${mode}`));
  }

  function finishPairEdit(messageKey, pair) {
    clearSelection();
    services.haptics.trigger('impact');
    AccessibilityInfo.announceForAccessibility(
      t(messageKey, { pair: describePair(pair, content.habitsById) }),
    );
  }

  function linkPair(pair) {
    if (editor.applyEdit(addLink(map, { id: createRecordId(), ...pair }))) {
      finishPairEdit('connect.canvas.linked', pair);
    } else {
      selectLink(findLinkByPair(map.links, pair).id);
    }
  }

  function swapPair(pair) {
    editor.applyEdit(swapCards(map, pair.fromHabitId, pair.toHabitId));
    finishPairEdit('connect.canvas.swapped', pair);
  }

  /** Returns whether the card moved. */
  function dropCard(habitId, point) {
    const hasMoved = editor.applyEdit(moveCard(map, habitId, convertToPosition(point)));
    services.haptics.trigger(hasMoved ? 'impact' : 'warning');
    if (hasMoved) {
      clearSelection();
    } else {
      showToast(t('connect.canvas.noRoom'), 'info');
    }
    return hasMoved;
  }

  function pressCard(habitId) {
    const pair = { fromHabitId: selection.habitId, toHabitId: habitId };
    if (!selection.habitId) {
      selectCard(habitId);
    } else if (selection.habitId === habitId) {
      clearSelection();
    } else if (mode === 'link') {
      linkPair(pair);
    } else {
      swapPair(pair);
    }
  }

  /** `linkId` is the link at `point`, or null. */
  function pressCanvas(point, linkId) {
    if (mode === 'move' && selection.habitId) {
      dropCard(selection.habitId, point);
    } else {
      selectLink(linkId);
    }
  }

  return { selection, clearSelection, selectLink, linkPair, dropCard, pressCard, pressCanvas };
}
