import fs from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { createBackup } from '../src/backup/createBackup';
import { createTestApp } from './createTestApp';
import { createTestServices } from './createTestServices';
import backup from './fixtures/backup-v1.json';
import storedSettings from './fixtures/settings-v1.json';
import { getPendingTriggers } from './reminders';
import { navigateTo, renderApp } from './renderApp';

// Release 1.0.0 wrote these fixtures, and users have such data. Never edit them to pass a test.
// The database holds the records of backup-v1.json and the editors' drafts.
const databaseBytes = fs.readFileSync(path.join(__dirname, 'fixtures/database-v6.sqlite'));

let app;

function listSchemaStatements({ database }) {
  return database.execute('SELECT sql FROM sqlite_schema ORDER BY name');
}

beforeEach(async () => {
  const services = await createTestServices({ fixture: null, databaseBytes });
  Object.entries(storedSettings).forEach(([key, json]) => services.keyValueStore.set(key, json));
  services.notifications.setPermission('granted');
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) });
  app = await renderApp({ services });
});

test('every record and preference opens', () => {
  expect(createBackup(app)).toMatchObject({
    preferences: backup.preferences,
    records: backup.records,
  });
});

test('the upgraded schema equals that of a fresh install', async () => {
  expect(listSchemaStatements(app)).toEqual(listSchemaStatements(await createTestApp()));
});

test('the reminder rotation continues', () => {
  expect(getPendingTriggers(app)[0]).toMatchObject({
    habitId: 'delays',
    timestamp: new Date(2027, 0, 12, 7, 30).getTime(),
  });
});

test.each([
  ['Answer', { roundId: 'round-a' }, 'Your answer'],
  ['ChallengeEditor', {}, 'Challenge'],
  ['GroupGame', { challengeText: 'Why is the lunch queue so long?' }, 'Name of team 1'],
  ['MapCanvas', { mapId: 'map-a' }, 'Map title'],
  ['PasteList', {}, 'Your list'],
  ['SortTopicEditor', {}, 'Title'],
  ['Spin', { challenge: backup.records.challenges[0], habitId: 'delays' }, 'Your answer'],
])('%s opens on its draft', async (routeName, parameters, fieldLabel) => {
  await navigateTo(routeName, parameters);

  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Unsaved text');
});

test('SortBoard opens on its draft', async () => {
  await navigateTo('SortBoard', { topicId: 'topic-a' });

  expect(screen.getByRole('radio', { name: 'Allow for delays' })).toHaveAccessibilityValue({
    text: 'Gap',
  });
});
