// Browser flows and the screenshot gallery, against the preview and real dev servers.
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/gallery/**' },
    { name: 'gallery', testDir: 'e2e/gallery' },
  ],
});
