import { act, screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getButton, pressButton } from '../../../test/userActions';
import { EMPTY_PLACEMENT } from '../../domain/sortPlacement';
import { saveSortPlacement } from '../../storage/sortSessions';
import { getSortTopic, saveSortTopic } from '../../storage/sortTopics';

const TOPIC = { id: 'project', title: 'Our project', leftLabel: 'Now', rightLabel: 'Later' };

let database;

beforeEach(async () => {
  ({ database } = await renderApp());
  await act(async () => saveSortTopic(database, TOPIC));
  await navigateTo('SortTopicEditor', { topicId: 'project' });
});

test.each([
  ['Title', '   '],
  ['Title', 'x'.repeat(61)],
  ['Left column', ''],
  ['Right column', 'x'.repeat(25)],
  ['Right column', ' now '],
])('Save is disabled when %s is "%s"', async (label, text) => {
  await fillField(label, text);

  expect(getButton('Save')).toBeDisabled();
});

test('equal column names get a message', async () => {
  await fillField('Right column', 'Now');

  expect(screen.getByText('Give the two columns different names.')).toBeOnTheScreen();
});

test('stores a column name of 24 emoji', async () => {
  await fillField('Left column', '🌳'.repeat(24));

  await pressButton('Save');

  expect(getSortTopic(database, 'project').leftLabel).toBe('🌳'.repeat(24));
});

test('the delete confirmation counts the saved sorts that go with the topic', async () => {
  await act(async () => {
    saveSortPlacement(database, TOPIC, { ...EMPTY_PLACEMENT, newSessionId: 'session-1' });
    saveSortPlacement(database, TOPIC, { ...EMPTY_PLACEMENT, newSessionId: 'session-2' });
  });

  await pressButton('Delete topic');

  expect(screen.getByText(/Its 2 saved sorts will be deleted too/)).toBeOnTheScreen();
});

test('confirming deletes the topic', async () => {
  await pressButton('Delete topic');
  await pressButton('Delete');

  expect(getSortTopic(database, 'project')).toBeNull();
});
