import { createTestApp } from '../../test/createTestApp';
import { getDraftValue, saveDraft } from './drafts';
import {
  countSortSessions,
  getLatestSortSession,
  listRemovedSortTopics,
  listSortSessions,
  saveSortPlacement,
} from './sortSessions';
import { deleteSortTopic, saveSortTopic } from './sortTopics';

const TOPIC = { id: 'project', title: 'Our project', leftLabel: 'Now', rightLabel: 'Later' };

let database;

function saveHabitAt(localTime, habitId, newSessionId = null) {
  jest.setSystemTime(new Date(localTime));
  saveSortPlacement(database, TOPIC, { leftHabitIds: [habitId], rightHabitIds: [], newSessionId });
}

function listLeftColumns() {
  return listSortSessions(database, { topicId: TOPIC.id, limit: 10 }).map(
    session => session.leftHabitIds,
  );
}

beforeEach(async () => {
  ({ database } = await createTestApp());
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a save on the same calendar day updates the session', () => {
  saveHabitAt('2027-03-01T00:01', 'delays');
  saveHabitAt('2027-03-01T23:59', 'leverage');

  expect(listLeftColumns()).toEqual([['leverage']]);
});

test('a save after midnight adds a session', () => {
  saveHabitAt('2027-03-01T23:59', 'delays');
  saveHabitAt('2027-03-02T00:01', 'leverage');

  expect(listLeftColumns()).toEqual([['leverage'], ['delays']]);
});

test('newSessionId adds one session on the same day, however often it is saved', () => {
  saveHabitAt('2027-03-01T09:00', 'delays');
  saveHabitAt('2027-03-01T10:00', 'leverage', 'session-2');
  saveHabitAt('2027-03-01T10:00', 'leverage', 'session-2');

  expect(listLeftColumns()).toEqual([['leverage'], ['delays']]);
});

test('a save becomes the latest session after the clock is set back', () => {
  saveHabitAt('2027-03-05T09:00', 'delays');
  saveHabitAt('2027-03-01T09:00', 'leverage');

  expect(getLatestSortSession(database, TOPIC.id).leftHabitIds).toEqual(['leverage']);
});

test('a topic that left the content is rebuilt from its session', () => {
  saveHabitAt('2027-03-01T09:00', 'delays');

  expect(listRemovedSortTopics(database, ['reminders'])).toEqual([TOPIC]);
});

test('a topic in the content does not count as removed', () => {
  saveHabitAt('2027-03-01T09:00', 'delays');

  expect(listRemovedSortTopics(database, ['project'])).toEqual([]);
});

describe('a custom topic', () => {
  beforeEach(() => {
    saveSortTopic(database, TOPIC);
    saveHabitAt('2027-03-01T09:00', 'delays');
  });

  test('does not count as removed', () => {
    expect(listRemovedSortTopics(database, [])).toEqual([]);
  });

  test('leaves the names in its sessions unchanged when it is edited', () => {
    saveSortTopic(database, { ...TOPIC, title: 'Our launch', leftLabel: 'Today' });

    expect(getLatestSortSession(database, TOPIC.id)).toMatchObject({
      topicTitle: 'Our project',
      leftLabel: 'Now',
    });
  });

  test('is deleted with its sessions', () => {
    deleteSortTopic(database, TOPIC.id);

    expect(countSortSessions(database, TOPIC.id)).toBe(0);
  });

  test('is deleted with the draft of its board', () => {
    saveDraft(database, { id: 'sort:project', value: { leftHabitIds: [] } });

    deleteSortTopic(database, TOPIC.id);

    expect(getDraftValue(database, 'sort:project')).toBeNull();
  });
});
