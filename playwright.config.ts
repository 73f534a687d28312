import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './e2e/support/browser';

const previewPort = Number(process.env.E2E_PORT ?? 5180);
const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

export default defineConfig({
  outputDir: '.output/playwright',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${previewPort}`,
      port: previewPort,
      timeout: 180_000,
    },
  ],
});
