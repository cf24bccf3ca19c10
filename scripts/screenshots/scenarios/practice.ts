import type { Page } from '@playwright/test';

import { type Scenario, waitForText } from '../scenario';
import { storePassedUnits } from './path';
import { relaunchWithRecordFault } from './recordFaults';

async function openPractice(page: Page, expectedText = 'Interval hearing'): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await waitForText(page, expectedText);
}

export const PRACTICE_SCENARIOS: Scenario[] = [
  { name: 'practice-new', open: (page) => openPractice(page) },
  { name: 'practice-in-progress', hasHistory: true, isPluggedIn: true, open: (page) => openPractice(page) },
  {
    name: 'practice-path-finished',
    async open(page) {
      await storePassedUnits(page, 51);
      await openPractice(page, 'Path finished');
    },
  },
  {
    name: 'practice-loading',
    async open(page) {
      await relaunchWithRecordFault(page, 'metronomeSettings', 'stall');
      await openPractice(page, 'Opening your progress');
    },
  },
  {
    name: 'practice-error',
    async open(page) {
      await relaunchWithRecordFault(page, 'metronomeSettings', 'fail');
      await openPractice(page, 'Your progress could not be opened');
    },
  },
];
