import { defineConfig } from '@playwright/test';
import { createPreviewConfig } from './e2e/support/previewConfig';

export default defineConfig(createPreviewConfig('development'), {
  testDir: 'e2e',
  testMatch: '*.spec.js',
});
