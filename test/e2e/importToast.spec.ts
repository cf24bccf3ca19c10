import { expect, test } from '@playwright/test';

import { openPreview } from '@/scripts/preview/previewPage';
import { importFromToday } from '@/scripts/screenshots/sampleFiles';

test('the toast of an import from Today stays above the mode buttons', async ({ page }) => {
  await openPreview(page);
  await importFromToday(page);

  const toastBox = await page.getByText('Added to your library.').boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Make a plan' }).boundingBox();

  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});
