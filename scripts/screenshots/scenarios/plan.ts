import type { Page } from '@playwright/test';

import { getWeekStart } from '@/engine/progress/week';
import { failStorage, fillDisk, stallStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { importLongTitle } from '../sampleFiles';
import { storePiece, storeRecord } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

const SHORT_PIECE_ID = 'mary-had-a-little-lamb';

async function openPlan(page: Page, pieceId: string, expectedText: string | RegExp): Promise<void> {
  await navigateTo(page, 'Plan', { pieceId });
  await waitForText(page, expectedText);
}

async function makePlan(page: Page, pieceId: string): Promise<void> {
  await navigateTo(page, 'Plan', { pieceId });
  await pressButton(page, 'Make this plan');
  await waitForText(page, 'Continue');
}

export async function makeLongTitlePlan(page: Page): Promise<void> {
  await makePlan(page, await importLongTitle(page));
}

async function playAsWritten(page: Page, expectedText: string): Promise<void> {
  await pressButton(page, 'Try now: As written');
  await skipTimeUntil(page.getByText(expectedText));
}

/** Empties the IndexedDB store in which the preview keeps its files. */
async function deleteStoredFiles(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const [{ name }] = await indexedDB.databases();
    const request = indexedDB.open(name!);
    await new Promise((resolve) => (request.onsuccess = resolve));
    const [storeName] = request.result.objectStoreNames;
    const clearRequest = request.result.transaction(storeName, 'readwrite').objectStore(storeName).clear();
    await new Promise((resolve) => (clearRequest.onsuccess = resolve));
  });
}

export const PLAN_SCENARIOS: Scenario[] = [
  { name: 'plan-offer', open: (page) => openPlan(page, 'fur-elise', 'Make this plan') },
  { name: 'plan-in-progress', hasHistory: true, open: (page) => openPlan(page, 'minuet-in-g', 'Continue') },
  { name: 'plan-long-title', open: makeLongTitlePlan },
  {
    name: 'plan-rebuild',
    async open(page) {
      await makePlan(page, 'prelude-in-c');
      await pressButton(page, 'Rebuild plan');
      await waitForText(page, 'Rebuild this plan?');
    },
  },
  {
    name: 'plan-weekly-limit',
    async open(page) {
      await storeRecord(page, { name: 'weeklyQuota' }, { weekStart: getWeekStart(new Date()), plansUsed: 1 });
      await openPlan(page, 'ode-to-joy', 'Play with loop');
    },
  },
  {
    name: 'plan-no-notes',
    open: async (page) => openPlan(page, await storePiece(page, 'title: Tacet\nR: R | R |'), /no notes/),
  },
  {
    name: 'plan-too-complex',
    open: async (page) =>
      openPlan(page, await storePiece(page, 'title: Duet\nR: [C2 C4 C6]/1 |'), 'more than two hands'),
  },
  {
    name: 'plan-unreadable',
    async open(page) {
      const pieceId = await storePiece(page, 'title: Study\nR: C4/1 |');
      await deleteStoredFiles(page);
      await openPlan(page, pieceId, 'This file could not be read.');
    },
  },
  {
    name: 'plan-loading',
    async open(page) {
      await stallStorage(page, 'getRecord');
      await openPlan(page, SHORT_PIECE_ID, 'Reading every bar');
    },
  },
  {
    name: 'plan-error',
    async open(page) {
      await failStorage(page, 'getRecord');
      await openPlan(page, SHORT_PIECE_ID, 'This plan could not be opened');
    },
  },
  {
    name: 'coach-blocked-chords',
    async open(page) {
      await makePlan(page, 'prelude-in-c');
      await pressButton(page, 'Continue');
      await page.getByRole('toolbar').waitFor();
    },
  },
  {
    name: 'coach-passed',
    isPluggedIn: true,
    playingStyle: 'perfect',
    async open(page) {
      await makePlan(page, SHORT_PIECE_ID);
      await playAsWritten(page, 'Passage passed');
    },
  },
  {
    name: 'coach-not-passed',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await makePlan(page, SHORT_PIECE_ID);
      await playAsWritten(page, 'Not there yet');
    },
  },
  {
    name: 'coach-full-disk',
    isPluggedIn: true,
    playingStyle: 'perfect',
    async open(page) {
      await makePlan(page, SHORT_PIECE_ID);
      await fillDisk(page);
      await playAsWritten(page, 'is not saved yet');
    },
  },
];
