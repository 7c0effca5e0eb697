import { createTestApp } from '../../test/createTestApp';
import { buildLink, buildMap } from '../../test/mapRecords';
import { buildTimestamps } from '../../test/records';
import { saveDraft } from './drafts';
import { deleteMap, getMap, getMapDraftId, listMaps, listUnsavedMaps, saveMap } from './maps';
import { countRows } from './rows';

let database;

function saveMapDraft(map) {
  saveDraft(database, { id: getMapDraftId(map.id), value: map });
}

beforeEach(async () => {
  ({ database } = await createTestApp());
  saveMap(database, buildMap(), buildTimestamps('2026-03-01T09:00:00.000Z'));
});

test('reads a map back with its exact positions and links', () => {
  expect(getMap(database, 'map-1')).toEqual(buildMap(buildTimestamps('2026-03-01T09:00:00.000Z')));
});

test('returns null for a missing map', () => {
  expect(getMap(database, 'map-2')).toBeNull();
});

test('lists each map with its own links, latest edit first', () => {
  saveMap(
    database,
    buildMap({ id: 'map-2', links: [] }),
    buildTimestamps('2026-03-02T09:00:00.000Z'),
  );

  expect(listMaps(database, { limit: 50, offset: 0 })).toMatchObject([
    { id: 'map-2', links: [] },
    { id: 'map-1', links: [{ id: 'link-1' }] },
  ]);
});

test.each([
  ['a self-link', { toHabitId: 'delays' }, /CHECK/],
  ['a reversed duplicate', { fromHabitId: 'assumptions', toHabitId: 'delays' }, /UNIQUE/],
  ['a link to a habit without a card', { toHabitId: 'iteration' }, /FOREIGN KEY/],
])('the database rejects %s', (_description, overrides, expectedError) => {
  const links = [buildLink(), buildLink({ id: 'link-2', ...overrides })];

  expect(() => saveMap(database, buildMap({ links }))).toThrow(expectedError);
});

test('lists a draft as unsaved only if its map is not stored', () => {
  saveMapDraft(buildMap());
  saveMapDraft(buildMap({ id: 'map-2' }));
  saveDraft(database, { id: 'challenge:new', value: { id: 'challenge-1' } });

  expect(listUnsavedMaps(database)).toMatchObject([{ id: 'map-2', isUnsaved: true }]);
});

test('deleting a map removes its cards, links and draft', () => {
  saveMapDraft(buildMap());

  deleteMap(database, 'map-1');

  const tables = ['maps', 'map_cards', 'map_links', 'drafts'];
  expect(tables.map(table => countRows(database, table))).toEqual([0, 0, 0, 0]);
});
