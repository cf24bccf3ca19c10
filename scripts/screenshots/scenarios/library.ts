import type { Page } from '@playwright/test';

import { failStorage, fillDisk, stallStorage } from '@/scripts/preview/faults';
import { importFile, pressButton } from '@/scripts/preview/previewPage';
import { writeMusicXml, writeNote } from '@/test/fixtures/musicXmlFile';

import { createScoreFile, importLongTitle } from '../sampleFiles';
import { type Scenario, waitForText } from '../scenario';

const LONG_PRESS_DURATION_MS = 800;

async function openLibrary(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click();
}

async function revealRowActions(page: Page): Promise<void> {
  await importLongTitle(page);
  await page.getByRole('button', { name: /^Variations/ }).click({ delay: LONG_PRESS_DURATION_MS });
  await waitForText(page, 'Rename');
}

export const LIBRARY_SCENARIOS: Scenario[] = [
  {
    name: 'library-built-in',
    hasHistory: true,
    async open(page) {
      await openLibrary(page);
      await waitForText(page, 'No imported pieces yet');
    },
  },
  { name: 'library-row-actions', hasHistory: true, open: revealRowActions },
  {
    name: 'library-rename',
    async open(page) {
      await revealRowActions(page);
      await pressButton(page, /^Rename/);
      await waitForText(page, 'Rename piece');
    },
  },
  {
    name: 'library-delete',
    async open(page) {
      await revealRowActions(page);
      await pressButton(page, /^Delete/);
      await waitForText(page, 'This cannot be undone');
    },
  },
  {
    name: 'library-empty',
    async open(page) {
      await openLibrary(page);
      await page.getByRole('tab', { name: 'Imported' }).click();
      await waitForText(page, 'Choose a file');
    },
  },
  {
    name: 'library-no-match',
    async open(page) {
      await openLibrary(page);
      await pressButton(page, 'Search');
      await page.getByRole('textbox').fill('Rachmaninoff');
      await waitForText(page, 'No pieces found');
    },
  },
  {
    name: 'library-part-choice',
    async open(page) {
      await importFile(page, createScoreFile(['Soprano', 'Alto', 'Tenor', 'Bass', 'Violoncello']));
      await waitForText(page, 'Which parts will you play?');
    },
  },
  {
    name: 'library-importing',
    async open(page) {
      await stallStorage(page, 'findPieceByContent');
      await importFile(page, createScoreFile(['Piano']));
      await waitForText(page, 'Reading the score');
    },
  },
  {
    name: 'library-import-notice',
    async open(page) {
      const xml = writeMusicXml([{ bars: [writeNote('C4'), writeNote('C9')] }]);
      await importFile(page, { name: 'High notes.musicxml', buffer: Buffer.from(xml) });
      await waitForText(page, 'was added');
    },
  },
  {
    name: 'library-unreadable-file',
    async open(page) {
      await importFile(page, { name: 'scan.mxl', buffer: Buffer.from('%PDF-1.7') });
      await waitForText(page, 'This file could not be read.');
    },
  },
  {
    name: 'library-full-disk',
    async open(page) {
      await fillDisk(page);
      await importFile(page, createScoreFile(['Piano']));
      await waitForText(page, 'out of space');
    },
  },
  {
    name: 'library-loading',
    async open(page) {
      await stallStorage(page, 'listImportedPieces');
      await openLibrary(page);
      await waitForText(page, 'Opening your library');
    },
  },
  {
    name: 'library-error',
    async open(page) {
      await failStorage(page, 'listImportedPieces');
      await openLibrary(page);
      await waitForText(page, 'Your library could not be opened');
    },
  },
];
