import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/preview/chromium';

const PORT = 8137;
/** The address of a running preview, such as that of `npm run dev`. Without it, the preview is built and served. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 844, height: 390 },
    actionTimeout: 45_000,
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run -s build:preview && serve --no-request-logging --no-clipboard --listen tcp://127.0.0.1:${PORT} build/preview`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
        timeout: 600_000,
      },
});
