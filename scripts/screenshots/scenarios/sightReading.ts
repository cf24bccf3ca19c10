import type { Page } from '@playwright/test';

import { failStorage, stallStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

async function openLevels(page: Page, expectedText: string): Promise<void> {
  await navigateTo(page, 'SightReading');
  await waitForText(page, expectedText);
}

export const SIGHT_READING_SCENARIOS: Scenario[] = [
  { name: 'sight-reading-levels', open: (page) => openLevels(page, 'New piece') },
  {
    name: 'sight-reading-last-level',
    async open(page) {
      await openLevels(page, 'New piece');
      await pressButton(page, /^Level 5,/);
    },
  },
  {
    name: 'sight-reading-preview',
    isTransient: true,
    async open(page) {
      await navigateTo(page, 'SightReadingPlayer', { level: 4 });
      await waitForText(page, 'Look it through');
    },
  },
  {
    name: 'sight-reading-player',
    async open(page) {
      await navigateTo(page, 'SightReadingPlayer', { level: 2 });
      await pressButton(page, 'I’m ready');
      await waitForText(page, 'Keep going, even after a slip.');
    },
  },
  {
    name: 'sight-reading-report',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await navigateTo(page, 'SightReadingPlayer', { level: 3 });
      await skipTimeUntil(page.getByLabel(/^Score \d+ out of 100/));
    },
  },
  {
    name: 'sight-reading-loading',
    async open(page) {
      await stallStorage(page, 'getRecord');
      await openLevels(page, 'Opening sight reading');
    },
  },
  {
    name: 'sight-reading-error',
    async open(page) {
      await failStorage(page, 'getRecord');
      await openLevels(page, 'Sight reading could not be opened');
    },
  },
];
