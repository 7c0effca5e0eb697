import { act, screen } from '@testing-library/react-native';
import { buildGroupGame } from '../../../test/groupGameRecords';
import { buildTimestamps } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getButton, pressButton } from '../../../test/userActions';
import { getGroupGame, saveGroupGame } from '../../storage/groupGames';

let app;

async function writeSecondAnswer(answer) {
  await pressButton(/^Blues/);
  await fillField('The team’s answer', answer);
  await pressButton('Done');
}

beforeEach(async () => {
  app = await renderApp();
  const timestamps = buildTimestamps(new Date(2026, 2, 5, 12).toISOString());
  act(() => saveGroupGame(app.database, buildGroupGame(), timestamps));
  await navigateTo('GroupPlay');
  await pressButton(/Reds, Blues/);
});

test('shares the challenge, every team and the notes', async () => {
  await pressButton('Share debrief');

  expect(app.services.share.requests[0].message.split('\n\n')).toEqual([
    'Group play debrief, 5 March 2026',
    'Challenge: Why is the queue so long?',
    'Reds: Allow for delays\nThe bell rings for everyone at once.',
    'Blues: See the whole',
    'Debrief notes\nBoth teams blamed the bell.',
  ]);
});

test('saves an answer that is written after the game', async () => {
  await writeSecondAnswer('The kitchen is too small.');

  await pressButton('Save');

  expect(getGroupGame(app.database, 'game-1').teams[1].answer).toBe('The kitchen is too small.');
});

test('names the team whose answer is over the limit', async () => {
  await writeSecondAnswer('a'.repeat(2001));

  expect(screen.getByText(/The answer from Blues is over 2,000 characters/)).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('deleting the only debrief shows the empty state', async () => {
  await pressButton('Delete debrief');
  await pressButton('Delete');

  expect(screen.getByText(/Every debrief is kept here/)).toBeOnTheScreen();
});
