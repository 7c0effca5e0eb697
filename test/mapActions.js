import { act } from '@testing-library/react-native';
import { saveMap } from '../src/storage/maps';
import { buildMap } from './mapRecords';
import { navigateTo, renderApp } from './renderApp';

/** Launches the app, stores `buildMap(overrides)` and opens it above the list of maps. */
export async function openStoredMap(overrides) {
  const app = await renderApp();
  act(() => saveMap(app.database, buildMap(overrides)));
  await navigateTo('Maps');
  await navigateTo('MapCanvas', { mapId: 'map-1' });
  return app;
}
