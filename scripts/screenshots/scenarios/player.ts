import type { Page } from '@playwright/test';

import type { StackParamList } from '@/app/navigation/routes';
import { dropDeferredWork, failAudio, stallStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { importLongTitle } from '../sampleFiles';
import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

async function openPlayer(page: Page, params: Partial<StackParamList['Player']> = {}): Promise<void> {
  await navigateTo(page, 'Player', { pieceId: 'minuet-in-g', mode: 'play', ...params });
  await page.getByRole('toolbar').waitFor();
}

async function playUntilBar5(page: Page, mode: 'play' | 'grade'): Promise<void> {
  await openPlayer(page, { mode });
  await skipTimeUntil(page.getByRole('heading', { name: /Bar [5-9] of/ }));
}

export const PLAYER_SCENARIOS: Scenario[] = [
  { name: 'player-screen-keys', open: (page) => openPlayer(page) },
  {
    name: 'player-long-title',
    open: async (page) => openPlayer(page, { pieceId: await importLongTitle(page) }),
  },
  {
    name: 'player-grade',
    isPluggedIn: true,
    playingStyle: 'learner',
    open: (page) => playUntilBar5(page, 'grade'),
  },
  {
    name: 'player-loop',
    isPluggedIn: true,
    open: (page) => openPlayer(page, { loop: { firstBarIndex: 1, lastBarIndex: 2 }, tempoPct: 80 }),
  },
  {
    name: 'player-keys-hidden',
    isPluggedIn: true,
    settings: { areKeysCollapsed: true },
    open: (page) => openPlayer(page, { pieceId: 'fur-elise' }),
  },
  {
    name: 'player-pacing-sheet',
    async open(page) {
      await openPlayer(page);
      await pressButton(page, /^Wait or follow/);
      await waitForText(page, 'Who sets the pace?');
    },
  },
  {
    name: 'player-unplugged',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await playUntilBar5(page, 'play');
      await page.evaluate(() => clefstep.midi.unplug());
      await waitForText(page, 'Paused');
    },
  },
  {
    name: 'player-grade-no-keyboard',
    open: (page) => openPlayer(page, { mode: 'grade' }),
  },
  {
    name: 'player-count-in',
    async open(page) {
      await openPlayer(page, { pieceId: 'ode-to-joy', tempoPct: 40 });
      await pressButton(page, 'Start playing');
      await waitForText(page, 'Count-in');
      await page.evaluate(() => {
        const timeMs = clefstep.services.clock.getTimeMs();
        Object.assign(clefstep.services.clock, { getTimeMs: () => timeMs });
      });
    },
  },
  {
    name: 'player-ended',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await openPlayer(page, { pieceId: 'mary-had-a-little-lamb' });
      await skipTimeUntil(page.getByText('You reached the end'));
    },
  },
  {
    name: 'player-scoring',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await playUntilBar5(page, 'grade');
      await dropDeferredWork(page, async () => {
        await pressButton(page, 'Stop');
        await waitForText(page, 'Scoring your run');
      });
    },
  },
  {
    name: 'player-leave',
    isPluggedIn: true,
    playingStyle: 'learner',
    async open(page) {
      await playUntilBar5(page, 'grade');
      await page.evaluate(() => clefstep.navigation.goBack());
      await waitForText(page, 'Leave this run?');
    },
  },
  {
    name: 'player-audio-failure',
    isTransient: true,
    async open(page) {
      await failAudio(page);
      await openPlayer(page);
      await waitForText(page, 'Sound could not be played');
    },
  },
  {
    name: 'player-loading',
    async open(page) {
      const pieceId = await importLongTitle(page);
      await stallStorage(page, 'getScore');
      await navigateTo(page, 'Player', { pieceId, mode: 'play' });
      await waitForText(page, 'Opening the piece');
    },
  },
];
