import { act, screen } from '@testing-library/react-native';
import { buildGameRound } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { saveGameRound } from '../../storage/gameRounds';

async function openAnswer(overrides) {
  const app = await renderApp();
  act(() => saveGameRound(app.database, buildGameRound(overrides)));
  await navigateTo('SavedAnswers');
  await pressButton(/The bell rings/);
  return app;
}

test('the list shows an edit after going back to it', async () => {
  await openAnswer();

  await fillField('Your answer', 'Stagger the bells.');
  await pressButton('Save');

  expect(screen.getByText('Stagger the bells.')).toBeOnTheScreen();
});

test('shares the challenge, the habit and the answer as literal text', async () => {
  const { services } = await openAnswer({
    challengeText: 'Is <b>{{title}}</b> & $t(game.title) text?',
  });

  await pressButton('Share answer');

  expect(services.share.requests[0].message).toBe(
    'Challenge: Is <b>{{title}}</b> & $t(game.title) text?\n\nHabit: Allow for delays\n\nThe bell rings for everyone at once.',
  );
});

test('deleting the only answer shows the empty state', async () => {
  await openAnswer();

  await pressButton('Delete answer');
  await pressButton('Delete');

  expect(screen.getByText('No answers yet.')).toBeOnTheScreen();
});
