import { expect, test } from '@playwright/test';

import { importFile, navigateTo, openPreview, pressButton } from '@/scripts/preview/previewPage';
import { skipTimeUntil, waitForText } from '@/scripts/screenshots/scenario';
import { STUDY_XML } from '@/test/fixtures/musicXmlFile';

const ASSET_PATH = /^\/$|^\/(assets|_expo)\/|^\/favicon\.ico$|\.bundle$/;

test("a full journey requests nothing but the app's own assets", async ({ page, context, baseURL }) => {
  const requests = [];
  const socketUrls = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));
  await page.clock.install();

  await openPreview(page, { isFreshInstall: true, isPluggedIn: true, playingStyle: 'learner' });
  await pressButton(page, 'Continue');
  await importFile(page, { name: 'damaged.mxl', buffer: Buffer.from('PK') });
  await pressButton(page, 'OK');
  await importFile(page, { name: 'study.musicxml', buffer: Buffer.from(STUDY_XML) });
  await pressButton(page, /Imported/);
  await pressButton(page, 'Listen');
  await pressButton(page, 'Start graded run');
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();
  await skipTimeUntil(page.getByLabel(/^Score \d+ out of 100/));
  await pressButton(page, 'Hear my run');
  await pressButton(page, 'Back');
  await pressButton(page, 'Make a plan');
  await navigateTo(page, 'UnitPlayer', { unitId: 1, stage: 'try' });
  await navigateTo(page, 'Metronome');
  await pressButton(page, 'Start');
  await navigateTo(page, 'Settings');
  await waitForText(page, 'Anonymous reports');

  const isOwnAsset = (request) => {
    const { protocol, origin, pathname } = new URL(request.url());
    // A blob is the picked file, read from the browser's memory.
    return (
      request.method() === 'GET' && origin === baseURL && (protocol === 'blob:' || ASSET_PATH.test(pathname))
    );
  };
  expect(requests.filter(isOwnAsset)).not.toEqual([]);
  expect(requests.filter((request) => !isOwnAsset(request)).map((request) => request.url())).toEqual([]);
  expect(socketUrls).toEqual([]);
});
