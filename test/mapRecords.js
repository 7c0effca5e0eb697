import { createCirclePositions } from '../src/domain/mapGeometry';

/** In the order of the circle: clockwise from the top. */
export const MAP_HABIT_IDS = [
  'change-over-time',
  'feedback-loops',
  'assumptions',
  'leverage',
  'consequences',
  'delays',
];

export function buildLink(overrides) {
  return { id: 'link-1', fromHabitId: 'delays', toHabitId: 'assumptions', label: '', ...overrides };
}

export function buildMap(overrides) {
  return {
    id: 'map-1',
    title: 'The lunch queue',
    positions: createCirclePositions(MAP_HABIT_IDS),
    links: [buildLink({ label: 'hides the cause' })],
    ...overrides,
  };
}

/** Returns all 15 links between MAP_HABIT_IDS. */
export function buildAllLinks(label) {
  return MAP_HABIT_IDS.flatMap((fromHabitId, index) =>
    MAP_HABIT_IDS.slice(index + 1).map(toHabitId =>
      buildLink({ id: `${fromHabitId}/${toHabitId}`, fromHabitId, toHabitId, label }),
    ),
  );
}
