import { expect, test } from './support/test';

async function pressProduct(app) {
  await app.pressButton(/^Shop/);
  await app.getByRole('link', /Beer Game/).click();
}

test('a product opens its store page in the browser', async ({ app, page }) => {
  await app.launch();

  await pressProduct(app);

  expect(await page.evaluate(() => window.services.linking.openedUrls)).toEqual([
    'https://systemdynamics.org/products/beer-game/',
  ]);
});

test('offline, a toast says that the store needs a connection', async ({ app }) => {
  await app.launch({ offline: 1 });

  await pressProduct(app);

  await expect(app.getByRole('status')).toHaveText('The store needs a connection.');
});
