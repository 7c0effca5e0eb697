import { GAP, GUTTER, TEXT_VARIANTS } from '../constants/theme';
import { HABIT_IDS } from './habitIds';
import { CARD_GAP, CONTENT_TOP_PADDING } from './sortSlots';

// Sizes at the default text size. A title has two lines, each as wide as its longest word.
const TITLE_WIDTH = 80;
const TITLE_HEIGHT = 2 * TEXT_VARIANTS.caption.lineHeight;
const TILE_WIDTH = 104;
const ROW_WIDTH = 130;
const CARD_PADDING = 16;
const THUMBNAIL_SIZES = { min: 24, max: 40 };

const MIN_SIDE_BY_SIDE_WIDTH = 560;
// The board's height, in tiles, below which cards are drawn as rows.
const MIN_TILE_ROW_COUNT = 4;
const SIDE_COLUMN_RATIO = 0.3;

function createTileCard(width, textScale) {
  const height = width * 0.75 + TITLE_HEIGHT * textScale + 10;
  return { shape: 'tile', width, height, textScale };
}

/** Large text displaces the thumbnail, then stops growing before a word would break. */
function createRowCard(width, fontScale) {
  const innerWidth = width - CARD_PADDING;
  const textScale = Math.max(1, Math.min(fontScale, innerWidth / TITLE_WIDTH));
  const spareWidth = Math.min(
    innerWidth - TITLE_WIDTH * textScale,
    THUMBNAIL_SIZES.max * textScale,
  );
  const thumbnailSize = spareWidth >= THUMBNAIL_SIZES.min ? spareWidth : 0;
  return { shape: 'row', width, height: TITLE_HEIGHT * textScale + 12, textScale, thumbnailSize };
}

function createVerticalZone(frame, headerHeight, { height, fontScale }) {
  const zone = { frame, headerHeight, isHorizontal: false, padding: CARD_GAP };
  const minTileWidth = TITLE_WIDTH * fontScale + CARD_PADDING;
  const columnCount = Math.floor((frame.width - CARD_GAP) / (minTileWidth + CARD_GAP));
  const tile = createTileCard((frame.width - CARD_GAP) / columnCount - CARD_GAP, fontScale);
  return columnCount > 1 && height >= MIN_TILE_ROW_COUNT * tile.height
    ? { ...zone, columnCount, card: tile }
    : { ...zone, columnCount: 1, card: createRowCard(frame.width - 2 * CARD_GAP, fontScale) };
}

function computeSideBySideLayout(board) {
  const { width, height, headerHeights } = board;
  const availableWidth = width - 2 * GUTTER - 2 * GAP;
  const columnWidth = availableWidth * SIDE_COLUMN_RATIO;
  const headerHeight = Math.max(...Object.values(headerHeights));
  const createZone = (x, zoneWidth) =>
    createVerticalZone({ x, y: 0, width: zoneWidth, height }, headerHeight, board);
  return {
    left: createZone(GUTTER, columnWidth),
    unsorted: createZone(GUTTER + columnWidth + GAP, availableWidth - 2 * columnWidth),
    right: createZone(width - GUTTER - columnWidth, columnWidth),
  };
}

function computeStackedLayout(board) {
  const { width, height, fontScale, headerHeights, isTrayEmpty } = board;
  const tile = createTileCard(TILE_WIDTH * fontScale, fontScale);
  const trayCard =
    !isTrayEmpty && height >= MIN_TILE_ROW_COUNT * tile.height
      ? tile
      : createRowCard(ROW_WIDTH + TITLE_WIDTH * (fontScale - 1), fontScale);
  const trayHeight = headerHeights.unsorted + CONTENT_TOP_PADDING + trayCard.height + CARD_GAP;
  const columnSize = { width: (width - 2 * GUTTER - GAP) / 2, height: height - trayHeight };
  const headerHeight = Math.max(headerHeights.left, headerHeights.right);
  const createColumn = x => createVerticalZone({ x, y: 0, ...columnSize }, headerHeight, board);
  return {
    left: createColumn(GUTTER),
    right: createColumn(GUTTER + columnSize.width + GAP),
    unsorted: {
      frame: { x: 0, y: columnSize.height, width, height: trayHeight },
      headerHeight: headerHeights.unsorted,
      isHorizontal: true,
      padding: GUTTER,
      columnCount: HABIT_IDS.length,
      card: trayCard,
    },
  };
}

/**
 * Takes `{ width, height, fontScale, headerHeights, isTrayEmpty }`. Returns, keyed by zone,
 * `{ frame, headerHeight, isHorizontal, padding, columnCount, card }`. The tray is below the
 * columns, or between them on a landscape board.
 */
export function computeBoardLayout(board) {
  const isSideBySide = board.width >= MIN_SIDE_BY_SIDE_WIDTH && board.width > board.height;
  return isSideBySide ? computeSideBySideLayout(board) : computeStackedLayout(board);
}
