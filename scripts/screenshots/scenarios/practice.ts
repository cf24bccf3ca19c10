import type { Page } from '@playwright/test';

import { failStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';
import type { TrainerId } from '@/types/trainers';

import { storeRecord } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

async function openPractice(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await waitForText(page, 'Interval hearing');
}

/** `itemId` is stored as a miss, so that it is asked first. */
async function openTrainer(page: Page, trainerId: TrainerId, level: number, itemId: string): Promise<void> {
  const progress = { trainerId, level, missedItems: [itemId], cleanRounds: 1 };
  await storeRecord(page, { name: 'trainerProgress', id: trainerId }, progress);
  await navigateTo(page, 'Trainer', { trainerId });
  await waitForText(page, '1 of 20');
}

export const PRACTICE_SCENARIOS: Scenario[] = [
  { name: 'practice-new', open: openPractice },
  { name: 'practice-in-progress', hasHistory: true, isPluggedIn: true, open: openPractice },
  { name: 'trainer-notes', open: (page) => openTrainer(page, 'notes', 3, 'treble C E5') },
  { name: 'trainer-chords', open: (page) => openTrainer(page, 'chords', 4, 'named F♯m/A') },
  { name: 'trainer-scales', open: (page) => openTrainer(page, 'scales', 2, 'D similar 1') },
  { name: 'trainer-rhythm', open: (page) => openTrainer(page, 'rhythm', 3, '4/4 4. 8 4 4') },
  { name: 'trainer-echo', open: (page) => openTrainer(page, 'echo', 5, 'C4 D4 E4') },
  {
    name: 'trainer-interval-missed',
    async open(page) {
      await openTrainer(page, 'intervals', 1, 'rising C4 3M');
      await pressButton(page, 'Octave');
      await waitForText(page, 'Not quite');
    },
  },
  {
    name: 'trainer-levels',
    async open(page) {
      await openTrainer(page, 'chord_hearing', 2, 'broken C4 E4 G4');
      await pressButton(page, 'Levels');
      await waitForText(page, 'Level 5 · locked');
    },
  },
  {
    name: 'trainer-summary',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await navigateTo(page, 'Trainer', { trainerId: 'notes' });
      await skipTimeUntil(page.getByText('of 20 right', { exact: true }));
    },
  },
  {
    name: 'sight-reading-levels',
    async open(page) {
      await navigateTo(page, 'SightReading');
      await waitForText(page, 'New piece');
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
    name: 'sight-reading-error',
    async open(page) {
      await failStorage(page, 'getRecord');
      await navigateTo(page, 'SightReading');
      await waitForText(page, 'Sight reading could not be opened');
    },
  },
];
