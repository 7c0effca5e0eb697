import { act, cleanup, render } from '@testing-library/react-native';
import { initializeApp } from '../src/actions/initializeApp';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createTestServices } from './createTestServices';
import { flushLayout } from './userActions';

/**
 * Launches the app on `services`, or on new ones made from the other options.
 * Resolves to `{ services, settings, database, content }`.
 */
export async function renderApp({ services, ...serviceOptions } = {}) {
  const launchServices = { ...(services ?? (await createTestServices(serviceOptions))) };
  jest.useFakeTimers({ now: Date.now() });
  render(<App services={launchServices} />);
  await flushLayout();
  return initializeApp(launchServices);
}

/** Kills the app and launches it again. Writes that were still pending are lost. */
export async function relaunchApp({ services }) {
  const databaseBytes = services.exportDatabase();
  cleanup();
  const { openDatabase, exportDatabase, setDatabaseFull } = await createTestServices({
    fixture: null,
    databaseBytes,
  });
  return renderApp({ services: { ...services, openDatabase, exportDatabase, setDatabaseFull } });
}

export async function navigateTo(routeName, parameters) {
  await act(async () => navigationRef.navigate(routeName, parameters));
  await flushLayout();
}

export function getRouteName() {
  return navigationRef.getCurrentRoute().name;
}
