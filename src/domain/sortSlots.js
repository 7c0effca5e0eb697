import { ZONES } from './sortPlacement';

// Each `zoneLayout` parameter is one zone of computeBoardLayout's result.

export const CARD_GAP = 8;
// Keeps the scroll view from clipping the first row's shadow.
export const CONTENT_TOP_PADDING = 2;

/** Returns the top left corner of the slot at `index`, relative to the zone's scrolling content. */
export function getSlotPosition({ card, columnCount, padding }, index) {
  return {
    x: padding + (index % columnCount) * (card.width + CARD_GAP),
    y: CONTENT_TOP_PADDING + Math.floor(index / columnCount) * (card.height + CARD_GAP),
  };
}

/** Returns the length of the zone's content along its scroll axis. */
export function getContentLength(zoneLayout, cardCount) {
  const { card, isHorizontal, padding } = zoneLayout;
  const { x, y } = getSlotPosition(zoneLayout, Math.max(cardCount - 1, 0));
  return (isHorizontal ? x + card.width : y + card.height) + padding;
}

/** Returns the valid offset nearest to `scrollOffset` at which the slot at `index` is visible. */
export function getScrollOffsetForSlot(zoneLayout, { index, cardCount, scrollOffset }) {
  const { frame, headerHeight, isHorizontal, padding } = zoneLayout;
  const { x, y } = getSlotPosition(zoneLayout, index);
  const viewportLength = isHorizontal ? frame.width : frame.height - headerHeight;
  const startAlignedOffset = isHorizontal ? x - padding : y - CONTENT_TOP_PADDING;
  const endAlignedOffset = getContentLength(zoneLayout, index + 1) - viewportLength;
  const maxOffset = getContentLength(zoneLayout, cardCount) - viewportLength;
  return Math.max(0, endAlignedOffset, Math.min(scrollOffset, startAlignedOffset, maxOffset));
}

/** Converts a point in the zone's scrolling content to board coordinates. */
export function convertToBoardPoint({ frame, headerHeight, isHorizontal }, point, scrollOffset) {
  'worklet';
  return {
    x: frame.x + point.x - (isHorizontal ? scrollOffset : 0),
    y: frame.y + headerHeight + point.y - (isHorizontal ? 0 : scrollOffset),
  };
}

/** Returns the centre of the slot at `index` in board coordinates. */
export function getSlotCentre(zoneLayout, index, scrollOffset) {
  const { x, y } = getSlotPosition(zoneLayout, index);
  const { width, height } = zoneLayout.card;
  return convertToBoardPoint(zoneLayout, { x: x + width / 2, y: y + height / 2 }, scrollOffset);
}

/** Returns the zone nearest to `point`, so that a drop in a gap or a gutter still has a target. */
export function findNearestZone(boardLayout, point) {
  'worklet';
  const distances = ZONES.map(zone => {
    const { x, y, width, height } = boardLayout[zone].frame;
    return Math.hypot(
      Math.max(x - point.x, 0, point.x - x - width),
      Math.max(y - point.y, 0, point.y - y - height),
    );
  });
  return ZONES[distances.indexOf(Math.min(...distances))];
}
