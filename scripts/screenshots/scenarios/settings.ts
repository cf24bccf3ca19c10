import { fillDisk } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { type Scenario, waitForText } from '../scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings-keyboard',
    isPluggedIn: true,
    async open(page) {
      await navigateTo(page, 'Settings');
      await waitForText(page, 'Keyboard size');
    },
  },
  {
    name: 'settings-screen-keys',
    async open(page) {
      await navigateTo(page, 'Settings');
      await waitForText(page, 'Notation size');
    },
  },
  {
    name: 'settings-full-disk',
    isTransient: true,
    async open(page) {
      await navigateTo(page, 'Settings');
      await fillDisk(page);
      await page.getByRole('switch', { name: 'Key labels' }).click();
      await waitForText(page, 'This setting was not saved');
    },
  },
  {
    name: 'settings-credits',
    async open(page) {
      await navigateTo(page, 'Settings');
      await pressButton(page, 'Credits');
      await waitForText(page, 'Piano sound');
    },
  },
];
