import { screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { getAnnouncements, getButton, pressButton } from '../../../test/userActions';

async function openCard(habitId) {
  await renderApp();
  await navigateTo('CardDetail', { habitId });
}

test('hides the back from screen readers until the card is flipped', async () => {
  await openCard('feedback-loops');

  expect(screen.queryByText('Questions to ask')).toBeNull();
});

test('announces a flip', async () => {
  await openCard('feedback-loops');

  await pressButton(/Tap for questions/);

  expect(getAnnouncements()).toEqual(['Showing the questions for Follow the loop']);
});

test('a flipped card is on its front again after a visit to the next one', async () => {
  await openCard('feedback-loops');
  await pressButton(/Tap for questions/);

  await pressButton('Next habit');
  await pressButton('Previous habit');

  expect(getButton(/Tap for questions/)).toHaveTextContent(/Follow the loop/);
});

test.each([
  ['big-picture', 'Previous habit'],
  ['iteration', 'Next habit'],
])('on the %s card, %s is disabled', async (habitId, buttonName) => {
  await openCard(habitId);

  expect(getButton(buttonName)).toBeDisabled();
});
