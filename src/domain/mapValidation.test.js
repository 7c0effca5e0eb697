import { buildLink, buildMap } from '../../test/mapRecords';
import { isValidMap } from './mapValidation';

const { positions } = buildMap();

function changeFirstCard(changes) {
  return { positions: [{ ...positions[0], ...changes }, ...positions.slice(1)] };
}

test('accepts six cards on the circle with a link', () => {
  expect(isValidMap(buildMap())).toBe(true);
});

test.each([
  ['five cards', { positions: positions.slice(1) }],
  ['a repeated habit', changeFirstCard({ habitId: 'delays' })],
  ['an unknown habit', changeFirstCard({ habitId: 'juggling' })],
  ['a card that crosses the canvas edge', changeFirstCard({ y: 0.05 })],
  ['a coordinate that is not a number', changeFirstCard({ x: NaN })],
  ['overlapping cards', changeFirstCard({ x: 0.7, y: 0.3 })],
  ['a link to a habit without a card', { links: [buildLink({ toHabitId: 'iteration' })] }],
  ['a self-link', { links: [buildLink({ toHabitId: 'delays' })] }],
  ['a repeated link id', { links: [buildLink(), buildLink({ toHabitId: 'leverage' })] }],
  [
    'a pair linked in both directions',
    {
      links: [
        buildLink(),
        buildLink({ id: 'link-2', fromHabitId: 'assumptions', toHabitId: 'delays' }),
      ],
    },
  ],
])('rejects %s', (_description, overrides) => {
  expect(isValidMap(buildMap(overrides))).toBe(false);
});
