import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../../dev/screenshots/chromium';
import { PHONE_SIZES } from '../../dev/web/phone-sizes';

export default defineConfig({
  outputDir: '../../test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each test starts `npm run dev`, and those share Vite's dependency cache.
  workers: 1,
  timeout: 180_000,
  retries: process.env.CI ? 1 : 0,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: getChromiumOptions(),
    viewport: PHONE_SIZES.medium,
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
