import { screen } from '@testing-library/react-native';
import { openStoredMap } from '../../test/mapActions';
import { getRouteName, navigateTo, renderApp } from '../../test/renderApp';
import { pressAndroidBack, pressButton, selectOption } from '../../test/userActions';

async function openAppearanceSheet() {
  await renderApp();
  await navigateTo('Settings');
  await pressButton(/^Appearance/);
}

async function openContactSheet() {
  const { services } = await renderApp();
  services.linking.setMailAppInstalled(false);
  await navigateTo('Support');
  await pressButton('Contact us');
}

async function openLinkSheet() {
  await openStoredMap();
  await selectOption('List');
  await pressButton(/hides the cause/);
}

async function openQuestionsSheet() {
  await renderApp();
  await navigateTo('SortBoard', { topicId: 'self-assessment' });
  await selectOption('See the whole');
  await pressButton(/questions/i);
}

async function openTeamAnswerSheet() {
  await renderApp();
  await navigateTo('GroupGame', { challengeText: 'Why is the queue so long?' });
  await pressButton('Deal the habits');
  await pressButton('Deal all');
  await pressButton(/^Otters/);
}

test.each([
  ['Settings', openAppearanceSheet],
  ['Support', openContactSheet],
  ['MapCanvas', openLinkSheet],
  ['SortBoard', openQuestionsSheet],
  ['GroupGame', openTeamAnswerSheet],
])('Back closes the sheet on %s and stays on the screen', async (routeName, openSheet) => {
  await openSheet();
  const closeButton = screen.getByRole('button', { name: 'Close' });

  await pressAndroidBack();

  expect(closeButton).not.toBeOnTheScreen();
  expect(getRouteName()).toBe(routeName);
});
