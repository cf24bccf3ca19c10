import type { Page } from '@playwright/test';

import { failStorage, fillDisk, stallStorage, switchApps } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { storePiece } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

const STORED_PIECE_ID = 'minuet-in-g';
const LEARNER = { isPluggedIn: true, playingStyle: 'learner' } as const;
const LONG_PIECE_NOTATION = `title: Perpetuum Mobile in C major, from Twelve Studies for the Independence of the Hands
meter: 2/4
tempo: 240
R: ${'C5/4 E | G E | '.repeat(40)}
L: ${'C3/2 | G2 | '.repeat(40)}`;

async function openStoredReport(page: Page): Promise<void> {
  const [{ id }] = await page.evaluate(
    (pieceId) => clefstep.services.storage.listRuns(pieceId),
    STORED_PIECE_ID,
  );
  await navigateTo(page, 'Report', { pieceId: STORED_PIECE_ID, runId: id });
  await waitForText(page, 'Loop worst bars');
}

async function openUnknownRun(page: Page, expectedText: string): Promise<void> {
  await navigateTo(page, 'Report', { pieceId: STORED_PIECE_ID, runId: 'deleted' });
  await waitForText(page, expectedText);
}

async function startGradedRun(page: Page, pieceId = 'mary-had-a-little-lamb'): Promise<void> {
  await navigateTo(page, 'Player', { pieceId, mode: 'grade' });
  await page.getByRole('toolbar').waitFor();
}

async function playUntilBar4(page: Page): Promise<void> {
  await startGradedRun(page);
  await skipTimeUntil(page.getByRole('heading', { name: /Bar [4-6] of/ }));
}

async function stopOnFullDisk(page: Page): Promise<void> {
  await playUntilBar4(page);
  await fillDisk(page);
  await pressButton(page, 'Stop');
  await waitForText(page, 'This run is not saved yet');
}

async function skipToScore(page: Page): Promise<void> {
  await skipTimeUntil(page.getByLabel(/^Score \d+ out of 100/));
}

export const REPORT_SCENARIOS: Scenario[] = [
  { name: 'report-overview', hasHistory: true, open: openStoredReport },
  {
    name: 'report-breakdown',
    hasHistory: true,
    async open(page) {
      await openStoredReport(page);
      await page.getByRole('tab', { name: 'Breakdown' }).click();
      await page.getByLabel(/^Timing, /).click();
    },
  },
  {
    name: 'report-bar-sheet',
    hasHistory: true,
    async open(page) {
      await openStoredReport(page);
      await page
        .getByRole('button', { name: /^Bar 7,/ })
        .last()
        .click();
      await waitForText(page, 'Hear this bar');
    },
  },
  {
    name: 'report-replay',
    hasHistory: true,
    async open(page) {
      await openStoredReport(page);
      await pressButton(page, 'Hear my run');
      await waitForText(page, 'As written');
    },
  },
  {
    name: 'report-flawless',
    isPluggedIn: true,
    playingStyle: 'perfect',
    async open(page) {
      await startGradedRun(page);
      await skipToScore(page);
    },
  },
  {
    name: 'report-long-piece',
    ...LEARNER,
    async open(page) {
      await startGradedRun(page, await storePiece(page, LONG_PIECE_NOTATION));
      await skipToScore(page);
      await pressButton(page, /^Bars 41 to 42,/);
      await page.getByLabel('Show all bars').waitFor();
    },
  },
  {
    name: 'report-stopped-on-full-disk',
    ...LEARNER,
    open: stopOnFullDisk,
  },
  {
    name: 'report-breakdown-on-full-disk',
    ...LEARNER,
    async open(page) {
      await stopOnFullDisk(page);
      await page.getByRole('tab', { name: 'Breakdown' }).click();
    },
  },
  {
    name: 'report-wait-mode',
    isPluggedIn: true,
    async open(page) {
      await navigateTo(page, 'Plan', { pieceId: 'mary-had-a-little-lamb' });
      await pressButton(page, 'Make this plan');
      await pressButton(page, 'Continue');
      await page.getByRole('switch', { name: 'Wait' }).click();
      await page.evaluate(() => clefstep.pianist.setStyle('learner'));
      await skipToScore(page);
    },
  },
  {
    name: 'report-nothing-heard',
    isPluggedIn: true,
    async open(page) {
      await startGradedRun(page);
      await pressButton(page, 'Start playing');
      await pressButton(page, 'Stop');
      await waitForText(page, 'Nothing was heard');
    },
  },
  {
    name: 'report-keyboard-lost',
    ...LEARNER,
    async open(page) {
      await playUntilBar4(page);
      await page.evaluate(() => clefstep.midi.unplug());
      await waitForText(page, 'Keyboard lost—run not counted.');
    },
  },
  {
    name: 'report-backgrounded',
    ...LEARNER,
    async open(page) {
      await playUntilBar4(page);
      await switchApps(page);
      await waitForText(page, 'Run interrupted');
    },
  },
  {
    name: 'report-loading',
    async open(page) {
      await stallStorage(page, 'getRun');
      await openUnknownRun(page, 'Opening the report');
    },
  },
  {
    name: 'report-error',
    async open(page) {
      await failStorage(page, 'getRun');
      await openUnknownRun(page, 'This report could not be opened');
    },
  },
  { name: 'report-missing', open: (page) => openUnknownRun(page, 'Go back') },
  {
    name: 'report-scoring-guide',
    async open(page) {
      await navigateTo(page, 'ScoringGuide');
      await waitForText(page, 'How scoring works');
    },
  },
];
