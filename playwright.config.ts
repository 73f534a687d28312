import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './e2e/support/browser';
import { PREVIEW_PORT, SERVER_PORT_VARIABLES } from './e2e/support/ports';

const serverSpecs = '*.server.spec.ts';
const viteOptions = '--config dev/preview/vite.config.mts --logLevel error';

export default defineConfig({
  outputDir: '.output/playwright',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows', testIgnore: serverSpecs },
    // One worker, because each of these tests starts a server on the same ports.
    { name: 'e2e-server', testDir: 'e2e/flows', testMatch: serverSpecs, workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'bench', testDir: 'bench/browser', workers: 1 },
  ],
  webServer: [
    {
      command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: SERVER_PORT_VARIABLES,
      timeout: 180_000,
    },
  ],
});
