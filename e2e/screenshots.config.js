import { defineConfig } from '@playwright/test';
import { createPreviewConfig, DISPLAYS } from './support/previewConfig';

export default defineConfig(createPreviewConfig('development'), {
  testMatch: 'captureScreenshots.js',
  projects: Object.entries(DISPLAYS).map(([name, use]) => ({ name, use })),
});
