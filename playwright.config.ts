import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  build: { external: ['**/dist/**'] },
  use: {
    launchOptions: { executablePath: chromiumPath() },
    locale: 'en-GB',
    timezoneId: 'Europe/Bucharest',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  // A test runs at both sizes unless its title is tagged @phone or @desk.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desk/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    { name: 'desk', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
});
