import type { Page } from '@playwright/test';

import { navigateTo, pressButton } from '@/scripts/preview/previewPage';
import type { TrainerId, TrainerProgress } from '@/types/trainers';

import { storeRecord } from '../sampleRecords';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';
import { relaunchWithRecordFault } from './recordFaults';

async function storeProgress(page: Page, progress: TrainerProgress): Promise<void> {
  await storeRecord(page, { name: 'trainerProgress', id: progress.trainerId }, progress);
}

/** `missedItems` are stored as misses, so that they are asked first. */
async function openTrainer(
  page: Page,
  trainerId: TrainerId,
  level: number,
  ...missedItems: string[]
): Promise<void> {
  await storeProgress(page, { trainerId, level, missedItems, cleanRounds: 1 });
  await navigateTo(page, 'Trainer', { trainerId });
  await waitForText(page, '1 of 20');
}

/** The keys take no pointer events themselves: their parent does. */
async function tapKey(page: Page, keyName: string): Promise<void> {
  const key = page.getByLabel('Piano keys').getByLabel(keyName, { exact: true });
  await key.click({ force: true, position: { x: 15, y: 110 } });
}

async function playRound(page: Page, cleanRounds: number): Promise<void> {
  await storeProgress(page, { trainerId: 'notes', level: 1, missedItems: [], cleanRounds });
  await navigateTo(page, 'Trainer', { trainerId: 'notes' });
  await skipTimeUntil(page.getByText('of 20 right', { exact: true }));
}

export const TRAINER_SCENARIOS: Scenario[] = [
  { name: 'trainer-notes', open: (page) => openTrainer(page, 'notes', 3, 'treble C E5') },
  {
    name: 'trainer-notes-missed',
    async open(page) {
      await openTrainer(
        page,
        'notes',
        3,
        'treble C A4',
        'bass C F3',
        'bass C B2',
        'treble C D5',
        'bass C G2',
      );
      await tapKey(page, 'F4');
      await waitForText(page, 'This is A4');
    },
  },
  { name: 'trainer-chords', open: (page) => openTrainer(page, 'chords', 4, 'named F♯m/A') },
  {
    name: 'trainer-scales',
    open: (page) => openTrainer(page, 'scales', 4, 'Gm similar 1', 'D similar 1', 'Bb similar 2'),
  },
  { name: 'trainer-rhythm', open: (page) => openTrainer(page, 'rhythm', 3, '4/4 4. 8 4 4') },
  {
    name: 'trainer-rhythm-missed',
    async open(page) {
      await openTrainer(page, 'rhythm', 4, '4/4 16 16 8 4 16 16 8 4');
      await pressButton(page, 'Start');
      await skipTimeUntil(page.getByText('Tap now'));
      await tapKey(page, 'C4');
      await skipTimeUntil(page.getByText(/^Tap on these counts/));
    },
  },
  { name: 'trainer-echo', open: (page) => openTrainer(page, 'echo', 5) },
  {
    name: 'trainer-interval-missed',
    async open(page) {
      await openTrainer(page, 'intervals', 1, 'rising C4 3M');
      await pressButton(page, 'Octave');
      await waitForText(page, 'Not quite');
    },
  },
  {
    name: 'trainer-chord-hearing',
    open: (page) => openTrainer(page, 'chord_hearing', 5, 'blocked D4 F4 Ab4 C5'),
  },
  {
    name: 'trainer-inversion-hearing',
    open: (page) => openTrainer(page, 'chord_hearing', 4, 'inversion F4 A4 D5'),
  },
  {
    name: 'trainer-levels',
    async open(page) {
      await openTrainer(page, 'chord_hearing', 2, 'broken C4 E4 G4');
      await pressButton(page, 'Levels');
      await waitForText(page, 'Four kinds of seventh chord');
    },
  },
  { name: 'trainer-summary', isPluggedIn: true, playingStyle: 'learner', open: (page) => playRound(page, 0) },
  {
    name: 'trainer-level-opened',
    isPluggedIn: true,
    playingStyle: 'perfect',
    open: (page) => playRound(page, 2),
  },
  {
    name: 'trainer-empty-review',
    async open(page) {
      await navigateTo(page, 'Trainer', { trainerId: 'notes', isReview: true });
      await waitForText(page, 'Nothing to review');
    },
  },
  {
    name: 'trainer-loading',
    async open(page) {
      await relaunchWithRecordFault(page, 'trainerProgress', 'stall');
      await navigateTo(page, 'Trainer', { trainerId: 'notes' });
      await waitForText(page, 'Opening your progress');
    },
  },
  {
    name: 'trainer-error',
    async open(page) {
      await relaunchWithRecordFault(page, 'trainerProgress', 'fail');
      await navigateTo(page, 'Trainer', { trainerId: 'notes' });
      await waitForText(page, 'Your progress could not be opened');
    },
  },
];
