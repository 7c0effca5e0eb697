import { screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getAnnouncements, pressButton } from '../../../test/userActions';
import { getChallenge } from '../../storage/challenges';
import { countRows } from '../../storage/rows';

let database;

beforeEach(async () => {
  ({ database } = await renderApp({ fixture: 'sample' }));
  await navigateTo('ChallengeEditor', { challengeId: 'challenge-0' });
});

test('the delete confirmation counts the answers that go with the challenge', async () => {
  await pressButton('Delete challenge');

  expect(screen.getByText(/Its 3 saved answers will be deleted too/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the challenge', async () => {
  await pressButton('Delete challenge');
  await pressButton('Cancel');

  expect(getChallenge(database, 'challenge-0')).not.toBeNull();
});

test('announces the toast after a delete', async () => {
  await pressButton('Delete challenge');
  await pressButton('Delete');

  expect(getAnnouncements()).toContain('Challenge deleted');
});

test('deleting with an edit pending leaves no draft', async () => {
  await fillField('Challenge', 'An edit that is never saved');

  await pressButton('Delete challenge');
  await pressButton('Delete');

  expect(countRows(database, 'drafts')).toBe(0);
});

test('announces text that exceeds the limit', async () => {
  await fillField('Challenge', 'a'.repeat(301));

  expect(getAnnouncements()).toEqual(['1 character over the limit']);
});
