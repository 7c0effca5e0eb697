import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { ReduceMotion, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useApp } from '../../context/AppContext';
import {
  CARD_SIZE,
  clampPosition,
  convertToPoint,
  convertToPosition,
  findCardAtPoint,
} from '../../domain/mapGeometry';

// Below the touch slop of both platforms' scroll views, so a drag on a card never scrolls.
const MIN_DRAG_DISTANCE = 6;
const SETTLE_SPRING = { mass: 1, stiffness: 420, damping: 34 };
const RELEASE_TIMING = { duration: 140, reduceMotion: ReduceMotion.Never };

/**
 * Returns `{ gesture, dragProgress }` for one card. In the 'move' mode a drag writes the shared
 * point `centre`. In the 'link' mode it writes the shared `pendingLink`, which is null or
 * `{ fromHabitId, toHabitId, point }`.
 */
export function useCardDrag({ position, positions, centre, pendingLink, mode, scale, controller }) {
  const { habitId, x, y } = position;
  const { dropCard, linkPair } = controller;
  const { haptics } = useApp().services;
  const dragProgress = useSharedValue(0);
  const firstTouch = useSharedValue(null);
  const restingPoint = convertToPoint({ x, y });

  useEffect(() => {
    centre.set(withSpring(convertToPoint({ x, y }), SETTLE_SPRING));
  }, [centre, x, y]);

  function handleSnap() {
    haptics.trigger('selection');
  }

  function handleDrop(point, isCompleted) {
    if (!isCompleted || !dropCard(habitId, point)) {
      centre.set(withSpring(restingPoint, SETTLE_SPRING));
    }
  }

  // The event's own translation omits the distance travelled before the gesture activated.
  function getDraggedCentre({ absoluteX, absoluteY }) {
    'worklet';
    return {
      x: restingPoint.x + (absoluteX - firstTouch.get().absoluteX) / scale,
      y: restingPoint.y + (absoluteY - firstTouch.get().absoluteY) / scale,
    };
  }

  function updatePendingLink(draggedCentre) {
    'worklet';
    const point = {
      x: draggedCentre.x + firstTouch.get().x / scale - CARD_SIZE.width / 2,
      y: draggedCentre.y + firstTouch.get().y / scale - CARD_SIZE.height / 2,
    };
    const touchedHabitId = findCardAtPoint(positions, point);
    const toHabitId = touchedHabitId === habitId ? null : touchedHabitId;
    if (toHabitId && toHabitId !== pendingLink.get()?.toHabitId) {
      scheduleOnRN(handleSnap);
    }
    pendingLink.set({ fromHabitId: habitId, toHabitId, point });
  }

  function trackPointer(event) {
    'worklet';
    const draggedCentre = getDraggedCentre(event);
    if (mode === 'move') {
      centre.set(convertToPoint(clampPosition(convertToPosition(draggedCentre))));
    } else {
      updatePendingLink(draggedCentre);
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${habitId}`)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(event => firstTouch.set(event))
    .onStart(() => dragProgress.set(withSpring(1, SETTLE_SPRING)))
    .onUpdate(trackPointer)
    .onEnd((event, isCompleted) => {
      trackPointer(event);
      const link = pendingLink.get();
      pendingLink.set(null);
      dragProgress.set(withTiming(0, RELEASE_TIMING));
      if (mode === 'move') {
        scheduleOnRN(handleDrop, centre.get(), isCompleted);
      } else if (isCompleted && link?.toHabitId) {
        scheduleOnRN(linkPair, link);
      }
    });

  return { gesture, dragProgress };
}
