import { editDocument, editFirstRecord, renameFirstHabit } from '../../test/contentFiles';
import {
  createRefreshServices,
  downloadContent,
  launchAndGetContent,
  launchAndRefresh,
  listDownloads,
  publishContent,
  readDownloadedImage,
} from '../../test/contentRefreshSteps';
import { relaunchTestApp } from '../../test/createTestApp';
import { buildGameRound } from '../../test/records';
import { getGameRound, saveGameRound } from '../storage/gameRounds';
import { refreshContent } from './refreshContent';

const VERSION_2 = {
  version: 2,
  changes: { ...renameFirstHabit('Zoom out'), 'images/delays.png': 'new image' },
};
const VERSION_3 = {
  version: 3,
  changes: { ...VERSION_2.changes, ...renameFirstHabit('Step back') },
};

let services;

beforeEach(async () => {
  services = await createRefreshServices();
});

test('shows a newer version from the next launch', async () => {
  await downloadContent(services, VERSION_2);

  expect((await launchAndGetContent(services)).habits[0].title).toBe('Zoom out');
});

test('downloads only the files that differ from the bundle', async () => {
  const source = await downloadContent(services, VERSION_2);

  expect(source.requestedNames).toEqual(['manifest.json', 'habits.json', 'images/delays.png']);
});

test('does not download a file that the previous download holds', async () => {
  await downloadContent(services, VERSION_2);

  const source = await downloadContent(services, VERSION_3);

  expect(source.requestedNames).toEqual(['manifest.json', 'habits.json']);
});

test.each([2, 3])('ignores version %i while it has version 3', async version => {
  await downloadContent(services, VERSION_3);

  const source = await downloadContent(services, { ...VERSION_2, version });

  expect(source.requestedNames).toEqual(['manifest.json']);
});

test('makes no request while offline', async () => {
  services.network.setOnline(false);

  const source = await downloadContent(services, VERSION_2);

  expect(source.requestedNames).toEqual([]);
});

test('is skipped without a store address', async () => {
  services.contentSource = null;

  await expect(launchAndRefresh(services)).resolves.toBeUndefined();
});

test('two text-only updates in a row keep every image', async () => {
  await downloadContent(services, VERSION_2);

  await downloadContent(services, VERSION_3);
  await downloadContent(services, { ...VERSION_2, version: 4 });
  await launchAndRefresh(services);

  const content = await launchAndGetContent(services);
  expect(content.version).toBe(4);
  expect(await readDownloadedImage(services, content, 'delays')).toBe('new image');
  const otherKeys = [...content.habits, ...content.ideas, ...content.products]
    .map(record => record.imageKey)
    .filter(key => key && key !== 'delays');
  expect(otherKeys.map(key => content.getImageUri(key, 'card'))).toEqual(
    otherKeys.map(key => `asset:/content/images/${key}.png`),
  );
});

test('a higher version that restores the bundled files rolls back an update', async () => {
  await downloadContent(services, VERSION_2);

  await downloadContent(services, { version: 3 });

  const content = await launchAndGetContent(services);
  expect(content.getImageUri('delays', 'card')).toBe('asset:/content/images/delays.png');
});

test('keeps the images of the running app while it stores the next version', async () => {
  await downloadContent(services, VERSION_2);
  publishContent(services, { version: 3, changes: { 'images/delays.png': 'newest image' } });
  const app = await relaunchTestApp(services);

  await refreshContent(app);

  expect(await readDownloadedImage(services, app.content, 'delays')).toBe('new image');
});

test('removes the superseded download at the next launch, even offline', async () => {
  await downloadContent(services, VERSION_2);
  await downloadContent(services, VERSION_3);
  services.network.setOnline(false);
  const app = await relaunchTestApp(services);

  await refreshContent(app);

  expect(await listDownloads(services)).toEqual([
    app.settings.get('downloadedContent').directoryName,
  ]);
});

test('updates although an unused directory cannot be removed', async () => {
  const { fileSystem } = services;
  await fileSystem.makeDirectory(`${fileSystem.contentDirectory}/unused`);
  jest.spyOn(fileSystem, 'remove').mockRejectedValue(new Error('EACCES'));

  await downloadContent(services, VERSION_2);

  expect((await launchAndGetContent(services)).version).toBe(2);
});

test('excludes downloads from the device backup', async () => {
  const makeDirectory = jest.spyOn(services.fileSystem, 'makeDirectory');

  await downloadContent(services, VERSION_2);

  expect(makeDirectory).toHaveBeenCalledWith('/data/content', { excludeFromBackup: true });
});

test.each([
  ['failFile', 'request failed'],
  ['corruptFile', 'expected hash'],
])('keeps the last download after %s', async (faultMethod, expectedError) => {
  await downloadContent(services, VERSION_2);
  publishContent(services, VERSION_3)[faultMethod]('habits.json');

  await expect(launchAndRefresh(services)).rejects.toThrow(expectedError);

  expect((await launchAndGetContent(services)).version).toBe(2);
  expect(await listDownloads(services)).toHaveLength(1);
});

test.each([
  ['omits', null],
  ['replaces', 'not an image'],
])('uses the bundled onboarding image when an update %s it', async (_change, data) => {
  await downloadContent(services, {
    version: 2,
    changes: { 'images/onboarding-growth.png': data },
  });

  const content = await launchAndGetContent(services);
  expect(content.version).toBe(2);
  expect(content.getImageUri('onboarding-growth', 'card')).toBe(
    'asset:/content/images/onboarding-growth.png',
  );
});

test('keeps a saved answer whose challenge an update removes', async () => {
  const { database, content } = await relaunchTestApp(services);
  saveGameRound(database, buildGameRound({ challengeId: content.challenges[0].id }));
  const changes = editDocument('challenges.json', challenges => challenges.shift());

  await downloadContent(services, { version: 2, changes });

  const app = await relaunchTestApp(services);
  expect(getGameRound(app.database, 'round-1').challengeText).toBe('Why is the queue so long?');
});

test('accepts a field that only a later release knows', async () => {
  const changes = editFirstRecord('products.json', { price: 12 });

  await downloadContent(services, { version: 2, changes });

  expect((await launchAndGetContent(services)).version).toBe(2);
});
