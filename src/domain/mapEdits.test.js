import fc from 'fast-check';
import { buildMap, MAP_HABIT_IDS } from '../../test/mapRecords';
import {
  addLink,
  moveCard,
  pushUndoEntry,
  removeLink,
  setLinkLabel,
  swapCards,
  undoEdit,
} from './mapEdits';

const UNDO = 'undo';
const habitIds = fc.constantFrom(...MAP_HABIT_IDS);
const linkIds = fc.nat(20).map(index => `link-${index}`);
const coordinates = fc.integer({ min: -200, max: 1200 }).map(value => value / 1000);

// A step is UNDO, or an edit function followed by its arguments.
const stepSequences = fc.array(
  fc.oneof(
    fc.constant(UNDO),
    fc.tuple(
      fc.constant(addLink),
      fc.record({ id: linkIds, fromHabitId: habitIds, toHabitId: habitIds }),
    ),
    fc.tuple(fc.constant(removeLink), linkIds),
    fc.tuple(fc.constant(setLinkLabel), linkIds, fc.string()),
    fc.tuple(fc.constant(moveCard), habitIds, fc.record({ x: coordinates, y: coordinates })),
    fc.tuple(fc.constant(swapCards), habitIds, habitIds),
  ),
  { maxLength: 120, size: 'max' },
);

function applyStep({ map, undoStack }, step) {
  if (step === UNDO) {
    return undoEdit(map, undoStack);
  }
  const [editMap, ...editArguments] = step;
  return { map: editMap(map, ...editArguments), undoStack: pushUndoEntry(undoStack, map) };
}

function applySteps(steps) {
  return steps.reduce(applyStep, { map: buildMap(), undoStack: [] }).map;
}

function listPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map(second => [first, second]));
}

describe('after any sequence of edits and undos', () => {
  const assertForEditedMaps = assertMap =>
    fc.assert(fc.property(stepSequences, steps => assertMap(applySteps(steps))));

  test('no link joins a card to itself', () => {
    assertForEditedMaps(({ links }) => {
      expect(links.filter(link => link.fromHabitId === link.toHabitId)).toEqual([]);
    });
  });

  test('no two links join the same pair', () => {
    assertForEditedMaps(({ links }) => {
      const countEnds = pair =>
        new Set(pair.flatMap(link => [link.fromHabitId, link.toHabitId])).size;

      expect(listPairs(links).filter(pair => countEnds(pair) === 2)).toEqual([]);
    });
  });

  test('every card is wholly on the canvas', () => {
    assertForEditedMaps(({ positions }) => {
      const isOnCanvas = ({ x, y }) =>
        Math.abs(x * 360 - 180) <= 134 && Math.abs(y * 480 - 240) <= 192;

      expect(positions.filter(isOnCanvas)).toHaveLength(6);
    });
  });

  test('no card covers another', () => {
    assertForEditedMaps(({ positions }) => {
      const isOverlapping = ([first, second]) =>
        Math.abs(first.x * 360 - second.x * 360) < 92 &&
        Math.abs(first.y * 480 - second.y * 480) < 96;

      expect(listPairs(positions).filter(isOverlapping)).toEqual([]);
    });
  });

  test('undoing every step restores the first map', () => {
    fc.assert(
      fc.property(stepSequences, steps => {
        expect(applySteps([...steps, ...steps.map(() => UNDO)])).toEqual(buildMap());
      }),
    );
  });
});

test('a link between a new pair is added without a label', () => {
  const link = { id: 'link-2', fromHabitId: 'delays', toHabitId: 'leverage' };

  expect(addLink(buildMap(), link).links[1]).toEqual({ ...link, label: '' });
});

test('a card dragged past a corner stops inside the margin', () => {
  const { x, y } = moveCard(buildMap(), 'delays', { x: -3, y: -3 }).positions[5];

  expect([x * 360, y * 480]).toEqual([54, 56]);
});

test('a swap exchanges the positions of two cards', () => {
  const { positions } = swapCards(buildMap(), 'change-over-time', 'leverage');

  expect([positions[0].y, positions[3].y]).toEqual([0.875, 0.125]);
});

test('consecutive edits in one group make one undo entry', () => {
  const undoStack = pushUndoEntry([], buildMap(), 'label');

  expect(pushUndoEntry(undoStack, buildMap(), 'label')).toHaveLength(1);
});

test('undo keeps a title that was typed after the edit', () => {
  const undoStack = pushUndoEntry([], buildMap());

  expect(undoEdit(buildMap({ title: 'Sleep' }), undoStack).map.title).toBe('Sleep');
});
