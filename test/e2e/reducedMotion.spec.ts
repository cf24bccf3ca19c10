import { expect, type Page, test } from '@playwright/test';

import { navigateTo, openPreview, pressButton } from '@/scripts/preview/previewPage';

/** Opens a sheet and returns the distinct left edges of its title over half a second of frames. */
async function listSheetPositions(page: Page) {
  await page.clock.install();
  await openPreview(page);
  await navigateTo(page, 'Settings');
  await page.getByRole('button', { name: 'Credits' }).waitFor();
  await page.clock.pauseAt(Date.now() + 600_000);
  await pressButton(page, 'Credits');
  const title = page.getByRole('heading', { name: 'Credits' });
  const positions = new Set();
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    await page.clock.runFor(50);
    positions.add((await title.boundingBox()).x);
  }
  return [...positions];
}

test('a sheet slides in by default', async ({ page }) => {
  expect((await listSheetPositions(page)).length).toBeGreaterThan(1);
});

test('a sheet does not slide with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await listSheetPositions(page)).toHaveLength(1);
});
