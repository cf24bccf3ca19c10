import type { Page } from '@playwright/test';

import { failStorage, stallStorage } from '@/scripts/preview/faults';
import { importFile, navigateTo, pressButton } from '@/scripts/preview/previewPage';
import { writeMusicXml, writeNote } from '@/test/fixtures/musicXmlFile';

import { importLongTitle } from '../sampleFiles';
import { type Scenario, waitForText } from '../scenario';

async function openPiece(page: Page, pieceId: string): Promise<void> {
  await navigateTo(page, 'PieceDetail', { pieceId });
  await page.getByLabel('Opening bars').waitFor();
}

/** Imports one whole note or rest a bar, and opens the piece from the dialog that lists its notices. */
async function openPieceWithNotices(page: Page, noteNames: string[]): Promise<void> {
  const xml = writeMusicXml([{ bars: noteNames.map((name) => writeNote(name)) }]);
  await importFile(page, { name: 'Sketch.musicxml', buffer: Buffer.from(xml) });
  await pressButton(page, 'OK');
  await pressButton(page, /^Sketch/);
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
    name: 'piece-history-empty',
    async open(page) {
      await openPiece(page, 'ode-to-joy');
      await pressButton(page, 'History');
      await waitForText(page, 'No runs yet');
    },
  },
  {
    name: 'piece-history-error',
    async open(page) {
      await failStorage(page, 'listRuns');
      await openPiece(page, 'ode-to-joy');
      await pressButton(page, 'History');
      await waitForText(page, 'Your runs could not be opened');
    },
  },
  {
    name: 'piece-notice',
    async open(page) {
      await openPieceWithNotices(page, ['C4', 'E4', 'C9', 'G4']);
      await waitForText(page, 'Play freely');
    },
  },
  {
    name: 'piece-no-notes',
    async open(page) {
      await openPieceWithNotices(page, ['r']);
      await waitForText(page, 'No notes to play');
    },
  },
  {
    name: 'piece-loading',
    async open(page) {
      await stallStorage(page, 'getPieceSummaries');
      await navigateTo(page, 'PieceDetail', { pieceId: 'ode-to-joy' });
      await waitForText(page, 'Opening the piece');
    },
  },
  {
    name: 'piece-error',
    async open(page) {
      await failStorage(page, 'getPieceSummaries');
      await navigateTo(page, 'PieceDetail', { pieceId: 'ode-to-joy' });
      await waitForText(page, 'This piece could not be opened');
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
