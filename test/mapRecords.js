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
