import { contactEmail } from '../content/support.json';
import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ offline: 1 });
  await app.pressButton(/^Support/);
});

test('a support page opens offline', async ({ app }) => {
  await app.pressButton('Privacy');

  await expect(app.getByRole('heading', 'What the app stores')).toBeVisible();
});

test('a page opened from the end of another starts at its title', async ({ app }) => {
  await app.pressButton('Privacy');

  await app.pressButton('How each activity works');

  await expect(app.getByRole('heading', 'How each activity works')).toBeInViewport();
});

test('a question expands to its answer', async ({ app }) => {
  await app.pressButton('Do I need an account?');

  await expect(app.getText(/There is nothing to sign in to/)).toBeVisible();
});

test('with no mail app, the contact address can be selected', async ({ app, page }) => {
  await page.evaluate(() => window.services.linking.setMailAppInstalled(false));
  await app.pressButton('Contact us');

  await app.getByRole('dialog').getByText(contactEmail).click({ clickCount: 3 });

  expect(await page.evaluate(() => window.getSelection().toString().trim())).toBe(contactEmail);
});
