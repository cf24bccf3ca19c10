import { expect, test } from '@playwright/test';

import { importFile, openPreview, pressButton, waitForApp } from '@/scripts/preview/previewPage';
import { STUDY_XML, writeMxlFile } from '@/test/fixtures/musicXmlFile';

const STUDY_FILE = { name: 'study.mxl', buffer: Buffer.from(writeMxlFile(STUDY_XML)) };
const RUN_TIMEOUT_MS = 60_000;

test('a new user imports a score, is graded, and finds the best score after a relaunch', async ({ page }) => {
  await openPreview(page, { isFreshInstall: true, isPluggedIn: true, playingStyle: 'learner' });
  await pressButton(page, 'Continue');
  await importFile(page, STUDY_FILE);
  await pressButton(page, /Imported/);
  await pressButton(page, 'Start graded run');
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Loop worst bars' })).toBeVisible({
    timeout: RUN_TIMEOUT_MS,
  });
  // The Report is drawn first, and the run is stored in the background.
  const readRecentScores = () => page.evaluate(() => clefstep.services.storage.getRecentScores());
  await expect.poll(readRecentScores).toHaveLength(1);
  const [{ overall }] = await readRecentScores();

  await page.reload();
  await waitForApp(page);
  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByRole('button', { name: /Imported/ })).toContainText(`Best${overall}`);
});

test('a corrupt file is refused and adds nothing', async ({ page }) => {
  await openPreview(page);

  await importFile(page, { name: 'study.mxl', buffer: STUDY_FILE.buffer.subarray(0, 200) });

  await expect(page.getByText('This file could not be read.')).toBeVisible();
  expect(await page.evaluate(() => clefstep.services.storage.listImportedPieces())).toEqual([]);
});
