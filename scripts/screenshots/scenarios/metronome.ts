import { failStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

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
    name: 'metronome-error',
    async open(page) {
      await failStorage(page, 'getRecord');
      await navigateTo(page, 'Metronome');
      await waitForText(page, 'The metronome could not be opened');
    },
  },
];
