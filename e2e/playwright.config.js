import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig.js';

export default defineConfig(baseConfig, {
  testMatch: '*.e2e.js',
  globalSetup: './support/setUpPreview.js',
});
