import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { convertToBoardPoint, findNearestZone } from '../../domain/sortSlots';

// Less than the distance at which a scroll view takes the touch: 8 on Android and 10 on iOS.
const ACTIVE_OFFSETS = [-6, 6];
const FAIL_OFFSETS = [-20, 20];
const LONG_PRESS_MS = 220;

/** The board's shared values. Points are in board coordinates. A drag writes them on the UI thread. */
export function useDragState() {
  const activeDrag = useSharedValue(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const targetZone = useSharedValue(null);
  const left = useSharedValue(0);
  const right = useSharedValue(0);
  const unsorted = useSharedValue(0);
  return useMemo(
    () => ({ activeDrag, pointer, targetZone, scrollOffsets: { left, right, unsorted } }),
    [activeDrag, pointer, targetZone, left, right, unsorted],
  );
}

/**
 * Returns one card's gesture. A drag across the zone's scroll axis starts at once, and any other
 * after a short press. `position` is a shared value with the card's position in the zone's content.
 */
export function createCardGesture({
  habitId,
  zone,
  position,
  boardLayout,
  dragState,
  onDragStart,
  onDragEnd,
}) {
  const { activeDrag, pointer, targetZone } = dragState;
  const scrollOffset = dragState.scrollOffsets[zone];

  function handleStart(event) {
    'worklet';
    // A second finger must not take over the drag in progress.
    if (activeDrag.get() !== null) {
      return;
    }
    const contentPoint = { x: position.get().x + event.x, y: position.get().y + event.y };
    const point = convertToBoardPoint(boardLayout[zone], contentPoint, scrollOffset.get());
    const boardOrigin = { x: event.absoluteX - point.x, y: event.absoluteY - point.y };
    activeDrag.set({ habitId, sourceZone: zone, boardOrigin });
    pointer.set(point);
    targetZone.set(zone);
    scheduleOnRN(onDragStart, habitId);
  }

  function handleUpdate(event) {
    'worklet';
    if (activeDrag.get()?.habitId === habitId) {
      const { boardOrigin } = activeDrag.get();
      const point = { x: event.absoluteX - boardOrigin.x, y: event.absoluteY - boardOrigin.y };
      pointer.set(point);
      targetZone.set(findNearestZone(boardLayout, point));
    }
  }

  function handleEnd(_event, isReleased) {
    'worklet';
    if (activeDrag.get()?.habitId === habitId) {
      scheduleOnRN(onDragEnd, habitId, isReleased ? targetZone.get() : zone, pointer.get());
      activeDrag.set(null);
    }
  }

  const createPan = () =>
    Gesture.Pan().onStart(handleStart).onUpdate(handleUpdate).onEnd(handleEnd);
  const crossAxisPan = boardLayout[zone].isHorizontal
    ? createPan().activeOffsetY(ACTIVE_OFFSETS).failOffsetX(FAIL_OFFSETS)
    : createPan().activeOffsetX(ACTIVE_OFFSETS).failOffsetY(FAIL_OFFSETS);

  return Gesture.Race(
    crossAxisPan.withTestId(`drag-${habitId}`),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
  );
}
