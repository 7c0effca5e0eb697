import { clampPosition, hasOverlappingCards } from './mapGeometry';
import { isValidMap } from './mapValidation';

// Each edit returns a new map, or the same object if the rules refuse it.

export function addLink(map, { id, fromHabitId, toHabitId }) {
  const editedMap = { ...map, links: [...map.links, { id, fromHabitId, toHabitId, label: '' }] };
  return isValidMap(editedMap) ? editedMap : map;
}

export function setLinkLabel(map, linkId, label) {
  return { ...map, links: map.links.map(link => (link.id === linkId ? { ...link, label } : link)) };
}

export function removeLink(map, linkId) {
  return { ...map, links: map.links.filter(link => link.id !== linkId) };
}

export function moveCard(map, habitId, destination) {
  const positions = map.positions.map(position =>
    position.habitId === habitId ? { habitId, ...clampPosition(destination) } : position,
  );
  return hasOverlappingCards(positions) ? map : { ...map, positions };
}

export function swapCards(map, firstHabitId, secondHabitId) {
  const counterpartIds = { [firstHabitId]: secondHabitId, [secondHabitId]: firstHabitId };
  const positions = map.positions.map(({ habitId }) => {
    const sourceHabitId = counterpartIds[habitId] ?? habitId;
    const { x, y } = map.positions.find(position => position.habitId === sourceHabitId);
    return { habitId, x, y };
  });
  return { ...map, positions };
}

/**
 * Returns `undoStack` with the state of `map` before an edit. Consecutive edits with the same
 * `groupId`, such as the keystrokes of one label, are undone together.
 */
export function pushUndoEntry(undoStack, { positions, links }, groupId) {
  const continuesGroup = groupId !== undefined && undoStack.at(-1)?.groupId === groupId;
  return continuesGroup ? undoStack : [...undoStack, { positions, links, groupId }];
}

/** Returns `{ map, undoStack }` without the latest edit. The title is not part of the history. */
export function undoEdit(map, undoStack) {
  const { positions, links } = undoStack.at(-1) ?? map;
  return { map: { ...map, positions, links }, undoStack: undoStack.slice(0, -1) };
}
