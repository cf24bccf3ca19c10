import type { Page } from '@playwright/test';

import { failStorage } from '@/scripts/preview/faults';

import { storeRecord } from '../sampleRecords';
import { type Scenario, waitForText } from '../scenario';
import { storePassedUnits } from './path';
import { makeLongTitlePlan } from './plan';

/** A new list of plans makes Today read their summaries again. */
async function reloadNextSteps(page: Page, expectedText: string): Promise<void> {
  await storeRecord(page, { name: 'recentPlans' }, ['minuet-in-g']);
  await waitForText(page, expectedText);
}

export const TODAY_SCENARIOS: Scenario[] = [
  { name: 'today-empty', open: (page) => waitForText(page, 'Start the path or import a piece.') },
  {
    name: 'today-coach',
    hasHistory: true,
    isPluggedIn: true,
    open: (page) => waitForText(page, 'Review 4 misses'),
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
      await page.evaluate(() => clefstep.navigation.reset({ routes: [{ name: 'Tabs' }] }));
      await waitForText(page, 'Next step · Coach');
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
