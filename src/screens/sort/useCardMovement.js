import { useCallback, useMemo, useState } from 'react';
import { useApp } from '../../context/AppContext';
import { getHabitZone, groupHabitIdsByZone } from '../../domain/sortPlacement';
import { getScrollOffsetForSlot, getSlotCentre } from '../../domain/sortSlots';

function findSlot(placement, habitId) {
  const zone = getHabitZone(placement, habitId);
  const habitIds = groupHabitIdsByZone(placement)[zone];
  return { zone, index: habitIds.indexOf(habitId), cardCount: habitIds.length };
}

// Runs during render, because the drop that empties the tray also resizes the columns.
function getDestination({ habitId, drop }, placement, boardLayout) {
  const { zone, index, cardCount } = findSlot(placement, habitId);
  const scrollOffset = getScrollOffsetForSlot(boardLayout[zone], {
    index,
    cardCount,
    scrollOffset: drop.scrollOffset,
  });
  return { zone, scrollOffset, centre: getSlotCentre(boardLayout[zone], index, scrollOffset) };
}

/**
 * Tracks the selected card and the moving one. `movement` lasts from the start of a drag, or from
 * the tap on a zone, until the card has settled. `destination` is its slot, once it is dropped.
 */
export function useCardMovement({ placement, boardLayout, dragState, onMove }) {
  const { activeDrag, scrollOffsets } = dragState;
  const { haptics } = useApp().services;
  const [selectedHabitId, setSelectedHabitId] = useState(null);
  const [movement, setMovement] = useState(null);

  const cancelDrag = useCallback(
    habitId => {
      if (activeDrag.get()?.habitId === habitId) {
        activeDrag.set(null);
        setMovement(null);
      }
    },
    [activeDrag],
  );

  // Independent of the state above, so that lifting one card does not render the other 13.
  const cardActions = useMemo(() => {
    function startMovement(habitId, isDragged) {
      const { zone, index } = findSlot(placement, habitId);
      const sourceCentre = getSlotCentre(boardLayout[zone], index, scrollOffsets[zone].get());
      setSelectedHabitId(null);
      setMovement(previous => ({
        id: (previous?.id ?? 0) + 1,
        habitId,
        isDragged,
        sourceCentre,
        drop: null,
      }));
    }

    function dropCard(habitId, zone, point) {
      const drop = { point, scrollOffset: scrollOffsets[zone].get() };
      setMovement(current => (current?.habitId === habitId ? { ...current, drop } : current));
      if (zone !== getHabitZone(placement, habitId)) {
        onMove(habitId, zone);
      }
    }

    function startDrag(habitId) {
      haptics.trigger('selection');
      startMovement(habitId, true);
    }

    function moveCard(habitId, zone) {
      startMovement(habitId, false);
      dropCard(habitId, zone, null);
    }

    function toggleSelection(habitId) {
      haptics.trigger('selection');
      setSelectedHabitId(current => (current === habitId ? null : habitId));
    }

    function finishMovement(movementId) {
      setMovement(current => (current?.id === movementId ? null : current));
    }

    return { startDrag, cancelDrag, dropCard, moveCard, toggleSelection, finishMovement };
  }, [boardLayout, cancelDrag, haptics, onMove, placement, scrollOffsets]);

  const destination = movement?.drop ? getDestination(movement, placement, boardLayout) : null;
  return { selectedHabitId, movement, destination, cardActions };
}
