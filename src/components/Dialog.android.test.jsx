import { screen } from '@testing-library/react-native';
import { getRouteName, navigateTo, renderApp } from '../../test/renderApp';
import { fillField, pressAndroidBack } from '../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await navigateTo('ChallengeEditor');
  await fillField('Challenge', 'Why is the queue so long?');
  await pressAndroidBack();
});

test('Back asks about unsaved changes', () => {
  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});

test('Back cancels an open dialog and stays on the screen', async () => {
  await pressAndroidBack();

  expect(screen.queryByText('Save your changes?')).toBeNull();
  expect(getRouteName()).toBe('ChallengeEditor');
});
