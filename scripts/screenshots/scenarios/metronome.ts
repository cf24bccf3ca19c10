import { DEFAULT_METRONOME_SETTINGS } from '@/engine/metronome/settings';
import { failStorage, stallStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { storeRecord } from '../sampleRecords';
import { type Scenario, waitForText } from '../scenario';

export const METRONOME_SCENARIOS: Scenario[] = [
  {
    name: 'metronome-running',
    async open(page) {
      await navigateTo(page, 'Metronome');
      await page.getByRole('switch', { name: 'Tempo trainer' }).click();
      await pressButton(page, 'Start');
      await waitForText(page, 'next speed-up');
    },
  },
  {
    name: 'metronome-silent-bars',
    async open(page) {
      await navigateTo(page, 'Metronome');
      await pressButton(page, 'Edit silent bars');
      await waitForText(page, 'Bars played');
    },
  },
  {
    name: 'metronome-odd-meter',
    async open(page) {
      await storeRecord(
        page,
        { name: 'metronomeSettings' },
        {
          ...DEFAULT_METRONOME_SETTINGS,
          bpm: 240,
          meter: { beatCount: 11, beatValue: 8 },
          beatGroups: [2, 2, 2, 2, 3],
          subdivision: 4,
          swingPct: 67,
        },
      );
      await navigateTo(page, 'Metronome');
      await waitForText(page, '2+2+2+2+3');
    },
  },
  {
    name: 'metronome-loading',
    async open(page) {
      await stallStorage(page, 'getRecord');
      await navigateTo(page, 'Metronome');
      await waitForText(page, 'Opening the metronome');
    },
  },
  {
    name: 'metronome-error',
    async open(page) {
      await failStorage(page, 'getRecord');
      await navigateTo(page, 'Metronome');
      await waitForText(page, 'The metronome could not be opened');
    },
  },
];
