import { screen } from '@testing-library/react-native';
import { getRouteName, relaunchApp, renderApp } from '../../../test/renderApp';
import { getAnnouncements, pressButton } from '../../../test/userActions';
import { navigationRef } from '../../navigation/navigationRef';

function launchFreshInstall() {
  return renderApp({ fixture: null });
}

async function openLastPage() {
  await launchFreshInstall();
  await pressButton('Next');
  await pressButton('Next');
}

function getStackRoutes() {
  return navigationRef.getRootState().routes;
}

test('a fresh install opens on the first page', async () => {
  await launchFreshInstall();

  expect(screen.getByRole('heading', { name: 'See how things connect' })).toBeOnTheScreen();
});

test('announces the page that Next opens', async () => {
  await launchFreshInstall();

  await pressButton('Next');

  expect(getAnnouncements()).toEqual(['Practise in minutes, page 2 of 3']);
});

test('Skip leaves Home as the only screen', async () => {
  await launchFreshInstall();

  await pressButton('Skip');

  expect(getStackRoutes()).toMatchObject([{ name: 'Home' }]);
});

test('declining the self-assessment leaves Home as the only screen', async () => {
  await openLastPage();

  await pressButton('Not now');

  expect(getStackRoutes()).toMatchObject([{ name: 'Home' }]);
});

test('the self-assessment opens with Home beneath it', async () => {
  await openLastPage();

  await pressButton('Take the self-assessment');

  expect(getStackRoutes()).toMatchObject([
    { name: 'Home' },
    { name: 'SortBoard', params: { topicId: 'self-assessment' } },
  ]);
});

test('the pages return if the app is killed before they are finished', async () => {
  const app = await launchFreshInstall();
  await pressButton('Next');

  await relaunchApp(app);

  expect(getRouteName()).toBe('Onboarding');
});
