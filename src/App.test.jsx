import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices';
import { navigateTo, renderApp } from '../test/renderApp';
import { flushLayout, getButton, pressButton } from '../test/userActions';
import { App } from './App';

async function renderFailingApp(services) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await flushLayout();
}

function createUnreadableServices() {
  return createTestServices({ fixture: null, databaseBytes: new Uint8Array(4096).fill(7) });
}

test('hides the splash once Home is ready', async () => {
  const { services } = await renderApp();

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
  expect(services.splash.isHidden).toBe(true);
});

test('explains an unreadable database', async () => {
  await renderFailingApp(await createUnreadableServices());

  expect(screen.getByText('Your records couldn’t be opened')).toBeOnTheScreen();
});

test('hides the splash when startup fails', async () => {
  const services = await createUnreadableServices();

  await renderFailingApp(services);

  expect(services.splash.isHidden).toBe(true);
});

test('asks for an update when the database is newer than the app', async () => {
  const services = await createTestServices();
  services.openDatabase().execute('PRAGMA user_version = 999');

  await renderFailingApp(services);

  expect(screen.getByText('Update Understory to continue')).toBeOnTheScreen();
});

test('Try again starts the app once the cause is gone', async () => {
  const services = await createTestServices();
  jest.spyOn(services, 'openDatabase').mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await renderFailingApp(services);

  await pressButton('Try again');

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
});

test('Try again returns to Home after a screen crashes', async () => {
  await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  await navigateTo('CardDetail', { habitId: 'unknown' });

  await pressButton('Try again');

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
});
