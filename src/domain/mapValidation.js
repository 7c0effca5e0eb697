import { areDistinct } from './collections';
import { HABIT_IDS } from './habitIds';
import { getCardBox, hasOverlappingCards, isBoxOnCanvas, MAP_CARD_COUNT } from './mapGeometry';
import { getPairKey } from './mapLinks';

/** Checks a map's cards and links. The lengths of its title and labels are in FIELD_LIMITS. */
export function isValidMap({ positions, links }) {
  const habitIds = positions.map(position => position.habitId);
  const joinsTwoCards = ({ fromHabitId, toHabitId }) =>
    fromHabitId !== toHabitId && habitIds.includes(fromHabitId) && habitIds.includes(toHabitId);

  return (
    habitIds.length === MAP_CARD_COUNT &&
    habitIds.every(habitId => HABIT_IDS.includes(habitId)) &&
    areDistinct(habitIds) &&
    positions.map(getCardBox).every(isBoxOnCanvas) &&
    !hasOverlappingCards(positions) &&
    links.every(joinsTwoCards) &&
    areDistinct(links.map(getPairKey)) &&
    areDistinct(links.map(link => link.id))
  );
}
