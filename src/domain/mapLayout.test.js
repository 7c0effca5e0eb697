import fc from 'fast-check';
import { buildAllLinks, buildLink, buildMap, MAP_HABIT_IDS } from '../../test/mapRecords';
import { moveCard } from './mapEdits';
import { clampPosition, getCardBox, getOverlapDepth, isBoxOnCanvas } from './mapGeometry';
import { computeMapLayout, findLinkIdAtPoint } from './mapLayout';

const LONGEST_LABEL = 'each quick fix hides the cause and makes the next rush worse';
// Three cards down the left edge, then three down the right.
const EDGE_POSITIONS = MAP_HABIT_IDS.map((habitId, index) => ({
  habitId,
  ...clampPosition({ x: Math.floor(index / 3), y: (index % 3) / 2 }),
}));

const coordinates = fc.nat(100).map(value => value / 100);
const moves = fc.tuple(
  fc.constantFrom(...MAP_HABIT_IDS),
  fc.record({ x: coordinates, y: coordinates }),
);
const labelledMaps = fc
  .tuple(
    fc.array(moves, { maxLength: 30, size: 'max' }),
    fc
      .constantFrom('why', 'hides the cause', '原因を隠す', LONGEST_LABEL)
      .chain(label => fc.subarray(buildAllLinks(label))),
  )
  .map(([cardMoves, links]) =>
    cardMoves.reduce((map, move) => moveCard(map, ...move), buildMap({ links })),
  );

function findOverlappingBoxes(boxes, obstacles) {
  return boxes.filter(box =>
    obstacles.some(other => other !== box && getOverlapDepth(box, other) > 0),
  );
}

test('a label with room sits at the midpoint of its line', () => {
  const { labels } = computeMapLayout(buildMap());

  expect(labels).toMatchObject([
    { rows: ['hides the cause'], x: expect.closeTo(180), y: expect.closeTo(240) },
  ]);
});

test('a long label wraps into rows', () => {
  const links = [buildLink({ label: 'the rush returns every Monday' })];

  expect(computeMapLayout(buildMap({ links })).labels[0].rows).toEqual([
    'the rush returns',
    'every Monday',
  ]);
});

test('a label that would cover a card becomes a numbered badge', () => {
  const links = [buildLink({ toHabitId: 'change-over-time', label: 'hides the cause' })];

  expect(computeMapLayout(buildMap({ links }))).toMatchObject({
    labels: [],
    badges: [{ linkId: 'link-1', number: 1 }],
  });
});

test('a blank label has no marker', () => {
  const links = [buildLink({ label: '  ' })];

  expect(computeMapLayout(buildMap({ links }))).toMatchObject({ labels: [], badges: [] });
});

test('a line bends around a card between its ends', () => {
  const links = [buildLink({ fromHabitId: 'change-over-time' })];

  const [line] = computeMapLayout({ positions: EDGE_POSITIONS, links }).lines;

  expect(line.points[8]).toEqual({ x: 114, y: 240 });
});

test.each([
  ['on the circle', buildMap().positions],
  ['in the corners', EDGE_POSITIONS],
])('15 of the longest labels cover nothing with the cards %s', (_description, positions) => {
  const { labels, badges } = computeMapLayout({ positions, links: buildAllLinks(LONGEST_LABEL) });
  const markers = [...labels, ...badges];

  expect(markers).toHaveLength(15);
  expect(findOverlappingBoxes(markers, [...markers, ...positions.map(getCardBox)])).toEqual([]);
});

test('every labelled link has one marker on the canvas', () => {
  fc.assert(
    fc.property(labelledMaps, map => {
      const { labels, badges } = computeMapLayout(map);
      const linkIds = [...labels, ...badges].filter(isBoxOnCanvas).map(marker => marker.linkId);

      expect(linkIds.sort()).toEqual(map.links.map(link => link.id).sort());
    }),
  );
});

test('no label covers a card or another label', () => {
  fc.assert(
    fc.property(labelledMaps, map => {
      const { labels } = computeMapLayout(map);

      expect(findOverlappingBoxes(labels, [...labels, ...map.positions.map(getCardBox)])).toEqual(
        [],
      );
    }),
  );
});

describe('findLinkIdAtPoint', () => {
  const links = [
    buildLink({
      id: 'vertical',
      fromHabitId: 'change-over-time',
      toHabitId: 'leverage',
      label: 'hides the cause',
    }),
    buildLink({ id: 'horizontal', toHabitId: 'feedback-loops' }),
  ];

  test.each([
    ['the nearer of two lines', { x: 195, y: 155 }, 'horizontal'],
    ['the link of a label, beyond the reach of its line', { x: 225, y: 240 }, 'vertical'],
    ['null away from every line', { x: 225, y: 300 }, null],
  ])('returns %s', (_description, point, expectedLinkId) => {
    expect(findLinkIdAtPoint(computeMapLayout(buildMap({ links })), point, 22)).toBe(
      expectedLinkId,
    );
  });
});
