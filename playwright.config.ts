import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/preview/chromium';

const PORT = 8137;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 844, height: 390 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `serve --no-request-logging --no-clipboard --listen tcp://127.0.0.1:${PORT} build/preview`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
});
