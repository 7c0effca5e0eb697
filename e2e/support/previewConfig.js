import path from 'node:path';
import which from 'which';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export const DISPLAYS = {
  phone: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 1180, height: 820 } },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

const port = Number(process.env.PREVIEW_PORT ?? 5199);

/** Playwright settings that build the preview in Vite's `mode` and serve it on loopback. */
export function createPreviewConfig(mode) {
  const baseURL = `http://127.0.0.1:${port}`;
  return {
    outputDir: path.join(PROJECT_DIRECTORY, 'build/playwright'),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      ...DISPLAYS.phone,
      baseURL,
      actionTimeout: 20_000,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
    webServer: {
      command: [
        `npx vite build --mode ${mode} --logLevel error`,
        `npx vite preview --mode ${mode} --host 127.0.0.1 --port ${port} --strictPort`,
      ].join(' && '),
      cwd: PROJECT_DIRECTORY,
      env: { NODE_ENV: mode },
      url: baseURL,
      timeout: 300_000,
    },
  };
}
