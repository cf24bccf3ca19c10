import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { type Scenario, waitForText } from '../scenario';

export const INPUT_SCENARIOS: Scenario[] = [
  { name: 'input-first-session', isFreshInstall: true, open: (page) => waitForText(page, 'Press any key') },
  {
    name: 'input-first-session-connected',
    isFreshInstall: true,
    isPluggedIn: true,
    async open(page) {
      await waitForText(page, /^Connected$/);
      await page.evaluate(() =>
        clefstep.midi.sendEvent({ type: 'noteOn', pitch: 60, velocity: 72, timeMs: 0 }),
      );
      await waitForText(page, 'Velocity 72');
    },
  },
  {
    name: 'input-picker',
    isPluggedIn: true,
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await waitForText(page, 'Stage Piano');
    },
  },
  {
    name: 'input-bluetooth-blocked',
    bluetoothScenario: 'blocked',
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await waitForText(page, 'Bluetooth is blocked');
    },
  },
];
