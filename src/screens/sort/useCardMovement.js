import { useState } from 'react';
import { useApp } from '../../context/AppContext';
import { getHabitZone, groupHabitIdsByZone } from '../../domain/sortPlacement';
import { getScrollOffsetForSlot, getSlotCentre } from '../../domain/sortSlots';

/**
 * Tracks the selected card and the moving one. `movement` lasts from the start of a drag, or from
 * the tap on a zone, until the card has settled. `destination` is its slot, once it is dropped.
 */
export function useCardMovement({ placement, boardLayout, scrollOffsets, onMove }) {
  const { haptics } = useApp().services;
  const [selectedHabitId, setSelectedHabitId] = useState(null);
  const [movement, setMovement] = useState(null);

  function findSlot(habitId) {
    const zone = getHabitZone(placement, habitId);
    const habitIds = groupHabitIdsByZone(placement)[zone];
    return { zone, index: habitIds.indexOf(habitId), cardCount: habitIds.length };
  }

  function startMovement(habitId, isDragged) {
    const { zone, index } = findSlot(habitId);
    const centre = getSlotCentre(boardLayout[zone], index, scrollOffsets[zone].get());
    setSelectedHabitId(null);
    setMovement(previous => ({
      id: (previous?.id ?? 0) + 1,
      habitId,
      isDragged,
      source: { zone, centre },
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
    const isEndOfDrag = movement?.isDragged && movement.habitId === habitId;
    if (!isEndOfDrag) {
      haptics.trigger('selection');
      setSelectedHabitId(habitId === selectedHabitId ? null : habitId);
    }
  }

  function finishMovement(movementId) {
    setMovement(current => (current?.id === movementId ? null : current));
  }

  // Computed during render, because the drop that empties the tray also resizes the columns.
  function getDestination() {
    const slot = findSlot(movement.habitId);
    const zoneLayout = boardLayout[slot.zone];
    const scrollOffset = getScrollOffsetForSlot(zoneLayout, {
      ...slot,
      scrollOffset: movement.drop.scrollOffset,
    });
    return {
      zone: slot.zone,
      scrollOffset,
      centre: getSlotCentre(zoneLayout, slot.index, scrollOffset),
    };
  }

  return {
    selectedHabitId,
    movement,
    destination: movement?.drop ? getDestination() : null,
    toggleSelection,
    startDrag,
    dropCard,
    moveCard,
    finishMovement,
  };
}
