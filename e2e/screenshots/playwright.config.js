import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig.js';

const MAIN_SCREEN_TAG = /@main/;

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.js',
  globalSetup: ['../support/setUpPreview.js', '../support/setUpDemoDatabase.js'],
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', grep: MAIN_SCREEN_TAG, use: { viewport: { width: 320, height: 568 } } },
    { name: 'wide', grep: MAIN_SCREEN_TAG, use: { viewport: { width: 430, height: 932 } } },
    { name: 'spanish', grep: MAIN_SCREEN_TAG, use: { locale: 'es-ES' } },
  ],
});
