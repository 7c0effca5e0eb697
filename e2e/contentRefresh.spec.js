import sharp from 'sharp';
import { buildStoreFiles, readBundledFile, renameFirstHabit } from '../test/contentFiles';
import { startContentServer } from '../test/startContentServer';
import { expect, test as appTest } from './support/test';

const DOWNLOADED_IMAGE = { width: 40, height: 30, channels: 3, background: 'teal' };

const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  async store({}, runTest) {
    const image = await sharp({ create: DOWNLOADED_IMAGE }).png().toBuffer();
    const store = await startContentServer(
      buildStoreFiles({
        version: JSON.parse(readBundledFile('manifest.json')).version + 1,
        changes: {
          ...renameFirstHabit('Zoom out'),
          'images/big-picture.png': image,
          'images/big-picture-thumbnail.png': image,
        },
      }),
    );
    await runTest(store);
    await store.close();
  },
});

async function launchAndDownload(app, store) {
  await app.launch({ contentUrl: store.url });
  await app.page.waitForFunction(() =>
    window.services.keyValueStore.getString('v1.downloadedContent')?.includes('directoryName'),
  );
}

test('a newer version appears after the next launch', async ({ app, store }) => {
  await launchAndDownload(app, store);

  await app.relaunch();

  await app.pressButton(/^Cards/);
  await expect(app.getButton(/Zoom out/)).toBeVisible();
});

test('a downloaded image appears beside the bundled ones', async ({ app, store }) => {
  await launchAndDownload(app, store);

  await app.relaunch();

  await app.pressButton(/^Cards/);
  const images = app.getButton(/^Habit \d+/).locator('img');
  await expect(images.first()).toHaveJSProperty('naturalWidth', 40);
  await expect
    .poll(() =>
      images.evaluateAll(elements => elements.filter(image => image.naturalWidth > 40).length),
    )
    .toBe(13);
});

test.describe('with the store unreachable', () => {
  test.use({ ignoredConsolePattern: /^Failed to load resource: net::ERR_/ });

  const getMessages = ({ page }) =>
    page.getByRole('alert').or(page.getByRole('dialog')).or(page.getByRole('alertdialog'));

  const waitForFailedManifest = ({ page }) =>
    page.waitForEvent('requestfailed', {
      predicate: request => request.url().endsWith('/manifest.json'),
      timeout: 0,
    });

  test('the app shows the bundled content and no error', async ({ app, store }) => {
    store.dropConnections();

    await Promise.all([waitForFailedManifest(app), app.launch({ contentUrl: store.url })]);

    expect(await getMessages(app).count()).toBe(0);
    await app.pressButton(/^Cards/);
    await expect(app.getButton(/See the whole/)).toBeVisible();
  });

  test('the app shows the last download and no error', async ({ app, store }) => {
    await launchAndDownload(app, store);
    store.dropConnections();

    await Promise.all([waitForFailedManifest(app), app.relaunch()]);

    expect(await getMessages(app).count()).toBe(0);
    await app.pressButton(/^Cards/);
    await expect(app.getButton(/Zoom out/)).toBeVisible();
  });
});
