import type { Page } from '@playwright/test';
import { addWeeks } from 'date-fns/addWeeks';

import { TRAINERS_BY_ID } from '@/engine/trainers/catalog';
import { failStorage, stallStorage, switchApps } from '@/scripts/preview/faults';
import { navigateTo } from '@/scripts/preview/previewPage';

import { importFromToday } from '../sampleFiles';
import { storeRecord } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';
import { storePassedUnits } from './path';
import { makeLongTitlePlan, makePassedPlan } from './plan';

/** A new list of plans makes Today read their summaries again. */
async function reloadNextSteps(page: Page, expectedText: string): Promise<void> {
  await storeRecord(page, { name: 'recentPlans' }, ['minuet-in-g']);
  await waitForText(page, expectedText);
}

async function returnToToday(page: Page, expectedText: string): Promise<void> {
  await page.evaluate(() => clefstep.navigation.reset({ routes: [{ name: 'Tabs' }] }));
  await waitForText(page, expectedText);
}

export const TODAY_SCENARIOS: Scenario[] = [
  { name: 'today-empty', open: (page) => waitForText(page, 'Start the path or import a piece.') },
  { name: 'today-imported', isTransient: true, open: importFromToday },
  {
    name: 'today-coach',
    hasHistory: true,
    isPluggedIn: true,
    open: (page) => waitForText(page, 'Review 4 misses'),
  },
  {
    name: 'today-piece',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await navigateTo(page, 'Player', { pieceId: 'ode-to-joy', mode: 'grade' });
      await skipTimeUntil(page.getByLabel('How scoring works'));
      await returnToToday(page, 'Open piece');
    },
  },
  {
    name: 'today-chapter-review',
    async open(page) {
      await makePassedPlan(page, 'mary-had-a-little-lamb', '1-8-whole_piece', 8);
      await returnToToday(page, 'Next step · Review');
    },
  },
  {
    name: 'today-trainer-review',
    async open(page) {
      const missedItems = TRAINERS_BY_ID.notes.levels[0]
        .listItems()
        .slice(0, 4)
        .map(({ id }) => id);
      const progress = { trainerId: 'notes' as const, level: 1, cleanRounds: 0, missedItems };
      await storeRecord(page, { name: 'trainerProgress', id: 'notes' }, progress);
      await waitForText(page, 'Next step · Review');
    },
  },
  {
    name: 'today-path',
    async open(page) {
      await storePassedUnits(page, 3);
      await waitForText(page, 'Next step · Path');
    },
  },
  {
    name: 'today-path-finished',
    async open(page) {
      await storePassedUnits(page, 51);
      await waitForText(page, 'What will you learn next?');
    },
  },
  {
    name: 'today-long-title',
    async open(page) {
      await makeLongTitlePlan(page);
      await returnToToday(page, 'Next step · Coach');
    },
  },
  {
    name: 'today-loading',
    async open(page) {
      await stallStorage(page, 'getWeek');
      await page.clock.setSystemTime(addWeeks(new Date(), 1));
      await switchApps(page);
      await waitForText(page, 'Finding your next step');
    },
  },
  {
    name: 'today-error',
    async open(page) {
      await failStorage(page, 'getPieceSummaries');
      await reloadNextSteps(page, 'Your progress could not be opened');
    },
  },
];
