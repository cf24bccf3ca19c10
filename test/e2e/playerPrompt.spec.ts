import { expect, type Page, test } from '@playwright/test';

import { navigateTo, openPreview } from '@/scripts/preview/previewPage';
import { showOnDevice } from '@/scripts/screenshots/scenario';

async function openPlayer(page: Page) {
  await openPreview(page);
  await navigateTo(page, 'Player', { pieceId: 'minuet-in-g', mode: 'play' });
  await page.getByText('Press any key to start').waitFor();
}

test('at 200% text on a small phone, the text of the prompt is below the score', async ({ page }) => {
  await openPlayer(page);
  await showOnDevice(page, 'smallPhone', 2);

  const scoreBox = await page.getByRole('group', { name: 'Score' }).boundingBox();
  const titleBox = await page.getByText('Press any key to start').boundingBox();

  expect(titleBox.y + titleBox.height / 2).toBeGreaterThan(scoreBox.y + scoreBox.height);
});

test('a key below the prompt starts the music', async ({ page }) => {
  await openPlayer(page);
  const { width, height } = page.viewportSize();

  await page.mouse.click(width / 2, height - 30);

  await expect(page.getByText('Count-in')).toBeVisible();
});
