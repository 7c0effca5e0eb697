import { render, screen } from '@testing-library/react-native';
import { renameFirstHabit } from '../../test/contentFiles';
import { createRefreshServices, publishContent } from '../../test/contentRefreshSteps';
import { navigateTo, renderApp } from '../../test/renderApp';
import { flushLayout, getButton } from '../../test/userActions';
import { App } from '../App';

let services;
let source;

beforeEach(async () => {
  services = await createRefreshServices();
  source = publishContent(services, { version: 2, changes: renameFirstHabit('Zoom out') });
});

test('shows Home while the store has not answered', async () => {
  source.delayFile('manifest.json');

  await renderApp({ services });

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
});

test('shows Home while the removal of an unused download has not finished', async () => {
  await services.fileSystem.makeDirectory('/data/content/unused');
  jest.spyOn(services.fileSystem, 'remove').mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
});

test('requests the manifest only after the splash is hidden', async () => {
  source.delayFile('manifest.json');
  const hideSplash = jest.spyOn(services.splash, 'hide');
  const getManifest = jest.spyOn(source, 'getManifest');

  await renderApp({ services });

  expect(hideSplash.mock.invocationCallOrder[0]).toBeLessThan(
    getManifest.mock.invocationCallOrder[0],
  );
});

test('does not refresh again when the root remounts in the same process', async () => {
  source.failFile('manifest.json');
  const app = await renderApp({ services });

  screen.unmount();
  render(<App services={app.services} />);
  await flushLayout();

  expect(source.requestedNames).toEqual(['manifest.json']);
});

test('does not change the content of the running app', async () => {
  const releaseManifest = source.delayFile('manifest.json');
  const { settings } = await renderApp({ services });

  releaseManifest();
  await new Promise(resolve => {
    settings.subscribe(() => settings.get('downloadedContent') && resolve());
  });

  await navigateTo('Cards');
  expect(getButton(/See the whole/)).toBeOnTheScreen();
});
