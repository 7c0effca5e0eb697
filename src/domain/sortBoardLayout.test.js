import fc from 'fast-check';
import { computeBoardLayout } from './sortBoardLayout';
import { ZONES } from './sortPlacement';
import { findNearestZone, getScrollOffsetForSlot, getSlotCentre } from './sortSlots';

const PHONE_BOARD = {
  width: 390,
  height: 600,
  fontScale: 1,
  headerHeights: { left: 44, right: 44, unsorted: 48 },
  isTrayEmpty: false,
};

const layoutArbitrary = fc
  .record({
    width: fc.integer({ min: 320, max: 1366 }),
    height: fc.integer({ min: 300, max: 1200 }),
    fontScale: fc.constantFrom(1, 1.3, 2),
    isTrayEmpty: fc.boolean(),
  })
  .map(overrides => computeBoardLayout({ ...PHONE_BOARD, ...overrides }));

test('a phone has a tray of tiles that scrolls sideways', () => {
  expect(computeBoardLayout(PHONE_BOARD).unsorted).toMatchObject({
    isHorizontal: true,
    card: { shape: 'tile' },
  });
});

test('a short board has a tray of rows', () => {
  expect(computeBoardLayout({ ...PHONE_BOARD, height: 390 }).unsorted.card.shape).toBe('row');
});

test('an empty tray gives height to the columns', () => {
  const { left } = computeBoardLayout({ ...PHONE_BOARD, isTrayEmpty: true });

  expect(left.frame.height).toBeGreaterThan(computeBoardLayout(PHONE_BOARD).left.frame.height);
});

test('a landscape board has the tray between the columns', () => {
  const layout = computeBoardLayout({ ...PHONE_BOARD, width: 1180 });

  expect([100, 590, 1080].map(x => findNearestZone(layout, { x, y: 300 }))).toEqual([
    'left',
    'unsorted',
    'right',
  ]);
});

test('a point in the gutter belongs to the nearest column', () => {
  expect(findNearestZone(computeBoardLayout(PHONE_BOARD), { x: 388, y: 100 })).toBe('right');
});

test('a visible slot needs no scrolling', () => {
  const { left } = computeBoardLayout(PHONE_BOARD);

  expect(getScrollOffsetForSlot(left, { index: 4, cardCount: 14, scrollOffset: 90 })).toBe(90);
});

test('on any board, a card is at least 44 points on each side', () => {
  fc.assert(
    fc.property(layoutArbitrary, fc.constantFrom(...ZONES), (layout, zone) => {
      const { width, height } = layout[zone].card;

      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('from any scroll offset, a dropped card settles in full view', () => {
  const slotArbitrary = fc.record({
    index: fc.nat(13),
    cardCount: fc.constant(14),
    scrollOffset: fc.nat(3000),
  });
  fc.assert(
    fc.property(layoutArbitrary, fc.constantFrom(...ZONES), slotArbitrary, (layout, zone, slot) => {
      const { frame, headerHeight, card } = layout[zone];

      const scrollOffset = getScrollOffsetForSlot(layout[zone], slot);

      const { x, y } = getSlotCentre(layout[zone], slot.index, scrollOffset);
      const smallestMargin = Math.min(
        x - card.width / 2 - frame.x,
        y - card.height / 2 - frame.y - headerHeight,
        frame.x + frame.width - x - card.width / 2,
        frame.y + frame.height - y - card.height / 2,
      );
      expect(smallestMargin).toBeGreaterThan(0);
    }),
  );
});
