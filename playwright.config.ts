import {defineConfig} from '@playwright/test';

import {findChromium} from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.dev/playwright',
  globalSetup: './test/browser/startPreview.ts',
  reporter: 'list',
  // The journeys share one set of demo data.
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'es-AR',
    timezoneId: 'America/Argentina/Buenos_Aires',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
