import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { recordResult } from '@/engine/planning/planProgress';
import { applyGradeRun } from '@/engine/planning/weakBars';
import { getWeekStart } from '@/engine/progress/week';
import { failStorage, fillDisk, stallStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';
import type { Plan } from '@/types/plan';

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
  await skipTimeUntil(page.locator('body:not(:has([role=alert]))'));
}

async function makeUpdatedPlan(page: Page, pieceId: string, updatePlan: (plan: Plan) => Plan): Promise<void> {
  await makePlan(page, pieceId);
  const key = { name: 'plan', id: pieceId } as const;
  const plan = await page.evaluate((planKey) => clefstep.services.storage.getRecord(planKey), key);
  await storeRecord(page, key, updatePlan(plan!));
}

/** Makes a plan in which `passageId` was passed `ageDayCount` days ago. */
export function makePassedPlan(
  page: Page,
  pieceId: string,
  passageId: string,
  ageDayCount: number,
): Promise<void> {
  const result = { passageId, score: 92, isPassed: true };
  return makeUpdatedPlan(page, pieceId, (plan) =>
    recordResult(plan, result, subDays(new Date(), ageDayCount)),
  );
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
  {
    name: 'plan-locked-chapter',
    async open(page) {
      await makePlan(page, 'minuet-in-g');
      await pressButton(page, /^Bars 1–8 together/);
      await waitForText(page, 'Go here next');
    },
  },
  {
    name: 'plan-weak-bars',
    async open(page) {
      const grade = { practiceRange: { firstBarIndex: 12, lastBarIndex: 14 }, passes: [] };
      await makeUpdatedPlan(page, 'minuet-in-g', (plan) => applyGradeRun(plan, grade));
      await waitForText(page, /^Weak bars/);
    },
  },
  {
    name: 'plan-review-due',
    async open(page) {
      await makePassedPlan(page, 'minuet-in-g', '1-4-as_written', 8);
      await pressButton(page, /due for review$/);
      await waitForText(page, /^Last passed/);
    },
  },
  {
    name: 'plan-passed',
    isPluggedIn: true,
    async open(page) {
      await makePassedPlan(page, SHORT_PIECE_ID, '1-8-whole_piece', 0);
      await waitForText(page, 'Plan passed');
    },
  },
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
    name: 'coach-passage-missing',
    async open(page) {
      await navigateTo(page, 'CoachPlayer', { pieceId: SHORT_PIECE_ID, passageId: 'weak-1-2-slow' });
      await waitForText(page, 'See plan');
    },
  },
  {
    name: 'coach-not-counted',
    isPluggedIn: true,
    async open(page) {
      await makePlan(page, SHORT_PIECE_ID);
      await pressButton(page, 'Try now: As written');
      await pressButton(page, 'Decrease tempo');
      await page.getByRole('switch', { name: 'Left hand' }).click();
      await page.evaluate(() => clefstep.pianist.setStyle('perfect'));
      await skipTimeUntil(page.getByText('This run does not count'));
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
