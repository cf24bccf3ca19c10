import type { Page } from '@playwright/test';

import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { importLongTitle } from '../sampleFiles';
import { type Scenario, waitForText } from '../scenario';

async function openPiece(page: Page, pieceId: string): Promise<void> {
  await navigateTo(page, 'PieceDetail', { pieceId });
  await page.getByLabel('Opening bars').waitFor();
}

export const PIECE_SCENARIOS: Scenario[] = [
  {
    name: 'piece-graded',
    hasHistory: true,
    isPluggedIn: true,
    open: (page) => openPiece(page, 'minuet-in-g'),
  },
  { name: 'piece-no-keyboard', open: (page) => openPiece(page, 'fur-elise') },
  { name: 'piece-long-title', open: async (page) => openPiece(page, await importLongTitle(page)) },
  {
    name: 'piece-history',
    hasHistory: true,
    async open(page) {
      await openPiece(page, 'minuet-in-g');
      await pressButton(page, 'History');
      await waitForText(page, /^Yesterday/);
    },
  },
  {
    name: 'piece-tempo',
    async open(page) {
      await openPiece(page, await importLongTitle(page));
      await pressButton(page, 'Change tempo');
      await waitForText(page, /^Full tempo$/);
    },
  },
  {
    name: 'piece-not-found',
    async open(page) {
      await navigateTo(page, 'PieceDetail', { pieceId: 'deleted' });
      await waitForText(page, 'Piece not found');
    },
  },
  {
    name: 'piece-error-boundary',
    async open(page) {
      // A summary without its properties throws while the screen renders.
      await page.evaluate(() => {
        Object.assign(clefstep.services.storage, { getPieceSummaries: async () => [{}] });
      });
      await navigateTo(page, 'PieceDetail', { pieceId: 'fur-elise' });
      await waitForText(page, 'Something went wrong');
    },
  },
];
