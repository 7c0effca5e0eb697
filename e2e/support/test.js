import { expect, test as baseTest } from '@playwright/test';
import { createAppDriver } from './appDriver';

export { expect };

/** Provides the `app` driver. A console warning, console error or uncaught error fails the test. */
export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  ignoredConsolePattern: [null, { option: true }],

  async app({ page, fontScale, ignoredConsolePattern }, runTest) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !ignoredConsolePattern?.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(createAppDriver(page, { fontScale }));
    expect(problems).toEqual([]);
  },
});
