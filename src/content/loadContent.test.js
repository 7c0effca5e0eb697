import fc from 'fast-check';
import { renameFirstHabit } from '../../test/contentFiles';
import {
  createRefreshServices,
  downloadContent,
  installBundle,
  launchAndGetContent,
  launchAndRefresh,
  listDownloads,
} from '../../test/contentRefreshSteps';

const VERSION_3 = {
  version: 3,
  changes: { ...renameFirstHabit('Downloaded'), 'images/delays.png': 'new image' },
};

describe('with version 3 downloaded', () => {
  let services;
  let directoryPath;

  beforeEach(async () => {
    services = await createRefreshServices();
    await downloadContent(services, VERSION_3);
    const [directoryName] = await listDownloads(services);
    directoryPath = `${services.fileSystem.contentDirectory}/${directoryName}`;
  });

  test.each([
    [2, 'Downloaded'],
    [3, 'Bundled'],
    [4, 'Bundled'],
  ])('an app update that bundles version %i shows the %s title', async (version, expectedTitle) => {
    installBundle(services, { version, changes: renameFirstHabit('Bundled') });

    expect((await launchAndGetContent(services)).habits[0].title).toBe(expectedTitle);
  });

  test('a download that a newer bundle supersedes is removed', async () => {
    installBundle(services, { version: 4 });

    await launchAndRefresh(services);

    expect(await listDownloads(services)).toEqual([]);
  });

  test('falls back to a new bundle that replaces a file the download relied on', async () => {
    installBundle(services, { version: 2, changes: { 'images/leverage.png': 'other image' } });

    expect((await launchAndGetContent(services)).version).toBe(2);
  });

  test.each([
    ['manifest.json', '{"schemaVersion":'],
    ['habits.json', ''],
    ['images/delays.png', 'new im'],
  ])('falls back to the bundle when %s is truncated', async (name, text) => {
    await services.fileSystem.writeText(`${directoryPath}/${name}`, text);

    expect((await launchAndGetContent(services)).version).toBe(1);
  });

  test('falls back to the bundle when a document is altered but still valid', async () => {
    const text = renameFirstHabit('Altered')['habits.json'];
    await services.fileSystem.writeText(`${directoryPath}/habits.json`, text);

    expect((await launchAndGetContent(services)).version).toBe(1);
  });

  test('falls back to the bundle when an image is missing', async () => {
    await services.fileSystem.remove(`${directoryPath}/images/delays.png`);

    expect((await launchAndGetContent(services)).version).toBe(1);
  });

  test('falls back to the bundle when a device backup restores only the pointer', async () => {
    await services.fileSystem.remove(services.fileSystem.contentDirectory);

    expect((await launchAndGetContent(services)).version).toBe(1);
  });

  test('the next refresh replaces a corrupted download', async () => {
    await services.fileSystem.writeText(`${directoryPath}/habits.json`, '');

    await launchAndRefresh(services);

    expect((await launchAndGetContent(services)).habits[0].title).toBe('Downloaded');
  });
});

test('the highest version wins after any sequence of app updates and downloads', async () => {
  const stepArbitrary = fc.record({
    isAppUpdate: fc.boolean(),
    version: fc.integer({ min: 2, max: 9 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }), async steps => {
      const services = await createRefreshServices();
      let bundledVersion = 1;
      for (const { isAppUpdate, version } of steps) {
        const storeOptions = { version, changes: renameFirstHabit(`Version ${version}`) };
        if (isAppUpdate && version > bundledVersion) {
          bundledVersion = version;
          installBundle(services, storeOptions);
        } else {
          await downloadContent(services, storeOptions);
        }
      }

      const highestVersion = Math.max(...steps.map(step => step.version));
      expect((await launchAndGetContent(services)).habits[0].title).toBe(
        `Version ${highestVersion}`,
      );
    }),
    { numRuns: 20 },
  );
});
